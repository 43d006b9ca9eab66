"""The HTTP contract of gorush, which answers 200 even when every send fails."""

import asyncio
from collections.abc import Sequence

import httpx
from pydantic import BaseModel, ValidationError

from safety_alert.errors import ConfigurationError
from safety_alert.integrations.delivery_settings import DeliverySettings
from safety_alert.integrations.push_messages import Notification
from safety_alert.integrations.send_result import SendResult
from safety_alert.redaction import describe_exception, redact_text

# Below the attempt's timeout, so one slow request does not discard the results of the others.
REQUEST_TIMEOUT_SECONDS = 14
# BadDeviceToken is absent: APNs also returns it for a valid token in the wrong environment.
UNREGISTERED_TOKEN_ERRORS = ("Unregistered", "NotRegistered", "Requested entity was not found")


class _FailureLog(BaseModel):
    token: str
    error: str


class _PushResponse(BaseModel):
    counts: int
    logs: list[_FailureLog]


def build_gateway_url(settings: DeliverySettings, path: str) -> str:
    if settings.push_gateway_url is None:
        raise ConfigurationError("PUSH_GATEWAY_URL is not set")
    return settings.push_gateway_url.rstrip("/") + path


async def send_notifications(
    client: httpx.AsyncClient, settings: DeliverySettings, notifications: Sequence[Notification]
) -> SendResult:
    url = build_gateway_url(settings, "/api/push")
    results = await asyncio.gather(
        *(_post_notification(client, url, notification) for notification in notifications)
    )
    errors = {token: error for result in results for token, error in result.items()}
    if not errors.keys() <= {token for item in notifications for token in item["tokens"]}:
        # The failed tokens are unknown, and a retry of all would repeat the alarm on every phone.
        return SendResult(
            "gateway masks failed tokens; set log.hide_token to false", is_permanent=True
        )

    unregistered_tokens = [
        token
        for token, error in errors.items()
        if any(reason in error for reason in UNREGISTERED_TOKEN_ERRORS)
    ]
    for token in unregistered_tokens:
        del errors[token]
    if not errors:
        return SendResult(unregistered_tokens=unregistered_tokens)
    return SendResult(
        f"{len(errors)} token(s) failed: {redact_text(next(iter(errors.values())))}",
        retry_fields={"tokens": list(errors)},
        unregistered_tokens=unregistered_tokens,
    )


async def _post_notification(
    client: httpx.AsyncClient, url: str, notification: Notification
) -> dict[str, str]:
    """Return the error of each token that failed."""
    tokens = notification["tokens"]
    try:
        async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
            response = await client.post(url, json={"notifications": [notification]})
        result = _PushResponse.model_validate_json(response.raise_for_status().content)
    except (httpx.HTTPError, TimeoutError, ValidationError) as error:
        return dict.fromkeys(tokens, describe_exception(error))
    # gorush drops the notification of a disabled platform without a log entry.
    if result.counts == 0:
        return dict.fromkeys(tokens, f"platform {notification['platform']} is disabled in gorush")
    errors = {log.token: log.error for log in result.logs}
    # An entry without a token reports that FCM refused the whole notification.
    return dict.fromkeys(tokens, errors[""]) if "" in errors else errors
