import json

import pytest
from shapely.geometry import Point, shape

from tests.content.samples import LINE, SQUARE, U_SHAPE, build_collection, build_feature


@pytest.fixture
def publish_features(administrator, employee):
    async def publish_features(*features):
        response = await administrator.put("/console/site-plan", json=build_collection(*features))
        response.raise_for_status()
        return (await employee.get("/site-plan")).json()["features"]

    return publish_features


async def test_site_plan_is_empty_until_published(employee):
    assert (await employee.get("/site-plan")).json() == build_collection()


async def test_features_are_in_drawing_order(publish_features):
    features = await publish_features(
        build_feature(SQUARE, kind="building"),
        build_feature(LINE, kind="road"),
        build_feature(U_SHAPE, kind="boundary"),
    )

    assert [item["properties"]["kind"] for item in features] == ["boundary", "road", "building"]


async def test_multi_geometry_is_split(publish_features):
    geometry = {
        "type": "MultiPolygon",
        "coordinates": [SQUARE["coordinates"], U_SHAPE["coordinates"]],
    }

    features = await publish_features(build_feature(geometry, kind="building"))

    assert [feature["geometry"] for feature in features] == [U_SHAPE, SQUARE]


async def test_altitude_is_dropped(publish_features):
    geometry = {"type": "LineString", "coordinates": [[0, 1, 30], [2, 1, 30]]}

    [feature] = await publish_features(build_feature(geometry, kind="path"))

    assert feature["geometry"] == LINE


async def test_label_is_inside_a_concave_building(publish_features):
    [feature] = await publish_features(build_feature(U_SHAPE, kind="building", name="Office"))

    assert shape(U_SHAPE).contains(Point(feature["properties"]["labelPosition"]))


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"building": "yes"}, "building"),
        ({"highway": "service"}, "road"),
        ({"highway": "footway"}, "path"),
    ],
)
async def test_kind_follows_openstreetmap_tags(publish_features, tags, expected):
    [feature] = await publish_features(build_feature(SQUARE, **tags))

    assert feature["properties"]["kind"] == expected


async def test_publishing_replaces_the_previous_plan(publish_features):
    await publish_features(build_feature(SQUARE, kind="building"))

    features = await publish_features(build_feature(LINE, kind="road"))

    assert [feature["geometry"] for feature in features] == [LINE]


@pytest.mark.parametrize(
    "geometry",
    [
        "square",
        {"type": "Polygon", "coordinates": [[[0, 0], [1, 1]]]},
        {"type": "LineString", "coordinates": [[545000, 258000], [545100, 258000]]},
    ],
)
async def test_invalid_geometry_is_refused_by_feature_number(administrator, geometry):
    body = build_collection(build_feature(LINE, kind="road"), build_feature(geometry, kind="road"))

    response = await administrator.put("/console/site-plan", json=body)

    assert response.status_code == 422
    assert "feature 2, geometry" in response.json()["message"]


async def test_error_can_name_a_property_with_invalid_unicode(administrator):
    body = json.dumps(build_collection(build_feature(LINE, **{"kind\ud800": "tunnel"})))

    response = await administrator.put(
        "/console/site-plan", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422
