from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from safety_alert.models.base import Base, UuidPrimaryKey


class CheckInStatus(StrEnum):
    SAFE = "safe"
    NEED_HELP = "needHelp"
    OFF_SITE = "offSite"


class CheckInRow(Base):
    """A person's current answer to one notification."""

    __tablename__ = "check_ins"
    __table_args__ = (
        UniqueConstraint("notification_id", "person_id"),
        Index(None, "person_id", "answered_at"),
    )

    id: Mapped[UuidPrimaryKey]
    notification_id: Mapped[UUID] = mapped_column(ForeignKey("notifications.id"))
    # A user, or a roster entry that matched no active user when dispatch recorded the answer.
    person_id: Mapped[UUID]
    status: Mapped[CheckInStatus]
    # The earlier of the device's time and the time of receipt.
    answered_at: Mapped[datetime]
    # The device's unadjusted time of the person's last own answer, which identifies a replay.
    device_answered_at: Mapped[datetime | None]
    # The dispatcher's name, or None for the person's own answer.
    recorded_by: Mapped[str | None]
