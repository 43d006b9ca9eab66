"""Prepares the fixes of a request for storage, and stores those of a panic."""

from collections.abc import Iterable
from datetime import UTC
from enum import StrEnum
from uuid import UUID

from safety_alert.models.panics import PanicState
from safety_alert.models.pings import PingParentType
from safety_alert.repositories.ping_ingestion import Fix, FixBatch, insert_fixes
from safety_alert.runtime import Transaction
from safety_alert.schemas.pings import PingRequest
from safety_alert.services.device_clock import DeviceClock
from safety_alert.services.events import EVENT_CHANNEL, RecordEvent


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
    notification = None
    if batch.fixes:
        event = RecordEvent(
            topic=PingTopic.PANIC_POSITION_CHANGED,
            record_id=batch.fixes[-1].id,
            user_id=batch.user_id,
        )
        notification = (EVENT_CHANNEL, event.model_dump_json())
    panic = await insert_fixes(
        transaction.session, PingParentType.PANIC, panic_id, batch, notification
    )
    return None if panic is None else PanicState(panic.state)
