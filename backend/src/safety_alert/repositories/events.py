from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession


async def notify_channel(session: AsyncSession, channel: str, payload: str) -> None:
    """Queue a PostgreSQL notification, which is sent only if the transaction commits."""
    await session.execute(select(func.pg_notify(channel, payload)))
