"""Concurrent requests share statements, and each still gets its own result."""

import asyncio
from uuid import uuid4

from safety_alert.realtime.listener import RELAY_BATCH_SIZE
from tests.notifications.alert_requests import publish_alert


def count_matches(statements, text):
    return sum(text in statement for statement in statements)


async def gather_json(*requests):
    return [response.json() for response in await asyncio.gather(*requests)]


def post_ping(phone, parent_type, parent, distance_m=300, **fields):
    return phone.post_pings(parent_type, parent, [phone.build_ping(distance_m, **fields)])


def post_refresh(caller, refresh_token):
    return caller.post("/auth/refresh", json={"refreshToken": refresh_token})


def put_check_in(employee, alert, status):
    return employee.put(f"/notifications/{alert['id']}/check-in", json={"status": status})


async def test_concurrent_pings_give_each_share_its_own_position(phone, other_phone, database):
    share, other_share = await phone.create_share(), await other_phone.create_share()

    await gather_json(
        post_ping(phone, "share", share, lat=1), post_ping(other_phone, "share", other_share, lat=2)
    )

    rows = database.execute("SELECT id::text, last_lat FROM shares")
    assert {row["id"]: row["last_lat"] for row in rows} == {share["id"]: 1, other_share["id"]: 2}


async def test_arrival_ends_only_the_walk_that_arrived(phone, other_phone, clock):
    walk, other_walk = await phone.start_walk(), await other_phone.start_walk()
    await phone.send_next_ping("walk", walk, distance_m=10)
    await other_phone.send_next_ping("walk", other_walk, distance_m=10)
    clock.advance_time(seconds=5)

    results = await gather_json(
        post_ping(phone, "walk", walk, 10), post_ping(other_phone, "walk", other_walk, 300)
    )

    assert results == [{"parentState": "arrived"}, {"parentState": "active"}]


async def test_ping_for_the_share_of_another_user_fails_alone(phone, other_phone):
    share = await phone.create_share()

    error, result = await gather_json(
        post_ping(other_phone, "share", share), post_ping(phone, "share", share)
    )

    assert (error["code"], result["parentState"]) == ("not_found", "active")


async def test_concurrent_pings_of_one_share_are_all_stored(phone, database):
    share = await phone.create_share()

    await gather_json(
        *(post_ping(phone, "share", share, at=phone.get_time(seconds=-age)) for age in range(3))
    )

    assert database.execute("SELECT count(*) FROM pings").fetchone()["count"] == 3


async def test_concurrent_refreshes_return_their_own_tokens(employee, other_employee):
    tokens = [employee.refresh_token, other_employee.refresh_token]
    expected_pairs = [(await post_refresh(employee, token)).json() for token in tokens]

    pairs = await gather_json(*(post_refresh(employee, token) for token in tokens))

    assert [pair["refreshToken"] for pair in pairs] == [
        pair["refreshToken"] for pair in expected_pairs
    ]


async def test_superseded_refresh_token_does_not_undo_a_rotation_of_its_batch(employee):
    first_token = employee.refresh_token
    second_token = (await post_refresh(employee, first_token)).json()["refreshToken"]

    pair, _ = await gather_json(
        post_refresh(employee, second_token), post_refresh(employee, first_token)
    )

    assert (await post_refresh(employee, pair["refreshToken"])).status_code == 200


async def test_concurrent_check_ins_return_their_own_status(dispatcher, employee, other_employee):
    alert = await publish_alert(dispatcher, checkInRequested=True)

    check_ins = await gather_json(
        put_check_in(employee, alert, "safe"), put_check_in(other_employee, alert, "needHelp")
    )

    assert [check_in["status"] for check_in in check_ins] == ["safe", "needHelp"]


async def test_check_in_for_an_unknown_alert_fails_alone(dispatcher, employee, other_employee):
    alert = await publish_alert(dispatcher, checkInRequested=True)

    error, check_in = await gather_json(
        put_check_in(employee, {"id": uuid4()}, "safe"),
        put_check_in(other_employee, alert, "needHelp"),
    )

    assert (error["code"], check_in["status"]) == ("not_found", "needHelp")


async def test_every_check_in_of_a_burst_reaches_the_console(
    dispatcher, console_socket, create_user
):
    alert = await publish_alert(dispatcher, checkInRequested=True)
    employees = [await create_user() for _ in range(RELAY_BATCH_SIZE + 1)]

    await gather_json(*(put_check_in(employee, alert, "safe") for employee in employees))

    person_ids = {
        (await console_socket.receive_event("checkin:new"))["personId"] for _ in employees
    }
    assert person_ids == {employee.id for employee in employees}


async def test_current_panic_is_returned_only_to_its_user(phone, employee, other_employee):
    panic = await phone.raise_panic()

    panics = await gather_json(
        other_employee.get("/panics/current"), employee.get("/panics/current")
    )

    assert panics == [None, panic]


async def test_concurrent_pings_share_one_statement(phone, other_phone, record_statements):
    share, other_share = await phone.create_share(), await other_phone.create_share()
    statements = record_statements()

    await gather_json(
        post_ping(phone, "share", share), post_ping(other_phone, "share", other_share)
    )

    assert count_matches(statements, "INSERT INTO pings") == 1


async def test_concurrent_refreshes_share_one_lookup(employee, other_employee, record_statements):
    tokens = [employee.refresh_token, other_employee.refresh_token]
    statements = record_statements()

    await gather_json(*(post_refresh(employee, token) for token in tokens))

    assert count_matches(statements, "FOR UPDATE") == 1


async def test_concurrent_check_ins_share_one_statement(
    dispatcher, employee, other_employee, record_statements
):
    alert = await publish_alert(dispatcher, checkInRequested=True)
    statements = record_statements()

    await gather_json(
        put_check_in(employee, alert, "safe"), put_check_in(other_employee, alert, "safe")
    )

    assert count_matches(statements, "INSERT INTO check_ins") == 1
