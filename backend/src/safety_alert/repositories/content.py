from collections.abc import Sequence
from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import Uuid, any_, delete, func, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, undefer

from safety_alert.json_rows import build_row_insert, encode_rows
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
from safety_alert.repositories.pagination import RowPage
from safety_alert.schemas.content import RosterQuery

RowT = TypeVar("RowT", bound=ContentRow)

SORT_COLUMNS: dict[type[ContentRow], list[InstrumentedAttribute[Any]]] = {
    ContactRow: [ContactRow.kind, ContactRow.order, ContactRow.name],
    MapPointRow: [MapPointRow.name],
    PlanRow: [PlanRow.title],
    ResourceRow: [ResourceRow.order, ResourceRow.title],
    RosterEntryRow: [RosterEntryRow.display_name],
}

_SELECT_VERSIONS = select(ContentVersionRow.kind, ContentVersionRow.version)


async def map_content_versions(session: AsyncSession) -> dict[ContentKind, UUID]:
    """Omits a kind that was never changed."""
    return {row.kind: row.version for row in await session.execute(_SELECT_VERSIONS)}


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


async def list_roster_entries(session: AsyncSession, query: RosterQuery) -> RowPage[RosterEntryRow]:
    """Page by id, because an entry has no time to sort by."""
    statement = select(RosterEntryRow).order_by(RosterEntryRow.id).limit(query.limit + 1)
    if query.cursor is not None:
        statement = statement.where(RosterEntryRow.id >= query.cursor)
    if query.email is not None:
        statement = statement.filter_by(email=query.email.lower())
    rows = (await session.scalars(statement)).all()
    return RowPage(rows[: query.limit], str(rows[-1].id) if len(rows) > query.limit else None)


async def insert_rows(
    session: AsyncSession, row_class: type[ContentRow], rows: Sequence[dict[str, Any]]
) -> None:
    statement = build_row_insert("rows", row_class.__table__)
    await session.execute(statement, {"rows": encode_rows(rows)})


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
