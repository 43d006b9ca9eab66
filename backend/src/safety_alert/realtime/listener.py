"""Receives committed events from PostgreSQL and hands each to its relay."""

import asyncio
import logging
from collections.abc import Sequence

import psycopg
from psycopg.conninfo import make_conninfo

from safety_alert.database import CONNECTION_OPTIONS
from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.router import SocketRouter
from safety_alert.schemas.realtime import SyncRequired
from safety_alert.services.events import EVENT_CHANNEL, RecordEvent

logger = logging.getLogger(__name__)
router = SocketRouter()

RECONNECT_DELAY_SECONDS = 0.5
SYNC_EVENTS = [
    router.declare_event(audience, "sync:required", SyncRequired) for audience in Audience
]


class EventListener:
    def __init__(self, hub: SocketHub, routers: Sequence[SocketRouter]) -> None:
        self.is_listening = False
        self._hub = hub
        self._router_queues = [
            (router, asyncio.Queue[RecordEvent]()) for router in routers if router.relays
        ]
        self._recovery_handlers = [
            handler for router in routers for handler in router.recovery_handlers
        ]
        self._recovery_requested = asyncio.Event()

    async def run_forever(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self._run_recovery_handlers())
            for socket_router, queue in self._router_queues:
                tasks.create_task(self._relay_events(socket_router, queue))
            while True:
                try:
                    await self._receive_events()
                except Exception as error:
                    logger.warning("event listener disconnected: %s", error)
                self.is_listening = False
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_events(self) -> None:
        conninfo = make_conninfo(self._hub.runtime.settings.database_url, **CONNECTION_OPTIONS)
        async with await psycopg.AsyncConnection.connect(conninfo, autocommit=True) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            self.is_listening = True
            await self._request_sync()
            async for notification in connection.notifies():
                event = RecordEvent.model_validate_json(notification.payload)
                for socket_router, queue in self._router_queues:
                    if event.topic in socket_router.relays:
                        queue.put_nowait(event)

    async def _relay_events(
        self, socket_router: SocketRouter, queue: asyncio.Queue[RecordEvent]
    ) -> None:
        while True:
            event = await queue.get()
            try:
                await socket_router.relays[event.topic](self._hub, event)
            except Exception:
                logger.exception("relay failed for topic %s", event.topic)
                await self._request_sync()

    async def _run_recovery_handlers(self) -> None:
        while True:
            await self._recovery_requested.wait()
            self._recovery_requested.clear()
            try:
                for handler in self._recovery_handlers:
                    await handler(self._hub)
            except Exception as error:
                logger.warning("recovery handler failed: %s", error)
                self._recovery_requested.set()
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _request_sync(self) -> None:
        self._recovery_requested.set()
        for event in SYNC_EVENTS:
            await self._hub.broadcast_event(event, SyncRequired())
