"""Resolves a push's recipients when it is sent, since devices and panics change while it waits."""

from datetime import datetime
from uuid import uuid4

from safety_alert.integrations.push_messages import Notification, PushMessage, build_notifications
from safety_alert.models.deliveries import DeliveryRow
from safety_alert.repositories.notifications import find_notification
from safety_alert.repositories.push_recipients import list_push_recipients, list_token_ranges
from safety_alert.runtime import Transaction
from safety_alert.schemas.outbox import PushData, PushPayload
from safety_alert.services.outbox import add_deliveries

# Small enough for the gateway to finish a batch within the timeout of one attempt.
BROADCAST_BATCH_SIZE = 2000


def is_unsplit_broadcast(row: DeliveryRow) -> bool:
    payload = PushPayload.model_validate(row.payload)
    return payload.user_id is None and payload.tokens is None and payload.token_range is None


async def split_broadcast(transaction: Transaction, row: DeliveryRow) -> None:
    """Replace `row` with one delivery per range of device tokens."""
    batch_rows = [
        DeliveryRow(
            id=uuid4(),
            channel=row.channel,
            kind=row.kind,
            concurrency_key=row.concurrency_key,
            payload={**row.payload, "tokenRange": token_range},
            next_attempt_at=row.next_attempt_at,
            expires_at=row.expires_at,
            created_at=row.created_at,
        )
        for token_range in await list_token_ranges(transaction.session, BROADCAST_BATCH_SIZE)
    ]
    await transaction.session.delete(row)
    add_deliveries(transaction, batch_rows)


async def load_notifications(transaction: Transaction, row: DeliveryRow) -> list[Notification]:
    payload = PushPayload.model_validate(row.payload)
    if await _is_alert_over(transaction, payload.content.data, row.next_attempt_at):
        return []
    ttl_seconds = int((row.expires_at - row.next_attempt_at).total_seconds())
    return build_notifications(
        transaction.settings,
        PushMessage(row.id, payload.content, ttl_seconds),
        await list_push_recipients(transaction.session, payload),
    )


async def _is_alert_over(transaction: Transaction, data: PushData, time: datetime) -> bool:
    """Only a push that announces an alert has a severity. An all-clear has none."""
    if data.severity is None:
        return False
    notification = await find_notification(transaction.session, data.id)
    return notification is not None and not notification.is_active_at(time)
