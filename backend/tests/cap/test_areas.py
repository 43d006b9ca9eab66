import pytest

from tests.cap.cap_messages import build_follow_up, build_info, build_message

SITE_POLYGON = "<polygon>49,9 51,9 51,11 49,11 49,9</polygon>"
DISTANT_POLYGON = "<polygon>9,49 9,51 11,51 11,49 9,49</polygon>"
SITE_GEOCODE = "<geocode><valueName>UGC</valueName><value>Z1</value></geocode>"
OTHER_GEOCODE = SITE_GEOCODE.replace("Z1", "Z2")


@pytest.fixture(autouse=True)
def locate_site(database):
    database.execute("UPDATE site SET lat = 50, lng = 10, radius_m = 500, geocodes = '{Z1}'")


@pytest.mark.parametrize(
    "area",
    [
        None,
        SITE_POLYGON + OTHER_GEOCODE,
        DISTANT_POLYGON + SITE_POLYGON,
        DISTANT_POLYGON + "<polygon>malformed</polygon>",
        "<polygon>50.004,9 51,9 51,11 50.004,11 50.004,9</polygon>",
        "<circle>50.1,10 12</circle>",
        "<circle>50.004,10 0</circle>",
        "<polygon/>" + SITE_GEOCODE,
    ],
)
async def test_area_that_may_include_the_site_applies(send_cap, area):
    assert (await send_cap(build_message(build_info(area=area))))["outcome"] == "published"


@pytest.mark.parametrize(
    "area",
    [
        DISTANT_POLYGON + SITE_GEOCODE,
        DISTANT_POLYGON.replace(",", ", "),
        "<polygon>50.005,9 51,9 51,11 50.005,11 50.005,9</polygon>",
        "<circle>50.1,10 10</circle>",
        OTHER_GEOCODE,
    ],
)
async def test_area_that_misses_the_site_is_ignored(send_cap, area):
    assert (await send_cap(build_message(build_info(area=area))))["reason"] == "outsideArea"


async def test_site_without_position_or_geocodes_accepts_every_area(send_cap, database):
    database.execute("UPDATE site SET lat = NULL, lng = NULL, geocodes = '{}'")

    result = await send_cap(build_message(build_info(area=DISTANT_POLYGON + OTHER_GEOCODE)))

    assert result["outcome"] == "published"


@pytest.mark.parametrize(
    ("cleared_area", "active_area", "expected_outcome"),
    [
        (SITE_POLYGON, DISTANT_POLYGON, "ended"),
        (DISTANT_POLYGON, SITE_POLYGON, "updated"),
        (SITE_POLYGON, SITE_POLYGON, "updated"),
    ],
)
async def test_partial_all_clear_follows_the_block_for_the_site(
    send_cap, cleared_area, active_area, expected_outcome
):
    await send_cap(build_message())
    infos = build_info(responseType="AllClear", area=cleared_area) + build_info(area=active_area)

    assert (await send_cap(build_follow_up("Update", infos)))["outcome"] == expected_outcome
