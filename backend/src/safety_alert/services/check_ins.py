from enum import StrEnum
from uuid import UUID

from safety_alert.errors import ConflictError, NotFoundError
from safety_alert.models.check_ins import CheckInRow, CheckInStatus
from safety_alert.models.deliveries import WebhookEventType
from safety_alert.models.notifications import NotificationRow
from safety_alert.repositories import check_ins as repository
from safety_alert.repositories.check_ins import CheckInAnswer
from safety_alert.repositories.roll_call import resolve_person_id
from safety_alert.runtime import Transaction
from safety_alert.schemas.check_ins import (
    CheckIn,
    CheckInList,
    CheckInRequest,
    ConsoleCheckIn,
)
from safety_alert.schemas.outbox import MailContent
from safety_alert.services.audit import record_audit_event
from safety_alert.services.events import publish_event
from safety_alert.services.notification_feed import FEED_LENGTH
from safety_alert.services.notification_messages import label_drill
from safety_alert.services.notifications import get_notification
from safety_alert.services.outbox import enqueue_on_call_mail, enqueue_webhooks
from safety_alert.services.principals import Principal


class CheckInTopic(StrEnum):
    RECORDED = "checkin.recorded"
    HELP_REQUESTED = "checkin.help_requested"


async def record_own_check_in(
    transaction: Transaction, employee: Principal, notification_id: UUID, request: CheckInRequest
) -> CheckIn:
    answer = CheckInAnswer(
        request.status,
        answered_at=min(request.answered_at or transaction.now, transaction.now),
        device_answered_at=request.answered_at,
    )
    row = await _record_answer(transaction, employee, notification_id, employee.id, answer)
    return CheckIn.model_validate(row)


async def record_person_check_in(
    transaction: Transaction,
    dispatcher: Principal,
    notification_id: UUID,
    person_id: UUID,
    status: CheckInStatus,
) -> ConsoleCheckIn:
    resolved_id = await resolve_person_id(transaction.session, person_id)
    if resolved_id is None:
        raise NotFoundError(f"person {person_id} is neither an active user nor on the roster")
    answer = CheckInAnswer(status, answered_at=transaction.now, recorded_by=dispatcher.name)
    row = await _record_answer(transaction, dispatcher, notification_id, resolved_id, answer)
    return await _build_console_check_in(transaction, row)


async def list_own_check_ins(transaction: Transaction, employee: Principal) -> CheckInList:
    rows = await repository.list_person_check_ins(transaction.session, employee.id, FEED_LENGTH)
    return CheckInList.model_validate({"items": rows})


async def get_console_check_in(transaction: Transaction, check_in_id: UUID) -> ConsoleCheckIn:
    row = await repository.get_check_in(transaction.session, check_in_id)
    return await _build_console_check_in(transaction, row)


async def _record_answer(
    transaction: Transaction,
    actor: Principal,
    notification_id: UUID,
    person_id: UUID,
    answer: CheckInAnswer,
) -> CheckInRow:
    """Store `answer`, also for an ended alert: it may have been queued on an offline phone."""
    notification = await get_notification(transaction, notification_id, load_updates=False)
    needs_help = answer.status is CheckInStatus.NEED_HELP
    if not notification.check_in_requested and not needs_help:
        raise ConflictError(
            f"notification {notification_id} requests no check-in", code="check_in_not_requested"
        )
    row = await repository.upsert_check_in(transaction.session, notification_id, person_id, answer)
    if row is None:
        row = await repository.get_person_check_in(transaction.session, notification_id, person_id)
        # A confirmed request for help must outrank a `safe` that was queued before it.
        if needs_help and (answer.recorded_by or answer.device_answered_at):
            await repository.renew_help_request(transaction.session, row.id, answer.answered_at)
        return row

    topic = CheckInTopic.HELP_REQUESTED if needs_help else CheckInTopic.RECORDED
    await publish_event(transaction, topic, row.id)
    if needs_help or answer.recorded_by is not None:
        details = {"personId": person_id, "status": answer.status}
        record_audit_event(transaction, actor, topic.value, notification_id, details)
    if needs_help:
        await _report_help_request(transaction, notification, row)
    return row


async def _report_help_request(
    transaction: Transaction, notification: NotificationRow, row: CheckInRow
) -> None:
    check_in = await _build_console_check_in(transaction, row)
    await enqueue_webhooks(transaction, WebhookEventType.CHECKIN_HELP_REQUESTED, check_in)
    summary = f"{check_in.display_name} needs help"
    lines = [
        f"{summary}.",
        f"Alert: {label_drill(notification, notification.title)}",
        f"Phone: {check_in.phone or 'not known'}",
        f"Email: {check_in.email or 'not known'}",
    ]
    if not notification.is_active_at(transaction.now):
        lines.append("This answer arrived after the alert was over. They may still need help.")
    mail = MailContent(subject=label_drill(notification, summary), body="\n".join(lines))
    await enqueue_on_call_mail(transaction, mail)


async def _build_console_check_in(transaction: Transaction, row: CheckInRow) -> ConsoleCheckIn:
    person = await repository.find_person(transaction.session, row.person_id)
    if person is None:
        raise NotFoundError(f"person {row.person_id} was removed from the roster")
    return ConsoleCheckIn(
        **dict(CheckIn.model_validate(row)),
        person_id=person.id,
        display_name=person.display_name,
        email=person.email,
        phone=person.phone,
    )
