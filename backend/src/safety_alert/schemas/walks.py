from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from safety_alert.models.walks import ContactChannel, WalkState
from safety_alert.schemas.accounts import UserSummary
from safety_alert.schemas.base import (
    ApiModel,
    ItemPage,
    Latitude,
    Longitude,
    ShortText,
    TrimmedText,
)

ContactText = Annotated[TrimmedText, Field(min_length=1, max_length=254)]


class WalkCreateRequest(ApiModel):
    id: UUID
    friend_contact: ContactText
    """A phone number for channel `sms`, an address for channel `email`."""
    channel: ContactChannel


class WalkStartRequest(ApiModel):
    dest_label: ShortText
    dest_lat: Latitude
    dest_lng: Longitude


class WalkSummary(ApiModel):
    id: UUID
    user_id: UUID
    friend_contact: str
    channel: ContactChannel
    state: WalkState
    dest_label: str | None
    dest_lat: float | None
    dest_lng: float | None
    invited_at: datetime
    started_at: datetime | None
    ended_at: datetime | None
    expires_at: datetime
    """The deadline of the current state: to answer, to start, or to finish."""
    last_ping_received_at: datetime | None
    panic_id: UUID | None
    """The user's latest panic that was open during the walk."""


class FriendWalk(WalkSummary):
    token: str
    url: str


class ConsoleFriendWalk(WalkSummary):
    user: UserSummary


class ConsoleWalkPage(ItemPage[ConsoleFriendWalk]):
    pass
