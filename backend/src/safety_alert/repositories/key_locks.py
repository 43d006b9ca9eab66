from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def lock_key(session: AsyncSession, namespace: str, key: object) -> None:
    """Serialise transactions on a unique key, including one whose row does not exist yet."""
    lock_id = func.hashtextextended(f"{namespace}:{key}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_id)))
