"""An Engine.IO WebSocket transport with one task per socket, for the sockets of a whole site.

python-engineio runs five tasks per socket, and passes each packet through a queue and a new task.
That doubles the cost of a connection and of a broadcast.
"""

import asyncio
from collections.abc import Awaitable
from contextlib import suppress

import engineio
import socketio
from engineio import packet
from starlette.datastructures import Headers
from starlette.types import Message, Receive, Scope, Send

REQUIRED_PARAMETERS = {b"EIO=4", b"transport=websocket"}


class DirectSocketServer(socketio.AsyncServer):  # type: ignore[misc]
    """Serves WebSockets only, and runs the handlers of one socket in order."""

    def _engineio_server_class(self) -> type:
        return _TransportServer


class _TransportServer(engineio.AsyncServer):  # type: ignore[misc]
    # Each socket times its own heartbeat.
    _default_monitor_clients = False

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        if not self._is_valid_connection(scope):
            # The base class sends the refusal.
            await super().handle_request(scope, receive, send)
            return
        socket = DirectSocket(self, receive, send)
        self.sockets[socket.sid] = socket
        try:
            await self._trigger_event("connect", socket.sid, {})
            await socket.run_until_closed()
        finally:
            await self._trigger_event("disconnect", socket.sid, self.reason.TRANSPORT_CLOSE)
            del self.sockets[socket.sid]

    async def handle_message(self, sid: str, data: str | bytes) -> None:
        await self._trigger_event("message", sid, data)

    def _is_valid_connection(self, scope: Scope) -> bool:
        origin = Headers(scope=scope).get("Origin")
        return (
            scope["type"] == "websocket"
            and REQUIRED_PARAMETERS.issubset(scope["query_string"].split(b"&"))
            and (not origin or not {origin, "*"}.isdisjoint(self.cors_allowed_origins))
        )


class DirectSocket:
    # The server reads these. A socket leaves `server.sockets` as soon as it has closed.
    connected = upgraded = True
    closed = False

    def __init__(self, server: _TransportServer, receive: Receive, send: Send) -> None:
        self.server = server
        self.sid: str = server.generate_id()
        self._receive_message = receive
        self._send_message = send
        # Its expiry ends `run_until_closed`.
        self._lifetime = asyncio.timeout(None)
        self._is_closing = False
        self._heartbeat_timer = self._schedule_ping()

    async def run_until_closed(self) -> None:
        try:
            with suppress(TimeoutError):
                async with self._lifetime:
                    await self._accept_connection()
                    while not self._is_closing:
                        await self._handle_message(await self._receive_message())
        finally:
            self._is_closing = True
            self._heartbeat_timer.cancel()

    async def send(self, outgoing_packet: packet.Packet) -> None:
        self._write_packet(outgoing_packet)

    async def _accept_connection(self) -> None:
        # The first message is `websocket.connect`.
        await self._receive_message()
        await self._send_message({"type": "websocket.accept"})
        settings = {
            "sid": self.sid,
            "upgrades": [],
            "pingTimeout": int(self.server.ping_timeout * 1000),
            "pingInterval": int(self.server.ping_interval * 1000),
            "maxPayload": self.server.max_http_buffer_size,
        }
        self._write_packet(packet.Packet(packet.OPEN, settings))

    async def _handle_message(self, message: Message) -> None:
        data = message.get("text") or message.get("bytes") or ""
        if len(data) > self.server.max_http_buffer_size:
            self._is_closing = True
        elif isinstance(data, bytes):
            await self.server.handle_message(self.sid, data)
        elif data.startswith(str(packet.MESSAGE)):
            await self.server.handle_message(self.sid, data[1:])
        elif data == str(packet.PONG):
            self._heartbeat_timer.cancel()
            self._heartbeat_timer = self._schedule_ping()
        else:
            # A disconnect, a CLOSE packet, or data that no client of this server sends.
            self._is_closing = True

    def _write_packet(self, outgoing_packet: packet.Packet) -> None:
        """uvicorn's `send` suspends only once the client has stopped reading and buffers are full.

        Waiting would stall a broadcast, so that client is dropped. It refetches when it reconnects.
        """
        if self._is_closing:
            return
        write = self._send_message({"type": "websocket.send", "text": outgoing_packet.encode()})
        if not _complete_without_suspending(write):
            self._close_connection()

    def _schedule_ping(self) -> asyncio.TimerHandle:
        return asyncio.get_running_loop().call_later(self.server.ping_interval, self._send_ping)

    def _send_ping(self) -> None:
        loop = asyncio.get_running_loop()
        self._heartbeat_timer = loop.call_later(self.server.ping_timeout, self._close_connection)
        self._write_packet(packet.Packet(packet.PING))

    def _close_connection(self) -> None:
        if not self._is_closing:
            self._is_closing = True
            self._lifetime.reschedule(0)


def _complete_without_suspending(write: Awaitable[None]) -> bool:
    steps = write.__await__()
    try:
        next(steps)
    except StopIteration:
        return True
    # uvicorn raises these for a connection that is lost or closing.
    except (OSError, RuntimeError):
        return False
    steps.close()
    return False
