import pytest

from tests.support.polling import wait_until
from tests.tips.tip_requests import ANONYMOUS, create_tip

CONTENT_PATHS = ["/contacts", "/map-points", "/site-plan", "/plans", "/resources"]
RECORD_FACTORIES = {
    "hasOpenWalk": lambda phone, _: phone.create_walk(),
    "hasActiveShares": lambda phone, _: phone.create_share(),
    "hasOpenTimer": lambda phone, _: phone.start_timer(),
    "hasNamedTips": lambda phone, _: create_tip(phone.caller),
    "hasChatThreads": lambda phone, dispatcher: dispatcher.post(
        "/console/threads", json={"userId": phone.caller.id}
    ),
}


async def list_true_flags(phone):
    return [name for name, value in (await phone.get_json("/me/summary")).items() if value is True]


@pytest.mark.parametrize("flag", RECORD_FACTORIES)
async def test_record_sets_its_flag(phone, dispatcher, flag):
    await RECORD_FACTORIES[flag](phone, dispatcher)

    assert await list_true_flags(phone) == [flag]


async def test_records_of_another_user_set_no_flag(phone, other_phone, dispatcher):
    for create_record in RECORD_FACTORIES.values():
        await create_record(other_phone, dispatcher)

    assert await list_true_flags(phone) == []


async def test_ended_records_set_no_flag(phone):
    await phone.post_json(f"/walks/{(await phone.create_walk())['id']}/end")
    await phone.post_json(f"/shares/{(await phone.create_share())['id']}/revoke")
    await phone.post_json(f"/safety-timers/{(await phone.start_timer())['id']}/cancel")

    assert await list_true_flags(phone) == []


async def test_anonymous_tip_sets_no_flag(phone, employee):
    await create_tip(employee, **ANONYMOUS)

    assert await list_true_flags(phone) == []


async def test_etags_equal_those_of_the_content_routes(phone, employee, administrator):
    await phone.get_json("/me/summary")
    contact = {"name": "Security", "phone": "999", "kind": "emergency"}
    await administrator.post("/console/contacts", json=contact)

    summary = await phone.get_json("/me/summary")

    expected_etags = {path: (await employee.get(path)).headers["ETag"] for path in CONTENT_PATHS}
    assert summary["contentEtags"] == expected_etags


async def test_site_has_the_public_settings_only(phone):
    summary = await phone.get_json("/me/summary")

    assert summary["site"] | {"sso": None} == await phone.get_json("/site") | {"sso": None}


@pytest.mark.usefixtures("console_socket")
async def test_connected_dispatcher_is_reported(phone):
    async def is_dispatch_online():
        return (await phone.get_json("/me/summary"))["dispatchStatus"]["online"]

    assert await wait_until(is_dispatch_online)
