from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.geo import Coordinates
from safety_alert.models.panics import PanicRow
from safety_alert.models.pings import PingParentType, PingRow
from safety_alert.models.shares import ShareRow
from safety_alert.models.walks import WalkRow
from safety_alert.repositories.pagination import RowPage, fetch_page
from safety_alert.schemas.base import PageQuery

DELETION_BATCH_SIZE = 100_000

_SELECT_PANIC_PING = (
    select(PingRow)
    .join(PanicRow, PanicRow.id == PingRow.parent_id)
    .where(PingRow.id == bindparam("ping_id"), PingRow.parent_type == PingParentType.PANIC)
    .where(PanicRow.user_id == bindparam("user_id"))
    .order_by(PingRow.received_at.desc())
)


async def find_panic_ping(
    session: AsyncSession, ping_id: UUID, user_id: UUID | None
) -> PingRow | None:
    return await session.scalar(_SELECT_PANIC_PING, {"ping_id": ping_id, "user_id": user_id})


async def list_panic_pings(
    session: AsyncSession, panic_id: UUID, query: PageQuery
) -> RowPage[PingRow]:
    statement = select(PingRow).where(
        PingRow.parent_id == panic_id, PingRow.parent_type == PingParentType.PANIC
    )
    return await fetch_page(session, statement, (PingRow.located_at, PingRow.id), query)


async def list_walk_trail(
    session: AsyncSession, walk_id: UUID, max_accuracy_m: float, limit: int
) -> list[Coordinates]:
    """Return the newest `limit` positions, oldest first."""
    rows = await session.execute(
        select(PingRow.lat, PingRow.lng)
        .where(PingRow.parent_id == walk_id, PingRow.parent_type == PingParentType.WALK)
        .where(PingRow.accuracy_m <= max_accuracy_m)
        .order_by(PingRow.located_at.desc(), PingRow.at.desc())
        .limit(limit)
    )
    return [Coordinates(lat, lng) for lat, lng in reversed(rows.all())]


async def delete_pings_received_before(session: AsyncSession, cutoff: datetime) -> None:
    key_columns = (PingRow.id, PingRow.parent_id, PingRow.parent_type)
    expired_keys = (
        select(*key_columns)
        .where(PingRow.received_at <= cutoff)
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    await session.execute(
        delete(PingRow).where(tuple_(*key_columns).in_(expired_keys)),
        execution_options={"synchronize_session": False},
    )


async def clear_positions_received_before(session: AsyncSession, cutoff: datetime) -> None:
    """Clear the copy of the newest ping that each panic, walk and share holds."""
    for model in (PanicRow, WalkRow, ShareRow):
        expired_ids = (
            select(model.id)
            .where(model.last_lat.is_not(None), model.position_received_at <= cutoff)
            .with_for_update(key_share=True, skip_locked=True)
        )
        await session.execute(
            update(model)
            .where(model.id.in_(expired_ids))
            .values(last_lat=None, last_lng=None, accuracy_m=None, located_at=None),
            execution_options={"synchronize_session": False},
        )
