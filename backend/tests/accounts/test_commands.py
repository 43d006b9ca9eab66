import pytest

from tests.support.callers import Caller


async def get_roles(caller):
    return (await caller.get("/me")).json()["roles"]


async def test_grant_role_finds_a_user_by_email(run_command, employee):
    await run_command("grant-role", "Sam@Example.com", "dispatcher")

    assert await get_roles(employee) == ["dispatcher", "employee"]


async def test_grant_role_explains_an_unknown_email(run_command):
    result = await run_command("grant-role", "nobody@example.com", "dispatcher")

    assert result.exit_code == 1
    assert "must sign in once" in result.stderr


async def test_grant_role_lists_the_ids_for_an_ambiguous_email(run_command, create_user):
    users = [await create_user(email="shared@example.com") for _ in range(2)]

    result = await run_command("grant-role", "shared@example.com", "dispatcher")

    assert result.exit_code == 1
    assert all(user.id in result.stderr for user in users)


async def test_revoke_role_removes_a_role_from_a_group(run_command, create_user):
    user = await create_user(group_roles=["dispatcher"])

    await run_command("revoke-role", user.id, "dispatcher")

    assert await get_roles(user) == ["employee"]


@pytest.mark.parametrize("role", ["employee", "dispatcher"])
async def test_revoke_role_fails_for_an_implied_role(run_command, administrator, role):
    result = await run_command("revoke-role", administrator.id, role)

    assert result.stderr.startswith("error: role:")


async def test_create_api_key_prints_the_key_last(run_command, app):
    result = await run_command("create-api-key", "--name", "Console", "--role", "administrator")

    caller = Caller(app, token=result.stdout.splitlines()[-1])
    assert (await caller.get("/console/users")).status_code == 200


async def test_list_api_keys_prints_id_role_and_name(run_command, create_api_caller):
    caller = await create_api_caller("alertSource", "Fire panel")

    result = await run_command("list-api-keys")

    assert result.stdout == f"{caller.id}\talertSource\tFire panel\n"


async def test_revoke_api_key_finds_a_key_by_name(run_command, create_api_caller):
    caller = await create_api_caller("administrator", "Console")

    await run_command("revoke-api-key", "Console")

    assert (await caller.get("/console/users")).status_code == 401


async def test_revoke_api_key_lists_the_ids_for_an_ambiguous_name(run_command, create_api_caller):
    callers = [await create_api_caller("dispatcher", "Console") for _ in range(2)]

    result = await run_command("revoke-api-key", "Console")

    assert result.exit_code == 1
    assert all(caller.id in result.stderr for caller in callers)
