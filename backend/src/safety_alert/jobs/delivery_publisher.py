"""Hands due deliveries to the broker. Runs in every server process, outside any request."""

import asyncio
import logging
from contextlib import suppress

from safety_alert.jobs.broker import create_celery_app, publish_attempts
from safety_alert.runtime import Runtime
from safety_alert.services.deliveries import lease_due_deliveries
from safety_alert.services.events import RecordEvent

logger = logging.getLogger(__name__)

# No event marks the end of a back-off or the expiry of a lease.
POLLING_INTERVAL_SECONDS = 1
# The socket event of the same commit, such as `panic:new`, is emitted first.
PUBLICATION_DELAY_SECONDS = 0.05


class DeliveryPublisher:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._has_changes = asyncio.Event()

    async def relay_change(self, _hub: object, _event: RecordEvent) -> None:
        """The relay of `DeliveryTopic.CHANGED`."""
        self._has_changes.set()

    async def run_forever(self) -> None:
        celery_app = create_celery_app(self._runtime.settings)
        while True:
            self._has_changes.clear()
            try:
                # The lease commits first, so a hanging broker holds no database connection.
                async with self._runtime.begin_transaction() as transaction:
                    attempts = await lease_due_deliveries(transaction)
                if attempts:
                    await asyncio.to_thread(publish_attempts, celery_app, attempts)
            except Exception as error:
                logger.warning("publishing deliveries failed: %s", error)
            with suppress(TimeoutError):
                async with asyncio.timeout(POLLING_INTERVAL_SECONDS):
                    await self._has_changes.wait()
            await asyncio.sleep(PUBLICATION_DELAY_SECONDS)
