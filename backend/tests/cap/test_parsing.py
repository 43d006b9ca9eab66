import pytest

from safety_alert.routers.console.cap import MAX_CAP_BYTE_COUNT
from tests.cap.cap_messages import build_info, build_message

READABLE_DOCUMENTS = {
    "cap-1.1": build_message(version="1.1"),
    "envelope": f"<distribution><content>{build_message()}</content></distribution>",
    "info-without-namespace": build_message().replace("<info>", '<info xmlns="">'),
    "leading-blank-line": f'\n<?xml version="1.0"?>{build_message()}',
    "utf-16": build_message().encode("utf-16"),
    "embedded-audio": build_message(build_info(resource="A" * 1_000_000)),
}
INVALID_DOCUMENTS = {
    "empty": ("", "body"),
    "truncated": (build_message()[:-3], "body"),
    "dtd": (f'<!DOCTYPE alert [<!ENTITY a "b">]>{build_message()}', "body"),
    "unknown-encoding": (f'<?xml version="1.0" encoding="x"?>{build_message()}', "body"),
    "two-alerts": (f"<feed>{build_message() * 2}</feed>", "body"),
    "no-identifier": (build_message(identifier=None), "identifier"),
    "long-sender": (build_message(sender="a" * 301), "sender"),
    "long-reference": (build_message(references="a" * 602), "references"),
    "year-1": (build_message(sent="0001-01-01T00:00:00+14:00"), "sent"),
    "unknown-status": (build_message(status="Real"), "status"),
    "no-info": (build_message(""), "info"),
}


@pytest.mark.parametrize("name", READABLE_DOCUMENTS)
async def test_document_form_is_read(send_cap, name):
    result = await send_cap(READABLE_DOCUMENTS[name])

    assert result["notification"]["title"] == "Fire in Block A"


@pytest.mark.parametrize("name", INVALID_DOCUMENTS)
async def test_invalid_document_is_refused_with_the_field_name(source, name):
    document, field = INVALID_DOCUMENTS[name]

    response = await source.post("/console/cap", content=document)

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{field}:")


async def test_oversized_document_is_refused(source):
    response = await source.post("/console/cap", content=b" " * (MAX_CAP_BYTE_COUNT + 1))

    assert response.status_code == 413


@pytest.mark.parametrize(
    ("elements", "expected"),
    [
        ({"severity": "Extreme"}, {"severity": "emergency"}),
        ({"severity": "SEVERE"}, {"severity": "emergency"}),
        ({"severity": "Moderate"}, {"severity": "warning"}),
        ({"severity": "High"}, {"severity": "warning"}),
        ({"severity": "Minor", "urgency": "Future"}, {"severity": "info"}),
        ({"severity": "Unknown"}, {"severity": "info"}),
        ({"certainty": "Possible"}, {"severity": "warning"}),
        ({"urgency": "Future"}, {"severity": "warning"}),
        ({"responseType": "AllClear"}, {"severity": "info"}),
        ({"category": "Security", "responseType": "Shelter"}, {"silent": True}),
        ({"category": "Met", "responseType": "Shelter"}, {"silent": False}),
        ({"headline": None, "description": None}, {"title": "Fire alarm", "body": "Fire alarm"}),
        ({"description": "One&lt;br /&gt;Two"}, {"body": "One\nTwo"}),
        ({"description": "a" * 9000}, {"body": "a" * 9000}),
        ({"headline": "a" * 501}, {"title": "a" * 499 + "…"}),
        ({"instruction": "Not Applicable"}, {"instructions": None}),
        ({"expires": "2030-03-04T15:00:00+02:00"}, {"expiresAt": "2030-03-04T13:00:00Z"}),
        ({"expires": "soon"}, {"expiresAt": "2030-03-05T12:00:00Z"}),
    ],
)
async def test_info_maps_to_notification_fields(send_cap, elements, expected):
    result = await send_cap(build_message(build_info(**elements)))

    assert result["notification"].items() >= expected.items()


async def test_time_without_an_offset_is_in_the_site_time_zone(send_cap, database):
    database.execute("UPDATE site SET time_zone = 'America/Chicago'")

    result = await send_cap(build_message(build_info(expires="2030-03-04T07:00:00")))

    assert result["notification"]["expiresAt"] == "2030-03-04T13:00:00Z"


@pytest.mark.parametrize(("language", "expected_title"), [("en-GB", "Fire"), ("de", "Feu")])
async def test_site_language_selects_the_block(send_cap, database, language, expected_title):
    database.execute("UPDATE site SET language = %s", [language])
    infos = build_info(language="fr-CA", headline="Feu") + build_info(headline="Fire")

    assert (await send_cap(build_message(infos)))["notification"]["title"] == expected_title
