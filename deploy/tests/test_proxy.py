import json
import re
from uuid import UUID, uuid4

import pytest
from fastapi.routing import iter_route_contexts

from safety_alert.routers.http_app import DEFAULT_MAX_BODY_BYTE_COUNT, create_http_app
from tests.support.polling import wait_until

# One route with the default limit, and every route with its own.
BODY_LIMITS = [("PUT", "/me/devices", DEFAULT_MAX_BODY_BYTE_COUNT)] + [
    (method, route.path.format(id=UUID(int=0)), route.max_body_size)
    for route in iter_route_contexts(create_http_app().routes)
    if getattr(route, "max_body_size", None) not in (None, DEFAULT_MAX_BODY_BYTE_COUNT)
    for method in route.methods
]


async def find_access_line(stack, response):
    request_id = response.headers["X-Request-Id"]
    [line] = await wait_until(lambda: re.findall(f".*{request_id}.*", stack.read_log("nginx")))
    return json.loads(line)


@pytest.fixture
def publish_alert(administrator):
    body = {"id": str(uuid4()), "title": "Ice", "body": "Take care. " * 90, "severity": "info"}
    return lambda: administrator.post("/console/notifications", json=body)


async def test_panic_reaches_the_console_socket(connect_socket, administrator, send_panic):
    console_socket = await connect_socket(administrator, "/console/socket.io")

    panic = await send_panic()

    assert (await console_socket.receive_event("panic:new"))["id"] == panic["id"]


async def test_alert_reaches_the_employee_socket(connect_socket, employee, publish_alert):
    employee_socket = await connect_socket(employee, "/socket.io")

    alert = (await publish_alert()).json()

    assert (await employee_socket.receive_event("alert:new"))["id"] == alert["id"]


@pytest.mark.parametrize(
    ("path", "expected_pool"),
    [
        ("/panics/current", "api"),
        ("/safety-timers/current", "api"),
        ("/panics", "priority"),
        ("/safety-timers", "priority"),
        ("/console/panics", "priority"),
        ("/pings?parentType=panic", "priority"),
        ("/pings?parentType=walk", "api"),
        ("/auth/refresh?reason=panic", "priority"),
        ("/auth/refresh", "api"),
        (f"/notifications/{UUID(int=0)}/check-in", "sockets"),
        ("/console/notifications", "priority"),
        (f"/console/notifications/{UUID(int=0)}/end", "priority"),
        (f"/console/notifications/{UUID(int=0)}/check-ins", "api"),
        ("/notifications", "api"),
    ],
)
async def test_request_goes_to_its_pool(stack, administrator, path, expected_pool):
    response = await administrator.get(path)

    assert (await find_access_line(stack, response))["pool"] == expected_pool


@pytest.mark.parametrize(
    ("path", "expected_pool"), [("/socket.io/", "sockets"), ("/console/socket.io/", "priority")]
)
async def test_socket_path_goes_to_its_pool(stack, employee, path, expected_pool):
    await find_access_line(stack, await employee.get("/me"))
    log_offset = len(stack.read_log("nginx"))

    await employee.get(path)

    line = await wait_until(lambda: stack.read_log("nginx")[log_offset:])
    assert json.loads(line)["pool"] == expected_pool


async def test_friend_alert_goes_to_the_priority_process(stack, employee, walk):
    response = await employee.post(f"/w/{walk['token']}/alert")

    assert await wait_until(lambda: response.headers["X-Request-Id"] in stack.read_log("priority"))


@pytest.mark.parametrize("path", ["/metrics", "/metrics/", "/%6Detrics"])
async def test_metrics_are_refused_even_with_their_token(employee, variables, path):
    headers = {"Authorization": f"Bearer {variables['METRICS_TOKEN']}"}

    assert (await employee.get(path, headers=headers)).status_code == 404


async def test_json_response_is_compressed(employee, publish_alert):
    alert = (await publish_alert()).json()

    response = await employee.get(f"/notifications/{alert['id']}")

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(("method", "path", "byte_count"), BODY_LIMITS)
async def test_body_limit_equals_that_of_the_server(administrator, method, path, byte_count):
    at_limit = await administrator.request(method, path, content=b"x" * byte_count)
    over_limit = await administrator.request(method, path, content=b"x" * (byte_count + 1))

    assert "X-Request-Id" in at_limit.headers
    assert (over_limit.json()["code"], over_limit.json()["requestId"]) == (
        "payload_too_large",
        None,
    )


async def test_tip_requests_leave_no_line_in_the_proxy_log(stack, employee, send_tip):
    await find_access_line(stack, await employee.get("/me"))
    line_count = len(stack.read_log("nginx").splitlines())

    await send_tip()
    await employee.post("/tips/lookup", content=b"x" * (DEFAULT_MAX_BODY_BYTE_COUNT + 1))
    await find_access_line(stack, await employee.get("/me"))

    assert len(stack.read_log("nginx").splitlines()) == line_count + 1


async def test_no_log_holds_a_link_token_or_a_tip_route(stack, employee, walk, send_tip):
    await send_tip()
    await employee.get(walk["url"])
    await employee.post(f"{walk['url']}/accept", content=b"x" * (DEFAULT_MAX_BODY_BYTE_COUNT + 1))
    response = await employee.get(f"/W/{walk['token']}", headers={"Referer": walk["url"]})
    await find_access_line(stack, response)

    logs = "".join(map(stack.read_log, stack.processes))

    assert walk["token"] not in logs
    assert '"/tips' not in logs
