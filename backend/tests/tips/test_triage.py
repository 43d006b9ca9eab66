from uuid import uuid4

import pytest

from tests.tips.tip_requests import (
    ANONYMOUS,
    LOOKUP_TOKEN,
    OTHER_LOOKUP_TOKEN,
    create_tip,
    encode_image,
    get_error,
    patch_state,
)


@pytest.mark.parametrize(
    "states", [["received", "inReview", "closed"], ["closed", "inReview"], ["received", "received"]]
)
async def test_allowed_transitions(employee, dispatcher, states):
    tip = await create_tip(employee)

    assert [
        (await patch_state(dispatcher, tip, state)).json()["state"] for state in states
    ] == states


@pytest.mark.parametrize(
    ("current", "target"),
    [("received", "submitted"), ("inReview", "received"), ("closed", "received")],
)
async def test_backward_transition_is_refused(employee, dispatcher, current, target):
    tip = await create_tip(employee)
    await patch_state(dispatcher, tip, current)

    assert get_error(await patch_state(dispatcher, tip, target)) == (409, "invalid_transition")


async def test_unknown_tip_is_not_found(dispatcher):
    assert get_error(await patch_state(dispatcher, {"id": uuid4()}, "closed")) == (404, "not_found")


async def test_lookup_returns_the_current_state(employee, dispatcher):
    await patch_state(dispatcher, await create_tip(employee, **ANONYMOUS), "inReview")

    tip = (await employee.post("/tips/lookup", json={"lookupToken": LOOKUP_TOKEN})).json()

    assert (tip["state"], tip["userId"]) == ("inReview", None)


async def test_unknown_lookup_token_is_not_found(employee):
    await create_tip(employee, **ANONYMOUS)

    response = await employee.post("/tips/lookup", json={"lookupToken": OTHER_LOOKUP_TOKEN})

    assert get_error(response) == (404, "not_found")


async def test_employee_receives_updates_of_own_named_tips_only(
    employee, other_employee, dispatcher, employee_socket
):
    await patch_state(dispatcher, await create_tip(employee, **ANONYMOUS), "received")
    await patch_state(dispatcher, await create_tip(other_employee), "received")
    named_tip = await create_tip(employee)

    await patch_state(dispatcher, named_tip, "received")

    assert await employee_socket.receive_event("tip:update") == named_tip | {"state": "received"}


async def test_console_list_filters_by_state(employee, dispatcher):
    for state in ["received", "closed", "inReview"]:
        await patch_state(dispatcher, await create_tip(employee), state)

    response = await dispatcher.get("/console/tips", params={"state": ["received", "inReview"]})

    assert {tip["state"] for tip in response.json()["items"]} == {"received", "inReview"}


async def test_filtered_console_list_pages_newest_first(employee, dispatcher, clock):
    for state in ["received", "closed", "inReview"]:
        clock.advance_time(seconds=1)
        await patch_state(dispatcher, await create_tip(employee), state)
    query = {"state": ["received", "inReview"], "limit": 1}

    first_page = (await dispatcher.get("/console/tips", params=query)).json()
    query["cursor"] = first_page["nextCursor"]
    last_page = (await dispatcher.get("/console/tips", params=query)).json()

    tips = first_page["items"] + last_page["items"]
    assert [tip["state"] for tip in tips] == ["inReview", "received"]
    assert last_page["nextCursor"] is None


async def test_staff_access_is_audited(employee, dispatcher, database):
    await create_tip(employee, [encode_image()])

    [tip] = (await dispatcher.get("/console/tips")).json()["items"]
    await dispatcher.get(f"/console/tips/{tip['id']}")
    await dispatcher.get(tip["photoUrls"][0])
    await patch_state(dispatcher, tip, "closed")

    rows = database.execute("SELECT action FROM audit_events WHERE actor_id = %s", [dispatcher.id])
    expected_actions = ["tip.listed", "tip.photo_viewed", "tip.state_changed", "tip.viewed"]
    assert sorted(row["action"] for row in rows) == expected_actions


async def test_delivery_to_a_console_is_audited(employee, console_socket, database):
    await create_tip(employee)
    await console_socket.receive_event("tip:new")

    rows = database.execute("SELECT actor_name FROM audit_events WHERE action = 'tip.received'")

    assert rows.fetchall() == [{"actor_name": "Dana Okafor"}]
