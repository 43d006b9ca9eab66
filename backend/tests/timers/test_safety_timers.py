import asyncio
from uuid import uuid4

import pytest


def build_extension(minutes=15):
    return {"id": str(uuid4()), "durationMinutes": minutes}


async def test_started_timer_is_current(phone):
    timer = await phone.start_timer()

    assert await phone.get_json("/safety-timers/current") == timer


async def test_repeated_start_keeps_the_deadline(phone, clock):
    timer = await phone.start_timer()
    clock.advance_time(minutes=1)

    assert await phone.start_timer(id=timer["id"]) == timer


async def test_second_running_timer_is_refused(phone):
    await phone.start_timer()

    response = await phone.post_with_id("/safety-timers", durationMinutes=5)

    assert response.json()["code"] == "timer_already_running"


@pytest.mark.parametrize("minutes", [0, 721, 1.5, True])
async def test_invalid_duration_is_refused(phone, minutes):
    response = await phone.post_with_id("/safety-timers", durationMinutes=minutes)

    assert response.json()["message"].startswith("durationMinutes:")


async def test_each_extension_request_adds_time_once(phone):
    path = f"/safety-timers/{(await phone.start_timer())['id']}"
    extensions = [build_extension(), build_extension()] * 2

    await asyncio.gather(*(phone.post_json(f"{path}/extend", body) for body in extensions))

    assert (await phone.get_json(path))["expiresAt"] == phone.get_time(minutes=60)


async def test_extension_beyond_12_hours_is_refused(phone, employee):
    timer = await phone.start_timer(durationMinutes=720)

    response = await employee.post(f"/safety-timers/{timer['id']}/extend", json=build_extension(1))

    assert response.status_code == 422


async def test_cancelled_timer_raises_no_panic(phone, clock, run_jobs):
    timer = await phone.start_timer()
    await phone.post_json(f"/safety-timers/{timer['id']}/cancel")
    clock.advance_time(hours=1)

    await run_jobs()

    assert await phone.get_json("/panics/current") is None


@pytest.mark.parametrize(("seconds", "expected_count"), [(-1, 0), (0, 1)])
async def test_timer_fires_at_its_deadline(
    phone, clock, run_jobs, count_rows, seconds, expected_count
):
    await phone.start_timer()
    clock.advance_time(minutes=30, seconds=seconds)

    await run_jobs()

    assert count_rows("panics") == expected_count


async def test_concurrent_jobs_fire_once_with_the_note(phone, clock, run_jobs):
    await phone.start_timer()
    clock.advance_time(hours=3)

    await asyncio.gather(run_jobs(), run_jobs(), run_jobs())

    [trigger] = (await phone.get_json("/panics/current"))["triggers"]
    assert (trigger["source"], trigger["note"]) == ("timer", "Plant room B")


async def test_expiry_tells_the_phone_its_panic(phone, clock, run_jobs, employee_socket):
    await phone.start_timer()
    await employee_socket.receive_event("timer:update")
    clock.advance_time(minutes=30)

    await run_jobs()

    timer = await employee_socket.receive_event("timer:update")
    assert timer["panicId"] == (await employee_socket.receive_event("panic:update"))["id"]


@pytest.mark.parametrize("action", ["extend", "cancel"])
async def test_late_request_does_not_prevent_the_panic(phone, employee, clock, run_jobs, action):
    timer = await phone.start_timer()
    clock.advance_time(minutes=30)

    response = await employee.post(f"/safety-timers/{timer['id']}/{action}", json=build_extension())
    await run_jobs()

    assert (response.status_code, response.json()["code"]) == (409, "timer_expired")
    assert (await phone.get_json("/panics/current"))["state"] == "sent"


async def test_new_timer_fires_an_overdue_one(phone, clock):
    await phone.start_timer()
    clock.advance_time(minutes=30)

    await phone.start_timer(note="Roof")

    assert (await phone.get_json("/panics/current"))["triggers"][0]["note"] == "Plant room B"


async def test_timer_of_a_deactivated_user_fires(
    phone, employee, administrator, clock, run_jobs, count_rows
):
    await phone.start_timer()
    (await administrator.post(f"/console/users/{employee.id}/deactivate")).raise_for_status()
    clock.advance_time(minutes=30)

    await run_jobs()

    assert count_rows("panics") == 1


async def test_console_lists_running_timers(phone, other_phone, dispatcher):
    await phone.start_timer()
    cancelled_timer = await other_phone.start_timer()
    await other_phone.post_json(f"/safety-timers/{cancelled_timer['id']}/cancel")

    response = await dispatcher.get("/console/safety-timers?open=true")

    assert [timer["user"]["displayName"] for timer in response.json()["items"]] == ["Sam Carter"]


async def test_extension_with_the_id_of_the_timer_is_refused(phone, employee):
    timer_id = (await phone.start_timer())["id"]
    extension = build_extension() | {"id": timer_id}

    response = await employee.post(f"/safety-timers/{timer_id}/extend", json=extension)

    assert response.status_code == 422
