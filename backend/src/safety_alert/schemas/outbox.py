"""Payloads of outbox rows."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from safety_alert.schemas.base import ApiModel


class PushData(ApiModel):
    kind: Literal["alert", "chat", "panic", "walk", "tip"]
    id: UUID
    severity: str | None = None
    sent_at: datetime | None = None
    silent: bool | None = None
    drill: bool | None = None


class PushContent(ApiModel):
    title: str
    body: str
    data: PushData
    sound: Literal["alarm", "default", "none"]
    """A recipient with an open panic always gets `none`."""


class MailContent(ApiModel):
    subject: str
    body: str


class MailPayload(ApiModel):
    recipients: list[str]
    content: MailContent


class PushPayload(ApiModel):
    user_id: UUID | None
    """None addresses every user."""
    tokens: list[str] | None = None
    """None addresses every device of the addressed users."""
    token_range: tuple[str, str | None] | None = None
    """Addresses the tokens from the first value up to, but excluding, the second."""
    content: PushContent
