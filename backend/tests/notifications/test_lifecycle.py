import asyncio
from uuid import uuid4

import pytest

from tests.notifications.alert_requests import list_alerts, post_end, post_update, publish_alert


@pytest.fixture
async def alert(dispatcher):
    return await publish_alert(dispatcher, instructions="Walk.")


async def test_update_changes_severity_instructions_and_expiry(dispatcher, alert):
    changes = {"severity": "warning", "instructions": "Wait.", "expiresAt": "2030-03-04T13:00:00Z"}

    response = await post_update(dispatcher, alert, **changes)

    assert response.json().items() >= changes.items()


async def test_update_keeps_omitted_fields(dispatcher, alert):
    updated_alert = (await post_update(dispatcher, alert)).json()

    assert updated_alert | {"updates": []} == alert | {"version": 2}


async def test_empty_instructions_remove_the_instructions(dispatcher, alert):
    response = await post_update(dispatcher, alert, instructions="")

    assert response.json()["instructions"] is None


async def test_repeated_update_has_one_effect(dispatcher, alert, outbox):
    update_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_update(dispatcher, alert, id=update_id) for _ in range(3))
    )

    assert [response.json()["version"] for response in responses] == [2, 2, 2]
    assert len(outbox.list_webhooks("alert.updated")) == 1


async def test_concurrent_updates_get_distinct_versions(dispatcher, alert):
    responses = await asyncio.gather(*(post_update(dispatcher, alert) for _ in range(3)))

    assert sorted(response.json()["version"] for response in responses) == [2, 3, 4]


async def test_all_clear_reaches_a_connected_employee(dispatcher, alert, employee_socket):
    await post_end(dispatcher, alert, allClearMessage="Go back in.")

    expected = {"version": 2, "endedAt": "2030-03-04T12:00:00Z", "allClearMessage": "Go back in."}
    assert await employee_socket.receive_event("alert:update") == alert | expected


async def test_repeated_all_clear_has_one_effect(dispatcher, alert, outbox):
    await post_end(dispatcher, alert)

    response = await post_end(dispatcher, alert, allClearMessage="Again")

    assert outbox.list_webhooks("alert.ended") == [response.json()]


async def test_ended_alert_refuses_an_update(dispatcher, alert):
    await post_end(dispatcher, alert)

    assert (await post_update(dispatcher, alert)).json()["code"] == "invalid_transition"


async def test_expired_alert_refuses_an_update(dispatcher, alert, clock):
    clock.advance_time(hours=24)

    assert (await post_update(dispatcher, alert)).json()["code"] == "invalid_transition"


@pytest.mark.parametrize(("offset_seconds", "expected_count"), [(-1, 0), (0, 1)])
async def test_expiry_is_reported_once(
    alert, clock, outbox, run_jobs, offset_seconds, expected_count
):
    clock.advance_time(hours=24, seconds=offset_seconds)

    await asyncio.gather(run_jobs(), run_jobs())
    await run_jobs()

    assert outbox.list_webhooks("alert.ended") == [alert] * expected_count


async def test_expiry_is_not_an_all_clear(alert, employee, clock, run_jobs):
    clock.advance_time(hours=24)

    await run_jobs()

    assert await list_alerts(employee) == [alert]


@pytest.mark.parametrize("post_change", [post_update, post_end])
async def test_alert_source_changes_only_its_own_alerts(create_api_caller, alert, post_change):
    source = await create_api_caller("alertSource")
    own_alert = await publish_alert(source)

    assert (await post_change(source, own_alert)).is_success
    assert (await post_change(source, alert)).status_code == 403


async def test_each_change_is_audited(dispatcher, alert, database):
    await post_update(dispatcher, alert)
    await post_end(dispatcher, alert)

    rows = database.execute("SELECT action FROM audit_events WHERE target_id = %s", [alert["id"]])
    assert {row["action"] for row in rows} == {"alert.published", "alert.updated", "alert.ended"}
