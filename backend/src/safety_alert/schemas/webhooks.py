from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, HttpUrl

from safety_alert.models.deliveries import WebhookEventType
from safety_alert.schemas.base import ApiModel, ItemList
from safety_alert.validation import SecureUrl


class WebhookRequest(ApiModel):
    url: Annotated[SecureUrl, Field(max_length=2000), AfterValidator(lambda url: str(HttpUrl(url)))]
    """Uses HTTPS unless the host is loopback."""
    event_types: list[WebhookEventType] = Field(min_length=1, max_length=len(WebhookEventType))


class Webhook(ApiModel):
    id: UUID
    url: str
    event_types: list[WebhookEventType]
    created_at: datetime


class CreatedWebhook(Webhook):
    secret: str
    """The Standard Webhooks signing secret. No other response contains it."""


class WebhookList(ItemList[Webhook]):
    pass
