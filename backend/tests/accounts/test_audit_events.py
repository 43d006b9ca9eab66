import pytest


@pytest.fixture
async def list_actions(administrator, employee, other_employee, create_api_caller, clock):
    await create_api_caller("alertSource")
    clock.advance_time(seconds=1)
    await administrator.post(f"/console/users/{employee.id}/deactivate")
    clock.advance_time(seconds=1)
    await administrator.post(f"/console/users/{employee.id}/reactivate")

    async def list_actions(**filters):
        page = (await administrator.get("/console/audit-events", params=filters)).json()
        return [event["action"] for event in page["items"]]

    return list_actions


async def test_events_are_listed_newest_first(list_actions):
    assert await list_actions() == ["user.reactivated", "user.deactivated", "api_key.created"]


async def test_events_are_filtered_by_actor(list_actions, administrator):
    assert await list_actions(actorId=administrator.id) == ["user.reactivated", "user.deactivated"]


async def test_events_are_filtered_by_target(list_actions, employee):
    assert await list_actions(targetId=employee.id) == ["user.reactivated", "user.deactivated"]


async def test_events_are_filtered_by_action(list_actions):
    assert await list_actions(action="api_key.created") == ["api_key.created"]


async def test_repeated_deactivation_is_recorded_once(list_actions, administrator, other_employee):
    for _ in range(2):
        await administrator.post(f"/console/users/{other_employee.id}/deactivate")

    assert await list_actions(targetId=other_employee.id) == ["user.deactivated"]
