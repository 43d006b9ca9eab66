import asyncio
from uuid import uuid4

import httpx
import pytest

from tests.notifications.alert_requests import list_alerts, post_end, post_update, publish_alert


async def test_feed_holds_the_latest_500_newest_first(employee, database):
    database.execute(
        "INSERT INTO notifications (id, publisher_id, version, title, body, severity, silent,"
        " drill, check_in_requested, has_been_emergency, is_expiry_reported, sent_at, expires_at)"
        " SELECT gen_random_uuid(), gen_random_uuid(), 1, n, 'Body', 'info', false, false, false,"
        " false, false, to_timestamp(n), now() FROM generate_series(1, 501) n"
    )

    titles = [int(alert["title"]) for alert in await list_alerts(employee)]

    assert titles == list(range(501, 1, -1))


async def test_unchanged_feed_answers_304_from_the_revision_alone(
    dispatcher, employee, record_statements
):
    await publish_alert(dispatcher)
    etag = (await dispatcher.get("/notifications")).headers["ETag"]
    statements = record_statements()

    response = await employee.get("/notifications", headers={"If-None-Match": etag})

    assert response.status_code == 304
    [statement] = [statement for statement in statements if "notification" in statement]
    assert "FROM notification_feed" in statement


async def test_concurrent_requests_share_one_load(dispatcher, employee, record_statements):
    await publish_alert(dispatcher)
    statements = record_statements()

    await asyncio.gather(*(list_alerts(employee) for _ in range(10)))

    assert sum("FROM notifications " in statement for statement in statements) == 1


@pytest.mark.parametrize("post_change", [post_update, post_end])
async def test_change_invalidates_the_cache_of_another_server(dispatcher, server_url, post_change):
    alert = await publish_alert(dispatcher)
    async with httpx.AsyncClient(base_url=server_url, headers=dispatcher.headers) as client:
        await list_alerts(client)

        changed_alert = (await post_change(dispatcher, alert)).json()

        assert await list_alerts(client) == [changed_alert]


async def test_feed_includes_an_alert_that_commits_after_a_newer_one(dispatcher, employee, clock):
    newer_alert = await publish_alert(dispatcher)
    await list_alerts(employee)
    clock.advance_time(seconds=-1)

    older_alert = await publish_alert(dispatcher)

    assert await list_alerts(employee) == [newer_alert, older_alert]


async def test_employee_gets_one_alert_by_id(dispatcher, employee):
    alert = await publish_alert(dispatcher)

    assert (await employee.get(f"/notifications/{alert['id']}")).json() == alert


async def test_unknown_alert_is_not_found(employee):
    assert (await employee.get(f"/notifications/{uuid4()}")).status_code == 404
