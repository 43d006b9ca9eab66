from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

_NOTIFY = select(func.pg_notify(bindparam("channel"), bindparam("payload")))


async def notify_channel(session: AsyncSession, channel: str, payload: str) -> None:
    """Queue a PostgreSQL notification, which is sent only if the transaction commits."""
    await session.execute(_NOTIFY, {"channel": channel, "payload": payload})
