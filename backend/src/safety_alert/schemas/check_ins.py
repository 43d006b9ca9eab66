from datetime import datetime
from typing import Final, Literal
from uuid import UUID

from safety_alert.models.check_ins import CheckInStatus
from safety_alert.schemas.base import ApiModel, ItemList, Timestamp

NO_RESPONSE: Final = "noResponse"

RollCallStatus = CheckInStatus | Literal["noResponse"]


class ConsoleCheckInRequest(ApiModel):
    status: CheckInStatus


class CheckInRequest(ApiModel):
    status: CheckInStatus
    answered_at: Timestamp | None = None
    """When the person answered, the same in each retry. The default is the time of receipt."""


class CheckIn(ApiModel):
    notification_id: UUID
    status: CheckInStatus
    answered_at: datetime
    recorded_by: str | None
    """The name of the dispatcher who recorded the answer, or null for the person's own."""


class CheckInList(ItemList[CheckIn]):
    pass


class RollCallPerson(ApiModel):
    person_id: UUID
    """A user's id, or a roster entry's id for a person without an active account."""
    display_name: str
    email: str | None
    phone: str | None


class ConsoleCheckIn(CheckIn, RollCallPerson):
    pass


class RollCallItem(RollCallPerson):
    department: str | None
    has_account: bool
    status: RollCallStatus
    answered_at: datetime | None
    recorded_by: str | None


class RollCallCounts(ApiModel):
    safe: int
    need_help: int
    off_site: int
    no_response: int


class RollCall(ApiModel):
    counts: RollCallCounts
    """Covers everyone, whatever the `status` filter."""
    items: list[RollCallItem]
    """Sorted by name."""
