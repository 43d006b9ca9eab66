import asyncio
from uuid import uuid4

import pytest

from tests.notifications.alert_requests import (
    insert_map_point,
    list_alerts,
    post_alert,
    post_update,
    publish_alert,
)


async def test_published_alert_reaches_a_connected_employee(dispatcher, employee_socket):
    alert = await publish_alert(dispatcher)

    assert await employee_socket.receive_event("alert:new") == alert


async def test_alert_expires_after_24_hours_by_default(dispatcher):
    alert = await publish_alert(dispatcher)

    assert (alert["sentAt"], alert["expiresAt"]) == ("2030-03-04T12:00:00Z", "2030-03-05T12:00:00Z")


async def test_concurrent_repeats_have_one_effect(dispatcher, outbox):
    alert_id = str(uuid4())

    alerts = await asyncio.gather(*(publish_alert(dispatcher, id=alert_id) for _ in range(4)))

    assert outbox.list_webhooks("alert.published") * 4 == alerts
    assert len(outbox.list_pushes()) == 1


async def test_id_of_another_publisher_is_refused(dispatcher, create_api_caller):
    alert = await publish_alert(dispatcher)

    response = await post_alert(await create_api_caller("alertSource"), id=alert["id"])

    assert response.json()["code"] == "id_conflict"


with_invalid_fields = pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " "),
        ("body", "a\x00"),
        pytest.param("instructions", "a" * 4001, id="long-instructions"),
        ("severity", "critical"),
        ("expiresAt", "2030-03-04T12:00:00Z"),
        ("planId", "00000000-0000-4000-8000-000000000001"),
        ("assemblyPointId", "00000000-0000-4000-8000-000000000001"),
    ],
)


@with_invalid_fields
async def test_invalid_field_is_refused_by_name(dispatcher, field, value):
    response = await post_alert(dispatcher, **{field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{field}:")


@with_invalid_fields
async def test_refused_alert_is_not_stored(dispatcher, count_rows, field, value):
    await post_alert(dispatcher, **{field: value})

    assert count_rows("notifications") == 0


async def test_assembly_point_must_have_the_assembly_category(dispatcher, database):
    response = await post_alert(dispatcher, assemblyPointId=insert_map_point(database, "gate"))

    assert response.status_code == 422


async def test_alert_outlives_its_plan_and_assembly_point(dispatcher, employee, database):
    plan_id = str(uuid4())
    database.execute(
        "INSERT INTO plans (id, title, body, version, updated_at) VALUES (%s, 'A', 'B', 1, now())",
        [plan_id],
    )
    point_id = insert_map_point(database)
    alert = await publish_alert(dispatcher, planId=plan_id, assemblyPointId=point_id)

    database.execute("DELETE FROM plans; DELETE FROM map_points")

    assert await list_alerts(employee) == [alert]
    assert (await post_update(dispatcher, alert)).status_code == 201


async def test_console_list_is_paged_newest_first(dispatcher, clock):
    older_alert = await publish_alert(dispatcher)
    clock.advance_time(seconds=1)
    newer_alert = await publish_alert(dispatcher)

    first_page = (await dispatcher.get("/console/notifications?limit=1")).json()
    response = await dispatcher.get(
        "/console/notifications", params={"cursor": first_page["nextCursor"]}
    )

    assert first_page["items"] == [newer_alert]
    assert response.json() == {"items": [older_alert], "nextCursor": None}
