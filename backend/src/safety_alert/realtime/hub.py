"""The Socket.IO connections of one process."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Generic, TypeVar
from uuid import UUID

from safety_alert.realtime.client_manager import IndexedClientManager
from safety_alert.realtime.direct_transport import DirectSocketServer
from safety_alert.realtime.handshakes import HandshakeAuthenticator
from safety_alert.runtime import Runtime
from safety_alert.schemas.base import ApiModel
from safety_alert.services.principals import Principal

PayloadT = TypeVar("PayloadT", bound=ApiModel)

MAX_MESSAGE_BYTE_COUNT = 16 * 1024


class Audience(StrEnum):
    """Each audience has its own path, so a proxy can route it to its own processes."""

    EMPLOYEE = "/socket.io"
    CONSOLE = "/console/socket.io"


@dataclass(frozen=True)
class SocketEvent(Generic[PayloadT]):
    """An event that the server emits."""

    audience: Audience
    name: str
    schema: type[PayloadT]


class SocketHub:
    def __init__(self, runtime: Runtime, allowed_origins: Sequence[str]) -> None:
        self.runtime = runtime
        self.servers = {
            audience: DirectSocketServer(
                async_mode="asgi",
                client_manager=IndexedClientManager(),
                transports=["websocket"],
                cors_allowed_origins=list(allowed_origins),
                max_http_buffer_size=MAX_MESSAGE_BYTE_COUNT,
                # The commands of one client run in the order in which it sent them.
                async_handlers=False,
            )
            for audience in Audience
        }
        # Authenticated connections by socket id. Each is in the room named by its principal's id.
        self.principals: dict[Audience, dict[str, Principal]] = {
            audience: {} for audience in Audience
        }
        self.authenticator = HandshakeAuthenticator(runtime)

    def has_connections(self, audience: Audience) -> bool:
        return bool(self.principals[audience])

    def has_user(self, user_id: UUID | None) -> bool:
        """Return whether that employee has a socket in this process."""
        participants = self.servers[Audience.EMPLOYEE].manager.get_participants("/", str(user_id))
        return any(participants)

    def has_recipients(self, user_id: UUID | None) -> bool:
        """Return whether a console or that employee has a socket in this process."""
        return self.has_connections(Audience.CONSOLE) or self.has_user(user_id)

    async def broadcast_event(self, event: SocketEvent[PayloadT], payload: PayloadT) -> None:
        """Emit to every socket of the event's audience."""
        manager: IndexedClientManager = self.servers[event.audience].manager
        await manager.broadcast_event(event.name, payload.model_dump(mode="json"))

    async def emit_to_user(
        self, user_id: UUID, event: SocketEvent[PayloadT], payload: PayloadT
    ) -> None:
        await self.servers[event.audience].emit(
            event.name, payload.model_dump(mode="json"), to=str(user_id)
        )
