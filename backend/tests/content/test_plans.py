from base64 import b64encode
from datetime import datetime

import pytest

from tests.content.samples import build_png, fetch_items

PLAN = {"title": "Fire", "body": "![Exits](<exit routes.png>)"}


def build_plan(data):
    return {**PLAN, "images": [{"reference": "exit routes.png", "data": b64encode(data).decode()}]}


@pytest.fixture
async def plan(administrator):
    return (await administrator.post("/console/plans", json=build_plan(build_png()))).json()


async def test_plan_describes_its_images(plan, employee):
    [image] = (await fetch_items(employee, "/plans"))[0]["images"]

    assert (image["reference"], image["mediaType"]) == ("exit routes.png", "image/png")
    assert (image["width"], image["height"]) == (4, 3)


async def test_image_url_serves_the_file(plan, employee):
    assert (await employee.get(plan["images"][0]["url"])).content == build_png()


async def test_edit_advances_the_version_and_date(plan, administrator, clock):
    clock.advance_time(minutes=1)

    response = await administrator.put(f"/console/plans/{plan['id']}", json={**PLAN, "title": "B"})

    assert response.json()["version"] == 2
    assert datetime.fromisoformat(response.json()["updatedAt"]) == clock.get_time()


async def test_saving_the_same_text_without_images_changes_nothing(plan, administrator, clock):
    clock.advance_time(minutes=1)

    assert (await administrator.put(f"/console/plans/{plan['id']}", json=PLAN)).json() == plan


async def test_replaced_image_gets_a_new_url(plan, administrator, employee):
    await administrator.put(f"/console/plans/{plan['id']}", json=build_plan(build_png((8, 8))))

    [image] = (await fetch_items(employee, "/plans"))[0]["images"]
    assert image["url"] != plan["images"][0]["url"]
    assert (await employee.get(image["url"])).content == build_png((8, 8))


async def test_deleting_a_plan_deletes_its_images(plan, administrator, employee):
    await administrator.delete(f"/console/plans/{plan['id']}")

    assert (await employee.get(plan["images"][0]["url"])).status_code == 404


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        (PLAN, 'must include "exit routes.png"'),
        ({**PLAN, "body": "![Exits](https://example.com/a.png)"}, "is a URL"),
        ({**PLAN, "body": '<img src="a.png">'}, "HTML image"),
        (build_plan(b"<svg/>"), "is not a complete PNG"),
        (build_plan(build_png((900, 900))[:70]), "is not a complete PNG"),
        (build_plan(build_png((6000, 5000))), "25 megapixels"),
    ],
)
async def test_image_that_cannot_work_offline_is_refused(administrator, body, expected):
    response = await administrator.post("/console/plans", json=body)

    assert response.status_code == 422
    assert expected in response.json()["message"]
