"""The tests in this directory share one stack, and reach it through nginx with TLS."""

import io
import signal
import socket
import ssl
from contextlib import AsyncExitStack, aclosing
from datetime import UTC, datetime
from uuid import uuid4

import aiohttp
import httpx
import pytest
from PIL import Image

from deploy.local_stack import LocalStack
from deploy.tests.settings import SERVER_NAMES, build_settings
from safety_alert.clock import SystemClock
from safety_alert.runtime import Runtime
from tests.deliveries.certificates import create_certificate
from tests.deliveries.receivers import WebhookReceiver, serve_http
from tests.support.callers import create_user  # noqa: F401
from tests.support.sockets import RecordingSocket

# Only faults/ needs a worker.
PROCESS_NAMES = ["redis", *SERVER_NAMES, "nginx"]


def pytest_configure():
    # The default handler would exit without stopping the child processes.
    signal.signal(signal.SIGTERM, signal.default_int_handler)


@pytest.fixture(scope="session")
def common_variables():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        yield {
            "PUBLIC_BASE_URL": "https://safety.example.com",
            "JWT_SECRET": "test-secret-with-at-least-32-bytes",
            "METRICS_TOKEN": "metrics-token-with-at-least-32-bytes",
            "OIDC_ISSUER": f"http://127.0.0.1:{closed_socket.getsockname()[1]}",
            "OIDC_CLIENT_ID": "safety-alert",
            "OIDC_REDIRECT_URIS": "com.corporatesafetyalert.app://auth/callback",
        }


@pytest.fixture(scope="session")
def variables(common_variables, database_url, tmp_path_factory):
    return {
        **common_variables,
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "2",
        "UPLOAD_DIRECTORY": str(tmp_path_factory.mktemp("uploads")),
    }


@pytest.fixture(scope="session")
def certificate_path(tmp_path_factory):
    return create_certificate(tmp_path_factory.mktemp("certificates"))[0]


@pytest.fixture(scope="session")
def ssl_context(certificate_path):
    return ssl.create_default_context(cafile=certificate_path)


@pytest.fixture(scope="session")
def shared_stack(variables, certificate_path, tmp_path_factory):
    directory = tmp_path_factory.mktemp("stack")
    with LocalStack(
        directory, variables, certificate_path.parent, process_names=PROCESS_NAMES
    ) as stack:
        yield stack


@pytest.fixture
def stack(shared_stack):
    """The shared stack, with any process that an earlier test stopped running again."""
    shared_stack.start_processes(*PROCESS_NAMES)
    return shared_stack


@pytest.fixture
def base_url(stack):
    return stack.url


@pytest.fixture
def app():
    """`create_user` requests it, but these tests use only the token that it issues."""


@pytest.fixture
async def runtime(variables):
    async with aclosing(Runtime(build_settings(variables), SystemClock())) as runtime:
        yield runtime


@pytest.fixture
async def create_client(base_url, create_user, ssl_context):  # noqa: F811
    async with AsyncExitStack() as exit_stack:

        async def create_client(*roles):
            user = await create_user("Sam Carter", roles)
            client = httpx.AsyncClient(
                base_url=base_url, headers=user.headers, verify=ssl_context, timeout=30
            )
            client.token = user.token
            return await exit_stack.enter_async_context(client)

        yield create_client


@pytest.fixture
async def employee(create_client):
    return await create_client()


@pytest.fixture
async def administrator(create_client):
    return await create_client("administrator")


@pytest.fixture
async def connect_socket(base_url, ssl_context):
    connector = aiohttp.TCPConnector(ssl=ssl_context)
    async with (
        aiohttp.ClientSession(connector=connector) as session,
        AsyncExitStack() as exit_stack,
    ):

        async def connect_socket(client, path):
            connection = RecordingSocket(session)
            exit_stack.push_async_callback(connection.disconnect)
            await connection.connect(
                base_url,
                headers={"Origin": base_url},
                auth={"token": client.token},
                transports=["websocket"],
                socketio_path=path,
                wait_timeout=30,
            )
            return connection

        yield connect_socket


@pytest.fixture
async def receiver(administrator):
    async with serve_http(WebhookReceiver()) as receiver:
        await receiver.register_webhook(administrator, "panic.created")
        yield receiver
        await administrator.delete(f"/console/webhooks/{receiver.webhook['id']}")


@pytest.fixture
def send_panic(employee):
    async def send_panic():
        now = datetime.now(UTC).isoformat()
        location = {"lat": 71.507351, "lng": -120.127758, "accuracyM": 5, "at": now}
        body = {"id": str(uuid4()), "startedAt": now, "location": location}
        return (await employee.post("/panics", json=body)).raise_for_status().json()

    return send_panic


@pytest.fixture
def send_tip(employee):
    async def send_tip():
        photo = io.BytesIO()
        # Noise makes the photo larger than the default body limit.
        Image.effect_noise((1200, 1200), 64).save(photo, "JPEG")
        form = {"id": str(uuid4()), "category": "hazard", "text": "Loose cable", "anonymous": False}
        files = {"photos": ("photo.jpg", photo.getvalue(), "image/jpeg")}
        return (await employee.post("/tips", data=form, files=files)).raise_for_status().json()

    return send_tip


@pytest.fixture
async def walk(employee):
    body = {"id": str(uuid4()), "friendContact": "friend@example.com", "channel": "email"}
    return (await employee.post("/walks", json=body)).raise_for_status().json()
