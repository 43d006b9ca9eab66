import pytest

POINTS = "Name,Category,Latitude,Longitude\nGate,gate,52.2,0.12\n"
CONTACTS = "Name,Number,Kind\nSecurity,999,emergency\n"


@pytest.mark.parametrize(
    ("kind", "content", "expected"),
    [
        ("map-points", POINTS + "A,aed,north,1", ', row 3, column "Latitude": "north" is not'),
        ("map-points", POINTS + "\nA,aed,52,181", ', row 4, column "Longitude"'),
        ("map-points", POINTS + "A,aed,52,", ', row 3, column "Longitude": is empty'),
        ("map-points", POINTS + ",aed,52,1", ', row 3, column "Name": is empty'),
        ("map-points", POINTS + "A,no parking,52,1", ', row 3, column "Category"'),
        ("map-points", POINTS + "A,aed,0.12,52.2", ', row 3, column "Latitude": 0.12, 52.2 is off'),
        ("map-points", POINTS + "A,aed,52,2,0,12", ", row 3, column 5: has no header"),
        ("map-points", POINTS + '"A,aed,52,1\nB,aed,52,2', ", row 3: is not valid CSV"),
        ("map-points", "name,lat,lng\nA,52,1", ", row 2, category: is missing"),
        ("map-points", "name,lat\nA,52", ": has no column for lng"),
        ("contacts", CONTACTS + "Desk,0163296,emergency", ', row 3, column "Number"'),
        ("contacts", CONTACTS + "Desk,4.4163E+11,emergency", ', row 3, column "Number": "4.4'),
        ("contacts", "name,Phone (day),Phone (night)\nA,101,999", ': columns "Phone (day)"'),
        ("contacts", "name,phone\nCafé,999".encode("cp1252"), ": is not UTF-8 text"),
        ("roster", "name,email\nA,a@example.com\nB,A@example.com", ', row 3, column "email"'),
        ("roster", "name,email\n", ": no records to import"),
    ],
)
async def test_error_names_the_file_and_the_cause(import_file, kind, content, expected):
    result = await import_file(kind, content)

    assert result.exit_code == 1
    assert f"export.csv{expected}" in result.stderr


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("a.xlsx", "is not an XLSX workbook"),
        ("a.geojson", "is not valid JSON"),
        ("a.pdf", "must be a file of type"),
    ],
)
async def test_file_of_another_format_is_refused(import_file, name, expected):
    assert expected in (await import_file("map-points", POINTS, name=name)).stderr


@pytest.mark.parametrize(
    ("option", "expected"),
    [
        ("--category=shop", "must be one of gate, assembly"),
        ("--column=height=Name", "FIELD is one of name"),
        ("--column=floor=Deck", 'has no column "Deck"'),
    ],
)
async def test_invalid_option_is_explained(import_file, option, expected):
    assert expected in (await import_file("map-points", POINTS, option)).stderr


async def test_invalid_row_leaves_the_content_untouched(import_file, database):
    await import_file("contacts", CONTACTS)

    await import_file("contacts", "name,phone,kind\nA,101,emergency\nB,?,emergency", "--replace")

    assert database.execute("SELECT name FROM contacts").fetchall() == [{"name": "Security"}]
