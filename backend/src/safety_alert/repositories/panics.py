from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from safety_alert.models.panics import PanicRow, PanicTriggerRow
from safety_alert.repositories.pagination import RowPage, fetch_page
from safety_alert.schemas.panics import OpenFilterQuery

ESCALATION_BATCH_SIZE = 100

# Pings update the row without the ORM, so a loaded instance can be stale.
_SELECT_PANICS = select(PanicRow).execution_options(populate_existing=True)
_SELECT_OPEN_PANIC = _SELECT_PANICS.filter_by(user_id=bindparam("user_id"), resolved_at=None)
_SELECT_PANIC_BY_TRIGGER = (
    _SELECT_PANICS.join(PanicRow.triggers)
    .where(PanicTriggerRow.id == bindparam("trigger_id"))
    .options(joinedload(PanicRow.triggers))
)


async def find_panic(session: AsyncSession, trigger_id: UUID) -> PanicRow | None:
    """Find a panic by its own id, or by the id of a trigger that joined it."""
    rows = await session.scalars(_SELECT_PANIC_BY_TRIGGER, {"trigger_id": trigger_id})
    return rows.unique().one_or_none()


async def find_open_panic(session: AsyncSession, user_id: UUID) -> PanicRow | None:
    return await session.scalar(_SELECT_OPEN_PANIC, {"user_id": user_id})


async def list_panics(session: AsyncSession, query: OpenFilterQuery) -> RowPage[PanicRow]:
    statement = _SELECT_PANICS
    if query.open:
        statement = statement.where(PanicRow.resolved_at.is_(None))
    return await fetch_page(session, statement, (PanicRow.received_at, PanicRow.id), query)


async def claim_panics_to_escalate(session: AsyncSession, now: datetime) -> Sequence[PanicRow]:
    rows = await session.scalars(
        _SELECT_PANICS.where(PanicRow.next_escalation_at <= now)
        .order_by(PanicRow.next_escalation_at)
        .limit(ESCALATION_BATCH_SIZE)
        .with_for_update(of=PanicRow, key_share=True, skip_locked=True)
    )
    return rows.all()
