"""Tries the limits of docs/api/limits.md on one server process, with no proxy in front of it.

The tests repeat the documented figures instead of importing them, so a change in the code fails.
"""

import os
import socket
import subprocess
import sys

import httpx
import pytest

from deploy.local_stack import START_TIMEOUT_SECONDS
from deploy.tests.limits import capped_server
from safety_alert.clock import SystemClock
from tests.support.phone import Phone


@pytest.fixture(scope="session")
def base_url(variables):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, capped_server.__file__, str(listener.fileno())],
            # NumPy would reserve memory for each core, so the cap would depend on the machine.
            env={**os.environ, **variables, "PUBLIC_BASE_URL": url, "OPENBLAS_NUM_THREADS": "1"},
            pass_fds=[listener.fileno()],
        )
    try:
        # The connection waits in the listen queue until the server has started.
        httpx.get(f"{url}/health/live", timeout=START_TIMEOUT_SECONDS).raise_for_status()
        yield url
    finally:
        process.kill()
        process.wait()


@pytest.fixture(autouse=True)
async def require_panic_afterwards(send_panic):
    yield
    assert (await send_panic())["state"] == "sent"


@pytest.fixture
def phone(employee):
    return Phone(employee, friend=employee, clock=SystemClock())
