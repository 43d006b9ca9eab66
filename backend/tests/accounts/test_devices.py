import asyncio


async def list_device_tokens(caller):
    return (await caller.get("/me")).json()["deviceTokens"]


async def test_new_token_replaces_the_token_of_the_session(employee, register_device):
    await register_device(employee, "old")

    await register_device(employee, "new")

    assert await list_device_tokens(employee) == ["new"]


async def test_concurrent_registrations_leave_one_token(employee, register_device):
    await asyncio.gather(*(register_device(employee, f"token-{index}") for index in range(4)))

    assert len(await list_device_tokens(employee)) == 1


async def test_token_moves_to_the_next_user_of_a_phone(employee, other_employee, register_device):
    await register_device(employee, "shared")

    await register_device(other_employee, "shared")

    assert await list_device_tokens(employee) == []
    assert await list_device_tokens(other_employee) == ["shared"]


async def test_sign_out_deletes_the_token(employee, register_device, post_sign_out, count_rows):
    await register_device(employee)

    await post_sign_out(employee.refresh_token)

    assert count_rows("devices") == 0


async def test_deactivation_deletes_the_token(employee, administrator, register_device, count_rows):
    await register_device(employee)

    await administrator.post(f"/console/users/{employee.id}/deactivate")

    assert count_rows("devices") == 0
