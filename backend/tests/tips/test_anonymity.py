"""An author submits, reads and answers an anonymous tip; nothing that remains identifies them."""

import logging
from collections import defaultdict

import httpx
import psycopg
import pytest
from PIL import ExifTags, Image

from safety_alert.deferred_writes import EVENT_CHANNEL
from safety_alert.models.metadata import load_metadata
from tests.tips.tip_requests import (
    ANONYMOUS,
    LOOKUP_TOKEN,
    create_tip,
    encode_image,
    list_stored_files,
    post_answer,
    post_question,
)

CLIENT_ADDRESS = "192.0.2.17"
DEVICE_MODEL = "Pixel 9 Pro"
DEVICE_TOKEN = "push-token-of-the-author"


def encode_photo_with_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "Sam Carter"
    exif[ExifTags.Base.Model] = DEVICE_MODEL
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (51.0, 30.0, 26.0),
    }
    return encode_image(exif=exif, xmp=b"<dc:creator>Sam Carter</dc:creator>", comment="Sam Carter")


def dump_tables(database):
    """Return all rows as text. `xmin` and `xmax` change when a row is written or locked."""
    rows_by_table = defaultdict(set)
    for table in load_metadata().tables:
        for row in database.execute(f'SELECT xmin, xmax, t::text FROM "{table}" t'):
            rows_by_table[table].add(str(row))
    return rows_by_table


@pytest.fixture
async def identifiers(employee, database):
    await employee.put("/me/devices", json={"token": DEVICE_TOKEN, "platform": "android"})
    device = database.execute("SELECT * FROM devices JOIN users ON users.id = user_id").fetchone()
    columns = ["user_id", "session_id", "token", "org_user_id", "display_name", "email"]
    return [
        *(str(device[name]) for name in columns),
        employee.token,
        LOOKUP_TOKEN,
        DEVICE_MODEL,
        CLIENT_ADDRESS,
    ]


@pytest.fixture
def run_conversation(app, employee, dispatcher, outbox):
    transport = httpx.ASGITransport(app, client=(CLIENT_ADDRESS, 50000))
    author = httpx.AsyncClient(
        transport=transport, base_url=employee.base_url, headers=employee.headers
    )

    async def run_conversation():
        tip = await create_tip(author, [encode_photo_with_metadata()] * 2, **ANONYMOUS)
        responses = [
            await post_question(dispatcher, tip),
            await author.post("/tips/lookup", json={"lookupToken": LOOKUP_TOKEN}),
            await author.get(tip["photoUrls"][0], headers={"X-Lookup-Token": LOOKUP_TOKEN}),
            await post_answer(author, tip, lookupToken=LOOKUP_TOKEN),
        ]
        assert all(response.is_success for response in responses)

    return run_conversation


def find_identifiers(identifiers, content):
    return [identifier for identifier in identifiers if identifier in str(content)]


async def test_no_written_row_identifies_the_author(run_conversation, identifiers, database):
    rows_before = dump_tables(database)

    await run_conversation()

    written_rows = {
        table: rows - rows_before[table]
        for table, rows in dump_tables(database).items()
        if rows != rows_before[table]
    }
    # The foreign key of a delivery locks its webhook's row.
    assert written_rows.keys() == {"tips", "tip_replies", "deliveries", "webhooks", "audit_events"}
    assert find_identifiers(identifiers, written_rows) == []


async def test_no_file_identifies_the_author(run_conversation, identifiers, settings):
    await run_conversation()

    files = [(path.name, path.read_bytes()) for path in list_stored_files(settings)]
    assert len(files) == 2
    assert find_identifiers(identifiers, files) == []


async def test_stored_photos_have_no_metadata_segment(run_conversation, settings):
    await run_conversation()

    with Image.open(list_stored_files(settings)[0]) as image:
        assert [name for name, _content in image.applist] == ["APP0"]


async def test_no_log_record_identifies_the_author(run_conversation, identifiers, caplog):
    caplog.set_level(logging.INFO)
    caplog.set_level(logging.DEBUG, logger="safety_alert")

    await run_conversation()

    assert "safety_alert.requests" in {record.name for record in caplog.records}
    assert find_identifiers(identifiers, [vars(record) for record in caplog.records]) == []


async def test_no_database_notification_identifies_the_author(
    run_conversation, identifiers, database_url
):
    with psycopg.connect(database_url, autocommit=True) as listener:
        listener.execute(f"LISTEN {EVENT_CHANNEL}")

        await run_conversation()

        notifications = list(listener.notifies(timeout=10, stop_after=3))
    assert len(notifications) >= 3
    assert find_identifiers(identifiers, notifications) == []


async def test_session_does_not_record_when_the_app_was_opened(
    employee, other_employee, anonymous_caller, clock, database
):
    clock.advance_time(hours=1)

    await anonymous_caller.post("/auth/refresh", json={"refreshToken": employee.refresh_token})

    assert database.execute("SELECT DISTINCT expires_at FROM user_sessions").rowcount == 1
