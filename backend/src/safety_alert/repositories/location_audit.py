from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.audit import AuditEventRow

LOCATION_VIEWED_ACTION = "panic.location_viewed"

_SELECT_VIEWS = select(AuditEventRow.actor_id, AuditEventRow.target_id).where(
    AuditEventRow.target_id == any_(bindparam("panic_ids", type_=ARRAY(Uuid))),
    AuditEventRow.action == LOCATION_VIEWED_ACTION,
    AuditEventRow.at > bindparam("since"),
)


async def list_location_views(
    session: AsyncSession, panic_ids: Collection[UUID], since: datetime
) -> set[tuple[UUID | None, UUID | None]]:
    """Return the (viewer id, panic id) pairs that were audited after `since`."""
    rows = await session.execute(_SELECT_VIEWS, {"panic_ids": list(panic_ids), "since": since})
    return {(actor_id, target_id) for actor_id, target_id in rows}
