"""The latest alerts, and the revision by which each process caches them."""

from uuid import UUID

from safety_alert.repositories import notifications as repository
from safety_alert.runtime import Transaction
from safety_alert.schemas.base import PageQuery
from safety_alert.schemas.notifications import NotificationList

FEED_LENGTH = 500


async def get_feed_revision(transaction: Transaction) -> UUID:
    """Return a value that changes with each commit to the feed, whatever the commit order."""
    return await repository.get_feed_revision(transaction.session)


async def load_feed(transaction: Transaction) -> NotificationList:
    query = PageQuery(limit=FEED_LENGTH)
    page = await repository.fetch_notification_page(transaction.session, query)
    return NotificationList.model_validate(page)
