from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from safety_alert.models.accounts import UserRow
from safety_alert.models.timers import TimerRow
from safety_alert.repositories.pagination import RowPage, fetch_page
from safety_alert.schemas.panics import OpenFilterQuery

EXPIRY_BATCH_SIZE = 50

_SELECT_OPEN_TIMERS = select(TimerRow).where(TimerRow.ended_at.is_(None))
_SELECT_USER_TIMER = _SELECT_OPEN_TIMERS.where(TimerRow.user_id == bindparam("user_id"))
_CLAIM_OVERDUE_TIMERS = (
    _SELECT_OPEN_TIMERS.join(TimerRow.user)
    .options(contains_eager(TimerRow.user))
    .where(TimerRow.expires_at <= bindparam("now"))
    .order_by(TimerRow.expires_at)
    .limit(EXPIRY_BATCH_SIZE)
    .with_for_update(of=[UserRow, TimerRow], key_share=True, skip_locked=True)
)


async def find_timer(session: AsyncSession, timer_id: UUID) -> TimerRow | None:
    return await session.get(TimerRow, timer_id)


async def find_open_timer(session: AsyncSession, user_id: UUID) -> TimerRow | None:
    """Also returns an overdue timer that has not raised its panic yet."""
    return await session.scalar(_SELECT_USER_TIMER, {"user_id": user_id})


async def list_timers(session: AsyncSession, query: OpenFilterQuery) -> RowPage[TimerRow]:
    statement = _SELECT_OPEN_TIMERS if query.open else select(TimerRow)
    return await fetch_page(session, statement, (TimerRow.started_at, TimerRow.id), query)


async def claim_overdue_timers(session: AsyncSession, now: datetime) -> Sequence[TimerRow]:
    """Locks each timer's user too, because requests lock the user before they change a timer."""
    return (await session.scalars(_CLAIM_OVERDUE_TIMERS, {"now": now})).all()
