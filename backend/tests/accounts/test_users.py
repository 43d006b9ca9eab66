from uuid import uuid4

import pytest


@pytest.mark.parametrize(
    ("query", "expected_names"), [("NAIR", ["Priya Nair"]), ("Sam@", ["Sam Carter"]), ("%", [])]
)
async def test_search_matches_name_or_email(
    administrator, employee, other_employee, query, expected_names
):
    page = (await administrator.get("/console/users", params={"q": query})).json()

    assert [user["displayName"] for user in page["items"]] == expected_names


async def test_pages_hold_each_user_once(administrator, employee, other_employee):
    first_page = (await administrator.get("/console/users", params={"limit": 2})).json()
    cursor = first_page["nextCursor"]
    second_page = (await administrator.get("/console/users", params={"cursor": cursor})).json()

    ids = [user["id"] for user in first_page["items"] + second_page["items"]]
    assert sorted(ids) == sorted([administrator.id, employee.id, other_employee.id])


async def test_deactivation_ends_the_session(administrator, employee, post_refresh):
    await administrator.post(f"/console/users/{employee.id}/deactivate")

    assert (await employee.get("/me")).status_code == 401
    assert (await post_refresh(employee.refresh_token)).status_code == 401


@pytest.fixture
async def deactivated_user_id(administrator, post_grant):
    user_id = (await post_grant()).json()["user"]["id"]
    await administrator.post(f"/console/users/{user_id}/deactivate")
    return user_id


async def test_deactivated_user_cannot_sign_in(deactivated_user_id, post_grant):
    response = await post_grant()

    assert (response.status_code, response.json()["code"]) == (403, "account_deactivated")


async def test_reactivated_user_can_sign_in(administrator, deactivated_user_id, post_grant):
    await administrator.post(f"/console/users/{deactivated_user_id}/reactivate")

    assert (await post_grant()).status_code == 200


async def test_administrator_cannot_deactivate_themselves(administrator):
    response = await administrator.post(f"/console/users/{administrator.id}/deactivate")

    assert response.status_code == 409


async def test_unknown_user_is_not_found(administrator):
    assert (await administrator.post(f"/console/users/{uuid4()}/deactivate")).status_code == 404


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/console/users"),
        ("POST", "/console/users/{id}/deactivate"),
        ("POST", "/console/users/{id}/reactivate"),
        ("GET", "/console/audit-events"),
    ],
)
async def test_dispatcher_cannot_administer_users(dispatcher, employee, method, path):
    assert (await dispatcher.request(method, path.format(id=employee.id))).status_code == 403
