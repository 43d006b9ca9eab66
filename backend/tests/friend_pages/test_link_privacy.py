import re
from urllib.parse import urljoin

import pytest

from tests.support.phone import DESTINATION

LATITUDE = 12.34567
READ_SUFFIXES = ["", "/status", "/trail", "/site-plan"]


async def list_paths_with_coordinates(anonymous_caller, walk):
    bodies = {
        suffix: (await anonymous_caller.get(walk["url"] + suffix)).text for suffix in READ_SUFFIXES
    }
    return [
        suffix
        for suffix, body in bodies.items()
        if str(LATITUDE) in body or str(DESTINATION["destLat"]) in body
    ]


@pytest.fixture
async def active_walk(phone):
    walk = await phone.start_walk()
    await phone.send_next_ping("walk", walk, lat=LATITUDE)
    return walk


async def test_active_walk_discloses_coordinates(anonymous_caller, active_walk):
    assert await list_paths_with_coordinates(anonymous_caller, active_walk) == [
        "",
        "/status",
        "/trail",
    ]


async def test_no_coordinates_before_the_start(phone, anonymous_caller):
    walk = await phone.create_walk()
    await anonymous_caller.post(f"{walk['url']}/accept")

    await phone.send_next_ping("walk", walk, lat=LATITUDE)

    assert await list_paths_with_coordinates(anonymous_caller, walk) == []


@pytest.mark.parametrize("action", ["arrive", "end"])
async def test_no_coordinates_after_the_end(phone, anonymous_caller, active_walk, action):
    await phone.post_json(f"/walks/{active_walk['id']}/{action}")

    assert await list_paths_with_coordinates(anonymous_caller, active_walk) == []


async def test_no_coordinates_after_the_time_limit(anonymous_caller, clock, active_walk):
    clock.advance_time(hours=4)

    assert await list_paths_with_coordinates(anonymous_caller, active_walk) == []


async def test_site_plan_needs_a_live_link(phone, anonymous_caller, clock, active_walk):
    urls = [f"{link['url']}/site-plan" for link in (active_walk, await phone.create_share())]
    assert [(await anonymous_caller.get(url)).status_code for url in urls] == [200, 200]

    clock.advance_time(hours=4)

    assert [(await anonymous_caller.get(url)).status_code for url in urls] == [404, 404]


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_opening_a_link_changes_nothing(phone, anonymous_caller, database, method):
    walk = await phone.create_walk()
    query = "SELECT xmin, * FROM walks"
    original_row = database.execute(query).fetchone()

    for suffix in [*READ_SUFFIXES, "/accept", "/decline", "/alert"]:
        await anonymous_caller.request(method, walk["url"] + suffix)

    assert database.execute(query).fetchone() == original_row


@pytest.mark.parametrize("method", ["GET", "HEAD"])
async def test_page_headers_protect_the_token(anonymous_caller, active_walk, method):
    headers = (await anonymous_caller.request(method, active_walk["url"])).headers

    assert headers["Referrer-Policy"] == "strict-origin"
    assert headers["Cache-Control"] == "no-store"
    assert "noindex" in headers["X-Robots-Tag"]
    assert headers["Content-Security-Policy"].startswith(
        "default-src 'self'; img-src 'self' data:;"
    )


async def test_every_asset_comes_from_this_server(anonymous_caller, active_walk):
    html = (await anonymous_caller.get(active_walk["url"])).text
    urls = {urljoin(active_walk["url"], url) for url in re.findall(r'(?:src|href)="(.+?)"', html)}

    assert {urljoin(url, "/") for url in urls} == {"https://safety.example.com/"}
    assert {(await anonymous_caller.get(url)).status_code for url in urls} == {200}


@pytest.mark.parametrize(
    "environment_overrides", [{"MAP_TILE_URL": "https://tiles.example.com/{z}/{x}/{y}.png"}]
)
async def test_configured_tile_host_may_serve_images(anonymous_caller, active_walk):
    policy = (await anonymous_caller.get(active_walk["url"])).headers["Content-Security-Policy"]

    assert "img-src 'self' data: https://tiles.example.com;" in policy


async def test_user_text_is_escaped(anonymous_caller, database, active_walk):
    database.execute("""UPDATE walks SET dest_label = '"><img src=x>'""")

    html = (await anonymous_caller.get(active_walk["url"])).text

    assert "&lt;img src=x&gt;" in html
    assert "<img" not in html
