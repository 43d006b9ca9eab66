import asyncio

from tests.notifications.alert_requests import post_end, publish_alert
from tests.support.outbox import ON_CALL_EMAIL

EARLIER_TIME = "2030-03-04T11:59:00Z"


async def test_answer_reaches_dispatch(employee, put_check_in, console_socket):
    await put_check_in(employee, "safe")

    check_in = await console_socket.receive_event("checkin:new")
    assert (check_in["displayName"], check_in["status"]) == ("Sam Carter", "safe")


async def test_answer_can_be_changed(employee, put_check_in):
    await put_check_in(employee, "safe")
    await put_check_in(employee, "offSite")

    items = (await employee.get("/me/check-ins")).json()["items"]
    assert [item["status"] for item in items] == ["offSite"]


async def test_own_list_omits_other_employees(employee, other_employee, put_check_in):
    await put_check_in(other_employee, "safe")

    assert (await employee.get("/me/check-ins")).json() == {"items": []}


async def test_help_request_after_the_all_clear_reaches_dispatch(
    dispatcher, employee, alert, put_check_in, console_socket, outbox
):
    await post_end(dispatcher, alert)

    await put_check_in(employee, "needHelp")

    check_in = await console_socket.receive_event("checkin:new")
    assert outbox.list_webhooks("checkin.help_requested") == [check_in]
    [mail] = outbox.list_mails()
    assert (mail["recipient"], mail["subject"]) == (ON_CALL_EMAIL, "Sam Carter needs help")


async def test_concurrent_repeats_have_one_effect(employee, put_check_in, outbox):
    responses = await asyncio.gather(*(put_check_in(employee, "needHelp") for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4
    assert len(outbox.list_webhooks("checkin.help_requested")) == 1


async def test_queued_answer_does_not_replace_a_later_one(
    employee, put_check_in, put_person_check_in
):
    await put_person_check_in(employee.id, "needHelp")

    response = await put_check_in(employee, "safe", answeredAt=EARLIER_TIME)

    assert response.json()["status"] == "needHelp"


async def test_help_request_from_a_slow_clock_applies(employee, put_check_in, put_person_check_in):
    await put_person_check_in(employee.id, "safe")

    response = await put_check_in(employee, "needHelp", answeredAt=EARLIER_TIME)

    assert response.json()["status"] == "needHelp"


async def test_replay_does_not_undo_a_dispatchers_answer(
    employee, put_check_in, put_person_check_in
):
    await put_check_in(employee, "needHelp", answeredAt=EARLIER_TIME)
    await put_person_check_in(employee.id, "safe")

    response = await put_check_in(employee, "needHelp", answeredAt=EARLIER_TIME)

    assert response.json()["status"] == "safe"


async def test_fast_clock_does_not_block_a_dispatcher(employee, put_check_in, put_person_check_in):
    await put_check_in(employee, "needHelp", answeredAt="2031-01-01T00:00:00Z")

    assert (await put_person_check_in(employee.id, "safe")).json()["status"] == "safe"


async def test_invalid_status_is_refused(employee, put_check_in):
    response = await put_check_in(employee, "noResponse")

    assert response.status_code == 422
    assert response.json()["message"].startswith("status:")


async def test_alert_without_a_roll_call_accepts_only_a_help_request(dispatcher, employee):
    path = f"/notifications/{(await publish_alert(dispatcher))['id']}/check-in"

    assert (await employee.put(path, json={"status": "safe"})).status_code == 409
    assert (await employee.put(path, json={"status": "needHelp"})).status_code == 200


async def test_queued_answer_does_not_replace_a_help_request_confirmed_since(
    employee, put_check_in, put_person_check_in, clock
):
    await put_check_in(employee, "needHelp", answeredAt=EARLIER_TIME)
    queued_at = clock.get_time().isoformat()
    clock.advance_time(minutes=5)
    await put_person_check_in(employee.id, "needHelp")

    response = await put_check_in(employee, "safe", answeredAt=queued_at)

    assert response.json()["status"] == "needHelp"
