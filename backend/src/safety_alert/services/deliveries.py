"""The server's side of the outbox: what is due, what has expired and what is retried."""

from datetime import timedelta
from uuid import UUID

from safety_alert.errors import ConflictError, InvalidTransitionError, NotFoundError
from safety_alert.models.deliveries import DeliveryChannel, DeliveryState
from safety_alert.repositories import deliveries
from safety_alert.repositories.deliveries import Attempt
from safety_alert.runtime import Transaction
from safety_alert.schemas.deliveries import Delivery, DeliveryPage, DeliveryQuery
from safety_alert.services.audit import Actor, record_audit_event
from safety_alert.services.events import publish_event
from safety_alert.services.outbox import DELIVERY_LIFETIMES, DeliveryTopic

# A destination that hangs occupies at most this many worker threads.
MAX_CONCURRENT_ATTEMPTS_PER_KEY = 8
# A message that no worker has started within this time is published again.
PUBLICATION_LEASE = timedelta(seconds=10)
DELIVERY_RETENTION = timedelta(days=7)


async def lease_due_deliveries(transaction: Transaction) -> list[Attempt]:
    return await deliveries.lease_due_deliveries(
        transaction.session, transaction.now, PUBLICATION_LEASE, MAX_CONCURRENT_ATTEMPTS_PER_KEY
    )


async def list_deliveries(transaction: Transaction, query: DeliveryQuery) -> DeliveryPage:
    return DeliveryPage.model_validate(await deliveries.list_deliveries(transaction.session, query))


async def retry_delivery(transaction: Transaction, actor: Actor, delivery_id: UUID) -> Delivery:
    row = await deliveries.lock_delivery(transaction.session, delivery_id)
    if row is None:
        raise NotFoundError(f"delivery {delivery_id} does not exist")
    if row.state is DeliveryState.DELIVERED:
        raise InvalidTransitionError(f"delivery {delivery_id} is already delivered")
    if row.channel is not DeliveryChannel.PUSH:
        row.expires_at = transaction.now + DELIVERY_LIFETIMES[row.channel]
    elif row.expires_at <= transaction.now:
        raise ConflictError(f"push {delivery_id} has expired and would be stale; send a new alert")
    row.state = DeliveryState.PENDING
    row.next_attempt_at = transaction.now
    record_audit_event(transaction, actor, "delivery.retried", row.id)
    publish_event(transaction, DeliveryTopic.CHANGED, row.id)
    return Delivery.model_validate(row)


async def fail_expired_deliveries(transaction: Transaction) -> None:
    await deliveries.fail_expired_deliveries(
        transaction.session, transaction.now, "no attempt finished; check the worker and the broker"
    )


async def purge_deliveries(transaction: Transaction) -> None:
    cutoff = transaction.now - DELIVERY_RETENTION
    await deliveries.delete_deliveries_before(transaction.session, cutoff)
    await deliveries.delete_consumed_broker_messages(transaction.session)
