import io
import json

import pytest
from openpyxl import Workbook
from shapely.geometry import Point, shape

from tests.content.samples import U_SHAPE, build_collection, build_feature, fetch_items

POINT = {"type": "Point", "coordinates": [-0.125, 52.25]}


def build_workbook(*tables, merged_range=None):
    workbook = Workbook()
    for table in tables:
        sheet = workbook.create_sheet()
        for row in table:
            sheet.append(row)
        if merged_range:
            sheet.merge_cells(merged_range)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_geojson(geometry, **properties):
    return json.dumps(build_collection(build_feature(geometry, **properties)))


POINT_FILES = {
    "plain.csv": "name,category,lat,lng\nCafé,aed,52.25,-0.125\n",
    "decimal-commas.csv": "name;category;lat;lng\nCafé;aed;52,25;-0,125\n",
    "tabs.tsv": "name\tcategory\tlat\tlng\nCafé\taed\t52.25\t-0.125",
    "byte-order-mark.csv": "\ufeffname,category,lat,lng\r\nCafé,aed,52.25,-0.125\r\n",
    "synonyms.csv": "LON, Latitude (WGS 84) ,Title,Type\n-0.125,52.25, Café ,Defibrillators\n",
    "title.csv": "Points, 2030\n\nname;category;lat;lng\n;;;\nCafé;aed;52.25;-0.125\n\n",
    "pasted.csv": "name,category,lat,lng\n\u200bCafe\u0301,aed,52.25\u00a0,\u22120.125\n",
    "hemispheres.csv": "name,category,lat,lng\nCafé,aed,52°15'N,0.125° W\n",
    "sheets.xlsx": build_workbook(
        [["Read me"]], [["Name", "Category", "Lat", "Lng"], ["Café", "AED", 52.25, -0.125]]
    ),
    "layer.geojson": build_geojson(POINT, Location="Café", layer="Defibrillator cabinets"),
}


@pytest.mark.parametrize("name", POINT_FILES)
async def test_every_form_of_a_file_gives_the_same_point(import_file, employee, name):
    await import_file("map-points", POINT_FILES[name], name=name)

    [point] = await fetch_items(employee, "/map-points")
    assert (point["name"], point["category"], point["lat"], point["lng"]) == (
        "Café",
        "aed",
        52.25,
        -0.125,
    )


async def test_polygon_becomes_a_point_inside_it(import_file, employee):
    content = build_geojson(U_SHAPE, name="Office", category="building")

    await import_file("map-points", content, name="buildings.geojson")

    [point] = await fetch_items(employee, "/map-points")
    assert shape(U_SHAPE).contains(Point(point["lng"], point["lat"]))


async def test_label_narrower_than_its_category_is_kept(import_file, employee):
    await import_file("map-points", "name,category,lat,lng\nLobby,Eyewash station,52,1")

    [point] = await fetch_items(employee, "/map-points")
    assert (point["category"], point["description"]) == ("firstAid", "Eyewash station")


@pytest.mark.parametrize("coordinates", [",", "0,0", "N/A,N/A"])
async def test_row_without_coordinates_is_skipped_and_reported(import_file, coordinates):
    result = await import_file(
        "map-points", f"name,category,lat,lng\nA,aed,52,1\nB,aed,{coordinates}"
    )

    assert "row 3: skipped, because it has no coordinates" in result.stdout
    assert "1 added" in result.stdout


async def test_category_option_fills_only_empty_cells(import_file, employee):
    content = "name,category,lat,lng\nA,gate,52,1\nB,,52,2"

    await import_file("map-points", content, "--category", "aed")

    points = await fetch_items(employee, "/map-points")
    assert [point["category"] for point in points] == ["gate", "aed"]


async def test_column_option_overrides_a_known_header(import_file, employee):
    content = "name,phone,Night line,kind\nSecurity,101,999,emergency"

    await import_file("contacts", content, "--column", "phone=Night line")

    assert (await fetch_items(employee, "/contacts"))[0]["phone"] == "999"


async def test_phone_stored_as_a_spreadsheet_number_is_restored(import_file, employee):
    content = build_workbook([["Name", "Number", "Kind"], ["Desk", 1632960110.0, "Emergency"]])

    await import_file("contacts", content, name="contacts.xlsx")

    assert (await fetch_items(employee, "/contacts"))[0]["phone"] == "+441632960110"


async def test_merged_cell_applies_to_each_of_its_rows(import_file, employee):
    table = [["Kind", "Name", "Phone"], ["Non-emergency", "Police", 101], [None, "Health", 111]]

    await import_file("contacts", build_workbook(table, merged_range="A2:A3"), name="a.xlsx")

    contacts = await fetch_items(employee, "/contacts")
    assert [contact["kind"] for contact in contacts] == ["nonEmergency", "nonEmergency"]


async def test_contacts_keep_the_order_of_their_rows(import_file, employee):
    await import_file("contacts", "name,phone\nZoo,999\nAbbey,112", "--category", "emergency")

    assert [item["name"] for item in await fetch_items(employee, "/contacts")] == ["Zoo", "Abbey"]


async def test_roster_name_can_span_two_columns(import_file, administrator):
    await import_file("roster", "First name,Surname,E-mail\nSam,Carter,sam@example.com")

    assert (await fetch_items(administrator, "/console/roster"))[0]["displayName"] == "Sam Carter"
