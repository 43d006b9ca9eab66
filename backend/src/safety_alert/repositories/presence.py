from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.presence import DispatchLeaseRow

_HAS_CURRENT_LEASE = select(exists().where(DispatchLeaseRow.expires_at > bindparam("now")))


async def upsert_lease(session: AsyncSession, process_id: UUID, expires_at: datetime) -> None:
    await session.execute(
        insert(DispatchLeaseRow)
        .values(process_id=process_id, expires_at=expires_at)
        .on_conflict_do_update(index_elements=["process_id"], set_={"expires_at": expires_at})
    )


async def delete_own_and_expired_leases(
    session: AsyncSession, process_id: UUID, now: datetime
) -> None:
    await session.execute(
        delete(DispatchLeaseRow).where(
            or_(DispatchLeaseRow.process_id == process_id, DispatchLeaseRow.expires_at <= now)
        )
    )


async def has_current_lease(session: AsyncSession, now: datetime) -> bool:
    return bool(await session.scalar(_HAS_CURRENT_LEASE, {"now": now}))
