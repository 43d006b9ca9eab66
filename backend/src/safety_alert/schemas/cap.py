from enum import StrEnum

from safety_alert.schemas.base import ApiModel
from safety_alert.schemas.notifications import Notification


class CapOutcome(StrEnum):
    PUBLISHED = "published"
    UPDATED = "updated"
    ENDED = "ended"
    IGNORED = "ignored"


class CapIgnoreReason(StrEnum):
    TEST_MESSAGE = "testMessage"
    NOT_AN_ALERT = "notAnAlert"
    EXPIRED = "expired"
    DUPLICATE = "duplicate"
    SUPERSEDED = "superseded"
    OUTSIDE_AREA = "outsideArea"
    UNKNOWN_REFERENCE = "unknownReference"
    ALREADY_ENDED = "alreadyEnded"


class CapResult(ApiModel):
    outcome: CapOutcome
    reason: CapIgnoreReason | None = None
    """Set only when the message was ignored."""
    notification: Notification | None = None
    """Null when the message was ignored."""
