from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from safety_alert.models.timers import TimerState
from safety_alert.schemas.accounts import UserSummary
from safety_alert.schemas.base import ApiModel, ItemPage, TrimmedText

MAX_TIMER_MINUTES = 12 * 60

TimerMinutes = Annotated[int, Field(ge=1, le=MAX_TIMER_MINUTES, strict=True)]


class TimerCreateRequest(ApiModel):
    id: UUID
    duration_minutes: TimerMinutes
    note: Annotated[TrimmedText, Field(max_length=200)] = ""


class TimerExtendRequest(ApiModel):
    id: UUID
    """The id of this request, not of the timer. A repeat adds no time."""
    duration_minutes: TimerMinutes
    """Added to `expiresAt`."""


class SafetyTimer(ApiModel):
    id: UUID
    user_id: UUID
    state: TimerState
    note: str
    started_at: datetime
    expires_at: datetime
    ended_at: datetime | None
    panic_id: UUID | None
    """The panic that the expiry raised. It is set about a second after `expiresAt`."""


class ConsoleSafetyTimer(SafetyTimer):
    user: UserSummary


class ConsoleTimerPage(ItemPage[ConsoleSafetyTimer]):
    pass
