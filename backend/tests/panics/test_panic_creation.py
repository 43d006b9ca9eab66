import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from safety_alert.routers.dependencies import EMPLOYEE_RATE_LIMIT


async def test_panic_reaches_the_console_with_user_and_position(phone, console_socket):
    location = phone.build_ping()
    panic = await phone.raise_panic(location=location)

    event = await console_socket.receive_event("panic:new")

    assert (event["id"], event["state"], event["lastLat"]) == (panic["id"], "sent", location["lat"])
    assert event["user"]["displayName"] == "Sam Carter"


async def test_panic_is_mailed_to_the_on_call_address(phone, outbox):
    await phone.raise_panic(location=phone.build_ping(0))

    [mail] = outbox.list_mails()

    assert mail["subject"] == "Panic: Sam Carter"
    assert "52.20000, 0.12500 (within 8 m)" in mail["body"]


async def test_current_panic_is_null_without_an_open_panic(phone):
    assert await phone.get_json("/panics/current") is None


@pytest.mark.parametrize(
    "location", [None, "here", {"lat": 91, "lng": 0}, {"lat": "NaN", "lng": 0}, {"lat": 1}]
)
async def test_invalid_location_is_dropped(phone, location):
    panic = await phone.raise_panic(location=location)

    assert (panic["state"], panic["lastLat"], panic["lastLng"]) == ("sent", None, None)


async def test_invalid_accuracy_keeps_the_coordinates(phone):
    panic = await phone.raise_panic(location=phone.build_ping(0, accuracyM=-1))

    assert (panic["lastLat"], panic["accuracyM"]) == (52.2, None)


@pytest.mark.parametrize(
    "started_at", [None, "soon", "0001-01-01T00:00:00Z", "2999-01-01T00:00:00Z"]
)
async def test_invalid_start_time_becomes_the_receipt_time(phone, started_at):
    panic = await phone.raise_panic(startedAt=started_at)

    assert panic["startedAt"] == panic["receivedAt"]


async def test_queued_panic_keeps_its_start_time(phone):
    started_at = phone.get_time(days=-3)

    panic = await phone.raise_panic(startedAt=started_at, sentAt=phone.get_time(seconds=-2))

    assert (panic["startedAt"], panic["receivedAt"]) == (started_at, phone.get_time())


@pytest.mark.parametrize("skew_hours", [-5, 5])
async def test_start_time_of_a_wrong_clock_is_converted(phone, skew_hours):
    expected_time = phone.get_time(minutes=-1)
    phone.clock_skew = timedelta(hours=skew_hours)

    panic = await phone.raise_panic(startedAt=phone.get_time(minutes=-1))

    assert panic["startedAt"] == expected_time


async def test_concurrent_repeats_have_one_effect(phone, outbox):
    panic_id = str(uuid4())

    panics = await asyncio.gather(*(phone.raise_panic(id=panic_id) for _ in range(4)))

    assert [len(panic["triggers"]) for panic in panics] == [1] * 4
    assert len(outbox.list_webhooks("panic.created")) == 1


async def test_concurrent_presses_join_one_panic(phone):
    await asyncio.gather(*(phone.raise_panic() for _ in range(4)))

    assert len((await phone.get_json("/panics/current"))["triggers"]) == 4


async def test_second_press_reaches_the_console(phone, console_socket):
    await phone.raise_panic()
    await phone.raise_panic()

    assert len((await console_socket.receive_event("panic:update"))["triggers"]) == 2


async def test_id_of_another_user_is_refused(phone, other_phone):
    panic = await phone.raise_panic()

    response = await other_phone.post_with_id("/panics", id=panic["id"], endedAt=phone.get_time())

    assert response.json()["code"] == "id_conflict"
    assert await phone.get_json("/panics/current") == panic


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/resolve"), ("PUT", "/details")]
)
async def test_panic_of_another_user_is_not_found(phone, other_employee, method, suffix):
    panic = await phone.raise_panic()

    response = await other_employee.request(method, f"/panics/{panic['id']}{suffix}", json={})

    assert response.status_code == 404


async def test_rate_limited_user_can_complete_a_panic(phone, employee, runtime):
    async with runtime.begin_transaction() as transaction:
        for _ in range(EMPLOYEE_RATE_LIMIT.per_minute):
            transaction.rate_limiter.record_use(EMPLOYEE_RATE_LIMIT, UUID(employee.id))
    assert (await employee.get("/walks/current")).status_code == 429

    panic = await phone.raise_panic()

    assert await phone.send_next_ping("panic", panic) == "sent"
    assert (await employee.put(f"/panics/{panic['id']}/details", json={})).is_success
    assert (await phone.resolve_panic(panic))["state"] == "resolved"


async def test_details_reach_the_console(phone, employee, console_socket):
    panic = await phone.raise_panic()
    details = {"building": "Laboratory", "floor": "2", "room": "2.14", "cannotTalk": True}

    await employee.put(f"/panics/{panic['id']}/details", json=details)

    assert (await console_socket.receive_event("panic:update"))["details"] == details


async def test_location_with_an_extreme_utc_offset_is_stored(phone):
    panic = await phone.raise_panic(location=phone.build_ping(at="2030-03-05T11:00:00+23:00"))

    assert panic["locatedAt"] == "2030-03-04T12:00:00Z"
