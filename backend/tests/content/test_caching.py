import httpx
import pytest

CONTACT = {"name": "Security", "phone": "999", "kind": "emergency"}


@pytest.mark.parametrize("path", ["/contacts", "/map-points", "/site-plan", "/plans", "/resources"])
async def test_current_etag_is_not_modified(employee, path):
    etag = (await employee.get(path)).headers["ETag"]

    assert (await employee.get(path, headers={"If-None-Match": etag})).status_code == 304


async def test_change_reaches_the_cache_of_another_server(administrator, employee, server_url):
    async with httpx.AsyncClient(base_url=server_url, headers=employee.headers) as client:
        etag = (await client.get("/contacts")).headers["ETag"]
        await administrator.post("/console/contacts", json=CONTACT)

        response = await client.get("/contacts", headers={"If-None-Match": etag})

    assert [contact["name"] for contact in response.json()["items"]] == ["Security"]


async def test_unchanged_list_is_not_loaded_again(employee, record_statements):
    await employee.get("/map-points")
    statements = record_statements()

    await employee.get("/map-points")

    assert sum("content_versions" in statement for statement in statements) == 1
    assert not any("map_points" in statement for statement in statements)


async def test_client_without_gzip_gets_plain_json(employee):
    response = await employee.get("/contacts", headers={"Accept-Encoding": "identity"})

    assert (response.headers.get("Content-Encoding"), response.json()) == (None, {"items": []})
