"""The latest alerts, serialised once per change: every phone fetches the same list at once."""

import asyncio
import gzip
from dataclasses import dataclass
from uuid import UUID

from safety_alert.repositories import notifications as repository
from safety_alert.runtime import Transaction
from safety_alert.schemas.base import PageQuery
from safety_alert.schemas.notifications import NotificationList

FEED_LENGTH = 500


@dataclass(frozen=True)
class SerializedFeed:
    revision: UUID
    body: bytes
    gzip_body: bytes


async def get_feed_revision(transaction: Transaction) -> UUID:
    return await repository.get_feed_revision(transaction.session)


class FeedCache:
    """One process's copy. Requests compare it with the stored revision, so it needs no event."""

    def __init__(self) -> None:
        self._feed: SerializedFeed | None = None
        self._reload_lock = asyncio.Lock()

    async def get_feed(self, transaction: Transaction, revision: UUID) -> SerializedFeed:
        """Return the feed at `revision` or later. Concurrent callers share one reload."""
        if self._feed is not None and self._feed.revision == revision:
            return self._feed
        async with self._reload_lock:
            # Read before the rows, so that the body is never older than its revision.
            revision = await get_feed_revision(transaction)
            if self._feed is None or self._feed.revision != revision:
                self._feed = await _load_feed(transaction, revision)
            return self._feed


async def _load_feed(transaction: Transaction, revision: UUID) -> SerializedFeed:
    query = PageQuery(limit=FEED_LENGTH)
    page = await repository.fetch_notification_page(transaction.session, query)
    body = NotificationList.model_validate(page).model_dump_json().encode()
    return SerializedFeed(revision, body, await asyncio.to_thread(gzip.compress, body))
