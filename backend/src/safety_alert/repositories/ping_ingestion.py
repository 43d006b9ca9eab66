"""Stores a batch of pings in one round trip, with a statement that is built at import."""

from collections.abc import Sequence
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
    exists,
    func,
    literal,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.base import Base
from safety_alert.models.panics import PanicRow
from safety_alert.models.pings import PingParentType, PingRow
from safety_alert.models.shares import ShareRow
from safety_alert.models.walks import WalkRow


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
    Base.metadata.tables[model.__tablename__] for model in (PingRow, PanicRow, WalkRow, ShareRow)
)
_RECEIVED_AT = bindparam("batch_received_at", type_=_PINGS.c.received_at.type)
_NEWEST = {name: bindparam(f"newest_{name}", type_=_PINGS.c[name].type) for name in Fix._fields}
_FIXES = (
    func.unnest(
        *(bindparam(f"all_{name}", type_=ARRAY(_PINGS.c[name].type)) for name in Fix._fields)
    )
    .table_valued(*Fix._fields)
    .render_derived("fixes")
)


def _build_statement(
    parent_type: PingParentType,
    table: Table,
    accepts_pings: ColumnElement[bool],
    latest_fix_time: ColumnElement[datetime] = _RECEIVED_AT,
) -> Executable:
    """Lock the parent, insert the new fixes, and copy the newest fix to the parent."""
    parent = (
        select(table.c.id, table.c.located_at, latest_fix_time.label("latest_fix_time"))
        .where(table.c.id == bindparam("batch_parent_id"), accepts_pings)
        .where(table.c.user_id == bindparam("batch_user_id"))
        .with_for_update(key_share=True)
        .cte("parent")
    )
    inserted = (
        insert(_PINGS)
        .from_select(
            ["parent_id", "parent_type", "received_at", *Fix._fields],
            select(parent.c.id, literal(parent_type.value), _RECEIVED_AT, *_FIXES.c).join_from(
                parent, _FIXES, _FIXES.c.located_at <= parent.c.latest_fix_time
            ),
        )
        .on_conflict_do_nothing()
        .returning(_PINGS.c.at)
        .cte("inserted")
    )
    has_new_position = exists().where(inserted.c.at == _NEWEST["at"]) & (
        parent.c.located_at.is_(None) | (parent.c.located_at <= _NEWEST["located_at"])
    )
    position = {
        table.c.last_lat: _NEWEST["lat"],
        table.c.last_lng: _NEWEST["lng"],
        table.c.accuracy_m: _NEWEST["accuracy_m"],
        table.c.located_at: _NEWEST["located_at"],
        table.c.position_received_at: _RECEIVED_AT,
    }
    battery_level = bindparam("batch_battery_level", type_=table.c.battery_level.type)
    channel = bindparam("event_channel", type_=Text)
    notification = func.pg_notify(channel, bindparam("event_payload", type_=Text))
    return (
        update(table)
        .where(table.c.id == parent.c.id)
        .values({old: case((has_new_position, new), else_=old) for old, new in position.items()})
        .values(
            last_ping_received_at=_RECEIVED_AT,
            battery_level=func.coalesce(battery_level, table.c.battery_level),
        )
        .returning(
            table,
            parent.c.located_at.label("previous_located_at"),
            func.array(select(inserted.c.at).scalar_subquery()).label("inserted_times"),
            case((has_new_position & channel.is_not(None), notification)),
        )
    )


_PANIC_LATEST_FIX_TIME = func.coalesce(_PANICS.c.resolved_at, _RECEIVED_AT)
_STATEMENTS = {
    # An ended panic still takes the fixes that the phone buffered before the end.
    PingParentType.PANIC: _build_statement(
        PingParentType.PANIC,
        _PANICS,
        _PANICS.c.resolved_at.is_(None) | (_PANICS.c.resolved_at > bindparam("oldest_located_at")),
        _PANIC_LATEST_FIX_TIME,
    ),
    PingParentType.WALK: _build_statement(
        PingParentType.WALK,
        _WALKS,
        _WALKS.c.started_at.is_not(None)
        & _WALKS.c.ended_at.is_(None)
        & (_WALKS.c.expires_at > _RECEIVED_AT),
    ),
    PingParentType.SHARE: _build_statement(
        PingParentType.SHARE, _SHARES, ~_SHARES.c.revoked & (_SHARES.c.expires_at > _RECEIVED_AT)
    ),
}


async def insert_fixes(
    session: AsyncSession,
    parent_type: PingParentType,
    parent_id: UUID,
    batch: FixBatch,
    notification: tuple[str, str] | None = None,
) -> Row[*tuple[Any, ...]] | None:
    """Return the parent's columns, `previous_located_at` and `inserted_times`.

    Returns None when the user has no such parent, or it accepts none of the fixes.
    `notification` is a channel and a payload, sent if the parent's position changes.
    """
    event_channel, event_payload = notification or (None, None)
    parameters: dict[str, object] = {
        "batch_parent_id": parent_id,
        "batch_user_id": batch.user_id,
        "batch_received_at": batch.received_at,
        "batch_battery_level": batch.battery_level,
        "oldest_located_at": batch.fixes[0].located_at if batch.fixes else None,
        "event_channel": event_channel,
        "event_payload": event_payload,
    }
    for index, name in enumerate(Fix._fields):
        values = [fix[index] for fix in batch.fixes]
        parameters[f"all_{name}"] = values
        parameters[f"newest_{name}"] = values[-1] if values else None
    connection = await session.connection()
    return (await connection.execute(_STATEMENTS[parent_type], parameters)).one_or_none()
