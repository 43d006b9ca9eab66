import json
import time
from uuid import UUID, uuid4

import pytest

from safety_alert.schemas.outbox import PushContent, PushData
from safety_alert.services.outbox import enqueue_user_push

IOS_TOKEN, ANDROID_TOKEN = "ios-token", "android-token"


def build_chat_push(text="On our way."):
    return PushContent(
        title=text, body=text, data=PushData(kind="chat", id=uuid4()), sound="default"
    )


@pytest.fixture(autouse=True)
async def devices(employee, other_employee):
    await employee.put("/me/devices", json={"token": IOS_TOKEN, "platform": "ios"})
    await other_employee.put("/me/devices", json={"token": ANDROID_TOKEN, "platform": "android"})


@pytest.fixture
def send_emergency(publish_alert, drain_outbox):
    async def send_emergency(**fields):
        alert = await publish_alert(severity="emergency", **fields)
        await drain_outbox()
        return alert

    return send_emergency


async def test_ios_data_is_an_object(send_emergency, gateway):
    alert = await send_emergency()

    [push] = gateway.delivered[IOS_TOKEN]
    expected_fields = {
        name: alert[name] for name in ("id", "severity", "sentAt", "silent", "drill")
    }
    assert push["data"] == {"body": {"kind": "alert", **expected_fields}}


async def test_android_data_repeats_the_text_as_strings(send_emergency, gateway):
    alert = await send_emergency()

    [push] = gateway.delivered[ANDROID_TOKEN]
    assert json.loads(push["data"].pop("body"))["id"] == alert["id"]
    assert push["data"] == {"title": "Fire", "message": "Leave now.", "channelId": "emergency-v1"}


@pytest.mark.parametrize("extra_variables", [{"PUSH_IOS_TOPIC": "com.example.safety"}])
async def test_only_ios_gets_the_topic(send_emergency, gateway):
    await send_emergency()

    assert gateway.delivered[IOS_TOKEN][0]["topic"] == "com.example.safety"
    assert "topic" not in gateway.delivered[ANDROID_TOKEN][0]


@pytest.mark.parametrize(
    ("fields", "expected_sound", "expected_channel"),
    [
        ({"severity": "emergency"}, "alarm.wav", "emergency-v1"),
        ({"severity": "warning"}, "default", "general-v1"),
        ({"severity": "emergency", "silent": True}, None, "silent-v1"),
    ],
)
async def test_sound_follows_the_alert(
    publish_alert, drain_outbox, gateway, fields, expected_sound, expected_channel
):
    await publish_alert(**fields)

    await drain_outbox()

    [android_push] = gateway.delivered[ANDROID_TOKEN]
    assert gateway.delivered[IOS_TOKEN][0].get("sound") == expected_sound
    assert android_push["android"]["notification"]["channel_id"] == expected_channel


@pytest.mark.parametrize("extra_variables", [{"PUSH_IOS_CRITICAL_ALERTS": "true"}])
async def test_emergency_is_critical_when_enabled(send_emergency, gateway):
    await send_emergency()

    [push] = gateway.delivered[IOS_TOKEN]
    assert push["interruption_level"] == "critical"
    assert push["sound"] == {"critical": 1, "name": "alarm.wav", "volume": 1.0}


async def test_panic_that_opens_before_the_send_silences_only_its_user(
    publish_alert, drain_outbox, gateway, employee, clock
):
    await publish_alert(severity="emergency")
    await employee.post("/panics", json={"id": str(uuid4()), "startedAt": clock.time.isoformat()})

    await drain_outbox()

    assert "sound" not in gateway.delivered[IOS_TOKEN][0]
    assert gateway.delivered[ANDROID_TOKEN][0]["data"]["channelId"] == "emergency-v1"


@pytest.mark.parametrize("character", ["a", "🔥", "<", '"', "\x01"])
async def test_long_text_is_truncated_to_fit(
    call_service, drain_outbox, gateway, other_employee, character
):
    await call_service(
        enqueue_user_push, UUID(other_employee.id), build_chat_push(character * 4000)
    )

    await drain_outbox()

    assert gateway.delivered[ANDROID_TOKEN][0]["message"].endswith(f"{character}…")


async def test_user_push_reaches_only_that_user(call_service, drain_outbox, gateway, employee):
    await call_service(enqueue_user_push, UUID(employee.id), build_chat_push())

    await drain_outbox()

    assert list(gateway.delivered) == [IOS_TOKEN]


