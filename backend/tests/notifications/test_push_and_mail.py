import pytest

from safety_alert.models.deliveries import DeliveryRow
from safety_alert.services.outbox import BROADCAST_MAIL_KIND, split_broadcast_mail
from tests.notifications.alert_requests import (
    insert_map_point,
    insert_roster_entry,
    post_end,
    post_update,
    publish_alert,
)


@pytest.fixture
def list_mails(runtime, database, outbox):
    """Lists the mails after dividing each broadcast, as the worker does."""

    async def list_mails():
        query = "SELECT id FROM deliveries WHERE kind = %s ORDER BY xmin::text::bigint"
        for broadcast in database.execute(query, [BROADCAST_MAIL_KIND]).fetchall():
            async with runtime.begin_transaction() as transaction:
                row = await transaction.session.get_one(DeliveryRow, broadcast["id"])
                await split_broadcast_mail(transaction, row)
        return outbox.list_mails()

    return list_mails


def list_recipients(mails):
    return sorted(mail["recipient"] for mail in mails)


@pytest.fixture
async def source(create_api_caller):
    return await create_api_caller("alertSource")


@pytest.mark.parametrize(
    ("severity", "updated_severity", "silent", "expected_sounds"),
    [
        ("emergency", "emergency", False, ["alarm", "default", "default"]),
        ("warning", "emergency", False, ["default", "alarm", "default"]),
        ("info", "warning", False, ["default", "default", "default"]),
        ("emergency", None, True, ["none", "none", "none"]),
        ("warning", "emergency", True, ["none", "none", "none"]),
    ],
)
async def test_sounds_of_an_alert_its_update_and_its_all_clear(
    source, outbox, severity, updated_severity, silent, expected_sounds
):
    alert = await publish_alert(source, severity=severity, silent=silent)
    await post_update(source, alert, severity=updated_severity)
    await post_end(source, alert)

    assert [push["sound"] for push in outbox.list_pushes()] == expected_sounds


@pytest.mark.usefixtures("employee")
async def test_drill_is_labelled_in_every_push_and_mail(source, outbox, list_mails):
    alert = await publish_alert(source, drill=True)
    await post_update(source, alert)
    await post_end(source, alert)

    titles = ["DRILL: Fire", "DRILL: Update: Fire", "DRILL: All clear: Fire"]
    assert [push["title"] for push in outbox.list_pushes()] == titles
    assert [mail["subject"] for mail in await list_mails()] == [
        f"[Safety Alert] {title}" for title in titles
    ]


@pytest.mark.usefixtures("other_employee")
async def test_emergency_is_mailed_once_to_each_person_without_a_device(
    source, employee, database, list_mails
):
    await employee.put("/me/devices", json={"token": "token", "platform": "ios"})
    for name in ("sam", "priya", "lee"):
        insert_roster_entry(database, name, f"{name}@example.com")

    await publish_alert(source)

    assert list_recipients(await list_mails()) == ["lee@example.com", "priya@example.com"]


async def test_user_without_an_email_is_mailed_at_the_roster_address(
    source, create_user, database, list_mails
):
    await create_user(email=None, org_user_id="E1")
    insert_roster_entry(database, "Lee", "lee@example.com", "E1")

    await publish_alert(source)

    assert list_recipients(await list_mails()) == ["lee@example.com"]


async def test_deactivated_user_gets_no_mail(source, create_user, database, clock, list_mails):
    await create_user(email="lee@example.com", deactivated_at=clock.time)
    insert_roster_entry(database, "Lee", "lee@example.com")

    await publish_alert(source)

    assert await list_mails() == []


@pytest.mark.usefixtures("employee")
async def test_warning_is_not_mailed(source, list_mails):
    await publish_alert(source, severity="warning")

    assert await list_mails() == []


@pytest.mark.usefixtures("employee")
async def test_all_clear_of_a_downgraded_emergency_is_mailed(source, list_mails):
    alert = await publish_alert(source)
    await post_update(source, alert, severity="info")

    await post_end(source, alert, allClearMessage="Go back in.")

    assert (await list_mails())[-1]["body"] == "Go back in."


@pytest.mark.usefixtures("employee")
async def test_mail_gives_the_instructions_and_the_assembly_point(source, database, list_mails):
    await publish_alert(source, instructions="Walk.", assemblyPointId=insert_map_point(database))

    [mail] = await list_mails()
    assert mail["body"] == "Leave now.\n\nWhat to do:\nWalk.\n\nAssembly point: North lawn"
