"""Keeps python-socketio's broadcasts and disconnects cheap with thousands of clients."""

import asyncio
from collections import defaultdict
from typing import Any

import socketio
from engineio import packet as engineio_packet
from socketio import packet as socketio_packet

# Bounds the time for which a broadcast blocks the event loop.
RECIPIENT_BATCH_SIZE = 50


class IndexedClientManager(socketio.AsyncManager):  # type: ignore[misc]
    """The base class scans every room on a disconnect, and creates one task per recipient."""

    def __init__(self) -> None:
        super().__init__()
        self._rooms_by_socket: defaultdict[str, list[str | None]] = defaultdict(list)

    def basic_enter_room(
        self, sid: str, namespace: str, room: str | None, eio_sid: str | None = None
    ) -> None:
        super().basic_enter_room(sid, namespace, room, eio_sid)
        self._rooms_by_socket[sid].append(room)

    def basic_disconnect(self, sid: str, namespace: str, **_options: object) -> None:
        for room in self._rooms_by_socket.pop(sid, ()):
            self.basic_leave_room(sid, namespace, room)
        self.callbacks.pop(sid, None)
        for pending_sockets in (self.pending_connect, self.pending_disconnect):
            if sid in pending_sockets.get(namespace, ()):
                pending_sockets[namespace].remove(sid)

    async def broadcast_event(self, name: str, payload: dict[str, Any]) -> None:
        """Emit to every authenticated socket of the default namespace."""
        event = self.server.packet_class(socketio_packet.EVENT, data=[name, payload])
        packet = engineio_packet.Packet(engineio_packet.MESSAGE, event.encode())
        # Evaluated before the first yield: a handshake that is refused later is no longer pending.
        pending_socket_ids = set(self.pending_connect.get("/", ()))
        sockets = self.rooms.get("/", {}).get(None, {})
        recipients = [eio_sid for sid, eio_sid in sockets.items() if sid not in pending_socket_ids]
        for recipient_count, eio_sid in enumerate(recipients, start=1):
            await self.server.eio.send_packet(eio_sid, packet)
            if recipient_count % RECIPIENT_BATCH_SIZE == 0:
                await asyncio.sleep(0)
