"""Whether a dispatcher is connected to any server process."""

from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from safety_alert.repositories import presence
from safety_alert.runtime import Transaction
from safety_alert.schemas.realtime import DispatchStatus
from safety_alert.services.events import publish_event

LEASE_RENEWAL_SECONDS = 3
# The lease of a crashed process expires after this time.
LEASE_LIFETIME = timedelta(seconds=10)


class PresenceTopic(StrEnum):
    CHANGED = "presence.changed"


async def get_dispatch_status(transaction: Transaction) -> DispatchStatus:
    return DispatchStatus(
        online=await presence.has_current_lease(transaction.session, transaction.now)
    )


async def report_presence(
    transaction: Transaction, process_id: UUID, has_dispatchers: bool
) -> DispatchStatus:
    """Renew or release the lease of one process, and return the status across all processes."""
    previous_status = await get_dispatch_status(transaction)
    if has_dispatchers:
        await presence.upsert_lease(
            transaction.session, process_id, transaction.now + LEASE_LIFETIME
        )
    else:
        await presence.delete_own_and_expired_leases(
            transaction.session, process_id, transaction.now
        )
    status = await get_dispatch_status(transaction)
    if status != previous_status:
        publish_event(transaction, PresenceTopic.CHANGED, process_id)
    return status
