from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.accounts import UserSessionRow

_TOKEN_HASHES = any_(bindparam("token_hashes", type_=ARRAY(Text)))
_SELECT_BY_TOKEN = select(UserSessionRow).where(
    (UserSessionRow.refresh_token_hash == _TOKEN_HASHES)
    | (UserSessionRow.previous_token_hash == _TOKEN_HASHES)
)
_LOCK_BY_TOKEN = _SELECT_BY_TOKEN.order_by(UserSessionRow.id).with_for_update()


async def find_session_by_token(session: AsyncSession, token_hash: str) -> UserSessionRow | None:
    return await session.scalar(_SELECT_BY_TOKEN, {"token_hashes": [token_hash]})


async def lock_sessions_by_token(
    session: AsyncSession, token_hashes: Sequence[str]
) -> dict[str | None, UserSessionRow]:
    """Return the sessions of `token_hashes`, each under both of its hashes."""
    rows = await session.scalars(_LOCK_BY_TOKEN, {"token_hashes": token_hashes})
    return {key: row for row in rows for key in (row.refresh_token_hash, row.previous_token_hash)}


async def lock_session(session: AsyncSession, session_id: UUID) -> UserSessionRow | None:
    return await session.get(UserSessionRow, session_id, with_for_update=True)


async def delete_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSessionRow).where(UserSessionRow.id == session_id))


async def delete_user_sessions(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(UserSessionRow).where(UserSessionRow.user_id == user_id))


async def delete_expired_sessions(
    session: AsyncSession, now: datetime, limit: int
) -> Sequence[UUID]:
    """Return the user id of each deleted session."""
    expired_ids = (
        select(UserSessionRow.id)
        .where(UserSessionRow.expires_at <= now)
        .limit(limit)
        .with_for_update(skip_locked=True)
    )
    statement = delete(UserSessionRow).where(UserSessionRow.id.in_(expired_ids))
    return (await session.scalars(statement.returning(UserSessionRow.user_id))).all()
