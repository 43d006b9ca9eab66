import asyncio
from uuid import uuid4

import pytest

from tests.content.samples import SITE, fetch_items

CONTACT = {"name": "Security", "phone": "+441632960100", "kind": "emergency"}
ROSTER_ENTRY = {"displayName": "Sam Carter", "email": "sam@example.com"}

each_collection = pytest.mark.parametrize(
    ("path", "record", "label_field"),
    [
        ("/console/contacts", CONTACT, "name"),
        ("/console/map-points", {"name": "Gate", "category": "gate", "lat": 1, "lng": 2}, "name"),
        ("/console/plans", {"title": "Fire", "body": "Leave."}, "title"),
        ("/console/resources", {"title": "Help", "kind": "article", "body": "Ask."}, "title"),
        ("/console/roster", ROSTER_ENTRY, "displayName"),
    ],
)


@each_collection
async def test_update_changes_the_record_in_place(administrator, path, record, label_field):
    created = (await administrator.post(path, json=record)).json()

    await administrator.put(f"{path}/{created['id']}", json={**record, label_field: "Renamed"})

    [item] = await fetch_items(administrator, path)
    assert (item["id"], item[label_field]) == (created["id"], "Renamed")


@each_collection
async def test_delete_withdraws_the_record(administrator, path, record, label_field):
    created = (await administrator.post(path, json=record)).json()

    await administrator.delete(f"{path}/{created['id']}")

    assert await fetch_items(administrator, path) == []


@each_collection
async def test_dispatcher_cannot_publish(dispatcher, path, record, label_field):
    assert (await dispatcher.post(path, json=record)).status_code == 403


@pytest.mark.parametrize(
    ("kind", "expected"), [("plans", 200), ("map-points", 200), ("roster", 403)]
)
async def test_dispatcher_key_reads_only_published_content(create_api_caller, kind, expected):
    caller = await create_api_caller("dispatcher")

    assert (await caller.get(f"/console/{kind}")).status_code == expected


async def test_unknown_record_is_not_found(administrator):
    assert (
        await administrator.put(f"/console/contacts/{uuid4()}", json=CONTACT)
    ).status_code == 404


async def test_each_change_is_audited(administrator, database):
    contact_id = (await administrator.post("/console/contacts", json=CONTACT)).json()["id"]
    await administrator.put(f"/console/contacts/{contact_id}", json={**CONTACT, "phone": "999"})
    await administrator.delete(f"/console/contacts/{contact_id}")

    events = database.execute("SELECT action FROM audit_events WHERE target_id = %s", [contact_id])

    assert {event["action"] for event in events} == {
        "contact.created",
        "contact.updated",
        "contact.deleted",
    }


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("01632 960100", ("+441632960100", None)),
        ("+44 (0)1632 960100 ext. 12", ("+441632960100", "12")),
        ("112", ("112", None)),
        ("116 123", ("116123", None)),
    ],
)
async def test_contact_phone_is_stored_in_dialable_form(administrator, text, expected):
    await administrator.put("/console/site", json=SITE)

    contact = (
        await administrator.post("/console/contacts", json={**CONTACT, "phone": text})
    ).json()

    assert (contact["phone"], contact["extension"]) == expected


@pytest.mark.parametrize("text", ["110 / 112", "110 Polizei", "ask at reception"])
async def test_text_that_is_not_one_phone_number_is_refused(administrator, text):
    await administrator.put("/console/site", json={**SITE, "phoneRegion": "DE"})

    response = await administrator.post("/console/contacts", json={**CONTACT, "phone": text})

    assert response.status_code == 422


@pytest.mark.parametrize("url", [None, "javascript:alert(1)"])
async def test_link_needs_a_web_address(administrator, url):
    link = {"title": "Help", "kind": "link", "url": url}

    assert (await administrator.post("/console/resources", json=link)).status_code == 422


async def test_concurrent_roster_entries_cannot_share_an_email(administrator):
    requests = [administrator.post("/console/roster", json=ROSTER_ENTRY) for _ in range(3)]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_roster_pages_cover_every_entry(administrator):
    for user_id in "abc":
        await administrator.post("/console/roster", json={"displayName": "A", "orgUserId": user_id})

    page = (await administrator.get("/console/roster?limit=2")).json()
    remainder = await fetch_items(administrator, f"/console/roster?cursor={page['nextCursor']}")

    assert sorted(entry["orgUserId"] for entry in page["items"] + remainder) == ["a", "b", "c"]
