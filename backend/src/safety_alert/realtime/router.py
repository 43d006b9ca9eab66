"""Declares the socket events, commands and relays of one feature, as APIRouter does for HTTP."""

from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any

from safety_alert.realtime.hub import Audience, PayloadT, SocketEvent, SocketHub
from safety_alert.runtime import Transaction
from safety_alert.schemas.base import ApiModel
from safety_alert.services.events import RecordEvent
from safety_alert.services.principals import Principal

Relay = Callable[[SocketHub, RecordEvent], Awaitable[None]]
BatchRelay = Callable[[SocketHub, Sequence[RecordEvent]], Awaitable[None]]
RecoveryHandler = Callable[[SocketHub], Awaitable[None]]
CommandHandler = Callable[[Transaction, Principal, PayloadT], Awaitable[ApiModel | None]]


@dataclass(frozen=True)
class SocketCommand:
    """An event that a client sends."""

    audience: Audience
    name: str
    schema: type[ApiModel]
    handler: CommandHandler[Any]


@dataclass
class SocketRouter:
    """The relays of one router run in commit order, and never wait for those of another."""

    events: list[SocketEvent[Any]] = field(default_factory=list)
    commands: list[SocketCommand] = field(default_factory=list)
    relays: dict[str, Relay] = field(default_factory=dict)
    # For a topic with thousands of events. Each has its own queue, and takes several at a time.
    batch_relays: dict[str, BatchRelay] = field(default_factory=dict)
    # Called after this process may have missed events, and again until they succeed.
    recovery_handlers: list[RecoveryHandler] = field(default_factory=list)

    def declare_event(
        self, audience: Audience, name: str, schema: type[PayloadT]
    ) -> SocketEvent[PayloadT]:
        event = SocketEvent(audience, name, schema)
        self.events.append(event)
        return event

    def add_command(
        self,
        audience: Audience,
        name: str,
        schema: type[PayloadT],
        handler: CommandHandler[PayloadT],
    ) -> None:
        """Run `handler` in a transaction, and acknowledge with its result after the commit."""
        self.commands.append(SocketCommand(audience, name, schema, handler))

    def relay_topics(self, *topics: StrEnum) -> Callable[[Relay], Relay]:
        """Call the decorated function in every process for each committed event of `topics`."""

        def register_relay(relay: Relay) -> Relay:
            self.relays.update(dict.fromkeys(topics, relay))
            return relay

        return register_relay
