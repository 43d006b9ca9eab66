import asyncio
from uuid import uuid4

import pytest

from safety_alert.repositories.deliveries import start_attempt
from safety_alert.services.delivery_attempts import ATTEMPT_LEASE_EXTENSION


@pytest.fixture
def extra_variables():
    return {"PUSH_GATEWAY_URL": ""}


@pytest.fixture
async def delivery(receiver, publish_alert, list_deliveries):
    await publish_alert()
    [delivery] = await list_deliveries("webhook")
    return delivery


@pytest.fixture
async def failed_delivery(delivery, clock, run_jobs):
    clock.advance_time(hours=24)
    await run_jobs()
    return delivery


async def test_backoff_doubles(delivery, receiver, drain_outbox, clock):
    receiver.status_code = 503
    request_counts = []

    for _ in range(7):
        await drain_outbox()
        request_counts.append(len(receiver.requests))
        clock.advance_time(seconds=1)

    assert request_counts == [1, 1, 2, 2, 2, 2, 3]


async def test_concurrent_servers_lease_a_delivery_once(delivery, lease_attempts):
    results = await asyncio.gather(*(lease_attempts() for _ in range(5)))

    assert sum(map(len, results)) == 1


async def test_message_that_the_broker_lost_is_published_again(delivery, lease_attempts, clock):
    lost_attempts = await lease_attempts()

    clock.advance_time(seconds=10)

    assert await lease_attempts() == lost_attempts


async def test_message_that_the_broker_repeats_is_sent_once(
    delivery, receiver, lease_attempts, run_attempts
):
    attempts = await lease_attempts()

    await run_attempts(attempts * 3)

    assert len(receiver.events) == 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(29, 0), (30, 1)])
async def test_attempt_of_a_crashed_worker_is_repeated_after_its_lease(
    delivery,
    receiver,
    lease_attempts,
    drain_outbox,
    runtime,
    clock,
    elapsed_seconds,
    expected_count,
):
    [attempt] = await lease_attempts()
    async with runtime.begin_transaction() as transaction:
        await start_attempt(transaction.session, attempt, ATTEMPT_LEASE_EXTENSION)

    clock.advance_time(seconds=elapsed_seconds)
    await drain_outbox()

    assert len(receiver.events) == expected_count


async def test_expired_delivery_is_listed_as_failed(failed_delivery, list_deliveries):
    [listed] = await list_deliveries("webhook", state="failed")

    assert listed["lastError"] == "no attempt finished; check the worker and the broker"


async def test_administrator_retries_a_failed_delivery(
    failed_delivery, administrator, receiver, drain_outbox
):
    await administrator.post(f"/console/deliveries/{failed_delivery['id']}/retry")
    await drain_outbox()

    assert len(receiver.events) == 1


async def test_completed_delivery_cannot_be_retried(delivery, administrator, drain_outbox):
    await drain_outbox()

    response = await administrator.post(f"/console/deliveries/{delivery['id']}/retry")

    assert response.status_code == 409


async def test_unknown_delivery_cannot_be_retried(administrator):
    assert (await administrator.post(f"/console/deliveries/{uuid4()}/retry")).status_code == 404


async def test_payload_is_erased_on_delivery(delivery, drain_outbox, database):
    await drain_outbox()

    assert database.execute("SELECT payload FROM deliveries").fetchall() == [{"payload": {}}]


async def test_undelivered_row_is_deleted_after_seven_days(delivery, clock, run_jobs, count_rows):
    clock.advance_time(days=7)

    await run_jobs()

    assert count_rows("deliveries") == 0
