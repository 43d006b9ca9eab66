"""Adds push, mail and webhook deliveries to the caller's transaction."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python

from safety_alert.models.deliveries import DeliveryChannel, DeliveryRow, WebhookEventType
from safety_alert.repositories.site import get_site
from safety_alert.repositories.webhooks import list_subscribed_webhook_ids
from safety_alert.runtime import Transaction
from safety_alert.schemas.base import ApiModel
from safety_alert.schemas.outbox import MailContent, PushContent


async def enqueue_webhooks(
    transaction: Transaction, event_type: WebhookEventType, data: ApiModel
) -> None:
    payload = {"type": event_type, "timestamp": transaction.now, "data": data}
    for webhook_id in await list_subscribed_webhook_ids(transaction.session, event_type):
        _add_delivery(transaction, DeliveryChannel.WEBHOOK, payload, webhook_id)


async def enqueue_mail(
    transaction: Transaction, recipients: Iterable[str], content: MailContent
) -> None:
    if transaction.settings.smtp_url is not None:
        for recipient in recipients:
            _add_delivery(
                transaction, DeliveryChannel.MAIL, {"recipients": [recipient], "content": content}
            )


async def enqueue_on_call_mail(transaction: Transaction, content: MailContent) -> None:
    site = await get_site(transaction.session)
    await enqueue_mail(transaction, site.on_call_emails, content)


async def enqueue_user_push(transaction: Transaction, user_id: UUID, content: PushContent) -> None:
    if transaction.settings.push_gateway_url is not None:
        _add_delivery(transaction, DeliveryChannel.PUSH, {"userId": user_id, "content": content})


async def enqueue_broadcast_push(transaction: Transaction, content: PushContent) -> None:
    if transaction.settings.push_gateway_url is not None:
        _add_delivery(transaction, DeliveryChannel.PUSH, {"userId": None, "content": content})


def _add_delivery(
    transaction: Transaction,
    channel: DeliveryChannel,
    payload: dict[str, Any],
    webhook_id: UUID | None = None,
) -> None:
    transaction.session.add(
        DeliveryRow(
            channel=channel,
            webhook_id=webhook_id,
            payload=to_jsonable_python(payload),
            next_attempt_at=transaction.now,
            created_at=transaction.now,
        )
    )
