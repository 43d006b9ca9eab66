from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import (
    Field,
    ValidationError,
    ValidationInfo,
    ValidatorFunctionWrapHandler,
    field_validator,
)

from safety_alert.models.panics import PanicState
from safety_alert.models.pings import PingParentType
from safety_alert.models.shares import ShareState
from safety_alert.models.walks import WalkState
from safety_alert.schemas.base import ApiModel, ItemPage, Latitude, Longitude, Timestamp
from safety_alert.schemas.device_input import Accuracy, BatteryLevel, DeviceTime

MAX_BATCH_SIZE = 500


class PingRequest(ApiModel):
    id: UUID
    lat: Latitude
    lng: Longitude
    accuracy_m: Accuracy | None = None
    at: Timestamp
    """The time of the fix, by the phone's clock. A resent fix keeps it."""


class PingBatchRequest(ApiModel):
    parent_type: PingParentType
    parent_id: UUID
    pings: list[PingRequest] = Field(max_length=MAX_BATCH_SIZE)
    battery_level: BatteryLevel = None
    """From 0 to 1. Any other value means unknown."""
    sent_at: DeviceTime = None
    """The phone's clock at transmission. It converts each `at` to server time."""

    @field_validator("pings", mode="wrap")
    @classmethod
    def drop_invalid_panic_pings(
        cls, pings: Any, handler: ValidatorFunctionWrapHandler, info: ValidationInfo
    ) -> Any:
        try:
            return handler(pings)
        except ValidationError as error:
            if info.data.get("parent_type") != PingParentType.PANIC or not isinstance(pings, list):
                raise
            invalid_indexes = {item["loc"][0] for item in error.errors() if item["loc"]}
        return handler([ping for index, ping in enumerate(pings) if index not in invalid_indexes])


class PingBatchResponse(ApiModel):
    parent_state: PanicState | WalkState | ShareState


class LocationPing(ApiModel):
    id: UUID
    parent_type: PingParentType
    parent_id: UUID
    lat: float
    lng: float
    accuracy_m: float | None
    at: datetime
    """By the phone's clock."""
    located_at: datetime
    """`at` in server time, never after `receivedAt`. Pings are ordered by it."""
    received_at: datetime


class LocationPingPage(ItemPage[LocationPing]):
    pass
