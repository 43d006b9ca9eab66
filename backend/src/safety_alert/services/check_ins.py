from collections.abc import Sequence
from datetime import UTC
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from safety_alert.errors import ConflictError, NotFoundError
from safety_alert.models.check_ins import CheckInRow, CheckInStatus
from safety_alert.models.deliveries import WebhookEventType
from safety_alert.models.notifications import NotificationRow
from safety_alert.repositories import check_ins as repository
from safety_alert.repositories.check_ins import CheckInAnswer
from safety_alert.repositories.roll_call import resolve_person_id
from safety_alert.runtime import Runtime, Transaction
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


class _Submission(NamedTuple):
    actor: Principal
    answer: CheckInAnswer


async def record_own_check_in(
    runtime: Runtime, employee: Principal, notification_id: UUID, request: CheckInRequest
) -> CheckIn:
    now = runtime.clock.get_time()
    device_time = request.answered_at.astimezone(UTC) if request.answered_at else None
    answer = CheckInAnswer(
        notification_id,
        employee.id,
        request.status,
        answered_at=min(device_time or now, now),
        device_answered_at=device_time,
    )
    row = await runtime.write_in_batch(_record_answers, _Submission(employee, answer))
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
    answer = CheckInAnswer(
        notification_id, resolved_id, status, transaction.now, recorded_by=dispatcher.name
    )
    [row] = await _record_answers(transaction, [_Submission(dispatcher, answer)])
    return await _build_console_check_in(transaction, row)


async def list_own_check_ins(transaction: Transaction, employee: Principal) -> CheckInList:
    rows = await repository.list_person_check_ins(transaction.session, employee.id, FEED_LENGTH)
    return CheckInList.model_validate({"items": rows})


async def list_console_check_ins(
    transaction: Transaction, check_in_ids: Sequence[UUID]
) -> list[ConsoleCheckIn]:
    rows = await repository.list_check_ins_with_people(transaction.session, check_in_ids)
    return [ConsoleCheckIn.model_validate(dict(row)) for row in rows]


async def _record_answers(
    transaction: Transaction, submissions: Sequence[_Submission]
) -> list[CheckInRow]:
    """Store each answer, also for an ended alert: it may have been queued on an offline phone."""
    answers = [submission.answer for submission in submissions]
    notifications = {
        notification_id: await get_notification(transaction, notification_id, load_updates=False)
        for notification_id in {answer.notification_id for answer in answers}
    }
    for answer in answers:
        _require_accepted_answer(notifications[answer.notification_id], answer)
    rows = await repository.upsert_check_ins(transaction.session, answers)
    return [
        await _report_answer(transaction, actor, notifications[answer.notification_id], answer, row)
        for (actor, answer), row in zip(submissions, rows, strict=True)
    ]


def _require_accepted_answer(notification: NotificationRow, answer: CheckInAnswer) -> None:
    if not notification.check_in_requested and answer.status is not CheckInStatus.NEED_HELP:
        raise ConflictError(
            f"notification {notification.id} requests no check-in", code="check_in_not_requested"
        )


async def _report_answer(
    transaction: Transaction,
    actor: Principal,
    notification: NotificationRow,
    answer: CheckInAnswer,
    row: CheckInRow | None,
) -> CheckInRow:
    """`row` is None if `answer` changed nothing. Returns the answer that now applies."""
    needs_help = answer.status is CheckInStatus.NEED_HELP
    if row is None:
        row = await repository.get_person_check_in(
            transaction.session, notification.id, answer.person_id
        )
        # A confirmed request for help must outrank a `safe` that was queued before it.
        if needs_help and (answer.recorded_by or answer.device_answered_at):
            await repository.renew_help_request(transaction.session, row.id, answer.answered_at)
        return row

    topic = CheckInTopic.HELP_REQUESTED if needs_help else CheckInTopic.RECORDED
    publish_event(transaction, topic, row.id)
    if needs_help or answer.recorded_by is not None:
        details = {"personId": answer.person_id, "status": answer.status}
        record_audit_event(transaction, actor, topic.value, notification.id, details)
    if needs_help:
        await _report_help_request(transaction, notification, row)
    return row


async def _report_help_request(
    transaction: Transaction, notification: NotificationRow, row: CheckInRow
) -> None:
    check_in = await _build_console_check_in(transaction, row)
    enqueue_webhooks(transaction, WebhookEventType.CHECKIN_HELP_REQUESTED, check_in)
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
    check_ins = await list_console_check_ins(transaction, [row.id])
    if not check_ins:
        raise NotFoundError(f"person {row.person_id} was removed from the roster")
    return check_ins[0]
