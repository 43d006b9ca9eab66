"""Sends requests that are signed as Standard Webhooks specifies."""

import json
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

import httpx
from standardwebhooks import Webhook

from safety_alert.integrations.send_result import SendResult


async def send_webhook(
    client: httpx.AsyncClient, url: str, secret: str, message_id: UUID, payload: dict[str, Any]
) -> SendResult:
    body = json.dumps(payload)
    # The receiver compares the signature's time with its own system clock.
    signed_at = datetime.now(UTC)
    headers = {
        "content-type": "application/json",
        "webhook-id": str(message_id),
        "webhook-timestamp": str(int(signed_at.timestamp())),
        "webhook-signature": Webhook(secret).sign(str(message_id), signed_at, body),
    }
    # Streaming leaves the response body unread, whatever its size.
    async with client.stream(
        "POST", url, content=body, headers=headers, follow_redirects=False
    ) as response:
        if response.is_success:
            return SendResult()
        return SendResult(f"receiver answered HTTP {response.status_code}")
