from collections.abc import Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import raiseload

from safety_alert.models.content import MapPointCategory, MapPointRow, PlanRow
from safety_alert.models.notifications import NotificationFeedRow, NotificationRow
from safety_alert.repositories.pagination import RowPage, fetch_page
from safety_alert.schemas.base import PageQuery

EMPTY_FEED_REVISION = UUID(int=0)

_SELECT_FEED_REVISION = select(NotificationFeedRow.revision)


async def lock_notifications(session: AsyncSession) -> None:
    """Serialise the transactions that publish or change alerts. Blocks no read or check-in."""
    lock_key = func.hashtext(NotificationRow.__tablename__)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))


async def find_notification(
    session: AsyncSession, notification_id: UUID, *, load_updates: bool = True
) -> NotificationRow | None:
    options = [] if load_updates else [raiseload(NotificationRow.updates)]
    return await session.get(NotificationRow, notification_id, options=options)


async def fetch_notification_page(
    session: AsyncSession, query: PageQuery
) -> RowPage[NotificationRow]:
    sort_columns = (NotificationRow.sent_at, NotificationRow.id)
    return await fetch_page(session, select(NotificationRow), sort_columns, query)


async def claim_expired_notifications(
    session: AsyncSession, now: datetime
) -> Sequence[NotificationRow]:
    statement = (
        select(NotificationRow)
        .where(
            NotificationRow.ended_at.is_(None),
            ~NotificationRow.is_expiry_reported,
            NotificationRow.expires_at <= now,
        )
        .with_for_update(skip_locked=True, key_share=True)
    )
    return (await session.scalars(statement)).all()


async def get_feed_revision(session: AsyncSession) -> UUID:
    return await session.scalar(_SELECT_FEED_REVISION) or EMPTY_FEED_REVISION


async def replace_feed_revision(session: AsyncSession) -> None:
    """Store a random revision. A counter would repeat its values after a backup is restored."""
    revision = uuid4()
    await session.execute(
        insert(NotificationFeedRow)
        .values(id=1, revision=revision)
        .on_conflict_do_update(index_elements=["id"], set_={"revision": revision})
    )


async def find_plan_title(session: AsyncSession, plan_id: UUID) -> str | None:
    return await session.scalar(select(PlanRow.title).where(PlanRow.id == plan_id))


async def find_assembly_point_name(session: AsyncSession, point_id: UUID) -> str | None:
    return await session.scalar(
        select(MapPointRow.name).where(
            MapPointRow.id == point_id, MapPointRow.category == MapPointCategory.ASSEMBLY
        )
    )
