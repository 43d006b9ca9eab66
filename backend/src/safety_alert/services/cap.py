"""Applies a CAP message to the site's alerts."""

import asyncio
from collections.abc import Sequence
from uuid import uuid4
from zoneinfo import ZoneInfo

from safety_alert.errors import InvalidInputError
from safety_alert.geo import Coordinates
from safety_alert.importers.cap import parse_cap_message
from safety_alert.importers.cap_area import SiteArea
from safety_alert.importers.cap_message import CapInfo, CapMessage, CapMessageType, CapStatus
from safety_alert.models.cap import CapMessageRow
from safety_alert.models.notifications import NotificationRow
from safety_alert.models.site import SiteRow
from safety_alert.repositories import cap as repository
from safety_alert.repositories.notifications import lock_notifications
from safety_alert.repositories.site import get_site
from safety_alert.runtime import Transaction
from safety_alert.schemas.cap import CapIgnoreReason, CapOutcome, CapResult
from safety_alert.schemas.notifications import NotificationDraft, NotificationUpdateDraft
from safety_alert.services import notifications
from safety_alert.services.audit import record_audit_event
from safety_alert.services.principals import Principal

IGNORED_STATUSES = frozenset({CapStatus.DRAFT, CapStatus.SYSTEM})
IGNORED_MESSAGE_TYPES = frozenset({CapMessageType.ACK, CapMessageType.ERROR})


async def receive_cap_message(
    transaction: Transaction, publisher: Principal, document: bytes
) -> CapResult:
    site = await get_site(transaction.session)
    message = await asyncio.to_thread(parse_cap_message, document, ZoneInfo(site.time_zone))
    if message.is_test:
        result = _ignore_message(CapIgnoreReason.TEST_MESSAGE)
    elif message.status in IGNORED_STATUSES or message.message_type in IGNORED_MESSAGE_TYPES:
        result = _ignore_message(CapIgnoreReason.NOT_AN_ALERT)
    else:
        info = await asyncio.to_thread(
            message.select_info, _build_site_area(site), site.language, transaction.now
        )
        result = await _apply_message_once(transaction, publisher, message, info)
    details = {"message": message.key, "outcome": result.outcome, "reason": result.reason}
    target_id = result.notification.id if result.notification else None
    record_audit_event(transaction, publisher, "cap.received", target_id, details)
    return result


def _build_site_area(site: SiteRow) -> SiteArea:
    center = None if site.lat is None or site.lng is None else Coordinates(site.lat, site.lng)
    return SiteArea(center, site.radius_m, site.geocodes)


def _ignore_message(reason: CapIgnoreReason) -> CapResult:
    return CapResult(outcome=CapOutcome.IGNORED, reason=reason)


async def _apply_message_once(
    transaction: Transaction, publisher: Principal, message: CapMessage, info: CapInfo | None
) -> CapResult:
    session = transaction.session
    row = CapMessageRow(
        key=message.key,
        sent_at=message.sent_at,
        reference_keys=message.reference_keys,
        publisher_id=publisher.id,
        is_exercise=message.status is CapStatus.EXERCISE,
    )
    await lock_notifications(session)
    if await repository.is_message_stored(session, row):
        return _ignore_message(CapIgnoreReason.DUPLICATE)
    referenced = await repository.list_referenced_notifications(session, row)
    if await repository.is_message_superseded(session, row, [alert.id for alert in referenced]):
        return _ignore_message(CapIgnoreReason.SUPERSEDED)

    result = await _apply_message(transaction, publisher, message, info, referenced)
    # An unmatched cancellation is stored too, because its alert may still arrive.
    if result.notification or result.reason is CapIgnoreReason.UNKNOWN_REFERENCE:
        row.notification_id = result.notification.id if result.notification else None
        session.add(row)
    return result


async def _apply_message(
    transaction: Transaction,
    publisher: Principal,
    message: CapMessage,
    info: CapInfo | None,
    referenced: Sequence[NotificationRow],
) -> CapResult:
    if message.message_type is CapMessageType.CANCEL:
        # A Cancel often repeats the warning's text, which must not appear as the all-clear.
        text = info.description if info and info.is_all_clear else message.note
        return await _end_alerts(transaction, publisher, referenced, text)
    if not message.infos:
        raise InvalidInputError("info: is required unless msgType is Cancel")
    if info is None:
        return _ignore_message(CapIgnoreReason.OUTSIDE_AREA)
    is_update = message.message_type is CapMessageType.UPDATE
    if is_update and info.is_all_clear:
        return await _end_alerts(transaction, publisher, referenced, info.description)
    if info.is_expired_at(transaction.now):
        return _ignore_message(CapIgnoreReason.EXPIRED)
    active_alerts = [alert for alert in referenced if alert.is_active_at(transaction.now)]
    if is_update and active_alerts:
        return await _update_alert(transaction, publisher, active_alerts[0], info)
    return await _publish_alert(transaction, publisher, message, info)


async def _publish_alert(
    transaction: Transaction, publisher: Principal, message: CapMessage, info: CapInfo
) -> CapResult:
    draft = NotificationDraft(
        id=uuid4(),
        title=info.title,
        body=info.description,
        severity=info.severity,
        instructions=info.instructions,
        silent=info.is_lockdown,
        drill=message.status is CapStatus.EXERCISE,
        expires_at=info.expires_at,
    )
    notification = await notifications.publish_notification(transaction, publisher, draft)
    return CapResult(outcome=CapOutcome.PUBLISHED, notification=notification)


async def _update_alert(
    transaction: Transaction, publisher: Principal, alert: NotificationRow, info: CapInfo
) -> CapResult:
    # A CAP Update replaces the headline too, and can turn an alert into a lockdown.
    alert.title = info.title
    alert.silent |= info.is_lockdown
    draft = NotificationUpdateDraft(
        id=uuid4(),
        body=info.description,
        severity=info.severity,
        instructions=info.instructions,
        expires_at=info.expires_at,
    )
    notification = await notifications.update_notification(transaction, publisher, alert.id, draft)
    return CapResult(outcome=CapOutcome.UPDATED, notification=notification)


async def _end_alerts(
    transaction: Transaction,
    publisher: Principal,
    alerts: Sequence[NotificationRow],
    all_clear_message: str,
) -> CapResult:
    if not alerts:
        return _ignore_message(CapIgnoreReason.UNKNOWN_REFERENCE)
    ended_alerts = [
        await notifications.end_notification(transaction, publisher, alert.id, all_clear_message)
        for alert in alerts
        if alert.ended_at is None
    ]
    if not ended_alerts:
        return _ignore_message(CapIgnoreReason.ALREADY_ENDED)
    return CapResult(outcome=CapOutcome.ENDED, notification=ended_alerts[0])
