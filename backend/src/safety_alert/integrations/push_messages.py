"""Builds gorush notifications in the shape that expo-notifications reads on each platform."""

import json
import time
from bisect import bisect_right
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate
from typing import Any, NamedTuple
from uuid import UUID

from safety_alert.batches import split_into_batches
from safety_alert.integrations.delivery_settings import DeliverySettings
from safety_alert.models.accounts import DevicePlatform
from safety_alert.schemas.outbox import PushContent

MAX_TOKENS_PER_NOTIFICATION = 500
# APNs and FCM limit a payload to 4,096 bytes, and Android's holds the text twice.
MAX_TITLE_BYTE_COUNT = 300
MAX_BODY_BYTE_COUNT = 1200
ELLIPSIS = "…"
# Go's JSON encoder writes each of these as a six-byte escape sequence.
GO_ESCAPED_CHARACTERS = "<>&\u2028\u2029"

PLATFORM_CODES = {DevicePlatform.IOS: 1, DevicePlatform.ANDROID: 2}
ANDROID_CHANNELS = {"alarm": "emergency-v1", "default": "general-v1", "none": "silent-v1"}
IOS_SOUNDS = {"alarm": "alarm.wav", "default": "default"}

Notification = dict[str, Any]


class PushRecipient(NamedTuple):
    token: str
    platform: DevicePlatform
    has_open_panic: bool


@dataclass(frozen=True)
class PushMessage:
    # A phone replaces a displayed notification that has the same id.
    id: UUID
    content: PushContent
    # How long APNs and FCM keep the message for a phone that is offline.
    ttl_seconds: int


def build_notifications(
    settings: DeliverySettings, message: PushMessage, recipients: Sequence[PushRecipient]
) -> list[Notification]:
    token_groups: dict[tuple[DevicePlatform, str], list[str]] = defaultdict(list)
    for recipient in recipients:
        # Sound reveals a person who is hiding.
        effective_sound = "none" if recipient.has_open_panic else message.content.sound
        token_groups[recipient.platform, effective_sound].append(recipient.token)

    text_fields = {
        "title": _truncate_text(message.content.title, MAX_TITLE_BYTE_COUNT),
        "message": _truncate_text(message.content.body, MAX_BODY_BYTE_COUNT),
    }
    notifications = []
    for (platform, sound), tokens in token_groups.items():
        fields = (
            _build_ios_fields(settings, message, sound)
            if platform is DevicePlatform.IOS
            else _build_android_fields(message, text_fields, sound)
        )
        fields |= {"platform": PLATFORM_CODES[platform], "priority": "high", **text_fields}
        for batch in split_into_batches(tokens, MAX_TOKENS_PER_NOTIFICATION):
            notifications.append({**fields, "tokens": batch})
    return notifications


def _build_ios_fields(settings: DeliverySettings, message: PushMessage, sound: str) -> Notification:
    data = message.content.data
    is_low_priority = data.kind == "tip" or data.severity == "info"
    fields: Notification = {
        "topic": settings.push_ios_topic,
        "push_type": "alert",
        "collapse_id": str(message.id),
        "expiration": int(time.time()) + message.ttl_seconds,
        "interruption_level": "active" if is_low_priority else "time-sensitive",
        "data": {"body": data.model_dump(mode="json", exclude_none=True)},
    }
    if sound == "alarm" and settings.push_ios_critical_alerts:
        fields["interruption_level"] = "critical"
        fields["sound"] = {"critical": 1, "name": IOS_SOUNDS[sound], "volume": 1.0}
    elif sound in IOS_SOUNDS:
        fields["sound"] = IOS_SOUNDS[sound]
    return fields


def _build_android_fields(
    message: PushMessage, text_fields: dict[str, str], sound: str
) -> Notification:
    channel_id = ANDROID_CHANNELS[sound]
    return {
        "android": {
            "priority": "high",
            "ttl": f"{message.ttl_seconds}s",
            "notification": {"channel_id": channel_id, "tag": str(message.id)},
        },
        # After a tap on a notification that the system drew, the app sees only `data`.
        "data": {
            **text_fields,
            "channelId": channel_id,
            "body": message.content.data.model_dump_json(exclude_none=True),
        },
    }


def _truncate_text(text: str, max_byte_count: int) -> str:
    if sum(map(_count_json_bytes, text)) <= max_byte_count:
        return text
    end_offsets = list(accumulate(map(_count_json_bytes, text)))
    return text[: bisect_right(end_offsets, max_byte_count - len(ELLIPSIS.encode()))] + ELLIPSIS


def _count_json_bytes(character: str) -> int:
    if character in GO_ESCAPED_CHARACTERS:
        return len(r"\u0000")
    return len(json.dumps(character, ensure_ascii=False).encode()) - len('""')
