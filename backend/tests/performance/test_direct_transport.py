"""Runs DirectSocketServer on uvicorn. Where both must agree, the library's server runs too."""

import asyncio
import json
from contextlib import AsyncExitStack

import pytest
import socketio
import websockets

from safety_alert.realtime.direct_transport import DirectSocketServer
from tests.support.application import serve_asgi_app
from tests.support.polling import wait_until

MAX_MESSAGE_LENGTH = 1000
compare_with_library = pytest.mark.parametrize(
    "server_class", [DirectSocketServer, socketio.AsyncServer]
)


@pytest.fixture
def server_class():
    return DirectSocketServer


@pytest.fixture
async def server(server_class):
    server = server_class(
        async_mode="asgi",
        transports=["websocket"],
        async_handlers=False,
        max_http_buffer_size=MAX_MESSAGE_LENGTH,
    )
    server.disconnected_ids = []
    server.on("disconnect", lambda socket_id, _reason: server.disconnected_ids.append(socket_id))
    server.on("echo", lambda _socket_id, payload: payload)
    yield server
    await server.shutdown()


@pytest.fixture
async def connect_client(server):
    async with serve_asgi_app(socketio.ASGIApp(server)) as url, AsyncExitStack() as stack:

        async def connect_client():
            socket_url = f"{url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
            client = await websockets.connect(socket_url, proxy=None)
            stack.callback(client.transport.abort)
            client.settings = json.loads((await client.recv())[1:])
            await client.send("40")
            client.socket_id = json.loads((await client.recv())[2:])["sid"]
            return client

        yield connect_client


@compare_with_library
async def test_open_packet_announces_the_settings(connect_client):
    client = await connect_client()

    assert client.settings | {"sid": None} == {
        "sid": None,
        "upgrades": [],
        "pingTimeout": 20_000,
        "pingInterval": 25_000,
        "maxPayload": MAX_MESSAGE_LENGTH,
    }


@compare_with_library
async def test_command_is_acknowledged(connect_client):
    client = await connect_client()

    await client.send('427["echo","text"]')

    assert await client.recv() == '437["text"]'


@compare_with_library
async def test_oversized_message_disconnects_the_client(server, connect_client):
    client = await connect_client()

    await client.send(f'42["echo","{"x" * MAX_MESSAGE_LENGTH}"]')

    assert await wait_until(lambda: server.disconnected_ids) == [client.socket_id]


@compare_with_library
async def test_answered_heartbeat_is_repeated(server, connect_client):
    server.eio.ping_interval = 0.5
    client = await connect_client()
    await client.recv()

    await client.send("3")

    assert await client.recv() == "2"


async def test_unanswered_heartbeat_disconnects_the_client(server, connect_client):
    server.eio.ping_interval, server.eio.ping_timeout = 0.5, 0.05
    client = await connect_client()

    await client.wait_closed()

    assert server.disconnected_ids == [client.socket_id]


async def test_client_that_stops_reading_is_dropped_while_others_receive(server, connect_client):
    stalled_client, client = await connect_client(), await connect_client()
    stalled_client.transport.pause_reading()

    while not server.disconnected_ids:
        await server.emit("alert", "x" * 10_000)
        await client.recv()

    assert server.disconnected_ids == [stalled_client.socket_id]


async def test_socket_has_one_task(connect_client):
    def count_server_tasks():
        return sum("keepalive" not in repr(task) for task in asyncio.all_tasks())

    initial_count = count_server_tasks()

    await connect_client()

    assert count_server_tasks() <= initial_count + 1
