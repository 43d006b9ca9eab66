from uuid import uuid4

from deploy.tests.limits.capped_server import REMAINING_USE_COUNT
from tests.accounts.fake_provider import GRANT
from tests.tips.tip_requests import post_tip


async def exceed_limit(send_request, uses_per_minute):
    """Return the results of the last allowed request and of the one after it."""
    request_count = min(uses_per_minute, REMAINING_USE_COUNT) + 1
    return [await send_request() for _ in range(request_count)][-2:]


async def assert_http_limit(send_request, uses_per_minute):
    allowed, refused = await exceed_limit(send_request, uses_per_minute)

    assert allowed.status_code < 429
    assert (refused.status_code, refused.headers["Retry-After"]) == (429, "60")
    assert f"more than {uses_per_minute} " in refused.json()["message"]


async def assert_socket_limit(send_command, uses_per_minute):
    allowed, refused = await exceed_limit(send_command, uses_per_minute)

    assert (allowed.get("code"), refused.get("code")) == (None, "rate_limited")
    assert f"more than {uses_per_minute} " in refused["message"]


async def test_employee_requests_are_limited(employee):
    await assert_http_limit(lambda: employee.get("/me"), 1200)


async def test_console_requests_are_limited(administrator):
    await assert_http_limit(lambda: administrator.get("/console/site"), 12_000)


async def test_tips_are_limited(employee):
    await assert_http_limit(lambda: post_tip(employee), 30)


async def test_ping_batches_of_a_share_are_limited(phone):
    share = await phone.create_share()

    await assert_http_limit(lambda: phone.post_pings("share", share, [phone.build_ping()]), 1200)


async def test_reads_of_a_link_are_limited(phone, employee):
    share = await phone.create_share()

    await assert_http_limit(lambda: employee.get(f"/s/{share['token']}/status"), 3000)


async def test_refreshes_are_limited(create_user, employee):
    body = {"refreshToken": (await create_user()).refresh_token}

    await assert_http_limit(lambda: employee.post("/auth/refresh", json=body), 120)


async def test_sign_ins_are_limited(employee):
    # An unknown redirect URI is refused before the identity provider is contacted.
    body = GRANT | {"redirectUri": "unknown://callback"}

    await assert_http_limit(lambda: employee.post("/auth/sso", json=body), 20_000)


async def test_chat_messages_are_limited(connect_socket, employee):
    socket = await connect_socket(employee, "/socket.io")

    await assert_socket_limit(
        lambda: socket.call("chat:send", {"id": str(uuid4()), "text": "Hello"}), 120
    )


async def test_socket_commands_are_limited(connect_socket, employee):
    socket = await connect_socket(employee, "/socket.io")

    await assert_socket_limit(lambda: socket.call("chat:typing", {}), 1200)
