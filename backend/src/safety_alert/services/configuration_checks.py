"""Tries each outside system without sending it an event. A check that fails raises."""

import asyncio
import re

import aiofiles.os
import aiofiles.tempfile
import httpx

from safety_alert.config import Settings
from safety_alert.errors import ConfigurationError
from safety_alert.integrations.push_gateway import build_gateway_url
from safety_alert.integrations.smtp import create_smtp_client, get_sender
from safety_alert.models.deliveries import WebhookEventType
from safety_alert.repositories.site import get_site
from safety_alert.repositories.webhooks import list_webhooks
from safety_alert.runtime import Transaction

# gorush reports failed tokens only with these values.
REQUIRED_GATEWAY_SETTINGS = {"core.sync": "true", "log.hide_token": "false"}
DEFAULT_HTTP_PORTS = {"http": 80, "https": 443}


async def check_upload_directory(settings: Settings) -> None:
    await aiofiles.os.makedirs(settings.upload_directory, exist_ok=True)
    async with aiofiles.tempfile.TemporaryFile("wb", dir=settings.upload_directory) as file:
        await file.write(b"test")


async def check_smtp_server(settings: Settings) -> None:
    """Log in and offer the sender's address, but name no recipient."""
    async with create_smtp_client(settings) as client:
        await client.mail(get_sender(settings).addr_spec)


async def check_push_gateway(settings: Settings) -> None:
    async with httpx.AsyncClient() as client:
        response = await client.get(build_gateway_url(settings, "/api/config"))
    configuration_yaml = response.raise_for_status().text
    for name, value in REQUIRED_GATEWAY_SETTINGS.items():
        key = name.partition(".")[2]
        if not re.search(rf"^ +{key}: {value}$", configuration_yaml, re.MULTILINE):
            raise ConfigurationError(f"gorush setting {name} must be {value}")


async def check_webhook_receiver(webhook_url: str) -> None:
    """Connect and verify the certificate only: any HTTP request can trigger an alarm relay."""
    url = httpx.URL(webhook_url)
    _, writer = await asyncio.open_connection(
        url.host,
        url.port or DEFAULT_HTTP_PORTS[url.scheme],
        ssl=httpx.create_ssl_context() if url.scheme == "https" else None,
    )
    writer.close()


async def list_site_warnings(transaction: Transaction) -> list[str]:
    settings = transaction.settings
    site = await get_site(transaction.session)
    has_on_call_mail = bool(site.on_call_emails) and settings.smtp_url is not None
    has_escalation_webhook = any(
        WebhookEventType.PANIC_ESCALATED in webhook.event_types
        for webhook in await list_webhooks(transaction.session)
    )
    warnings = []
    if site.security_phone is None:
        warnings.append("securityPhone is not set, so the app cannot offer Call security")
    if not has_on_call_mail and not has_escalation_webhook:
        warnings.append(
            "an unacknowledged panic escalates to nobody;"
            " set SMTP_URL and onCallEmails, or add a panic.escalated webhook"
        )
    if site.on_call_emails and settings.smtp_url is None:
        warnings.append("SMTP_URL is not set, so onCallEmails receive no mail")
    if settings.push_gateway_url is None:
        warnings.append("PUSH_GATEWAY_URL is not set, so alerts do not reach a closed app")
    return warnings
