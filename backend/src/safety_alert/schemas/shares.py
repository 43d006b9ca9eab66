from datetime import datetime
from typing import Literal
from uuid import UUID

from safety_alert.models.shares import ShareState
from safety_alert.models.walks import ContactChannel
from safety_alert.schemas.base import ApiModel, ItemList
from safety_alert.schemas.walks import ContactText


class ShareCreateRequest(ApiModel):
    id: UUID
    recipient: ContactText
    """A phone number for channel `sms`, an address for channel `email`."""
    channel: ContactChannel
    duration_minutes: Literal[15, 60, 240]


class LocationShare(ApiModel):
    id: UUID
    user_id: UUID
    recipient: str
    channel: ContactChannel
    state: ShareState
    token: str
    url: str
    created_at: datetime
    expires_at: datetime
    revoked: bool


class LocationShareList(ItemList[LocationShare]):
    pass
