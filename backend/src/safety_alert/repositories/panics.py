from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from safety_alert.models.panics import PanicRow, PanicTriggerRow
from safety_alert.repositories.pagination import RowPage, fetch_page
from safety_alert.schemas.panics import OpenFilterQuery

ESCALATION_BATCH_SIZE = 100

# Pings update the row without the ORM, so a loaded instance can be stale.
_SELECT_PANICS = select(PanicRow).execution_options(populate_existing=True)
_SELECT_OPEN_PANICS = _SELECT_PANICS.where(
    PanicRow.user_id == any_(bindparam("user_ids", type_=ARRAY(Uuid))),
    PanicRow.resolved_at.is_(None),
)
_SELECT_PANIC_BY_TRIGGER = (
    _SELECT_PANICS.join(PanicRow.triggers)
    .where(PanicTriggerRow.id == bindparam("trigger_id"))
    .options(joinedload(PanicRow.triggers))
)
_TRIGGERED_PANIC_ID = (
    select(PanicTriggerRow.panic_id).filter_by(id=bindparam("trigger_id")).scalar_subquery()
)
_SELECT_PANICS_FOR_PRESS = _SELECT_PANICS.where(
    (PanicRow.id == _TRIGGERED_PANIC_ID)
    | ((PanicRow.user_id == bindparam("user_id")) & PanicRow.resolved_at.is_(None))
)
_CLAIM_PANICS_TO_ESCALATE = (
    _SELECT_PANICS.where(PanicRow.next_escalation_at <= bindparam("now"))
    .order_by(PanicRow.next_escalation_at)
    .limit(ESCALATION_BATCH_SIZE)
    .with_for_update(of=PanicRow, key_share=True, skip_locked=True)
)


async def find_panic(session: AsyncSession, trigger_id: UUID) -> PanicRow | None:
    """Find a panic by its own id, or by the id of a trigger that joined it."""
    rows = await session.scalars(_SELECT_PANIC_BY_TRIGGER, {"trigger_id": trigger_id})
    return rows.unique().one_or_none()


async def find_panics_for_press(
    session: AsyncSession, trigger_id: UUID, user_id: UUID
) -> tuple[PanicRow | None, PanicRow | None]:
    """Return the results of `find_panic` and `find_open_panic`, from one query."""
    parameters = {"trigger_id": trigger_id, "user_id": user_id}
    triggered_panic = open_panic = None
    for panic in await session.scalars(_SELECT_PANICS_FOR_PRESS, parameters):
        if any(trigger.id == trigger_id for trigger in panic.triggers):
            triggered_panic = panic
        if panic.user_id == user_id and panic.resolved_at is None:
            open_panic = panic
    return triggered_panic, open_panic


async def find_open_panic(session: AsyncSession, user_id: UUID) -> PanicRow | None:
    return next(iter(await list_open_panics(session, [user_id])), None)


async def list_open_panics(session: AsyncSession, user_ids: Sequence[UUID]) -> Sequence[PanicRow]:
    return (await session.scalars(_SELECT_OPEN_PANICS, {"user_ids": user_ids})).all()


async def list_panics(session: AsyncSession, query: OpenFilterQuery) -> RowPage[PanicRow]:
    statement = _SELECT_PANICS
    if query.open:
        statement = statement.where(PanicRow.resolved_at.is_(None))
    return await fetch_page(session, statement, (PanicRow.received_at, PanicRow.id), query)


async def claim_panics_to_escalate(session: AsyncSession, now: datetime) -> Sequence[PanicRow]:
    return (await session.scalars(_CLAIM_PANICS_TO_ESCALATE, {"now": now})).all()
