"""The webhooks, on-call mails and pushes that report a panic."""

from datetime import timedelta
from zoneinfo import ZoneInfo

from safety_alert.models.deliveries import WebhookEventType
from safety_alert.models.panics import PanicRow, PanicState, TriggerSource
from safety_alert.repositories.site import get_site
from safety_alert.runtime import Transaction
from safety_alert.schemas.outbox import MailContent, PushContent, PushData
from safety_alert.schemas.panics import ConsolePanicEvent
from safety_alert.services.outbox import enqueue_on_call_mail, enqueue_user_push, enqueue_webhooks

# An outbox row is deleted by its own age, so an old position in it would outlive its ping.
MAX_OUTBOX_POSITION_AGE = timedelta(hours=1)
POSITION_FIELDS = ("last_lat", "last_lng", "accuracy_m", "located_at")
TIME_FORMAT = "%d %b %Y, %H:%M:%S %Z"
TRIGGER_LABELS = {
    TriggerSource.PRESS: "Pressed Panic",
    TriggerSource.FRIEND: "A friend watching their walk alerted security",
    TriggerSource.TIMER: "Their Safety Timer ran out",
}


def send_panic_webhook(
    transaction: Transaction, panic: PanicRow, event_type: WebhookEventType
) -> None:
    enqueue_webhooks(transaction, event_type, _build_outbox_record(transaction, panic))


async def send_panic_mail(transaction: Transaction, panic: PanicRow, subject_prefix: str) -> None:
    site = await get_site(transaction.session)
    record = _build_outbox_record(transaction, panic)
    # A line break in a name would be invalid in a mail header.
    subject = " ".join(f"{subject_prefix}: {record.user.display_name}".split())
    body = _format_mail_body(record, ZoneInfo(site.time_zone))
    await enqueue_on_call_mail(transaction, MailContent(subject=subject, body=body))


def send_panic_push(transaction: Transaction, panic: PanicRow, title: str, body: str) -> None:
    """The push is silent, because sound reveals a person who is hiding."""
    data = PushData(kind="panic", id=panic.id)
    enqueue_user_push(
        transaction, panic.user_id, PushContent(title=title, body=body, data=data, sound="none")
    )


def _build_outbox_record(transaction: Transaction, panic: PanicRow) -> ConsolePanicEvent:
    record = ConsolePanicEvent.model_validate(panic)
    received_at = record.last_ping_received_at
    if received_at is not None and transaction.now - received_at > MAX_OUTBOX_POSITION_AGE:
        return record.model_copy(update=dict.fromkeys(POSITION_FIELDS))
    return record


def _format_mail_body(panic: ConsolePanicEvent, time_zone: ZoneInfo) -> str:
    if panic.state is PanicState.CANCELLED:
        summary = "raised a panic, then said they were safe before it could be delivered."
    else:
        summary = "needs help. Acknowledge this panic in the dispatch console."
    values_by_label = {
        "Phone": panic.user.phone,
        "Do not call": "they can’t talk" if panic.details.cannot_talk else None,
        "Position": _format_position(panic, time_zone),
        "Building": panic.details.building,
        "Floor": panic.details.floor,
        "Room": panic.details.room,
        "Reference": panic.id,
    }
    lines = [f"{panic.user.display_name} {summary}", ""]
    for trigger in panic.triggers:
        note = f" ({trigger.note})" if trigger.note else ""
        time = trigger.at.astimezone(time_zone).strftime(TIME_FORMAT)
        lines.append(f"{time}: {TRIGGER_LABELS[trigger.source]}{note}")
    lines += ["", *(f"{label}: {value}" for label, value in values_by_label.items() if value)]
    return "\n".join(lines)


def _format_position(panic: ConsolePanicEvent, time_zone: ZoneInfo) -> str:
    if panic.located_at is None:
        return "no recent position"
    accuracy = "" if panic.accuracy_m is None else f" (within {panic.accuracy_m:.0f} m)"
    time = panic.located_at.astimezone(time_zone).strftime(TIME_FORMAT)
    return f"{panic.last_lat:.5f}, {panic.last_lng:.5f}{accuracy} on {time}"
