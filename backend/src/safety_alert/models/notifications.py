from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safety_alert.models.base import Base, UuidPrimaryKey


class Severity(StrEnum):
    INFO = "info"
    WARNING = "warning"
    EMERGENCY = "emergency"


class NotificationUpdateRow(Base):
    __tablename__ = "notification_updates"

    notification_id: Mapped[UUID] = mapped_column(ForeignKey("notifications.id"), primary_key=True)
    id: Mapped[UuidPrimaryKey]
    # The version of the notification that this update produced.
    version: Mapped[int]
    body: Mapped[str]
    severity: Mapped[Severity | None]
    sent_at: Mapped[datetime]


class NotificationRow(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "sent_at", "id"),
        Index(None, "expires_at", postgresql_where="ended_at IS NULL AND NOT is_expiry_reported"),
    )

    id: Mapped[UuidPrimaryKey]
    # A user or an API key.
    publisher_id: Mapped[UUID]
    version: Mapped[int]
    title: Mapped[str]
    body: Mapped[str]
    severity: Mapped[Severity]
    instructions: Mapped[str | None]
    silent: Mapped[bool]
    drill: Mapped[bool]
    check_in_requested: Mapped[bool]
    # Not foreign keys: deleting content must neither fail nor change a published version.
    plan_id: Mapped[UUID | None]
    assembly_point_id: Mapped[UUID | None]
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    all_clear_message: Mapped[str | None]
    # Stays true after a downgrade, so that mail recipients also get the all-clear.
    has_been_emergency: Mapped[bool] = mapped_column(default=False)
    is_expiry_reported: Mapped[bool] = mapped_column(default=False)

    updates: Mapped[list[NotificationUpdateRow]] = relationship(
        lazy="selectin", order_by=NotificationUpdateRow.version
    )

    def is_active_at(self, time: datetime) -> bool:
        return self.ended_at is None and time < self.expires_at


class NotificationFeedRow(Base):
    """Holds a random revision that every change to a notification replaces in its transaction."""

    __tablename__ = "notification_feed"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    revision: Mapped[UUID]
