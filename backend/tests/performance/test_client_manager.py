"""Compares IndexedClientManager with python-socketio's manager, whose state it relies on."""

import asyncio

import pytest
import socketio

from safety_alert.realtime.client_manager import RECIPIENT_BATCH_SIZE, IndexedClientManager


class RecordingServer(socketio.AsyncServer):
    def __init__(self, manager):
        super().__init__(async_mode="asgi", client_manager=manager)
        self.sent_packets = []
        self.eio.send_packet = self.record_packet

    async def record_packet(self, connection_id, packet):
        self.sent_packets.append((connection_id, packet.encode()))

    async def accept_client(self, connection_id):
        socket_id = await self.manager.pre_connect(connection_id, "/")
        await self.enter_room(socket_id, f"room of {connection_id}")
        return await self.manager.connect(socket_id, "/")


@pytest.fixture
def server():
    return RecordingServer(IndexedClientManager())


async def test_broadcast_sends_the_same_packets_as_the_library(server):
    reference = RecordingServer(socketio.AsyncManager())
    for instance in (server, reference):
        await instance.accept_client("first")
        await instance.accept_client("second")
        await instance.manager.pre_connect("unauthenticated", "/")

    await server.manager.broadcast_event("alert:new", {"title": "Évacuez"})
    await reference.emit("alert:new", {"title": "Évacuez"})

    assert len(server.sent_packets) == 2
    assert server.sent_packets == reference.sent_packets


async def test_broadcast_yields_after_each_batch(server):
    for index in range(RECIPIENT_BATCH_SIZE + 1):
        await server.accept_client(str(index))

    broadcast = asyncio.create_task(server.manager.broadcast_event("alert:new", {}))
    await asyncio.sleep(0)
    first_batch_size = len(server.sent_packets)
    await broadcast

    assert first_batch_size == RECIPIENT_BATCH_SIZE
    assert len(server.sent_packets) == RECIPIENT_BATCH_SIZE + 1


async def test_handshake_refused_during_a_broadcast_receives_nothing(server):
    for index in range(RECIPIENT_BATCH_SIZE):
        await server.accept_client(str(index))
    socket_id = await server.manager.pre_connect("refused", "/")

    await asyncio.gather(
        server.manager.broadcast_event("alert:new", {}), server.manager.disconnect(socket_id, "/")
    )

    assert "refused" not in dict(server.sent_packets)


async def test_disconnect_leaves_no_trace_of_the_socket(server):
    kept_id, closed_id = [await server.accept_client(name) for name in ("kept", "closed")]
    refused_id = await server.manager.pre_connect("refused", "/")
    await server.emit("question", to=closed_id, callback=print)

    await server.disconnect(closed_id)
    await server.manager.disconnect(refused_id, "/")

    state = repr(vars(server.manager))
    assert [item for item in (kept_id, closed_id, refused_id) if item in state] == [kept_id]
