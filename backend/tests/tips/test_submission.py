import asyncio
import struct
from uuid import uuid4

import pytest

from tests.tips.tip_requests import (
    ANONYMOUS,
    OTHER_LOOKUP_TOKEN,
    TIP_TEXT,
    create_tip,
    encode_image,
    get_error,
    list_stored_files,
    post_tip,
)

PHOTO = encode_image()
MAX_PHOTO_BYTE_COUNT = 5 * 1024 * 1024


def declare_dimensions(width, height):
    """Return a small JPEG whose frame header claims these dimensions."""
    offset = PHOTO.index(b"\xff\xc0") + 5
    return PHOTO[:offset] + struct.pack(">HH", height, width) + PHOTO[offset + 4 :]


async def test_named_tip_is_stored_with_its_author(employee):
    tip = await create_tip(employee, lat=51.5, lng=-0.12)

    expected = {"userId": employee.id, "state": "submitted", "text": TIP_TEXT, "lat": 51.5}
    assert tip.items() >= expected.items()


async def test_list_holds_only_own_named_tips(employee, other_employee):
    tip = await create_tip(employee)
    await create_tip(employee, **ANONYMOUS)
    await create_tip(other_employee)

    assert (await employee.get("/tips")).json()["items"] == [tip]


@pytest.mark.parametrize("text", ["x" * 10, "🔥" * 2000], ids=["shortest", "longest"])
async def test_length_counts_trimmed_code_points(employee, text):
    assert (await create_tip(employee, text=f"  {text}\n"))["text"] == text


async def test_crlf_counts_as_one_character(employee):
    tip = await create_tip(employee, text="x\r\n" * 999 + "xx")

    assert tip["text"] == "x\n" * 999 + "xx"


async def test_three_photos_of_the_maximum_size_are_accepted(employee):
    tip = await create_tip(employee, [PHOTO.ljust(MAX_PHOTO_BYTE_COUNT)] * 3)

    assert len(tip["photoUrls"]) == 3


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"text": "  123456789  "}, "text_too_short"),
        ({"text": "x" * 2001}, "text_too_long"),
        ({"text": "contains a \x00 byte"}, "invalid_input"),
        ({"category": "gossip"}, "invalid_input"),
        ({"lat": 51.5}, "invalid_input"),
        ({"lat": "nan", "lng": 0}, "invalid_input"),
        ({"anonymous": True}, "invalid_input"),
        ({"anonymous": True, "lookupToken": "short"}, "invalid_input"),
    ],
)
async def test_invalid_field_is_refused_without_files(employee, settings, fields, expected_code):
    response = await post_tip(employee, [PHOTO], **fields)

    assert get_error(response) == (422, expected_code)
    assert list_stored_files(settings) == []


@pytest.mark.parametrize(
    ("extra_photos", "expected_error"),
    [
        ([PHOTO] * 3, (422, "too_many_photos")),
        ([PHOTO.ljust(MAX_PHOTO_BYTE_COUNT + 1)], (413, "photo_too_large")),
        ([encode_image(image_format="PNG")], (422, "photo_not_jpeg")),
        ([PHOTO[:-20]], (422, "photo_not_jpeg")),
        ([b""], (422, "photo_not_jpeg")),
        ([declare_dimensions(5001, 5000)], (422, "photo_too_many_pixels")),
        ([declare_dimensions(65000, 65000)], (422, "photo_too_many_pixels")),
        ([bytes(5 * MAX_PHOTO_BYTE_COUNT)], (413, "payload_too_large")),
    ],
)
async def test_invalid_photo_is_refused_without_files(
    employee, settings, extra_photos, expected_error
):
    response = await post_tip(employee, [PHOTO, *extra_photos])

    assert get_error(response) == expected_error
    assert list_stored_files(settings) == []


@pytest.mark.parametrize("fields", [{}, ANONYMOUS], ids=["named", "anonymous"])
async def test_concurrent_repeats_have_one_effect(employee, settings, outbox, fields):
    tip_id = str(uuid4())

    tips = await asyncio.gather(
        *(create_tip(employee, [PHOTO], id=tip_id, **fields) for _ in range(6))
    )

    assert tips == [tips[0]] * 6
    assert len(list_stored_files(settings)) == 1
    assert len(outbox.list_webhooks("tip.created")) == 1


async def test_id_of_another_user_is_refused(employee, other_employee):
    tip = await create_tip(employee)

    assert get_error(await post_tip(other_employee, id=tip["id"])) == (409, "id_conflict")


async def test_anonymous_repeat_needs_the_same_lookup_token(employee):
    tip = await create_tip(employee, **ANONYMOUS)

    response = await post_tip(
        employee, id=tip["id"], anonymous=True, lookupToken=OTHER_LOOKUP_TOKEN
    )

    assert get_error(response) == (409, "id_conflict")


async def test_named_tip_cannot_be_repeated_as_anonymous(employee):
    tip = await create_tip(employee)

    assert get_error(await post_tip(employee, id=tip["id"], **ANONYMOUS)) == (409, "id_conflict")


async def test_lookup_token_belongs_to_one_tip(employee):
    responses = await asyncio.gather(*(post_tip(employee, **ANONYMOUS) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_submissions_are_rate_limited(employee):
    for _ in range(30):
        await create_tip(employee)

    assert get_error(await post_tip(employee)) == (429, "rate_limited")


async def test_console_receives_a_new_tip(employee, console_socket):
    tip = await create_tip(employee)

    event = await console_socket.receive_event("tip:new")
    assert (event["id"], event["user"]["displayName"]) == (tip["id"], "Sam Carter")


async def test_on_call_mail_has_the_reference_but_not_the_text(employee, outbox):
    tip = await create_tip(employee)

    [mail] = outbox.list_mails()
    assert tip["id"] in mail["body"]
    assert TIP_TEXT not in mail["body"]
