"""Injects faults while the phones send. Progress triggers each fault; no clock does."""

import asyncio
import math
import signal
from contextlib import suppress
from functools import partial

import aiohttp
import psutil
import psycopg
from redis.asyncio import Redis

from deploy.tests.faults.commit_barrier import block_commits, install_barriers, list_blocked_ports
from deploy.tests.faults.workload import Kind, select_ids
from deploy.tests.settings import SERVER_NAMES
from safety_alert.batches import split_into_batches
from tests.support import polling
from tests.support.sockets import RecordingSocket

TIMEOUT_SECONDS = 180
BROKER_QUEUE_NAME = "safety_alert_deliveries"

wait_until = partial(polling.wait_until, timeout_seconds=TIMEOUT_SECONDS)


def split_evenly(records, part_count):
    return split_into_batches(records, math.ceil(len(records) / part_count))


class FaultInjector:
    def __init__(self, cluster, stack, phones, receiver, dispatcher):
        # By fault: how many commits, webhook requests or broker messages it interrupted.
        self.interruption_counts = {}
        self.panic_ids_sent_without_redis = set()
        self.panic_ids_announced_without_redis = set()
        self._cluster = cluster
        self._stack = stack
        self._phones = phones
        self._receiver = receiver
        self._dispatcher = dispatcher

    async def send_with_faults(self, records):
        """Return when no phone and no worker has anything left to send."""
        async with await self._connect_database() as connection:
            await install_barriers(connection, Kind)
            # Nobody acknowledges these panics, and escalating them all would dominate the load.
            await connection.execute("UPDATE site SET escalation_seconds = 600")
        faults = [
            self._kill_all_servers,
            self._kill_worker_and_redis,
            self._kill_redis,
            self._crash_postgres,
            self._kill_panic_server,
        ]
        for inject_fault, batch in zip(faults, split_evenly(records, len(faults)), strict=True):
            first_half, second_half = split_evenly(batch, 2)
            await self._start_traffic(first_half)
            await inject_fault(second_half)
            await self._expire_leases()
        await wait_until(lambda: not self._phones.pending_ids)
        await self._wait_for_empty_outbox()

    async def _start_traffic(self, records):
        """Return half-way through `records`, so that the fault finds requests at every stage."""
        await self._phones.queue_records(records)
        await wait_until(lambda: len(self._phones.pending_ids) <= len(records) / 2)

    async def _kill_all_servers(self, records):
        async with await self._connect_database() as connection:
            await self._block_every_kind(connection, "servers", records)
            for name in SERVER_NAMES:
                self._stack.stop_process(name, signal.SIGKILL)
        await asyncio.to_thread(self._stack.start_processes, *SERVER_NAMES)

    async def _kill_panic_server(self, records):
        """The process stays down, so nginx repeats its panics on another one."""
        async with await self._connect_database() as connection:
            blocked_ports = await self._send_until_blocked(connection, Kind.PANIC, records)
            commit_counts = {
                name: len(blocked_ports & list_local_ports(self._stack.processes[name]))
                for name in SERVER_NAMES
            }
            name = max(commit_counts, key=commit_counts.get)
            self._stack.stop_process(name, signal.SIGKILL)
        self.interruption_counts["panic server"] = commit_counts[name]

    async def _crash_postgres(self, records):
        blocked_batch, outage_batch = split_evenly(records, 2)
        async with await self._connect_database() as connection:
            await self._block_every_kind(connection, "postgres", blocked_batch)
            await asyncio.to_thread(self._cluster.crash_server)
        await self._phones.queue_records(outage_batch)
        panic_ids = select_ids(outage_batch, Kind.PANIC)
        await wait_until(lambda: self._phones.have_attempted(panic_ids))
        await asyncio.to_thread(self._cluster.start_server)

    async def _kill_worker_and_redis(self, records):
        receiver = self._receiver
        receiver.is_hanging = True
        await self._phones.queue_records(records)
        self.interruption_counts["worker"] = await wait_until(receiver.count_hanging_requests)
        self._stack.stop_process("worker", signal.SIGKILL)
        receiver.is_hanging = False
        # Without a worker, messages accumulate in Redis, which then loses them.
        await self._expire_leases()
        async with Redis(host="127.0.0.1", port=self._stack.ports["redis"]) as broker:
            message_count = await wait_until(lambda: broker.llen(BROKER_QUEUE_NAME))
        self._stack.stop_process("redis", signal.SIGKILL)
        self.interruption_counts["redis"] = message_count
        await asyncio.to_thread(self._stack.start_processes, "redis", "worker")

    async def _kill_redis(self, records):
        """The worker keeps running, and must reconnect by itself."""
        self._stack.stop_process("redis", signal.SIGKILL)
        await self._send_while_dispatcher_listens(records)
        await asyncio.to_thread(self._stack.start_processes, "redis")

    async def _send_while_dispatcher_listens(self, records):
        sent_ids = self.panic_ids_sent_without_redis = select_ids(records, Kind.PANIC)
        announced_ids = self.panic_ids_announced_without_redis
        async with aiohttp.ClientSession() as session:
            socket = RecordingSocket(session)
            socket.on("panic:new", lambda panic: announced_ids.add(panic["id"]))
            await socket.connect(
                self._stack.url,
                auth={"token": self._dispatcher.token},
                socketio_path="/console/socket.io",
                transports=["websocket"],
                wait_timeout=TIMEOUT_SECONDS,
            )
            await self._phones.queue_records(records)
            # A missing panic fails its own test instead of the whole run.
            with suppress(TimeoutError):
                await wait_until(lambda: sent_ids <= announced_ids)
            await socket.disconnect()

    async def _block_every_kind(self, connection, fault_name, records):
        for kind, batch in zip(Kind, split_evenly(records, len(Kind)), strict=True):
            blocked_ports = await self._send_until_blocked(connection, kind, batch)
            self.interruption_counts[fault_name, kind] = len(blocked_ports)

    async def _send_until_blocked(self, connection, kind, records):
        await block_commits(connection, kind)
        await self._phones.queue_records(records)
        return await wait_until(lambda: list_blocked_ports(connection, kind))

    async def _expire_leases(self):
        """Replaces a wait of up to 30 s for the deliveries that a fault interrupted."""
        async with await self._connect_database() as connection:
            await connection.execute(
                "UPDATE deliveries SET lease_expires_at = now() WHERE lease_expires_at > now()"
            )

    async def _wait_for_empty_outbox(self):
        async with await self._connect_database() as connection:

            async def is_outbox_empty():
                query = "SELECT FROM deliveries WHERE state = 'pending' LIMIT 1"
                return (await connection.execute(query)).rowcount == 0

            await wait_until(is_outbox_empty)

    def _connect_database(self):
        return psycopg.AsyncConnection.connect(self._cluster.url, autocommit=True)


def list_local_ports(process):
    return {item.laddr.port for item in psutil.Process(process.pid).net_connections("tcp4")}
