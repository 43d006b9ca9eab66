"""Small files that would expand to gigabytes, and the largest files that are allowed."""

import asyncio
import struct
from base64 import b64encode
from uuid import uuid4

import pytest

from tests.cap.cap_messages import SENT_TIME, build_message
from tests.tips.tip_requests import encode_image, get_error, post_tip

MIB = 1024**2
OVERSIZED_DIMENSIONS = [(5000, 5001), (65_000, 65_000)]


def build_pixel_bomb(width, height):
    """Return a JPEG file of a few hundred bytes whose frame header claims these dimensions."""
    original_dimensions = struct.pack(">HH", 48, 64)
    return encode_image((64, 48)).replace(original_dimensions, struct.pack(">HH", height, width), 1)


def post_plan(administrator, *images):
    files = [
        {"reference": f"{index}.img", "data": b64encode(image).decode()}
        for index, image in enumerate(images)
    ]
    markdown = " ".join(f"![Exit]({file['reference']})" for file in files)
    body = {"title": uuid4().hex, "body": markdown, "images": files}
    return administrator.post("/console/plans", json=body)


def post_cap(administrator, document):
    headers = {"Content-Type": "application/xml"}
    return administrator.post("/console/cap", content=document, headers=headers)


async def test_fourth_photo_is_refused(employee):
    assert get_error(await post_tip(employee, [encode_image()] * 4)) == (422, "too_many_photos")


async def test_photo_above_5_mib_is_refused(employee):
    photo = encode_image().ljust(5 * MIB + 1, b"\0")

    assert get_error(await post_tip(employee, [photo])) == (413, "photo_too_large")


@pytest.mark.parametrize(("width", "height"), OVERSIZED_DIMENSIONS)
async def test_photo_above_25_megapixels_is_refused(employee, width, height):
    response = await post_tip(employee, [build_pixel_bomb(width, height)])

    assert get_error(response) == (422, "photo_too_many_pixels")


async def test_concurrent_photos_at_both_limits_fit_in_memory(employee):
    photo = encode_image((5000, 5000)).ljust(5 * MIB, b"\0")

    responses = await asyncio.gather(*(post_tip(employee, [photo]) for _ in range(4)))

    assert [response.status_code for response in responses] == [201] * 4


@pytest.mark.parametrize(("file_count", "extra_field_count"), [(21, 0), (1, 17)])
async def test_form_with_too_many_parts_is_refused(employee, file_count, extra_field_count):
    fields = {f"field{index}": "x" for index in range(extra_field_count)}

    response = await post_tip(employee, [b"x"] * file_count, **fields)

    assert get_error(response) == (400, "bad_request")


async def test_plan_image_above_5_mib_is_refused(administrator):
    response = await post_plan(administrator, encode_image().ljust(5 * MIB + 1, b"\0"))

    assert response.status_code == 422
    assert "exceeds 5 MB" in response.json()["message"]


@pytest.mark.parametrize(("width", "height"), OVERSIZED_DIMENSIONS)
async def test_plan_image_above_25_megapixels_is_refused(administrator, width, height):
    response = await post_plan(administrator, build_pixel_bomb(width, height))

    assert response.status_code == 422
    assert "25 megapixels" in response.json()["message"]


async def test_plan_images_at_both_limits_fit_in_memory(administrator):
    image = encode_image((5000, 5000)).ljust(5 * MIB, b"\0")

    assert (await post_plan(administrator, image, image)).status_code == 201


async def test_xml_entity_expansion_is_refused(administrator):
    entities = "".join(f'<!ENTITY e{level + 1} "{f"&e{level};" * 10}">' for level in range(10))
    declaration = f'<!DOCTYPE alert [<!ENTITY e0 "x">{entities}]>'

    response = await post_cap(administrator, declaration + build_message(note="&e10;"))

    assert response.status_code == 422
    assert "DTD" in response.json()["message"]


@pytest.mark.parametrize(
    ("element", "text"),
    [("identifier", "x" * 301), ("references", f"panel,1,{SENT_TIME} " * 1001)],
    ids=["identifier", "references"],
)
async def test_oversized_cap_element_is_refused(administrator, element, text):
    response = await post_cap(administrator, build_message(**{element: text}))

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{element}: ")


async def test_deeply_nested_xml_is_refused(administrator):
    response = await post_cap(administrator, "<a>" * 700_000 + "</a>" * 700_000)

    assert get_error(response) == (422, "invalid_input")


async def test_deeply_nested_json_is_refused(employee):
    headers = {"Content-Type": "application/json"}

    response = await employee.post("/panics", content="[" * 100_000, headers=headers)

    assert response.status_code in (400, 422)
