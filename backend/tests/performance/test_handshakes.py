import asyncio
import gc
from types import SimpleNamespace

import pytest
import socketio
import websockets

from safety_alert.main import create_app
from safety_alert.realtime import handshakes
from safety_alert.realtime.direct_transport import DirectSocket
from safety_alert.realtime.hub import Audience
from safety_alert.runtime import Runtime
from safety_alert.services.authentication import authenticate_token
from tests.support.application import serve_asgi_app
from tests.support.polling import wait_until


@pytest.fixture
def socket_app(settings, clock):
    return create_app(Runtime(settings, clock), schedule_jobs=False)


@pytest.fixture
async def server_url(socket_app):
    async with serve_asgi_app(socket_app) as url:
        await wait_until(lambda: socket_app.state.listener.is_listening)
        yield url


@pytest.fixture
def hub(socket_app):
    return socket_app.state.hub


def pause_authentication(monkeypatch):
    """Hold each later handshake between its database lookup and its registration."""
    pause = SimpleNamespace(reached=asyncio.Event(), released=asyncio.Event())

    async def authenticate_and_wait(runtime, token):
        principal = await authenticate_token(runtime, token)
        pause.reached.set()
        await pause.released.wait()
        return principal

    monkeypatch.setattr(handshakes, "authenticate_token", authenticate_and_wait)
    return pause


async def authenticate_together(app, *tokens):
    authenticator = app.state.hub.authenticator
    attempts = [authenticator.authenticate_handshake({"token": token}) for token in tokens]
    return await asyncio.gather(*attempts, return_exceptions=True)


async def send_handshake(server_url, token):
    url = f"{server_url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    connection = await websockets.connect(url, proxy=None)
    await connection.recv()
    await connection.send(f'40{{"token":"{token}"}}')
    return connection


async def test_concurrent_handshakes_share_one_query(
    app, employee, other_employee, record_statements, monkeypatch
):
    # The two handshakes could otherwise fall into different intervals.
    monkeypatch.setattr(handshakes, "time", SimpleNamespace(monotonic=lambda: 0))
    statements = record_statements()

    principals = await authenticate_together(app, employee.token, other_employee.token)

    assert [str(principal.id) for principal in principals] == [employee.id, other_employee.id]
    assert len(statements) == 1


@pytest.mark.parametrize(
    "invalid_token",
    ["a.b.c", "sak_unknown", "sak_\ud800", "é.é.é", "W1tb" * 3000 + ".e30.AA"],
    ids=range(5),
)
async def test_invalid_token_fails_only_its_own_handshake(app, employee, invalid_token):
    error, principal = await authenticate_together(app, invalid_token, employee.token)

    assert (error.code, str(principal.id)) == ("unauthenticated", employee.id)


async def test_revocation_during_authentication_refuses_the_socket(
    employee, employee_socket, administrator, connect_socket, monkeypatch
):
    pause = pause_authentication(monkeypatch)
    handshake = asyncio.create_task(connect_socket(employee))
    await pause.reached.wait()

    await administrator.post(f"/console/users/{employee.id}/deactivate")
    await wait_until(lambda: not employee_socket.connected)
    pause.released.set()

    with pytest.raises(socketio.exceptions.ConnectionError):
        await handshake


async def test_disconnect_during_authentication_leaves_no_principal(
    hub, server_url, employee, monkeypatch
):
    pause = pause_authentication(monkeypatch)
    connection = await send_handshake(server_url, employee.token)
    await pause.reached.wait()

    connection.transport.abort()
    await connection.wait_closed()
    pause.released.set()

    await wait_until(lambda: not hub.servers[Audience.EMPLOYEE].eio.sockets)
    assert not hub.has_connections(Audience.EMPLOYEE)


async def test_slow_authentication_is_refused_as_unavailable(server_url, employee, monkeypatch):
    pause_authentication(monkeypatch)
    monkeypatch.setattr(handshakes, "HANDSHAKE_TIMEOUT_SECONDS", 0.1)

    async with await send_handshake(server_url, employee.token) as connection:
        assert '"code":"unavailable"' in await connection.recv()


async def test_connect_cycles_retain_no_socket(hub, server_url, employee):
    transport_server = hub.servers[Audience.EMPLOYEE].eio

    def count_sockets():
        gc.collect()
        sockets = [item for item in gc.get_objects() if type(item) is DirectSocket]
        return sum(socket.server is transport_server for socket in sockets)

    for _ in range(20):
        async with await send_handshake(server_url, employee.token) as connection:
            await connection.recv()

    assert await wait_until(lambda: count_sockets() == 0)
