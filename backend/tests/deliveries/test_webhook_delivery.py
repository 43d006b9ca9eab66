from safety_alert.services import delivery_attempts
from safety_alert.services.deliveries import MAX_CONCURRENT_ATTEMPTS_PER_KEY
from tests.support.polling import wait_until


async def test_receiver_gets_a_signed_event(receiver, publish_alert, drain_outbox):
    alert = await publish_alert()

    await drain_outbox()

    [event] = receiver.events
    assert (event["type"], event["timestamp"]) == ("alert.published", alert["sentAt"])
    assert event["data"]["id"] == alert["id"]


async def test_receiver_gets_only_its_event_types(create_receiver, publish_alert, drain_outbox):
    receiver = await create_receiver("panic.created")
    await publish_alert()

    await drain_outbox()

    assert receiver.requests == []


async def test_redirect_is_a_failure_and_is_not_followed(
    receiver, publish_alert, drain_outbox, list_deliveries
):
    receiver.status_code = 307
    await publish_alert()

    await drain_outbox()

    [delivery] = await list_deliveries("webhook")
    assert (len(receiver.requests), delivery["lastError"]) == (1, "receiver answered HTTP 307")


async def test_hanging_receiver_times_out(
    receiver, publish_alert, drain_outbox, list_deliveries, monkeypatch
):
    monkeypatch.setattr(delivery_attempts, "SEND_TIMEOUT_SECONDS", 0.05)
    receiver.is_hanging = True
    await publish_alert()

    await drain_outbox()

    [delivery] = await list_deliveries("webhook")
    assert (delivery["state"], delivery["lastError"]) == ("pending", "TimeoutError")


async def test_retry_keeps_the_webhook_id(receiver, publish_alert, drain_outbox, clock):
    receiver.status_code = 500
    await publish_alert()
    await drain_outbox()

    clock.advance_time(seconds=2)
    await drain_outbox()

    first_request, second_request = receiver.requests
    assert first_request.headers["webhook-id"] == second_request.headers["webhook-id"]


async def test_backlog_of_one_receiver_does_not_delay_another(
    create_receiver, publish_alert, lease_attempts, drain_outbox
):
    blocked_receiver = await create_receiver("alert.published")
    for _ in range(MAX_CONCURRENT_ATTEMPTS_PER_KEY * 2):
        await publish_alert()
    await lease_attempts()
    healthy_receiver = await create_receiver("alert.published")

    await publish_alert()
    await drain_outbox()

    assert (len(healthy_receiver.events), blocked_receiver.events) == (1, [])


async def test_hanging_receiver_holds_no_database_connection(
    receiver, publish_alert, lease_attempts, run_attempts, runtime
):
    receiver.is_hanging = True
    await publish_alert()

    attempts = run_attempts(await lease_attempts())
    await wait_until(lambda: receiver.events and runtime.engine.pool.checkedout() == 0)

    assert attempts.cancel()
