"""The latest alerts, and the revision by which each process caches them."""

from collections.abc import Sequence
from uuid import UUID

from safety_alert.repositories import notifications as repository
from safety_alert.runtime import Runtime, Transaction
from safety_alert.schemas.notifications import NotificationList

FEED_LENGTH = 500


async def get_feed_revision(runtime: Runtime) -> UUID:
    """Return a value that changes with each commit to the feed, whatever the commit order."""
    return await runtime.read_in_batch(_load_revisions, None)


async def _load_revisions(transaction: Transaction, callers: Sequence[None]) -> list[UUID]:
    return [await repository.get_feed_revision(transaction.session)] * len(callers)


async def load_feed(transaction: Transaction) -> NotificationList:
    feed_json = await repository.load_feed_json(transaction.session, FEED_LENGTH)
    return NotificationList.model_validate_json(feed_json)
