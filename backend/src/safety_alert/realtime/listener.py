"""Receives committed events from PostgreSQL and hands each to its relay."""

import asyncio
import logging
from collections.abc import Container, Iterator, Sequence
from dataclasses import dataclass, field

import psycopg
from psycopg.conninfo import make_conninfo

from safety_alert.database import CONNECTION_OPTIONS
from safety_alert.deferred_writes import EVENT_CHANNEL
from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.router import BatchRelay, SocketRouter
from safety_alert.schemas.realtime import SyncRequired
from safety_alert.services.events import RecordEvent

logger = logging.getLogger(__name__)
router = SocketRouter()

RECONNECT_DELAY_SECONDS = 0.5
# Bounds the time for which a batch relay blocks the event loop, and so a panic.
RELAY_BATCH_SIZE = 25
# During a burst, lets the next batch fill.
BURST_DELAY_SECONDS = 0.1
SYNC_EVENTS = [
    router.declare_event(audience, "sync:required", SyncRequired) for audience in Audience
]


@dataclass(frozen=True)
class _RelayQueue:
    topics: Container[str]
    relay: BatchRelay
    batch_size: int
    events: asyncio.Queue[RecordEvent] = field(default_factory=asyncio.Queue)


def _create_queues(socket_router: SocketRouter) -> Iterator[_RelayQueue]:
    relays = socket_router.relays
    if relays:
        yield _RelayQueue(relays, lambda hub, events: relays[events[0].topic](hub, events[0]), 1)
    for topic, relay in socket_router.batch_relays.items():
        yield _RelayQueue({topic}, relay, RELAY_BATCH_SIZE)


class EventListener:
    def __init__(self, hub: SocketHub, routers: Sequence[SocketRouter]) -> None:
        self.is_listening = False
        self._hub = hub
        self._queues = [queue for router in routers for queue in _create_queues(router)]
        self._recovery_handlers = [
            handler for router in routers for handler in router.recovery_handlers
        ]
        self._recovery_requested = asyncio.Event()

    async def run_forever(self) -> None:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(self._run_recovery_handlers())
            for queue in self._queues:
                tasks.create_task(self._relay_events(queue))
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
                for queue in self._queues:
                    if event.topic in queue.topics:
                        queue.events.put_nowait(event)

    async def _relay_events(self, queue: _RelayQueue) -> None:
        while True:
            events = [await queue.events.get()]
            while len(events) < queue.batch_size and not queue.events.empty():
                events.append(queue.events.get_nowait())
            try:
                await queue.relay(self._hub, events)
            except Exception:
                logger.exception("relay failed for topic %s", events[0].topic)
                await self._request_sync()
            if 1 < len(events) < queue.batch_size:
                await asyncio.sleep(BURST_DELAY_SECONDS)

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
