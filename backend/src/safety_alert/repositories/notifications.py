from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, Subquery, Table, Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import raiseload

from safety_alert.models.content import MapPointCategory, MapPointRow, PlanRow
from safety_alert.models.notifications import (
    NotificationFeedRow,
    NotificationRow,
    NotificationUpdateRow,
)
from safety_alert.repositories.pagination import RowPage, fetch_page
from safety_alert.schemas.base import PageQuery

EMPTY_FEED_REVISION = UUID(int=0)

_SELECT_FEED_REVISION = select(NotificationFeedRow.revision)


def _aggregate_json(rows: Table | Subquery, *order: ColumnElement[Any]) -> ColumnElement[Any]:
    array = func.json_agg(rows.table_valued()).aggregate_order_by(*order)
    return func.coalesce(array, func.json_build_array())


def _build_feed_statement() -> Select[str]:
    updates = NotificationUpdateRow.__table__
    update_array = select(_aggregate_json(updates, updates.c.version)).where(
        updates.c.notification_id == NotificationRow.id
    )
    latest = (
        select(NotificationRow.__table__, update_array.label("updates"))
        .order_by(NotificationRow.sent_at.desc(), NotificationRow.id.desc())
        .limit(bindparam("limit"))
        .subquery()
    )
    items = _aggregate_json(latest, latest.c.sent_at.desc(), latest.c.id.desc())
    return select(func.json_build_object("items", items).cast(Text))


_SELECT_FEED_JSON = _build_feed_statement()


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


async def load_feed_json(session: AsyncSession, limit: int) -> str:
    """Return `{"items": [...]}`, newest first. The ORM would take several times as long."""
    return (await session.scalars(_SELECT_FEED_JSON, {"limit": limit})).one()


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
