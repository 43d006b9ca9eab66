"""Reports this process's dispatchers, and tells its employees when dispatch goes on or offline."""

import asyncio
import logging
from contextlib import suppress
from uuid import uuid4

from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.router import SocketRouter
from safety_alert.schemas.realtime import DispatchStatus
from safety_alert.services import presence
from safety_alert.services.events import RecordEvent

logger = logging.getLogger(__name__)
router = SocketRouter()

DISPATCH_STATUS = router.declare_event(Audience.EMPLOYEE, "dispatch:status", DispatchStatus)


class PresenceReporter:
    def __init__(self, hub: SocketHub) -> None:
        self._hub = hub
        self._process_id = uuid4()
        self._report_requested = asyncio.Event()
        self._announced_status: DispatchStatus | None = None
        self.router = SocketRouter(relays={presence.PresenceTopic.CHANGED: self._relay_change})

    def request_report(self) -> None:
        self._report_requested.set()

    async def run_forever(self) -> None:
        """Report on request and periodically: no event marks the expiry of another's lease."""
        while True:
            self._report_requested.clear()
            try:
                await self._report_presence()
            except Exception:
                logger.exception("presence report failed")
            with suppress(TimeoutError):
                async with asyncio.timeout(presence.LEASE_RENEWAL_SECONDS):
                    await self._report_requested.wait()

    async def _relay_change(self, _hub: SocketHub, _event: RecordEvent) -> None:
        # A client may have fetched a status that changed back before this process reported.
        self._announced_status = None
        self.request_report()

    async def _report_presence(self) -> None:
        has_dispatchers = self._hub.has_connections(Audience.CONSOLE)
        async with self._hub.runtime.begin_transaction() as transaction:
            status = await presence.report_presence(transaction, self._process_id, has_dispatchers)
        if status != self._announced_status:
            self._announced_status = status
            await self._hub.broadcast_event(DISPATCH_STATUS, status)