async def test_retry_skips_a_phone_that_another_user_signed_in_on(
    call_service, drain_outbox, gateway, employee, other_employee, clock
):
    gateway.token_errors[IOS_TOKEN] = "ServiceUnavailable"
    await call_service(enqueue_user_push, UUID(employee.id), build_chat_push())
    await drain_outbox()
    gateway.token_errors.clear()

    await other_employee.put("/me/devices", json={"token": IOS_TOKEN, "platform": "ios"})
    clock.advance_time(seconds=2)
    await drain_outbox()

    assert gateway.delivered == {}


@pytest.mark.parametrize(
    ("error", "expected_count"),
    [("Unregistered", 1), ("Requested entity was not found.", 1), ("BadDeviceToken", 2)],
)
async def test_only_an_unregistered_token_is_deleted(
    send_emergency, gateway, count_rows, error, expected_count
):
    gateway.token_errors[IOS_TOKEN] = error

    await send_emergency()

    assert count_rows("devices") == expected_count


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("token_errors", {ANDROID_TOKEN: "internal error"}),
        ("fcm_error", "fcm service send message error"),
        ("enabled_platforms", {1}),
    ],
)
async def test_only_failed_tokens_are_retried(
    send_emergency, drain_outbox, gateway, clock, monkeypatch, attribute, value
):
    with monkeypatch.context() as patch:
        patch.setattr(gateway, attribute, value)
        await send_emergency()

    clock.advance_time(seconds=2)
    await drain_outbox()

    assert [len(gateway.delivered[token]) for token in (IOS_TOKEN, ANDROID_TOKEN)] == [1, 1]


async def test_masked_tokens_fail_the_delivery_and_name_the_setting(
    send_emergency, gateway, list_deliveries
):
    gateway.is_hiding_tokens = True
    gateway.token_errors[IOS_TOKEN] = "Unregistered"

    await send_emergency()

    [delivery] = await list_deliveries("push", state="failed")
    assert "log.hide_token" in delivery["lastError"]


async def test_offline_phone_gets_only_the_remaining_lifetime(
    publish_alert, drain_outbox, gateway, clock
):
    await publish_alert()

    clock.advance_time(minutes=20)
    await drain_outbox()

    assert gateway.delivered[ANDROID_TOKEN][0]["android"]["ttl"] == "600s"
    assert gateway.delivered[IOS_TOKEN][0]["expiration"] == pytest.approx(
        time.time() + 600, abs=120
    )


async def test_expired_push_is_not_sent(publish_alert, drain_outbox, gateway, clock):
    await publish_alert(severity="emergency")

    clock.advance_time(minutes=30)
    await drain_outbox()

    assert gateway.delivered == {}


async def test_expired_push_cannot_be_retried(publish_alert, list_deliveries, administrator, clock):
    await publish_alert()
    [delivery] = await list_deliveries("push")

    clock.advance_time(minutes=30)
    response = await administrator.post(f"/console/deliveries/{delivery['id']}/retry")

    assert response.status_code == 409


async def test_alert_that_ended_before_the_send_sounds_no_alarm(
    publish_alert, drain_outbox, gateway, dispatcher
):
    alert = await publish_alert(severity="emergency")
    await dispatcher.post(f"/console/notifications/{alert['id']}/end")

    await drain_outbox()

    assert [push["title"] for push in gateway.delivered[IOS_TOKEN]] == ["All clear: Fire"]


async def test_broadcast_reaches_each_of_15000_tokens_once(send_emergency, gateway, database):
    database.execute(
        "INSERT INTO devices SELECT (jsonb_populate_record(devices,"
        " jsonb_build_object('token', token || index))).*"
        " FROM devices, generate_series(2, 7500) AS index"
    )

    await send_emergency()

    assert [len(pushes) for pushes in gateway.delivered.values()] == [1] * 15_000


async def test_batch_stored_by_version_1_0_reaches_only_its_tokens(
    publish_alert, drain_outbox, gateway, database
):
    await publish_alert(severity="emergency")
    database.execute(
        "UPDATE deliveries SET payload = payload - 'tokenRange' || %s WHERE channel = 'push'",
        [json.dumps({"tokens": [IOS_TOKEN]})],
    )

    await drain_outbox()

    assert list(gateway.delivered) == [IOS_TOKEN]
