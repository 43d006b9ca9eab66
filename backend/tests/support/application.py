import asyncio
import socket
from contextlib import AsyncExitStack, aclosing, asynccontextmanager
from datetime import UTC, datetime, timedelta

import pytest
import uvicorn
from typer.testing import CliRunner

from safety_alert import cli
from safety_alert.commands.server import UVICORN_OPTIONS
from safety_alert.config import Settings, load_settings
from safety_alert.jobs.scheduler import run_all_jobs
from safety_alert.main import create_app
from safety_alert.runtime import Runtime
from tests.support.polling import wait_until


class ManualClock:
    def __init__(self):
        self.time = datetime(2030, 3, 4, 12, 0, tzinfo=UTC)

    def get_time(self):
        return self.time

    def advance_time(self, **duration):
        self.time += timedelta(**duration)


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def closed_port():
    """A loopback port that this test holds without listening, so connections are refused."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


@pytest.fixture
def environment_overrides():
    """Override or parametrize this fixture to change settings. An empty value unsets one."""
    return {}


@pytest.fixture
def environment(database, database_url, closed_port, tmp_path, monkeypatch, environment_overrides):
    variables = {
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "5",
        "PUBLIC_BASE_URL": "https://safety.example.com",
        "JWT_SECRET": "test-secret-with-at-least-32-bytes",
        "OIDC_ISSUER": f"http://127.0.0.1:{closed_port}",
        "OIDC_CLIENT_ID": "safety-alert",
        "OIDC_REDIRECT_URIS": "com.corporatesafetyalert.app://auth/callback",
        "UPLOAD_DIRECTORY": str(tmp_path / "uploads"),
        "SMTP_URL": f"smtp://127.0.0.1:{closed_port}",
        "PUSH_GATEWAY_URL": f"http://127.0.0.1:{closed_port}",
        **environment_overrides,
    }
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return variables


@pytest.fixture
def settings(environment):
    return load_settings(Settings)


@pytest.fixture
async def runtime(settings, clock):
    async with aclosing(Runtime(settings, clock)) as runtime:
        yield runtime


@pytest.fixture
def app(runtime):
    return create_app(runtime, schedule_jobs=False)


@pytest.fixture
def run_jobs(runtime):
    """Runs every periodic job once. No job runs by itself in a test."""
    return lambda: run_all_jobs(runtime)


@pytest.fixture
def run_command(environment):
    """Runs `safety-alert` in a thread, because a command starts its own event loop."""
    return lambda *arguments: asyncio.to_thread(
        CliRunner().invoke, cli.app, list(map(str, arguments))
    )


@asynccontextmanager
async def serve_asgi_app(app):
    """Serve `app` on a free loopback port and yield its URL."""
    server = uvicorn.Server(uvicorn.Config(app, port=0, **UVICORN_OPTIONS))
    task = asyncio.create_task(server.serve())
    try:
        await wait_until(lambda: server.started)
        yield f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await task


@pytest.fixture
async def start_server(settings, clock):
    """Starts a listening server that shares only the database and the clock with `app`."""
    async with AsyncExitStack() as stack:

        async def start_server():
            app = create_app(Runtime(settings, clock), schedule_jobs=False)
            url = await stack.enter_async_context(serve_asgi_app(app))
            await wait_until(lambda: app.state.listener.is_listening)
            return url

        yield start_server


@pytest.fixture
async def server_url(start_server):
    return await start_server()
