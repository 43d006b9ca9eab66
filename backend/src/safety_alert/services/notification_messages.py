"""Composes and enqueues the push and the mail for each change to an alert."""

from safety_alert.models.notifications import NotificationRow, NotificationUpdateRow, Severity
from safety_alert.repositories.notifications import find_assembly_point_name
from safety_alert.repositories.site import get_site
from safety_alert.runtime import Transaction
from safety_alert.schemas.outbox import MailContent, PushContent, PushData
from safety_alert.services.outbox import enqueue_broadcast_mail, enqueue_broadcast_push

DEFAULT_ALL_CLEAR_MESSAGE = "This alert has ended."


async def enqueue_publication(transaction: Transaction, notification: NotificationRow) -> None:
    push = _build_alerting_push(notification, notification.title, notification.body)
    await _enqueue_messages(transaction, notification, push)


async def enqueue_update(
    transaction: Transaction, notification: NotificationRow, update: NotificationUpdateRow
) -> None:
    build_push = _build_alerting_push if update.severity is Severity.EMERGENCY else _build_push
    push = build_push(notification, f"Update: {notification.title}", update.body)
    await _enqueue_messages(transaction, notification, push)


async def enqueue_all_clear(transaction: Transaction, notification: NotificationRow) -> None:
    body = notification.all_clear_message or DEFAULT_ALL_CLEAR_MESSAGE
    push = _build_push(notification, f"All clear: {notification.title}", body)
    await _enqueue_messages(transaction, notification, push)


def label_drill(notification: NotificationRow, text: str) -> str:
    return f"DRILL: {text}" if notification.drill else text


def _build_push(notification: NotificationRow, title: str, body: str) -> PushContent:
    """Return a push without `severity` and `sentAt`, which no app can take for a new alert."""
    return PushContent(
        title=label_drill(notification, title),
        body=body,
        data=PushData(
            kind="alert", id=notification.id, silent=notification.silent, drill=notification.drill
        ),
        sound="none" if notification.silent else "default",
    )


def _build_alerting_push(notification: NotificationRow, title: str, body: str) -> PushContent:
    """Return a push from which the app can show the alert before it reaches the server."""
    push = _build_push(notification, title, body)
    push.data.severity = notification.severity
    push.data.sent_at = notification.sent_at
    if notification.severity is Severity.EMERGENCY and not notification.silent:
        push.sound = "alarm"
    return push


async def _enqueue_messages(
    transaction: Transaction, notification: NotificationRow, push: PushContent
) -> None:
    enqueue_broadcast_push(transaction, push)
    if notification.has_been_emergency:
        mail = await _build_mail(transaction, notification, push)
        enqueue_broadcast_mail(transaction, mail)


async def _build_mail(
    transaction: Transaction, notification: NotificationRow, push: PushContent
) -> MailContent:
    paragraphs = ["This is a drill.", push.body] if notification.drill else [push.body]
    if notification.ended_at is None:
        if notification.instructions:
            paragraphs.append(f"What to do:\n{notification.instructions}")
        point_id = notification.assembly_point_id
        if point_id and (name := await find_assembly_point_name(transaction.session, point_id)):
            paragraphs.append(f"Assembly point: {name}")
        if notification.check_in_requested:
            paragraphs.append("Tell security whether you’re safe, in the app or in person.")
    site = await get_site(transaction.session)
    if site.security_phone:
        paragraphs.append(f"Security: {site.security_phone}")
    return MailContent(subject=f"[Safety Alert] {push.title}", body="\n\n".join(paragraphs))
