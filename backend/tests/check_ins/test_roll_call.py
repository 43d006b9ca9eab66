import csv
from uuid import uuid4

import pytest

from safety_alert.schemas.check_ins import RollCall
from tests.notifications.alert_requests import insert_roster_entry, publish_alert


@pytest.fixture
def get_roll_call(dispatcher, alert):
    async def get_roll_call(**query):
        path = f"/console/notifications/{alert['id']}/check-ins"
        return (await dispatcher.get(path, params=query)).raise_for_status().json()

    return get_roll_call


def list_statuses(roll_call):
    return [(item["displayName"], item["status"]) for item in roll_call["items"]]


async def test_counts_cover_users_and_the_roster(
    create_user, database, put_check_in, get_roll_call
):
    insert_roster_entry(database, "Lee", "lee@example.com")
    for status in ("safe", "safe", "needHelp", "offSite"):
        await put_check_in(await create_user(), status)

    roll_call = await get_roll_call()

    assert roll_call["counts"] == {"safe": 2, "needHelp": 1, "offSite": 1, "noResponse": 2}


async def test_json_from_postgresql_matches_the_schema(employee, put_check_in, get_roll_call):
    await put_check_in(employee, "safe")

    roll_call = RollCall.model_validate(
        await get_roll_call(), extra="forbid", by_name=False, by_alias=True
    )

    assert [item.display_name for item in roll_call.items] == ["Dana Okafor", "Sam Carter"]


@pytest.mark.parametrize(
    ("status", "expected_names"),
    [("safe", ["Sam Carter"]), ("noResponse", ["Dana Okafor"]), ("offSite", [])],
)
async def test_status_filters_items_but_not_counts(
    employee, put_check_in, get_roll_call, status, expected_names
):
    await put_check_in(employee, "safe")

    roll_call = await get_roll_call(status=status)

    assert [item["displayName"] for item in roll_call["items"]] == expected_names
    assert sum(roll_call["counts"].values()) == 2


async def test_user_who_matches_two_roster_entries_appears_once(
    create_user, database, get_roll_call
):
    await create_user("Lee", email="lee@example.com", org_user_id="E1")
    insert_roster_entry(database, "Lee by email", email="lee@example.com")
    insert_roster_entry(database, "Lee by id", org_user_id="E1")

    assert list_statuses(await get_roll_call()) == [
        ("Dana Okafor", "noResponse"),
        ("Lee", "noResponse"),
    ]


async def test_deactivated_user_is_omitted(create_user, clock, get_roll_call):
    await create_user(deactivated_at=clock.time)

    assert list_statuses(await get_roll_call()) == [("Dana Okafor", "noResponse")]


async def test_answer_to_another_alert_is_not_counted(dispatcher, get_roll_call):
    other_alert = await publish_alert(dispatcher, checkInRequested=True)
    await dispatcher.put(f"/notifications/{other_alert['id']}/check-in", json={"status": "safe"})

    assert list_statuses(await get_roll_call()) == [("Dana Okafor", "noResponse")]


async def test_dispatcher_checks_in_a_roster_only_person(
    database, put_person_check_in, get_roll_call
):
    entry_id = insert_roster_entry(database, "Lee", "lee@example.com")

    await put_person_check_in(entry_id, "safe")

    [item] = (await get_roll_call(status="safe"))["items"]
    assert (
        item.items()
        >= {"personId": entry_id, "hasAccount": False, "recordedBy": "Dana Okafor"}.items()
    )


async def test_first_sign_in_keeps_the_recorded_answer(
    database, create_user, put_person_check_in, get_roll_call
):
    await put_person_check_in(insert_roster_entry(database, "Lee", "lee@example.com"), "safe")

    await create_user("Lee", email="lee@example.com")

    assert list_statuses(await get_roll_call()) == [("Dana Okafor", "noResponse"), ("Lee", "safe")]


async def test_answer_after_the_first_sign_in_replaces_the_recorded_one(
    database, create_user, put_check_in, put_person_check_in, get_roll_call
):
    await put_person_check_in(insert_roster_entry(database, "Lee", org_user_id="E1"), "safe")

    await put_check_in(await create_user("Lee", org_user_id="E1"), "needHelp")

    assert list_statuses(await get_roll_call()) == [
        ("Dana Okafor", "noResponse"),
        ("Lee", "needHelp"),
    ]


async def test_roster_id_of_a_user_resolves_to_the_user(employee, database, put_person_check_in):
    entry_id = insert_roster_entry(database, "Sam", "sam@example.com")

    assert (await put_person_check_in(entry_id, "safe")).json()["personId"] == employee.id


async def test_unknown_person_is_not_found(put_person_check_in):
    assert (await put_person_check_in(uuid4(), "safe")).status_code == 404


@pytest.mark.parametrize(
    ("name", "expected_cell"),
    [("=1+1", "'=1+1"), ("+1", "'+1"), ("-1", "'-1"), ("@A1", "'@A1"), ('Zoë, "Z"', 'Zoë, "Z"')],
)
async def test_export_keeps_a_name_as_text(
    dispatcher, alert, create_user, put_check_in, name, expected_cell
):
    await put_check_in(await create_user(name), "safe")

    response = await dispatcher.get(f"/console/notifications/{alert['id']}/check-ins.csv")

    rows = csv.DictReader(response.content.decode("utf-8-sig").splitlines())
    assert {row["Name"]: row["Status"] for row in rows} == {
        expected_cell: "safe",
        "Dana Okafor": "noResponse",
    }
