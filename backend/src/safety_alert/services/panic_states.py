"""The panic state machine. Callers hold the locks of `lock_user_and_walk`."""

from datetime import datetime, timedelta
from enum import StrEnum

from safety_alert.models.deliveries import WebhookEventType
from safety_alert.models.panics import PanicResolver, PanicRow, PanicState
from safety_alert.models.walks import WalkState
from safety_alert.repositories.panics import claim_panics_to_escalate
from safety_alert.repositories.site import get_site
from safety_alert.repositories.walks import find_open_walk
from safety_alert.runtime import Transaction
from safety_alert.services.audit import SystemActor, record_audit_event
from safety_alert.services.events import publish_event
from safety_alert.services.panic_messages import send_panic_mail, send_panic_webhook
from safety_alert.services.principals import Principal
from safety_alert.services.transitions import require_transition
from safety_alert.services.walk_states import change_walk_state

# CANCELLED is only ever the initial state, of a panic that ended before its delivery.
PANIC_TRANSITIONS = {
    PanicState.SENT: {PanicState.ACKNOWLEDGED, PanicState.RESOLVED},
    PanicState.ACKNOWLEDGED: {PanicState.SENT, PanicState.RESOLVED},
}


class PanicTopic(StrEnum):
    RAISED = "panic.raised"
    ACKNOWLEDGED = "panic.acknowledged"
    UPDATED = "panic.updated"


async def compute_escalation_time(transaction: Transaction) -> datetime:
    site = await get_site(transaction.session)
    return transaction.now + timedelta(seconds=site.escalation_seconds)


def mark_acknowledged(transaction: Transaction, actor: Principal, panic: PanicRow) -> None:
    require_transition(PANIC_TRANSITIONS, panic.state, PanicState.ACKNOWLEDGED)
    panic.state = PanicState.ACKNOWLEDGED
    panic.acknowledged_at = transaction.now
    panic.next_escalation_at = None
    record_audit_event(transaction, actor, "panic.acknowledged", panic.id)
    publish_event(transaction, PanicTopic.ACKNOWLEDGED, panic.id, panic.user_id)
    send_panic_webhook(transaction, panic, WebhookEventType.PANIC_ACKNOWLEDGED)


async def reset_acknowledgement(transaction: Transaction, panic: PanicRow) -> None:
    require_transition(PANIC_TRANSITIONS, panic.state, PanicState.SENT)
    panic.next_escalation_at = await compute_escalation_time(transaction)
    panic.state = PanicState.SENT
    panic.acknowledged_at = None
    panic.escalated_at = None


async def mark_resolved(
    transaction: Transaction,
    actor: Principal,
    panic: PanicRow,
    resolver: PanicResolver,
    resolved_at: datetime,
) -> None:
    require_transition(PANIC_TRANSITIONS, panic.state, PanicState.RESOLVED)
    panic.state = PanicState.RESOLVED
    panic.resolved_at = max(resolved_at, panic.started_at)
    panic.resolved_by = resolver
    panic.next_escalation_at = None
    record_audit_event(transaction, actor, "panic.resolved", panic.id, {"resolvedBy": resolver})
    publish_event(transaction, PanicTopic.UPDATED, panic.id, panic.user_id)
    send_panic_webhook(transaction, panic, WebhookEventType.PANIC_RESOLVED)

    walk = await find_open_walk(transaction.session, panic.user_id, transaction.now)
    if walk is not None and walk.state is WalkState.ALERTED:
        change_walk_state(transaction, walk, WalkState.ENDED)


async def escalate_unacknowledged_panics(transaction: Transaction) -> None:
    for panic in await claim_panics_to_escalate(transaction.session, transaction.now):
        # Counted from now, so that intervals missed during an outage cause one escalation.
        panic.next_escalation_at = await compute_escalation_time(transaction)
        panic.escalated_at = panic.escalated_at or transaction.now
        record_audit_event(transaction, SystemActor.SCHEDULER, "panic.escalated", panic.id)
        publish_event(transaction, PanicTopic.UPDATED, panic.id, panic.user_id)
        send_panic_webhook(transaction, panic, WebhookEventType.PANIC_ESCALATED)
        await send_panic_mail(transaction, panic, "Unanswered panic")
