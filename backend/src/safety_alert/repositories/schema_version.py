from alembic.runtime.migration import MigrationContext
from sqlalchemy.ext.asyncio import AsyncSession


async def get_schema_revision(session: AsyncSession) -> str | None:
    """Return None for a database that was never migrated."""
    connection = await session.connection()
    return await connection.run_sync(
        lambda sync_connection: MigrationContext.configure(sync_connection).get_current_revision()
    )
