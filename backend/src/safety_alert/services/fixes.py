"""Prepares the fixes of a request for storage, and stores those of a panic."""

from collections.abc import Iterable
from datetime import UTC
from enum import StrEnum
from uuid import UUID

from safety_alert.models.panics import PanicRow, PanicState
from safety_alert.models.pings import PingParentType, PingRow
from safety_alert.repositories.ping_ingestion import Fix, FixBatch, insert_fixes
from safety_alert.runtime import Transaction
from safety_alert.schemas.pings import PingRequest
from safety_alert.services.device_clock import DeviceClock
from safety_alert.services.events import RecordEvent, publish_event


class PingTopic(StrEnum):
    PANIC_POSITION_CHANGED = "ping.panic_position_changed"


def build_fix_batch(
    user_id: UUID,
    pings: Iterable[PingRequest],
    clock: DeviceClock,
    battery_level: float | None = None,
) -> FixBatch:
    # PostgreSQL rejects a UTC offset of 16 hours or more.
    pings_by_time = {ping.at.astimezone(UTC): ping for ping in pings}
    fixes = [
        Fix(ping.id, ping.lat, ping.lng, ping.accuracy_m, at, clock.correct_time(at))
        for at, ping in sorted(pings_by_time.items())
    ]
    return FixBatch(user_id, fixes, battery_level, clock.received_at)


async def store_panic_fixes(
    transaction: Transaction, panic_id: UUID, batch: FixBatch
) -> PanicState | None:
    """Return the panic's state, or None if it is not the user's or ended before every fix."""
    event_payload = None
    if batch.fixes:
        event_payload = RecordEvent(
            topic=PingTopic.PANIC_POSITION_CHANGED,
            record_id=batch.fixes[-1].id,
            user_id=batch.user_id,
        ).model_dump_json()
    panics = await insert_fixes(
        transaction.session, PingParentType.PANIC, {panic_id: batch}, event_payload
    )
    return PanicState(panics[panic_id].state) if panics else None


def store_first_panic_fix(transaction: Transaction, panic: PanicRow, batch: FixBatch) -> None:
    """Like `store_panic_fixes`, for the one fix of a `panic` that is not in the database yet."""
    [fix] = batch.fixes
    if panic.resolved_at is not None and panic.resolved_at <= fix.located_at:
        return
    panic.last_lat, panic.last_lng, panic.accuracy_m = fix.lat, fix.lng, fix.accuracy_m
    panic.located_at, panic.battery_level = fix.located_at, batch.battery_level
    panic.position_received_at = panic.last_ping_received_at = batch.received_at
    keys = {"parent_id": panic.id, "parent_type": PingParentType.PANIC}
    ping = PingRow(**keys, **fix._asdict(), received_at=batch.received_at)
    transaction.deferred_writes.add_row(ping)
    publish_event(transaction, PingTopic.PANIC_POSITION_CHANGED, fix.id, batch.user_id)
