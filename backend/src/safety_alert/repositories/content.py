from collections.abc import Sequence
from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import Uuid, any_, delete, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, undefer

from safety_alert.models.content import (
    ContactRow,
    ContentKind,
    ContentRow,
    ContentVersionRow,
    MapPointRow,
    PlanImageRow,
    PlanRow,
    ResourceRow,
    RosterEntryRow,
)

RowT = TypeVar("RowT", bound=ContentRow)

SORT_COLUMNS: dict[type[ContentRow], list[InstrumentedAttribute[Any]]] = {
    ContactRow: [ContactRow.kind, ContactRow.order, ContactRow.name],
    MapPointRow: [MapPointRow.name],
    PlanRow: [PlanRow.title],
    ResourceRow: [ResourceRow.order, ResourceRow.title],
    RosterEntryRow: [RosterEntryRow.display_name],
}


async def get_content_version(session: AsyncSession, kind: ContentKind) -> UUID | None:
    return await session.scalar(select(ContentVersionRow.version).filter_by(kind=kind))


async def renew_content_version(session: AsyncSession, kind: ContentKind) -> None:
    await session.merge(ContentVersionRow(kind=kind, version=uuid4()))


async def lock_content(session: AsyncSession, kind: ContentKind) -> None:
    """Exclude other writers of `kind` until the transaction ends. Readers do not wait."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"content:{kind}"))))


async def list_rows(session: AsyncSession, row_class: type[RowT]) -> Sequence[RowT]:
    statement = select(row_class).order_by(*SORT_COLUMNS.get(row_class, []), row_class.id)
    return (await session.scalars(statement)).all()


async def find_row(session: AsyncSession, row_class: type[RowT], **columns: object) -> RowT | None:
    return await session.scalar(select(row_class).filter_by(**columns).limit(1))


async def insert_rows(
    session: AsyncSession, row_class: type[ContentRow], rows: Sequence[dict[str, Any]]
) -> None:
    if rows:
        # Without render_nulls, each change in the set of null columns starts a new batch.
        await session.execute(insert(row_class).execution_options(render_nulls=True), rows)


async def delete_rows(
    session: AsyncSession, row_class: type[ContentRow], row_ids: Sequence[UUID]
) -> None:
    # One array parameter, because a statement takes at most 65,535 parameters.
    statement = delete(row_class).where(row_class.id == any_(literal(row_ids, ARRAY(Uuid()))))
    await session.execute(statement.execution_options(synchronize_session=False))


async def search_map_points(
    session: AsyncSession, words: Sequence[str], limit: int
) -> Sequence[MapPointRow]:
    """Return the points that contain every word, ranked by how early the whole phrase occurs."""
    phrase_position = func.nullif(func.strpos(MapPointRow.search_text, " ".join(words)), 0)
    statement = (
        select(MapPointRow)
        .where(*(MapPointRow.search_text.contains(word, autoescape=True) for word in words))
        .order_by(phrase_position, MapPointRow.name, MapPointRow.id)
        .limit(limit)
    )
    return (await session.scalars(statement)).all()


async def find_plan_image(session: AsyncSession, digest: str) -> PlanImageRow | None:
    statement = select(PlanImageRow).filter_by(digest=digest).options(undefer(PlanImageRow.data))
    return await session.scalar(statement.limit(1))
