"""Authenticates sockets and runs the commands that they send."""

from collections.abc import Iterable
from functools import partial
from typing import Any
from uuid import uuid4

from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusal

from safety_alert.error_responses import build_error_response, translate_exception
from safety_alert.errors import InvalidInputError, UnauthenticatedError
from safety_alert.logs import current_request_id
from safety_alert.models.accounts import Role
from safety_alert.rate_limits import RateLimit
from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.presence import PresenceReporter
from safety_alert.realtime.router import SocketCommand, SocketRouter
from safety_alert.schemas.base import ApiModel
from safety_alert.validation import describe_validation_errors

REQUIRED_ROLES = {Audience.EMPLOYEE: Role.EMPLOYEE, Audience.CONSOLE: Role.DISPATCHER}
COMMAND_RATE_LIMIT = RateLimit("socket events", per_minute=1200)


def register_socket_handlers(
    hub: SocketHub, presence: PresenceReporter, routers: Iterable[SocketRouter]
) -> None:
    for audience in Audience:
        _register_connection_handlers(hub, presence, audience)
    for router in routers:
        for command in router.commands:
            hub.servers[command.audience].on(command.name, partial(_handle_command, hub, command))


def _register_connection_handlers(
    hub: SocketHub, presence: PresenceReporter, audience: Audience
) -> None:
    server = hub.servers[audience]

    async def handle_connect(socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            principal = await hub.authenticator.authenticate_handshake(auth)
            principal.require_any_role(REQUIRED_ROLES[audience])
        except Exception as exception:
            error = translate_exception(exception)
            raise SocketRefusal(error.message, build_error_response(error)) from None
        await server.enter_room(socket_id, str(principal.id))
        hub.principals[audience][socket_id] = principal
        if audience is Audience.CONSOLE:
            presence.request_report()

    async def handle_disconnect(socket_id: str, _reason: str) -> None:
        hub.principals[audience].pop(socket_id, None)
        if audience is Audience.CONSOLE:
            presence.request_report()

    server.on("connect", handle_connect)
    server.on("disconnect", handle_disconnect)


async def _handle_command(
    hub: SocketHub, command: SocketCommand, socket_id: str, *arguments: object
) -> dict[str, Any]:
    current_request_id.set(uuid4().hex)
    try:
        result = await _run_command(hub, command, socket_id, arguments[0] if arguments else {})
    except Exception as exception:
        return build_error_response(translate_exception(exception))
    return {} if result is None else result.model_dump(mode="json")


async def _run_command(
    hub: SocketHub, command: SocketCommand, socket_id: str, data: object
) -> ApiModel | None:
    principal = hub.principals[command.audience].get(socket_id)
    if principal is None:
        raise UnauthenticatedError("socket is not authenticated")
    try:
        payload = command.schema.model_validate(data)
    except ValidationError as error:
        raise InvalidInputError(describe_validation_errors(error.errors())) from None
    async with hub.runtime.begin_transaction() as transaction:
        transaction.rate_limiter.record_use(COMMAND_RATE_LIMIT, principal.id)
        return await command.handler(transaction, principal, payload)
