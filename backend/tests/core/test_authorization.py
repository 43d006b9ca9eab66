"""Checks every operation of the OpenAPI document, so a new route cannot be left unguarded."""

import re
from uuid import uuid4

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from safety_alert.openapi import build_openapi_document

CONSOLE_ORIGIN = "https://console.example.com"
PUBLIC_PATH_PATTERN = re.compile(r"/site$|/(health|auth|w|s|static)/")

OPERATIONS = [
    (method, path)
    for path, methods in build_openapi_document()["paths"].items()
    for method in methods
]
PRIVATE_OPERATIONS = [
    (method, path) for method, path in OPERATIONS if not PUBLIC_PATH_PATTERN.match(path)
]
CONSOLE_OPERATIONS = [(method, path) for method, path in OPERATIONS if path.startswith("/console/")]
EMPLOYEE_OPERATIONS = [
    operation for operation in PRIVATE_OPERATIONS if operation not in CONSOLE_OPERATIONS
]


async def collect_status_codes(caller, operations):
    return {
        (method, path): (
            await caller.request(method, re.sub(r"{\w+}", str(uuid4()), path))
        ).status_code
        for method, path in operations
    }


async def test_every_private_route_refuses_a_missing_token(anonymous_caller):
    assert await collect_status_codes(anonymous_caller, PRIVATE_OPERATIONS) == dict.fromkeys(
        PRIVATE_OPERATIONS, 401
    )


async def test_every_console_route_refuses_an_employee(employee):
    assert await collect_status_codes(employee, CONSOLE_OPERATIONS) == dict.fromkeys(
        CONSOLE_OPERATIONS, 403
    )


async def test_every_employee_route_refuses_an_api_key(create_api_caller):
    caller = await create_api_caller("administrator")

    assert await collect_status_codes(caller, EMPLOYEE_OPERATIONS) == dict.fromkeys(
        EMPLOYEE_OPERATIONS, 403
    )


async def test_socket_refuses_a_missing_token(connect_socket, anonymous_caller):
    with pytest.raises(SocketConnectionError):
        await connect_socket(anonymous_caller)


async def test_console_socket_refuses_an_employee(connect_socket, employee):
    with pytest.raises(SocketConnectionError):
        await connect_socket(employee, "/console/socket.io")


async def test_socket_accepts_the_public_origin(connect_socket, employee):
    socket = await connect_socket(employee, headers={"Origin": "https://safety.example.com"})

    assert socket.connected


async def test_socket_refuses_another_origin(connect_socket, employee):
    with pytest.raises(SocketConnectionError):
        await connect_socket(employee, headers={"Origin": "https://other.example.com"})


@pytest.mark.parametrize("environment_overrides", [{"CORS_ORIGINS": CONSOLE_ORIGIN}])
async def test_socket_accepts_a_configured_console_origin(connect_socket, dispatcher):
    headers = {"Origin": CONSOLE_ORIGIN}

    assert (await connect_socket(dispatcher, "/console/socket.io", headers=headers)).connected


@pytest.mark.parametrize("environment_overrides", [{"CORS_ORIGINS": CONSOLE_ORIGIN}])
async def test_configured_console_origin_may_read_responses(dispatcher):
    response = await dispatcher.get("/console/panics", headers={"Origin": CONSOLE_ORIGIN})

    assert response.headers["Access-Control-Allow-Origin"] == CONSOLE_ORIGIN
