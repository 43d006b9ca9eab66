from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.walks import WalkRow
from safety_alert.repositories.pagination import RowPage, fetch_page
from safety_alert.schemas.panics import OpenFilterQuery

EXPIRY_BATCH_SIZE = 200

# Pings update the row without the ORM, so a loaded instance can be stale.
_SELECT_WALKS = select(WalkRow).execution_options(populate_existing=True)
_SELECT_OPEN_WALKS = _SELECT_WALKS.where(WalkRow.ended_at.is_(None))
_SELECT_USER_WALK = _SELECT_OPEN_WALKS.where(WalkRow.user_id == bindparam("user_id"))
_SELECT_UNEXPIRED_WALK = _SELECT_USER_WALK.where(WalkRow.expires_at > bindparam("now"))
_LOCK_USER_WALK = _SELECT_USER_WALK.with_for_update(of=WalkRow, key_share=True)
_CLAIM_OVERDUE_WALKS = (
    _SELECT_OPEN_WALKS.where(WalkRow.expires_at <= bindparam("now"))
    .order_by(WalkRow.expires_at)
    .limit(EXPIRY_BATCH_SIZE)
    .with_for_update(of=WalkRow, key_share=True, skip_locked=True)
)


async def find_walk(session: AsyncSession, walk_id: UUID) -> WalkRow | None:
    return await session.scalar(_SELECT_WALKS.where(WalkRow.id == walk_id))


async def find_walk_by_token(session: AsyncSession, token: str) -> WalkRow | None:
    return await session.scalar(_SELECT_WALKS.where(WalkRow.token == token))


async def find_open_walk(session: AsyncSession, user_id: UUID, now: datetime) -> WalkRow | None:
    return await session.scalar(_SELECT_UNEXPIRED_WALK, {"user_id": user_id, "now": now})


async def lock_open_walk(session: AsyncSession, user_id: UUID) -> WalkRow | None:
    """Also returns an overdue walk whose expiry has not been stored yet."""
    return await session.scalar(_LOCK_USER_WALK, {"user_id": user_id})


async def list_walks(
    session: AsyncSession, query: OpenFilterQuery, now: datetime
) -> RowPage[WalkRow]:
    statement = _SELECT_OPEN_WALKS.where(WalkRow.expires_at > now) if query.open else _SELECT_WALKS
    return await fetch_page(session, statement, (WalkRow.invited_at, WalkRow.id), query)


async def claim_overdue_walks(session: AsyncSession, now: datetime) -> Sequence[WalkRow]:
    return (await session.scalars(_CLAIM_OVERDUE_WALKS, {"now": now})).all()
