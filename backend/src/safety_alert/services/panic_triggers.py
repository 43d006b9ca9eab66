"""Opens a panic or adds a trigger to one. Callers hold the locks of `lock_user_and_walk`."""

from dataclasses import dataclass, field, replace
from datetime import datetime
from uuid import UUID, uuid4

from safety_alert.models.deliveries import WebhookEventType
from safety_alert.models.panics import (
    PanicResolver,
    PanicRow,
    PanicState,
    PanicTriggerRow,
    TriggerSource,
)
from safety_alert.models.walks import WalkRow
from safety_alert.repositories.ping_ingestion import Fix, FixBatch
from safety_alert.repositories.users import find_user
from safety_alert.runtime import Transaction
from safety_alert.services.audit import Actor, record_audit_event
from safety_alert.services.events import publish_event
from safety_alert.services.fixes import store_first_panic_fix, store_panic_fixes
from safety_alert.services.panic_messages import (
    send_panic_mail,
    send_panic_push,
    send_panic_webhook,
)
from safety_alert.services.panic_states import (
    PanicTopic,
    compute_escalation_time,
    reset_acknowledgement,
)
from safety_alert.services.walk_states import TRACKED_STATES

PUSH_BODIES = {
    TriggerSource.FRIEND: "Your friend alerted security. Open the app if you’re safe.",
    TriggerSource.TIMER: "Your Safety Timer ran out. Open the app if you’re safe.",
}


@dataclass(frozen=True, kw_only=True)
class Trigger:
    user_id: UUID
    actor: Actor
    source: TriggerSource
    at: datetime
    id: UUID = field(default_factory=uuid4)
    note: str | None = None
    # The `started_at` of a new panic. Defaults to `at`.
    started_at: datetime | None = None
    position: FixBatch | None = None


async def raise_panic(
    transaction: Transaction, trigger: Trigger, panic: PanicRow | None, walk: WalkRow | None
) -> PanicRow:
    """Return the open panic, in state `sent`. `panic` and `walk` are the user's open records."""
    # An unacknowledged panic keeps its deadline, so that more presses cannot delay escalation.
    needs_announcement = panic is None or panic.state is PanicState.ACKNOWLEDGED
    trigger = replace(trigger, position=trigger.position or _copy_walk_position(walk))
    if panic is None:
        panic = await _create_panic(transaction, trigger)
    else:
        if panic.state is PanicState.ACKNOWLEDGED:
            await reset_acknowledgement(transaction, panic)
        await add_trigger(transaction, panic, trigger)

    if needs_announcement:
        await _announce_panic(transaction, panic, "Panic")
    if trigger.source in PUSH_BODIES:
        send_panic_push(transaction, panic, "Security alerted", PUSH_BODIES[trigger.source])
    # A new panic must exist before a walk, a timer or a query refers to it.
    await transaction.deferred_writes.execute_writes(transaction.session)
    if walk is not None and walk.state in TRACKED_STATES:
        walk.panic_id = panic.id
    return panic


async def store_cancelled_panic(
    transaction: Transaction, trigger: Trigger, ended_at: datetime
) -> PanicRow:
    """Store a panic that the user ended before it could be delivered."""
    panic = await _create_panic(transaction, trigger, ended_at)
    await _announce_panic(transaction, panic, "Cancelled panic")
    return panic


async def add_trigger(transaction: Transaction, panic: PanicRow, trigger: Trigger) -> None:
    """Store `trigger` and its position, without a change to the state of `panic`."""
    _record_trigger(transaction, panic, trigger, "panic.triggered")
    await transaction.session.flush()
    if trigger.position is not None:
        await store_panic_fixes(transaction, panic.id, trigger.position)
    await transaction.session.refresh(panic)
    publish_event(transaction, PanicTopic.UPDATED, panic.id, panic.user_id)


async def _create_panic(
    transaction: Transaction, trigger: Trigger, ended_at: datetime | None = None
) -> PanicRow:
    """Deferred writes save five round trips. The session does not track the returned row."""
    panic = PanicRow(
        id=trigger.id,
        user_id=trigger.user_id,
        user=await find_user(transaction.session, trigger.user_id),
        started_at=trigger.started_at or trigger.at,
        received_at=transaction.now,
        details={},
    )
    if ended_at is None:
        panic.state = PanicState.SENT
        panic.next_escalation_at = await compute_escalation_time(transaction)
    else:
        panic.state = PanicState.CANCELLED
        panic.resolved_at = max(ended_at, panic.started_at)
        panic.resolved_by = PanicResolver.USER
    _record_trigger(transaction, panic, trigger, "panic.created")
    for row in (panic, *panic.triggers):
        transaction.deferred_writes.add_row(row)
    if trigger.position is not None:
        store_first_panic_fix(transaction, panic, trigger.position)
    return panic


def _record_trigger(
    transaction: Transaction, panic: PanicRow, trigger: Trigger, audit_action: str
) -> None:
    panic.last_triggered_at = transaction.now
    panic.triggers.append(
        PanicTriggerRow(
            id=trigger.id,
            panic_id=panic.id,
            source=trigger.source,
            at=trigger.at,
            note=trigger.note,
        )
    )
    details = {"source": trigger.source}
    record_audit_event(transaction, trigger.actor, audit_action, panic.id, details)


def _copy_walk_position(walk: WalkRow | None) -> FixBatch | None:
    """A friend often alerts after the phone went silent, so no later ping may come."""
    if walk is None or walk.located_at is None or walk.position_received_at is None:
        return None
    if walk.last_lat is None or walk.last_lng is None:
        return None
    at = walk.located_at
    fix = Fix(uuid4(), walk.last_lat, walk.last_lng, walk.accuracy_m, at=at, located_at=at)
    return FixBatch(walk.user_id, [fix], walk.battery_level, walk.position_received_at)


async def _announce_panic(transaction: Transaction, panic: PanicRow, subject_prefix: str) -> None:
    publish_event(transaction, PanicTopic.RAISED, panic.id, panic.user_id)
    send_panic_webhook(transaction, panic, WebhookEventType.PANIC_CREATED)
    await send_panic_mail(transaction, panic, subject_prefix)
