"""Every socket command refuses a malformed payload with a clear error."""

from itertools import product
from uuid import uuid4

import pytest

from safety_alert.realtime.hub import Audience
from safety_alert.realtime.registry import SOCKET_ROUTERS

COMMANDS = [command for router in SOCKET_ROUTERS for command in router.commands]
NON_OBJECTS = [True, 0, 10**30, float("inf"), float("nan"), "", "\x00", "\ud800", b"\xff", [[]]]
INVALID_FIELD_VALUES = [*NON_OBJECTS, None, {"id": {}}, "text\x00", "x" * 10_000]


@pytest.fixture
async def send_command(connect_socket, dispatcher):
    sockets = {audience: await connect_socket(dispatcher, audience.value) for audience in Audience}
    return lambda command, payload: sockets[command.audience].call(command.name, payload)


async def test_payload_that_is_not_an_object_is_refused(send_command):
    for command, payload in product(COMMANDS, NON_OBJECTS):
        acknowledgement = await send_command(command, payload)

        assert acknowledgement.get("code") == "invalid_input", (command, payload)


async def test_invalid_field_is_refused_by_name(send_command):
    for command in COMMANDS:
        # A UUID is also a valid text.
        payload = {field.alias: str(uuid4()) for field in command.schema.model_fields.values()}
        for field_name, value in product(payload, INVALID_FIELD_VALUES):
            acknowledgement = await send_command(command, payload | {field_name: value})

            assert acknowledgement["message"].startswith(f"{field_name}: "), (command, value)
