from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from safety_alert.models.panics import PanicResolver, PanicState, TriggerSource
from safety_alert.schemas.accounts import UserSummary
from safety_alert.schemas.base import (
    ApiModel,
    ItemPage,
    Latitude,
    Longitude,
    PageQuery,
    TrimmedText,
)
from safety_alert.schemas.device_input import NONE_IF_INVALID, Accuracy, DeviceTime

DetailText = Annotated[TrimmedText, Field(max_length=200)]


class PanicLocation(ApiModel):
    lat: Latitude
    lng: Longitude
    accuracy_m: Annotated[Accuracy | None, NONE_IF_INVALID] = None
    at: DeviceTime = None


class PanicResolveRequest(ApiModel):
    ended_at: DeviceTime = None
    """When the user tapped "I'm safe", by the phone's clock."""
    sent_at: DeviceTime = None
    """The phone's clock at transmission. It converts the other times to server time."""
    known_trigger_ids: Annotated[list[UUID] | None, NONE_IF_INVALID] = None
    """The triggers that the user had seen at `endedAt`."""


class PanicCreateRequest(PanicResolveRequest):
    """Only `id` can fail validation. Any other invalid field is dropped."""

    id: UUID
    started_at: DeviceTime = None
    location: Annotated[PanicLocation | None, NONE_IF_INVALID] = None


class PanicDetailsRequest(ApiModel):
    building: DetailText | None = None
    floor: DetailText | None = None
    room: DetailText | None = None
    cannot_talk: bool = False


class PanicDetails(PanicDetailsRequest):
    """What the user added after sending the panic."""


class PanicTrigger(ApiModel):
    id: UUID
    source: TriggerSource
    at: datetime
    """Server time."""
    note: str | None


class PanicEvent(ApiModel):
    id: UUID
    user_id: UUID
    state: PanicState
    started_at: datetime
    received_at: datetime
    last_triggered_at: datetime
    """When the server received the latest trigger."""
    acknowledged_at: datetime | None
    """Null again after a new trigger, which needs a new acknowledgement."""
    escalated_at: datetime | None
    """The first escalation since the panic last entered `sent`."""
    resolved_at: datetime | None
    resolved_by: PanicResolver | None
    last_lat: float | None
    last_lng: float | None
    accuracy_m: float | None
    located_at: datetime | None
    last_ping_received_at: datetime | None
    battery_level: float | None
    """From 0 to 1."""
    triggers: list[PanicTrigger]
    details: PanicDetails


class ConsolePanicEvent(PanicEvent):
    user: UserSummary


class ConsolePanicPage(ItemPage[ConsolePanicEvent]):
    pass


class OpenFilterQuery(PageQuery):
    open: bool = False
    """True omits the records that have ended."""
