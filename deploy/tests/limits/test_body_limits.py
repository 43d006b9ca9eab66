from uuid import UUID, uuid4

import pytest

from tests.support.polling import wait_until
from tests.tips.tip_requests import get_error

KIB = 1024
MIB = 1024**2
JSON = "application/json"
MULTIPART = "multipart/form-data; boundary=boundary"
FILE_PART_HEADER = (
    b'--boundary\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\n'
)

parametrize_routes = pytest.mark.parametrize(
    ("route", "content_type", "max_byte_count"),
    [
        ("POST /panics", JSON, 256 * KIB),
        ("POST /pings", JSON, 256 * KIB),
        ("POST /auth/refresh", JSON, 256 * KIB),
        ("POST /tips", MULTIPART, 21 * MIB),
        ("POST /console/plans", JSON, 20 * MIB),
        (f"PUT /console/plans/{UUID(int=0)}", JSON, 20 * MIB),
        ("PUT /console/site-plan", JSON, 5 * MIB),
        ("POST /console/cap", "application/xml", 5 * MIB),
    ],
)


@pytest.fixture
def send_body(administrator, route, content_type):
    return lambda content: administrator.request(
        *route.split(), content=content, headers={"Content-Type": content_type}
    )


def build_body(byte_count):
    """The multipart parser reads this body to its end, but no route accepts it."""
    return FILE_PART_HEADER.ljust(byte_count, b"x")


async def stream_chunks(body):
    for offset in range(0, len(body), 64 * KIB):
        yield body[offset : offset + 64 * KIB]


@parametrize_routes
async def test_body_at_the_limit_is_parsed(send_body, max_byte_count):
    assert (await send_body(build_body(max_byte_count))).status_code in (400, 422)


@parametrize_routes
async def test_larger_body_is_refused(send_body, max_byte_count):
    response = await send_body(build_body(max_byte_count + 1))

    assert get_error(response) == (413, "payload_too_large")


@parametrize_routes
async def test_larger_body_without_content_length_is_refused(send_body, max_byte_count):
    response = await send_body(stream_chunks(build_body(max_byte_count + 1)))

    assert "Content-Length" not in response.request.headers
    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize("path", ["/socket.io", "/console/socket.io"])
@pytest.mark.parametrize("byte_count", [16 * KIB, 20 * MIB])
async def test_oversized_socket_message_closes_the_connection(
    connect_socket, administrator, path, byte_count
):
    socket = await connect_socket(administrator, path)

    await socket.emit("chat:send", {"id": str(uuid4()), "text": "x" * byte_count})

    assert await wait_until(lambda: not socket.connected)
