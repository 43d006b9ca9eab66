import pytest

POINTS = [
    ("Old Café", "building"),
    ("Café Sø", "building"),
    ("South Gate", "gate"),
    ("Lobby", "aed"),
]


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        pytest.param("CAFE SO", ["Café Sø"], id="ignores case and accents"),
        pytest.param("caf", ["Café Sø", "Old Café"], id="ranks a prefix first"),
        pytest.param("gate south", ["South Gate"], id="takes words in any order"),
        pytest.param("aed", ["Lobby"], id="matches the category"),
        pytest.param("%", [], id="has no wildcards"),
    ],
)
async def test_place_search(administrator, employee, query, expected):
    for name, category in POINTS:
        point = {"name": name, "category": category, "lat": 1, "lng": 2}
        await administrator.post("/console/map-points", json=point)

    response = await employee.get("/places", params={"q": query})

    assert [point["name"] for point in response.json()["items"]] == expected
