import asyncio
from uuid import uuid4

import pytest

from tests.support.phone import DESTINATION


async def get_state(phone, walk):
    return (await phone.get_json(f"/walks/{walk['id']}"))["state"]


async def test_invitation_has_a_link_with_a_32_character_token(phone):
    walk = await phone.create_walk()

    assert walk["url"] == f"https://safety.example.com/w/{walk['token']}"
    assert len(walk["token"]) == 32


async def test_national_number_is_stored_as_e164(phone, database):
    database.execute("UPDATE site SET phone_region = 'GB'")

    walk = await phone.create_walk(friendContact="07700 900123")

    assert walk["friendContact"] == "+447700900123"


@pytest.mark.parametrize(
    ("channel", "contact"), [("sms", "12"), ("sms", "alex@example.com"), ("email", "alex@")]
)
async def test_invalid_contact_is_refused_by_field_name(phone, channel, contact):
    response = await phone.post_with_id("/walks", friendContact=contact, channel=channel)

    assert response.status_code == 422
    assert response.json()["message"].startswith("friendContact:")


async def test_concurrent_repeats_create_one_walk(phone):
    walk_id = str(uuid4())

    walks = await asyncio.gather(*(phone.create_walk(id=walk_id) for _ in range(4)))

    assert len({walk["token"] for walk in walks}) == 1


async def test_second_open_walk_is_refused(phone):
    await phone.create_walk()

    response = await phone.post_with_id("/walks", friendContact="jo@example.com", channel="email")

    assert response.json()["code"] == "walk_already_open"


async def test_walk_of_another_user_is_not_found(phone, other_employee):
    walk = await phone.create_walk()

    assert (await other_employee.post(f"/walks/{walk['id']}/end")).status_code == 404


@pytest.mark.parametrize(("answer", "state"), [("accept", "accepted"), ("decline", "declined")])
async def test_repeated_answer_is_pushed_once(phone, anonymous_caller, outbox, answer, state):
    walk = await phone.create_walk()

    await anonymous_caller.post(f"{walk['url']}/{answer}")
    await anonymous_caller.post(f"{walk['url']}/{answer}")

    assert [push["title"] for push in outbox.list_pushes()] == [f"Your friend {state}"]


@pytest.mark.parametrize(("seconds", "expected_state"), [(899, "invited"), (900, "expired")])
async def test_invitation_expires_after_15_minutes(phone, clock, seconds, expected_state):
    walk = await phone.create_walk()

    clock.advance_time(seconds=seconds)

    assert await get_state(phone, walk) == expected_state


@pytest.mark.parametrize(("seconds", "expected_state"), [(899, "accepted"), (900, "expired")])
async def test_acceptance_gives_15_minutes_to_start(
    phone, anonymous_caller, clock, seconds, expected_state
):
    walk = await phone.create_walk()
    clock.advance_time(minutes=10)
    await anonymous_caller.post(f"{walk['url']}/accept")

    clock.advance_time(seconds=seconds)

    assert await get_state(phone, walk) == expected_state


@pytest.mark.parametrize(("seconds", "expected_state"), [(-1, "active"), (0, "ended")])
async def test_walk_ends_after_4_hours(phone, clock, seconds, expected_state):
    walk = await phone.start_walk()

    clock.advance_time(hours=4, seconds=seconds)

    assert await get_state(phone, walk) == expected_state


async def test_expiry_reaches_the_phone(phone, clock, run_jobs, employee_socket):
    await phone.create_walk()
    await employee_socket.receive_event("walk:update")
    clock.advance_time(minutes=15)

    await run_jobs()

    assert (await employee_socket.receive_event("walk:update"))["state"] == "expired"


async def test_expired_invitation_cannot_be_accepted(phone, anonymous_caller, clock):
    walk = await phone.create_walk()
    clock.advance_time(minutes=15)

    assert (await anonymous_caller.post(f"{walk['url']}/accept")).status_code == 409


async def test_retry_works_before_the_expiry_job_runs(phone, clock):
    await phone.create_walk()
    clock.advance_time(minutes=15)

    walk = await phone.create_walk()

    assert await phone.get_json("/walks/current") == walk


@pytest.mark.parametrize("action", ["start", "arrive"])
async def test_unanswered_walk_refuses_a_later_step(phone, employee, action):
    walk = await phone.create_walk()

    response = await employee.post(f"/walks/{walk['id']}/{action}", json=DESTINATION)

    assert response.json()["code"] == "invalid_transition"


async def test_repeated_start_keeps_the_deadline(phone, clock):
    walk = await phone.start_walk()
    clock.advance_time(minutes=1)

    assert await phone.post_json(f"/walks/{walk['id']}/start", DESTINATION) == walk


async def test_console_sees_neither_token_nor_position(phone, dispatcher, console_socket):
    walk = await phone.start_walk()
    await phone.send_next_ping("walk", walk, lat=12.34567)

    [listed_walk] = (await dispatcher.get("/console/walks")).json()["items"]
    payloads = str([listed_walk, await console_socket.receive_event("walk:update")])

    assert listed_walk["destLabel"] == "South Gate"
    assert walk["token"] not in payloads
    assert "12.34567" not in payloads
