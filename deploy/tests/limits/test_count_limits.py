import re
from uuid import uuid4

import pytest

from safety_alert.openapi import build_openapi_document
from tests.content.samples import SITE
from tests.tips.tip_requests import create_tip, get_error, post_question, post_tip

PING = {"id": str(uuid4()), "lat": 1, "lng": 1, "at": "2030-03-04T12:00:00Z"}
PING_BATCH = {"parentType": "panic", "parentId": str(uuid4())}
PLAN = {"title": "Fire", "body": "Leave now."}
PAGED_PATHS = [
    path
    for path, operations in build_openapi_document()["paths"].items()
    for parameter in operations.get("get", {}).get("parameters", [])
    if parameter["name"] == "limit"
]


@pytest.mark.parametrize(
    ("route", "body", "field_name", "item", "max_count"),
    [
        ("POST /pings", PING_BATCH, "pings", PING, 500),
        ("POST /console/plans", PLAN, "images", {"reference": "a.png", "data": ""}, 50),
        ("PUT /console/site-plan", {"type": "FeatureCollection"}, "features", {}, 20_000),
        ("PUT /console/site", SITE, "onCallEmails", "alex@example.com", 50),
        ("PUT /console/site", SITE, "geocodes", "E07000008", 200),
    ],
)
async def test_longer_list_is_refused(administrator, route, body, field_name, item, max_count):
    oversized_body = body | {field_name: [item] * (max_count + 1)}

    response = await administrator.request(*route.split(), json=oversized_body)

    assert response.status_code == 422
    assert re.match(f"{field_name}: .*at most {max_count} ", response.json()["message"])


async def test_every_paged_route_refuses_a_limit_above_500(administrator):
    errors = set()
    for path in PAGED_PATHS:
        response = await administrator.get(re.sub(r"{\w+}", str(uuid4()), path) + "?limit=501")
        errors.add((response.status_code, response.json()["message"]))

    assert errors == {(422, "limit: Input should be less than or equal to 500")}


async def test_tip_above_2000_characters_is_refused(employee):
    assert get_error(await post_tip(employee, text="x" * 2001)) == (422, "text_too_long")


async def test_tip_reply_above_1000_characters_is_refused(employee, administrator):
    response = await post_question(administrator, await create_tip(employee), text="x" * 1001)

    assert get_error(response) == (422, "text_too_long")


async def test_chat_message_above_1000_characters_is_refused(connect_socket, employee):
    socket = await connect_socket(employee, "/socket.io")

    acknowledgement = await socket.call("chat:send", {"id": str(uuid4()), "text": "x" * 1001})

    assert acknowledgement["code"] == "text_too_long"


async def test_21st_active_share_is_refused(phone):
    for _ in range(20):
        await phone.create_share()

    response = await phone.post_with_id(
        "/shares", recipient="alex@example.com", channel="email", durationMinutes=15
    )

    assert get_error(response) == (409, "too_many_shares")


async def test_201st_reply_to_a_tip_is_refused(employee, administrator, shared_connection):
    tip = await create_tip(employee)
    shared_connection.execute(
        "INSERT INTO tip_replies (id, tip_id, sender_role, text, sent_at)"
        " SELECT gen_random_uuid(), %s, 'user', 'Here', now() FROM generate_series(1, 199)",
        [tip["id"]],
    )
    (await post_question(administrator, tip)).raise_for_status()

    assert get_error(await post_question(administrator, tip)) == (409, "too_many_replies")


async def test_21st_webhook_is_refused(administrator, receiver, shared_connection):
    body = {"url": receiver.url, "eventTypes": ["alert.ended"]}
    try:
        responses = [await administrator.post("/console/webhooks", json=body) for _ in range(20)]
    finally:
        shared_connection.execute("DELETE FROM webhooks")

    # `receiver` has the first of the 20.
    assert [response.status_code for response in responses] == [201] * 19 + [409]
