from collections import defaultdict

import aiohttp
import pytest
import socketio

from tests.support.polling import wait_until


class RecordingSocket(socketio.AsyncClient):
    """`received[name]` holds the payloads that `receive_event` has not yet returned."""

    def __init__(self, http_session):
        super().__init__(reconnection=False, handle_sigint=False, http_session=http_session)
        self.received = defaultdict(list)
        self.on("*", lambda name, payload: self.received[name].append(payload))

    async def receive_event(self, name):
        payloads = await wait_until(lambda: self.received[name])
        return payloads.pop(0)


@pytest.fixture
async def connect_socket(server_url):
    """Connects to another server than the one that answers `Caller`, as in a deployment."""
    sockets = []
    async with aiohttp.ClientSession() as http_session:

        async def connect_socket(caller, path="/socket.io", url=server_url, headers=None):
            socket = RecordingSocket(http_session)
            sockets.append(socket)
            await socket.connect(
                url,
                headers=headers or {},
                auth={"token": caller.token},
                socketio_path=path,
                transports=["websocket"],
                wait_timeout=10,
            )
            return socket

        yield connect_socket
        for socket in sockets:
            await socket.disconnect()


@pytest.fixture
async def employee_socket(connect_socket, employee):
    return await connect_socket(employee)


@pytest.fixture
async def console_socket(connect_socket, dispatcher):
    return await connect_socket(dispatcher, "/console/socket.io")
