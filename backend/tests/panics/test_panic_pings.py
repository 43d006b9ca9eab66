from datetime import timedelta
from uuid import uuid4

import pytest


@pytest.fixture
async def panic(phone):
    return await phone.raise_panic()


async def test_ping_reaches_the_console(phone, panic, console_socket):
    ping = phone.build_ping()

    await phone.post_pings("panic", panic, [ping])

    assert (await console_socket.receive_event("panic:ping")).items() >= ping.items()


async def test_response_carries_the_panic_state(phone, panic, dispatcher):
    await dispatcher.post(f"/console/panics/{panic['id']}/acknowledge")

    assert await phone.send_next_ping("panic", panic) == "acknowledged"


async def test_newest_fix_of_an_unordered_batch_is_the_position(phone, panic):
    pings = [phone.build_ping(age, at=phone.get_time(seconds=-age)) for age in (10, 0, 5)]

    await phone.post_pings("panic", panic, pings)

    assert (await phone.get_json("/panics/current"))["lastLat"] == pings[1]["lat"]


async def test_late_fix_does_not_replace_a_newer_position(phone, panic):
    await phone.send_next_ping("panic", panic, lat=10)

    await phone.send_next_ping("panic", panic, lat=20, at=phone.get_time(seconds=-1))

    assert (await phone.get_json("/panics/current"))["lastLat"] == 10


async def test_fix_from_the_future_does_not_block_later_fixes(phone, panic):
    await phone.send_next_ping("panic", panic, lat=10, at=phone.get_time(days=1))

    await phone.send_next_ping("panic", panic, lat=20)

    assert (await phone.get_json("/panics/current"))["lastLat"] == 20


@pytest.mark.parametrize("skew_hours", [-5, 5])
async def test_pings_of_a_wrong_clock_move_the_position(phone, skew_hours):
    phone.clock_skew = timedelta(hours=skew_hours)
    panic = await phone.raise_panic(location=phone.build_ping())

    await phone.send_next_ping("panic", panic, lat=20)

    assert (await phone.get_json("/panics/current"))["lastLat"] == 20


async def test_transmission_time_corrects_the_time_of_a_fix(phone, panic):
    expected_time = phone.get_time(seconds=-3)
    phone.clock_skew = timedelta(hours=-5)
    ping = phone.build_ping(at=phone.get_time(seconds=-3))

    await phone.post_pings("panic", panic, [ping], sentAt=phone.get_time())

    assert (await phone.get_json("/panics/current"))["locatedAt"] == expected_time


async def test_resent_fix_is_stored_once(phone, panic, count_rows):
    ping = phone.build_ping()

    for ping_id in (ping["id"], ping["id"], str(uuid4())):
        await phone.send_next_ping("panic", panic, id=ping_id, at=ping["at"])

    assert count_rows("pings") == 1


async def test_one_fix_is_stored_for_each_parent(phone, panic, count_rows):
    share = await phone.create_share()
    ping = phone.build_ping()

    await phone.post_pings("share", share, [ping])
    await phone.post_pings("panic", panic, [ping])

    assert count_rows("pings") == 2


async def test_invalid_pings_do_not_lose_the_rest_of_the_batch(phone, panic, dispatcher):
    valid_ping = phone.build_ping()

    await phone.post_pings("panic", panic, [phone.build_ping(lat=200), valid_ping, None])

    response = await dispatcher.get(f"/console/panics/{panic['id']}/pings")
    assert [ping["id"] for ping in response.json()["items"]] == [valid_ping["id"]]


async def test_batch_without_a_valid_ping_returns_the_state(phone, panic):
    assert await phone.send_next_ping("panic", panic, lat=None) == "sent"


@pytest.mark.parametrize(("level", "expected_level"), [(0.14, 0.14), (-1, None), ("NaN", None)])
async def test_battery_level_is_stored_when_known(phone, panic, level, expected_level):
    await phone.post_pings("panic", panic, [phone.build_ping()], batteryLevel=level)

    assert (await phone.get_json("/panics/current"))["batteryLevel"] == expected_level


@pytest.mark.parametrize(("ping_count", "expected"), [(500, (201, 500)), (501, (422, 0))])
async def test_batch_holds_up_to_500_pings(phone, panic, count_rows, ping_count, expected):
    pings = [phone.build_ping(at=phone.get_time(seconds=-age)) for age in range(ping_count)]

    response = await phone.post_pings("panic", panic, pings)

    assert (response.status_code, count_rows("pings")) == expected


async def test_resolved_panic_stores_only_fixes_from_before_its_end(
    phone, panic, clock, dispatcher
):
    buffered_ping = phone.build_ping()
    clock.advance_time(seconds=5)
    await phone.resolve_panic(panic)
    clock.advance_time(seconds=5)

    await phone.post_pings("panic", panic, [buffered_ping, phone.build_ping()])

    response = await dispatcher.get(f"/console/panics/{panic['id']}/pings")
    assert [ping["id"] for ping in response.json()["items"]] == [buffered_ping["id"]]


async def test_pings_for_a_joined_press_reach_the_open_panic(phone, panic):
    press = {"id": str(uuid4())}
    await phone.raise_panic(**press)

    await phone.send_next_ping("panic", press, lat=20)

    assert (await phone.get_json(f"/panics/{panic['id']}"))["lastLat"] == 20


async def test_pings_for_the_panic_of_another_user_are_refused(other_phone, panic, count_rows):
    response = await other_phone.post_pings("panic", panic, [other_phone.build_ping()])

    assert (response.status_code, count_rows("pings")) == (404, 0)


@pytest.mark.parametrize("parent_type", ["panic", "walk", "share"])
async def test_ping_takes_one_statement_after_authentication(
    phone, panic, record_statements, parent_type
):
    parents = {
        "panic": panic,
        "walk": await phone.start_walk(),
        "share": await phone.create_share(),
    }
    statements = record_statements()

    await phone.send_next_ping(parent_type, parents[parent_type])

    assert len([statement for statement in statements if "user_sessions" not in statement]) == 1
