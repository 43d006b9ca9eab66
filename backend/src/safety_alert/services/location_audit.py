from collections.abc import Collection
from datetime import timedelta
from itertools import product
from uuid import UUID

from safety_alert.repositories.location_audit import LOCATION_VIEWED_ACTION, list_location_views
from safety_alert.runtime import Transaction
from safety_alert.services.audit import record_audit_event
from safety_alert.services.principals import Principal

# A console receives a position every 5 s, and an audit event for each would flood the log.
VIEW_AUDIT_INTERVAL = timedelta(minutes=15)


async def record_location_views(
    transaction: Transaction, viewers: Collection[Principal], panic_ids: Collection[UUID]
) -> None:
    """Audit that `viewers` received the position of each panic, once in VIEW_AUDIT_INTERVAL."""
    if not viewers or not panic_ids:
        return
    since = transaction.now - VIEW_AUDIT_INTERVAL
    audited_views = await list_location_views(transaction.session, panic_ids, since)
    for viewer, panic_id in product(viewers, panic_ids):
        if (viewer.id, panic_id) not in audited_views:
            audited_views.add((viewer.id, panic_id))
            record_audit_event(transaction, viewer, LOCATION_VIEWED_ACTION, panic_id)
