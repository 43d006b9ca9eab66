"""Stores the pings of many parents in one round trip, with a statement that is built at import."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Row,
    Table,
    Text,
    bindparam,
    case,
    column,
    func,
    literal,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.deferred_writes import EVENT_CHANNEL
from safety_alert.json_rows import build_row_source, encode_rows
from safety_alert.models.panics import PanicRow
from safety_alert.models.pings import PingParentType, PingRow
from safety_alert.models.shares import ShareRow
from safety_alert.models.walks import WalkRow

# The parent's columns, `previous_located_at` and `inserted_times`.
UpdatedParent = Row[*tuple[Any, ...]]


class Fix(NamedTuple):
    """The columns of `pings` that differ within a batch."""

    id: UUID
    lat: float
    lng: float
    accuracy_m: float | None
    at: datetime
    located_at: datetime


@dataclass(frozen=True)
class FixBatch:
    user_id: UUID
    # Oldest first.
    fixes: Sequence[Fix]
    battery_level: float | None
    received_at: datetime


_PINGS, _PANICS, _WALKS, _SHARES = (
    model.__table__ for model in (PingRow, PanicRow, WalkRow, ShareRow)
)
_FIX_COLUMNS = _PINGS.c["parent_id", *Fix._fields]
_FIXES = build_row_source("fixes", _FIX_COLUMNS)
# One row per parent, with the columns of its newest fix.
_BATCHES = build_row_source(
    "batches",
    [
        *_FIX_COLUMNS,
        *_PANICS.c["user_id", "battery_level", "received_at"],
        column("oldest_located_at", _PINGS.c.located_at.type),
    ],
)
# Every transaction locks its parents in the same order, so two cannot deadlock.
_BATCH = _BATCHES.select().order_by(_BATCHES.c.parent_id).subquery("batch")
_EVENT_PAYLOAD = bindparam("event_payload", type_=Text)
_NOTIFY = func.pg_notify(EVENT_CHANNEL, _EVENT_PAYLOAD)


def _build_statement(
    parent_type: PingParentType,
    table: Table,
    accepts_pings: ColumnElement[bool],
    latest_fix_time: ColumnElement[datetime] = _BATCH.c.received_at,
) -> Executable:
    """Lock each parent, insert the new fixes, and copy the newest fix to the parent."""
    locked_row = (
        select(
            table.c.located_at.label("previous_located_at"),
            latest_fix_time.label("latest_fix_time"),
        )
        .where(table.c.id == _BATCH.c.parent_id, table.c.user_id == _BATCH.c.user_id, accepts_pings)
        .with_for_update(key_share=True)
        .lateral()
    )
    parent = select(_BATCH, locked_row).join_from(_BATCH, locked_row, true()).cte("parent")
    new_pings = select(literal(parent_type.value), parent.c.received_at, *_FIXES.c).join_from(
        parent,
        _FIXES,
        (_FIXES.c.parent_id == parent.c.parent_id)
        & (_FIXES.c.located_at <= parent.c.latest_fix_time),
    )
    inserted = (
        insert(_PINGS)
        .from_select(["parent_type", "received_at", *_FIXES.c.keys()], new_pings)
        .on_conflict_do_nothing()
        .returning(_PINGS.c.parent_id, _PINGS.c.at)
        .cte("inserted")
    )
    inserted_times = func.array(
        select(inserted.c.at)
        .where(inserted.c.parent_id == parent.c.parent_id)
        .correlate(parent)
        .scalar_subquery()
    )
    has_new_position = (parent.c.at == func.any(inserted_times)) & (
        parent.c.previous_located_at.is_(None)
        | (parent.c.previous_located_at <= parent.c.located_at)
    )
    result = (
        select(
            parent,
            inserted_times.label("inserted_times"),
            has_new_position.label("has_new_position"),
        )
        .cte("result")
        .prefix_with("MATERIALIZED")
    )
    position = {
        table.c.last_lat: result.c.lat,
        table.c.last_lng: result.c.lng,
        table.c.accuracy_m: result.c.accuracy_m,
        table.c.located_at: result.c.located_at,
        table.c.position_received_at: result.c.received_at,
    }
    return (
        update(table)
        .where(table.c.id == result.c.parent_id)
        # Redundant, but keeps the planner from scanning the table for the join above.
        .where(table.c.id == func.any(func.array(select(parent.c.parent_id).scalar_subquery())))
        .values(
            {
                old: case((result.c.has_new_position, new), else_=old)
                for old, new in position.items()
            }
        )
        .values(
            last_ping_received_at=result.c.received_at,
            battery_level=func.coalesce(result.c.battery_level, table.c.battery_level),
        )
        .returning(table, *result.c["previous_located_at", "inserted_times"])
        .returning(case((result.c.has_new_position & _EVENT_PAYLOAD.is_not(None), _NOTIFY)))
    )


_STATEMENTS = {
    # An ended panic still takes the fixes that the phone buffered before the end.
    PingParentType.PANIC: _build_statement(
        PingParentType.PANIC,
        _PANICS,
        _PANICS.c.resolved_at.is_(None) | (_PANICS.c.resolved_at > _BATCH.c.oldest_located_at),
        func.coalesce(_PANICS.c.resolved_at, _BATCH.c.received_at),
    ),
    PingParentType.WALK: _build_statement(
        PingParentType.WALK,
        _WALKS,
        _WALKS.c.started_at.is_not(None)
        & _WALKS.c.ended_at.is_(None)
        & (_WALKS.c.expires_at > _BATCH.c.received_at),
    ),
    PingParentType.SHARE: _build_statement(
        PingParentType.SHARE,
        _SHARES,
        ~_SHARES.c.revoked & (_SHARES.c.expires_at > _BATCH.c.received_at),
    ),
}


async def insert_fixes(
    session: AsyncSession,
    parent_type: PingParentType,
    batches: Mapping[UUID, FixBatch],
    event_payload: str | None = None,
) -> dict[UUID, UpdatedParent]:
    """Both `batches` and the result are keyed by parent id.

    The result omits a parent that is not the user's, or that accepts none of the fixes.
    `event_payload` is sent to EVENT_CHANNEL if a parent's position changes.
    """
    batch_rows, fix_rows = [], []
    for parent_id, batch in batches.items():
        rows = [{"parent_id": parent_id, **fix._asdict()} for fix in batch.fixes]
        fix_rows += rows
        batch_rows.append(
            {
                **(rows[-1] if rows else {"parent_id": parent_id}),
                "user_id": batch.user_id,
                "battery_level": batch.battery_level,
                "received_at": batch.received_at,
                "oldest_located_at": batch.fixes[0].located_at if rows else None,
            }
        )
    parameters = {
        "batches": encode_rows(batch_rows),
        "fixes": encode_rows(fix_rows),
        "event_payload": event_payload,
    }
    connection = await session.connection()
    return {row.id: row for row in await connection.execute(_STATEMENTS[parent_type], parameters)}
