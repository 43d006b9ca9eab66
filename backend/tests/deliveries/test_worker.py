"""Runs the publisher against a real broker connection, and the worker as a real process."""

import asyncio
import sys
from contextlib import asynccontextmanager
from pathlib import Path

import pytest

from safety_alert.jobs.delivery_publisher import DeliveryPublisher
from tests.support.polling import wait_until


@pytest.fixture
def extra_variables():
    return {"PUSH_GATEWAY_URL": "", "CELERY_BROKER_URL": ""}


@asynccontextmanager
async def run_publisher(runtime):
    task = asyncio.create_task(DeliveryPublisher(runtime).run_forever())
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


@pytest.fixture
async def worker(environment):
    script_path = Path(sys.executable).with_name("safety-alert")
    process = await asyncio.create_subprocess_exec(sys.executable, script_path, "worker")
    yield process
    process.kill()
    await process.wait()


@pytest.fixture
async def delivered_alert(worker, runtime, receiver, publish_alert):
    alert = await publish_alert()
    async with run_publisher(runtime):
        await wait_until(lambda: receiver.events, timeout_seconds=60)
    return alert


async def test_worker_delivers_through_the_database_broker(delivered_alert, receiver):
    assert [event["data"]["id"] for event in receiver.events] == [delivered_alert["id"]]


async def test_consumed_broker_messages_are_purged(delivered_alert, run_jobs, count_rows):
    await run_jobs()

    assert count_rows("kombu_message") == 0


async def test_hanging_broker_holds_no_database_connection_and_blocks_no_request(
    runtime, receiver, publish_alert
):
    connections = []
    broker = await asyncio.start_server(lambda *streams: connections.append(streams), "127.0.0.1")
    runtime.settings.celery_broker_url = f"redis://127.0.0.1:{broker.sockets[0].getsockname()[1]}"
    await publish_alert()

    async with run_publisher(runtime):
        [(reader, writer)] = await wait_until(lambda: connections)
        await reader.read(1024)
        await publish_alert()

        assert (runtime.engine.pool.checkedout(), reader.at_eof()) == (0, False)
    writer.close()
    broker.close()
