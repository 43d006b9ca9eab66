import asyncio

import pytest

from tests.cap.cap_messages import SENT_TIME, build_follow_up, build_info, build_message
from tests.notifications.alert_requests import list_alerts

WEEKLY_TEST_CODE = "<valueName>SAME</valueName><value>RWT</value>"


async def test_alert_reaches_employees(send_cap, employee):
    result = await send_cap(build_message())

    assert await list_alerts(employee) == [result["notification"]]


async def test_exercise_is_a_drill(send_cap):
    assert (await send_cap(build_message(status="Exercise")))["notification"]["drill"] is True


@pytest.mark.parametrize(
    ("arguments", "reason"),
    [
        ({"status": "Test"}, "testMessage"),
        ({"infos": build_info(eventCode=WEEKLY_TEST_CODE)}, "testMessage"),
        ({"status": "Draft"}, "notAnAlert"),
        ({"status": "System"}, "notAnAlert"),
        ({"msgType": "Ack"}, "notAnAlert"),
        ({"infos": build_info(expires="2030-03-04T12:00:00+00:00")}, "expired"),
        ({"msgType": "Cancel"}, "unknownReference"),
    ],
)
async def test_message_is_ignored_with_a_reason(send_cap, count_rows, arguments, reason):
    result = await send_cap(build_message(**arguments))

    assert result == {"outcome": "ignored", "reason": reason, "notification": None}
    assert count_rows("notifications") == 0


async def test_concurrent_repeats_publish_once(send_cap):
    results = await asyncio.gather(*(send_cap(build_message()) for _ in range(3)))

    assert [result["reason"] for result in results].count("duplicate") == 2


async def test_reused_identifier_with_a_later_time_is_a_new_alert(send_cap):
    await send_cap(build_message())
    await send_cap(build_follow_up("Cancel"))

    result = await send_cap(build_message(sent="2030-03-04T11:45:00+00:00"))

    assert result["outcome"] == "published"


async def test_update_changes_the_referenced_alert(send_cap, employee):
    await send_cap(build_message())

    await send_cap(build_follow_up("Update", build_info(headline="Contained", severity="Moderate")))

    [alert] = await list_alerts(employee)
    assert (alert["title"], alert["severity"], alert["version"]) == ("Contained", "warning", 2)


async def test_update_to_a_lockdown_makes_no_sound(send_cap, outbox):
    await send_cap(build_message(build_info(severity="Moderate")))
    lockdown = build_info(category="Security", responseType="Shelter")

    await send_cap(build_follow_up("Update", lockdown))

    assert [push["sound"] for push in outbox.list_pushes()] == ["default", "none"]


async def test_update_with_an_unknown_reference_is_published(send_cap):
    assert (await send_cap(build_follow_up("Update")))["outcome"] == "published"


async def test_update_of_an_expired_alert_is_published(send_cap, clock):
    await send_cap(build_message())
    clock.advance_time(hours=24)

    assert (await send_cap(build_follow_up("Update")))["outcome"] == "published"


@pytest.mark.parametrize(
    "document",
    [
        pytest.param(build_follow_up("Cancel"), id="cancel"),
        pytest.param(build_follow_up("Cancel", ""), id="cancel-without-info"),
        pytest.param(build_follow_up("Update", build_info(responseType="AllClear")), id="clear"),
        pytest.param(build_follow_up("Update", build_info(urgency="Past")), id="past"),
    ],
)
async def test_message_ends_the_referenced_alert(send_cap, employee, document):
    await send_cap(build_message())

    await send_cap(document)

    assert [alert["endedAt"] for alert in await list_alerts(employee)] == ["2030-03-04T12:00:00Z"]


@pytest.mark.parametrize(
    ("sender", "identifier"), [("Fire panel", "1"), ("panel", f"{SENT_TIME}:7")]
)
async def test_reference_is_found_among_others(send_cap, sender, identifier):
    await send_cap(build_message(sender=sender, identifier=identifier))
    references = f"panel,absent,{SENT_TIME} {sender},{identifier},{SENT_TIME}"

    assert (await send_cap(build_follow_up("Cancel", references=references)))["outcome"] == "ended"


async def test_alert_that_arrives_after_its_cancellation_is_ignored(send_cap):
    await send_cap(build_follow_up("Cancel"))

    assert (await send_cap(build_message()))["reason"] == "superseded"


async def test_update_that_arrives_after_a_later_one_is_ignored(send_cap):
    await send_cap(build_message())
    await send_cap(build_follow_up("Update", identifier="3", sent="2030-03-04T11:45:00+00:00"))

    assert (await send_cap(build_follow_up("Update")))["reason"] == "superseded"


async def test_exercise_does_not_end_an_actual_alert(send_cap):
    await send_cap(build_message())

    result = await send_cap(build_follow_up("Cancel", status="Exercise"))

    assert result["reason"] == "unknownReference"


@pytest.mark.parametrize("message_type", ["Update", "Cancel"])
async def test_another_source_cannot_change_the_alert(
    send_cap, create_api_caller, employee, message_type
):
    alert = (await send_cap(build_message()))["notification"]
    other_source = await create_api_caller("alertSource", "Weather feed")
    document = build_follow_up(message_type, build_info(headline="Changed"))

    response = await other_source.post("/console/cap", content=document)

    assert response.status_code == 403
    assert await list_alerts(employee) == [alert]
