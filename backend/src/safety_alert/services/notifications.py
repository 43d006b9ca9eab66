"""The lifecycle of an alert: publication, updates, the all-clear and expiry."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from safety_alert.errors import (
    ForbiddenError,
    IdConflictError,
    InvalidInputError,
    InvalidTransitionError,
    NotFoundError,
)
from safety_alert.models.accounts import Role
from safety_alert.models.deliveries import WebhookEventType
from safety_alert.models.notifications import NotificationRow, NotificationUpdateRow, Severity
from safety_alert.repositories import notifications as repository
from safety_alert.runtime import Transaction
from safety_alert.schemas.base import PageQuery
from safety_alert.schemas.notifications import (
    Notification,
    NotificationDraft,
    NotificationPage,
    NotificationUpdateDraft,
)
from safety_alert.services import notification_messages
from safety_alert.services.audit import SystemActor, record_audit_event
from safety_alert.services.events import publish_event
from safety_alert.services.outbox import enqueue_webhooks
from safety_alert.services.principals import Principal

DEFAULT_LIFETIME = timedelta(hours=24)


class NotificationTopic(StrEnum):
    PUBLISHED = "notification.published"
    CHANGED = "notification.changed"


async def get_notification(
    transaction: Transaction, notification_id: UUID, *, load_updates: bool = True
) -> NotificationRow:
    notification = await repository.find_notification(
        transaction.session, notification_id, load_updates=load_updates
    )
    if notification is None:
        raise NotFoundError(f"notification {notification_id} does not exist")
    return notification


async def list_notifications(transaction: Transaction, query: PageQuery) -> NotificationPage:
    page = await repository.fetch_notification_page(transaction.session, query)
    return NotificationPage.model_validate(page)


async def publish_notification(
    transaction: Transaction, publisher: Principal, draft: NotificationDraft
) -> Notification:
    await repository.lock_notifications(transaction.session)
    if stored := await repository.find_notification(transaction.session, draft.id):
        if stored.publisher_id != publisher.id:
            raise IdConflictError(draft.id)
        return Notification.model_validate(stored)

    _validate_expiry(transaction, draft.expires_at)
    await _validate_content_references(transaction, draft)
    notification = NotificationRow(
        **draft.model_dump(by_alias=False, exclude={"instructions", "expires_at"}),
        instructions=draft.instructions or None,
        expires_at=draft.expires_at or transaction.now + DEFAULT_LIFETIME,
        publisher_id=publisher.id,
        version=1,
        sent_at=transaction.now,
        has_been_emergency=draft.severity is Severity.EMERGENCY,
        updates=[],
    )
    transaction.session.add(notification)
    await notification_messages.enqueue_publication(transaction, notification)
    return await _report_change(
        transaction, publisher, notification, WebhookEventType.ALERT_PUBLISHED
    )


async def update_notification(
    transaction: Transaction,
    publisher: Principal,
    notification_id: UUID,
    draft: NotificationUpdateDraft,
) -> Notification:
    notification = await _lock_for_change(transaction, publisher, notification_id)
    if any(update.id == draft.id for update in notification.updates):
        return Notification.model_validate(notification)
    if not notification.is_active_at(transaction.now):
        raise InvalidTransitionError(f"notification {notification_id} has ended or expired")
    _validate_expiry(transaction, draft.expires_at)

    notification.version += 1
    update = NotificationUpdateRow(
        id=draft.id,
        version=notification.version,
        body=draft.body,
        severity=None if draft.severity is notification.severity else draft.severity,
        sent_at=transaction.now,
    )
    notification.updates.append(update)
    notification.severity = draft.severity or notification.severity
    notification.has_been_emergency |= draft.severity is Severity.EMERGENCY
    notification.expires_at = draft.expires_at or notification.expires_at
    if draft.instructions is not None:
        notification.instructions = draft.instructions or None
    await notification_messages.enqueue_update(transaction, notification, update)
    return await _report_change(
        transaction, publisher, notification, WebhookEventType.ALERT_UPDATED
    )


async def end_notification(
    transaction: Transaction,
    publisher: Principal,
    notification_id: UUID,
    all_clear_message: str | None,
) -> Notification:
    """Give the all-clear. An expired alert accepts one too, since people may still be waiting."""
    notification = await _lock_for_change(transaction, publisher, notification_id)
    if notification.ended_at is not None:
        return Notification.model_validate(notification)

    notification.version += 1
    notification.ended_at = transaction.now
    notification.all_clear_message = all_clear_message or None
    await notification_messages.enqueue_all_clear(transaction, notification)
    return await _report_change(transaction, publisher, notification, WebhookEventType.ALERT_ENDED)


async def report_expired_notifications(transaction: Transaction) -> None:
    """Tell integrations about expiry. Clients need no event: they compare `expiresAt`."""
    for row in await repository.claim_expired_notifications(transaction.session, transaction.now):
        row.is_expiry_reported = True
        record_audit_event(transaction, SystemActor.SCHEDULER, "alert.expired", row.id)
        enqueue_webhooks(
            transaction, WebhookEventType.ALERT_ENDED, Notification.model_validate(row)
        )


async def _lock_for_change(
    transaction: Transaction, publisher: Principal, notification_id: UUID
) -> NotificationRow:
    await repository.lock_notifications(transaction.session)
    notification = await get_notification(transaction, notification_id)
    if notification.publisher_id != publisher.id and not publisher.has_role(Role.DISPATCHER):
        raise ForbiddenError(f"notification {notification_id} belongs to another publisher")
    return notification


def _validate_expiry(transaction: Transaction, expires_at: datetime | None) -> None:
    if expires_at is not None and expires_at <= transaction.now:
        raise InvalidInputError("expiresAt: must be in the future")


async def _validate_content_references(transaction: Transaction, draft: NotificationDraft) -> None:
    session, plan_id, point_id = transaction.session, draft.plan_id, draft.assembly_point_id
    if plan_id and await repository.find_plan_title(session, plan_id) is None:
        raise InvalidInputError(f"planId: plan {plan_id} does not exist")
    if point_id and await repository.find_assembly_point_name(session, point_id) is None:
        raise InvalidInputError(f"assemblyPointId: {point_id} is not an assembly point")


async def _report_change(
    transaction: Transaction,
    publisher: Principal,
    row: NotificationRow,
    event_type: WebhookEventType,
) -> Notification:
    notification = Notification.model_validate(row)
    details = {"version": row.version, "severity": row.severity, "drill": row.drill}
    record_audit_event(transaction, publisher, event_type.value, row.id, details)
    enqueue_webhooks(transaction, event_type, notification)
    await repository.replace_feed_revision(transaction.session)
    topic = NotificationTopic.PUBLISHED if row.version == 1 else NotificationTopic.CHANGED
    publish_event(transaction, topic, row.id)
    return notification
