"""The worker's side of the outbox. No transaction is open while a destination is contacted."""

import asyncio
import logging
import time
from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial

import httpx

from safety_alert.integrations.push_gateway import send_notifications
from safety_alert.integrations.send_result import SendResult
from safety_alert.integrations.smtp import send_mail
from safety_alert.integrations.webhooks import send_webhook
from safety_alert.models.deliveries import DeliveryChannel, DeliveryState
from safety_alert.redaction import describe_exception
from safety_alert.repositories.deliveries import (
    Attempt,
    has_waiting_delivery,
    lock_delivery,
    start_attempt,
)
from safety_alert.repositories.push_recipients import delete_device_tokens
from safety_alert.repositories.webhooks import get_webhook
from safety_alert.runtime import Runtime, Transaction
from safety_alert.schemas.outbox import MailPayload
from safety_alert.services import push_deliveries
from safety_alert.services.events import publish_event
from safety_alert.services.outbox import BROADCAST_MAIL_KIND, DeliveryTopic, split_broadcast_mail

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 15
# Exceeds SEND_TIMEOUT_SECONDS, so only the attempt of a crashed worker is repeated.
ATTEMPT_LEASE_EXTENSION = timedelta(seconds=20)
MAX_BACKOFF_SECONDS = 300

SendOperation = Callable[[], Awaitable[SendResult]]


def create_delivery_client() -> httpx.AsyncClient:
    """A connection limit would let one hanging receiver make the others wait for the pool."""
    return httpx.AsyncClient(
        timeout=SEND_TIMEOUT_SECONDS,
        limits=httpx.Limits(max_connections=None, max_keepalive_connections=0),
    )


async def run_attempt(runtime: Runtime, client: httpx.AsyncClient, attempt: Attempt) -> None:
    async with runtime.begin_transaction() as transaction:
        send_message = await _prepare_attempt(transaction, client, attempt)
    if send_message is None:
        return

    start_time = time.monotonic()
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            result = await send_message()
    except Exception as error:
        result = SendResult(describe_exception(error))
    duration = timedelta(seconds=int(time.monotonic() - start_time))

    async with runtime.begin_transaction() as transaction:
        await _record_result(transaction, attempt, result, duration)


async def _prepare_attempt(
    transaction: Transaction, client: httpx.AsyncClient, attempt: Attempt
) -> SendOperation | None:
    row = await start_attempt(transaction.session, attempt, ATTEMPT_LEASE_EXTENSION)
    if row is None:
        return None
    if row.webhook_id is not None:
        webhook = await get_webhook(transaction.session, row.webhook_id)
        return partial(send_webhook, client, webhook.url, webhook.secret, row.id, row.payload)
    if row.kind == BROADCAST_MAIL_KIND:
        await split_broadcast_mail(transaction, row)
        return None
    if row.channel is DeliveryChannel.MAIL:
        payload = MailPayload.model_validate(row.payload)
        return partial(send_mail, transaction.settings, row.id, row.created_at, payload)
    if push_deliveries.is_unsplit_broadcast(row):
        await push_deliveries.split_broadcast(transaction, row)
        return None
    notifications = await push_deliveries.load_notifications(transaction, row)
    return partial(send_notifications, client, transaction.settings, notifications)


async def _record_result(
    transaction: Transaction, attempt: Attempt, result: SendResult, duration: timedelta
) -> None:
    if result.unregistered_tokens:
        await delete_device_tokens(transaction.session, result.unregistered_tokens)
    row = await lock_delivery(transaction.session, attempt.delivery_id)
    if row is None or row.attempt_count != attempt.number:
        return

    row.lease_expires_at = None
    row.last_error = result.error
    if result.error is None:
        row.state = DeliveryState.DELIVERED
        row.payload = {}
    else:
        row.payload = {**row.payload, **result.retry_fields}
        backoff = timedelta(seconds=min(2**attempt.number, MAX_BACKOFF_SECONDS))
        row.next_attempt_at += duration + backoff
        if result.is_permanent:
            row.state = DeliveryState.FAILED
    # Every server process reacts to the event, so it is sent only if a row can take this lease.
    if await has_waiting_delivery(transaction.session, row.concurrency_key):
        publish_event(transaction, DeliveryTopic.CHANGED, row.id)
    logger.log(
        logging.INFO if result.error is None else logging.WARNING,
        "delivery attempt",
        extra={
            "deliveryId": row.id,
            "channel": row.channel,
            "attempt": attempt.number,
            "error": result.error,
        },
    )
