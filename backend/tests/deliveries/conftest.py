import asyncio
from inspect import isawaitable
from uuid import uuid4

import pytest

from safety_alert.services.deliveries import lease_due_deliveries
from safety_alert.services.delivery_attempts import create_delivery_client, run_attempt
from tests.deliveries.fixtures import *  # noqa: F403


@pytest.fixture(scope="session")
async def delivery_client():
    async with create_delivery_client() as client:
        yield client


@pytest.fixture
def call_service(runtime):
    async def call_service(function, *arguments):
        async with runtime.begin_transaction() as transaction:
            result = function(transaction, *arguments)
            return await result if isawaitable(result) else result

    return call_service


@pytest.fixture
def lease_attempts(call_service):
    return lambda: call_service(lease_due_deliveries)


@pytest.fixture
def run_attempts(runtime, delivery_client):
    return lambda attempts: asyncio.gather(
        *(run_attempt(runtime, delivery_client, attempt) for attempt in attempts)
    )


@pytest.fixture
def drain_outbox(lease_attempts, run_attempts):
    """Does the work of the publisher and the worker, without a broker, until nothing is due."""

    async def drain_outbox():
        while attempts := await lease_attempts():
            await run_attempts(attempts)

    return drain_outbox


@pytest.fixture
def publish_alert(dispatcher):
    async def publish_alert(**fields):
        body = {"id": str(uuid4()), "title": "Fire", "body": "Leave now.", "severity": "warning"}
        response = await dispatcher.post("/console/notifications", json={**body, **fields})
        return response.raise_for_status().json()

    return publish_alert


@pytest.fixture
def list_deliveries(administrator):
    async def list_deliveries(channel, **query):
        page = (await administrator.get("/console/deliveries", params=query)).json()
        return [item for item in page["items"] if item["channel"] == channel]

    return list_deliveries
