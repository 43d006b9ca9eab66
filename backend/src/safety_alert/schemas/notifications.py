from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from safety_alert.models.notifications import Severity
from safety_alert.schemas.base import (
    ApiModel,
    ItemList,
    ItemPage,
    ShortText,
    Timestamp,
    TrimmedText,
)

MAX_ALERT_TEXT_LENGTH = 4000

AlertText = Annotated[TrimmedText, Field(max_length=MAX_ALERT_TEXT_LENGTH)]


class NotificationDraft(ApiModel):
    """An alert to publish. It has no text limits, because CAP text can exceed the console's."""

    id: UUID
    title: str
    body: str
    severity: Severity
    instructions: str | None = None
    silent: bool = False
    """No phone makes a sound for this alert, its updates or its all-clear."""
    drill: bool = False
    check_in_requested: bool = False
    plan_id: UUID | None = None
    assembly_point_id: UUID | None = None
    """A map point of category `assembly`."""
    expires_at: Timestamp | None = None
    """Must be in the future. The default is 24 hours after publication."""


class NotificationRequest(NotificationDraft):
    title: ShortText
    body: AlertText = Field(min_length=1)
    instructions: AlertText | None = None


class NotificationUpdateDraft(ApiModel):
    """An update to apply, without text limits."""

    id: UUID
    body: str
    severity: Severity | None = None
    instructions: str | None = None
    expires_at: Timestamp | None = None


class NotificationUpdateRequest(NotificationUpdateDraft):
    """An omitted or null field keeps the alert's value. Empty `instructions` removes them."""

    body: AlertText = Field(min_length=1)
    instructions: AlertText | None = None


class NotificationEndRequest(ApiModel):
    all_clear_message: AlertText | None = None


class NotificationUpdate(ApiModel):
    id: UUID
    body: str
    severity: Severity | None
    """The new severity, or null if this update did not change it."""
    sent_at: datetime


class Notification(ApiModel):
    """An alert. It is active until `expiresAt` or `endedAt`."""

    id: UUID
    version: int
    """Starts at 1 and rises with each change. Of two copies, keep the higher version."""
    title: str
    body: str
    severity: Severity
    instructions: str | None
    silent: bool
    drill: bool
    check_in_requested: bool
    plan_id: UUID | None
    """The plan may have been deleted since publication."""
    assembly_point_id: UUID | None
    """The map point may have been deleted since publication."""
    sent_at: datetime
    expires_at: datetime
    ended_at: datetime | None
    """Set by an all-clear, never by expiry."""
    all_clear_message: str | None
    updates: list[NotificationUpdate]
    """Oldest first."""


class NotificationList(ItemList[Notification]):
    pass


class NotificationPage(ItemPage[Notification]):
    pass
