"""Adds push, mail and webhook deliveries to the caller's transaction."""

import re
from collections.abc import Iterable, Sequence
from datetime import timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic_core import to_jsonable_python

from safety_alert.batches import split_into_batches
from safety_alert.deferred_writes import InsertBuilder
from safety_alert.json_rows import build_row_insert
from safety_alert.models.deliveries import (
    DeliveryChannel,
    DeliveryRow,
    DeliveryState,
    WebhookEventType,
)
from safety_alert.repositories.notification_recipients import list_emails_without_device
from safety_alert.repositories.site import get_site
from safety_alert.repositories.webhooks import build_subscriber_insert
from safety_alert.runtime import Transaction
from safety_alert.schemas.base import ApiModel
from safety_alert.schemas.outbox import MailContent, MailPayload, PushContent, PushPayload
from safety_alert.services.events import publish_event

DELIVERY_LIFETIMES = {
    # A later push would sound the alarm for an emergency that may be over.
    DeliveryChannel.PUSH: timedelta(minutes=30),
    DeliveryChannel.MAIL: timedelta(hours=4),
    DeliveryChannel.WEBHOOK: timedelta(hours=24),
}
# RFC 5321 requires a server to accept 100 recipients per message.
MAIL_BATCH_SIZE = 50
BROADCAST_MAIL_KIND = "broadcast"
BATCHABLE_ADDRESS_PATTERN = re.compile(r"[\w+'-]+(\.[\w+'-]+)*@[\w-]+(\.[\w-]+)*", re.ASCII)


class DeliveryTopic(StrEnum):
    CHANGED = "delivery.changed"


def enqueue_webhooks(
    transaction: Transaction, event_type: WebhookEventType, data: ApiModel
) -> None:
    payload = {"type": event_type, "timestamp": transaction.now, "data": data}
    template = _build_row(transaction, DeliveryChannel.WEBHOOK, event_type, payload)
    add_deliveries(transaction, [template], build_subscriber_insert)


def enqueue_mail(transaction: Transaction, recipients: Iterable[str], content: MailContent) -> None:
    _enqueue_mail_batches(transaction, "bulk", recipients, content)


def enqueue_broadcast_mail(transaction: Transaction, content: MailContent) -> None:
    """Add one row for everyone whom no push reaches. Listing them here would delay the alert."""
    if transaction.settings.smtp_url is not None:
        row = _build_row(transaction, DeliveryChannel.MAIL, BROADCAST_MAIL_KIND, content)
        add_deliveries(transaction, [row])


async def split_broadcast_mail(transaction: Transaction, row: DeliveryRow) -> None:
    """Replace `row` with one delivery per batch of recipients."""
    recipients = await list_emails_without_device(transaction.session)
    await transaction.session.delete(row)
    enqueue_mail(transaction, recipients, MailContent.model_validate(row.payload))


async def enqueue_on_call_mail(transaction: Transaction, content: MailContent) -> None:
    site = await get_site(transaction.session)
    _enqueue_mail_batches(transaction, "onCall", site.on_call_emails, content)


def enqueue_user_push(transaction: Transaction, user_id: UUID, content: PushContent) -> None:
    _enqueue_push(transaction, PushPayload(user_id=user_id, content=content))


def enqueue_broadcast_push(transaction: Transaction, content: PushContent) -> None:
    """Add one row whatever the number of devices. The worker divides it into batches."""
    _enqueue_push(transaction, PushPayload(user_id=None, content=content))


def add_deliveries(
    transaction: Transaction,
    rows: Sequence[DeliveryRow],
    build_insert: InsertBuilder = build_row_insert,
) -> None:
    for row in rows:
        row.state, row.attempt_count = DeliveryState.PENDING, 0
        transaction.deferred_writes.add_row(row, build_insert)
    if rows:
        publish_event(transaction, DeliveryTopic.CHANGED, rows[0].id)


def _enqueue_push(transaction: Transaction, payload: PushPayload) -> None:
    if transaction.settings.push_gateway_url is not None:
        row = _build_row(transaction, DeliveryChannel.PUSH, payload.content.data.kind, payload)
        add_deliveries(transaction, [row])


def _enqueue_mail_batches(
    transaction: Transaction, kind: str, recipients: Iterable[str], content: MailContent
) -> None:
    if transaction.settings.smtp_url is not None:
        payloads = [
            MailPayload(recipients=batch, content=content)
            for batch in _batch_recipients(recipients)
        ]
        rows = [_build_row(transaction, DeliveryChannel.MAIL, kind, item) for item in payloads]
        add_deliveries(transaction, rows)


def _batch_recipients(recipients: Iterable[str]) -> list[list[str]]:
    """Isolate each non-ASCII or malformed address, because it can fail a whole message."""
    batchable_addresses = []
    single_address_batches = []
    for address in dict.fromkeys(recipients):
        if BATCHABLE_ADDRESS_PATTERN.fullmatch(address):
            batchable_addresses.append(address)
        else:
            single_address_batches.append([address])
    return split_into_batches(batchable_addresses, MAIL_BATCH_SIZE) + single_address_batches


def _build_row(
    transaction: Transaction, channel: DeliveryChannel, kind: str, payload: object
) -> DeliveryRow:
    return DeliveryRow(
        id=uuid4(),
        channel=channel,
        kind=str(kind),
        concurrency_key=f"{channel}:{kind}",
        payload=to_jsonable_python(payload),
        next_attempt_at=transaction.now,
        expires_at=transaction.now + DELIVERY_LIFETIMES[channel],
        created_at=transaction.now,
    )
