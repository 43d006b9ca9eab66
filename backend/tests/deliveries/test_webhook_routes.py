from uuid import uuid4

import pytest

from safety_alert.services.webhooks import MAX_WEBHOOK_COUNT

REQUEST = {"url": "https://alarms.example.com/hook?key=abc", "eventTypes": ["panic.created"]}


async def test_list_omits_the_secret(administrator):
    created = (await administrator.post("/console/webhooks", json=REQUEST)).json()

    [listed] = (await administrator.get("/console/webhooks")).json()["items"]

    assert created.pop("secret").startswith("whsec_")
    assert listed == created


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("url", "http://alarms.example.com/hook"),
        ("url", "alarms.example.com"),
        ("eventTypes", []),
        ("eventTypes", ["panic.unknown"]),
    ],
)
async def test_invalid_field_is_named(administrator, field, value):
    response = await administrator.post("/console/webhooks", json={**REQUEST, field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(field)


async def test_control_character_in_the_url_is_percent_encoded(administrator):
    body = {**REQUEST, "url": "https://alarms.example.com/a\x00b"}

    response = await administrator.post("/console/webhooks", json=body)

    assert response.json()["url"] == "https://alarms.example.com/a%00b"


async def test_webhook_beyond_the_limit_is_refused(administrator):
    for _ in range(MAX_WEBHOOK_COUNT):
        await administrator.post("/console/webhooks", json=REQUEST)

    assert (await administrator.post("/console/webhooks", json=REQUEST)).status_code == 409


async def test_audit_event_omits_the_path_and_query(administrator, database):
    await administrator.post("/console/webhooks", json=REQUEST)

    [event] = database.execute("SELECT details FROM audit_events").fetchall()
    assert event["details"]["url"] == "https://alarms.example.com"


async def test_deleted_webhook_gets_no_pending_event(
    administrator, receiver, publish_alert, drain_outbox
):
    await publish_alert()

    await administrator.delete(f"/console/webhooks/{receiver.webhook['id']}")
    await drain_outbox()

    assert receiver.requests == []


async def test_deleting_an_unknown_webhook_is_refused(administrator):
    assert (await administrator.delete(f"/console/webhooks/{uuid4()}")).status_code == 404
