import json

from tests.content.samples import LINE, SQUARE, build_feature, fetch_items

HEADER = "name,category,lat,lng\n"
SAM = "name,email\nSam,sam@example.com\n"
SAM_AND_PRIYA = SAM + "Priya,priya@example.com\n"


async def fetch_ids_by_lng(employee):
    return {point["lng"]: point["id"] for point in await fetch_items(employee, "/map-points")}


async def test_moved_point_keeps_its_id_among_points_of_the_same_name(import_file, employee):
    await import_file("map-points", HEADER + "AED,aed,52,1\nAED,aed,52,2")
    ids = await fetch_ids_by_lng(employee)

    await import_file("map-points", HEADER + "AED,aed,52,3\nAED,aed,52,1")

    assert await fetch_ids_by_lng(employee) == {1: ids[1], 3: ids[2]}


async def test_ambiguous_edit_overwrites_nothing(import_file):
    await import_file("map-points", HEADER + "AED,aed,52,1\nAED,aed,52,2")

    result = await import_file("map-points", HEADER + "AED,aed,52,3")

    assert "1 added, 0 updated, 0 withdrawn" in result.stdout
    assert "2 kept" in result.stdout


async def test_second_file_does_not_overwrite_a_point_of_the_same_name(import_file, employee):
    await import_file("map-points", HEADER + "AED,aed,52,1", name="north.csv")

    await import_file("map-points", HEADER + "AED,aed,52,2", name="south.csv")

    assert (await fetch_ids_by_lng(employee)).keys() == {1, 2}


async def test_renamed_copy_of_a_file_updates_its_edited_row(import_file):
    content = "name,kind,phone\nPolice,emergency,999\nFire,emergency,112\nSecurity,emergency,"
    await import_file("contacts", content + "2222")

    result = await import_file("contacts", content + "3333", name="export (1).csv")

    assert 'updated: Security (phone "2222" -> "3333")' in result.stdout


async def test_second_site_plan_file_adds_a_layer(import_file, employee):
    await import_file("site-plan", json.dumps(build_feature(SQUARE, kind="lawn")), name="a.geojson")

    await import_file("site-plan", json.dumps(build_feature(LINE, kind="road")), name="b.geojson")

    features = (await employee.get("/site-plan")).json()["features"]
    assert [feature["geometry"] for feature in features] == [SQUARE, LINE]


async def test_repeated_row_is_imported_once(import_file, count_rows):
    await import_file("map-points", HEADER + "AED,aed,52,1\nAED,aed,52,1")

    assert count_rows("map_points") == 1


async def test_replace_withdraws_people_who_left(import_file, administrator):
    await import_file("roster", SAM_AND_PRIYA)

    await import_file("roster", SAM, "--replace", name="march.csv")

    [entry] = await fetch_items(administrator, "/console/roster")
    assert entry["displayName"] == "Sam"


async def test_absent_column_keeps_its_stored_value(import_file, administrator):
    await import_file("roster", "name,email,team\nSam,sam@example.com,Stores")

    await import_file("roster", SAM)

    assert (await fetch_items(administrator, "/console/roster"))[0]["department"] == "Stores"


async def test_empty_cell_clears_its_stored_value(import_file, administrator):
    await import_file("roster", "name,email,team\nSam,sam@example.com,Stores")

    await import_file("roster", "name,email,team\nSam,sam@example.com,")

    assert (await fetch_items(administrator, "/console/roster"))[0]["department"] is None


async def test_two_people_can_exchange_addresses(import_file):
    await import_file("roster", "user id,name,email\n1,A,a@example.com\n2,B,b@example.com")

    result = await import_file("roster", "user id,name,email\n1,A,b@example.com\n2,B,a@example.com")

    assert "2 updated" in result.stdout


async def test_dry_run_reports_changes_without_saving_them(import_file, administrator):
    await import_file("roster", SAM_AND_PRIYA)
    expected = await fetch_items(administrator, "/console/roster")
    content = "name,email\nSamuel,sam@example.com\nTom,tom@example.com"

    result = await import_file("roster", content, "--replace", "--dry-run")

    assert "1 added, 1 updated, 1 withdrawn" in result.stdout
    assert await fetch_items(administrator, "/console/roster") == expected


async def test_only_an_import_that_changes_content_is_audited(import_file, database):
    await import_file("roster", SAM)
    await import_file("roster", SAM)

    [event] = database.execute("SELECT details FROM audit_events WHERE action = 'content.imported'")

    assert event["details"] == {"kind": "roster", "added": 1, "updated": 0, "withdrawn": 0}
