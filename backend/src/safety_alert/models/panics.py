from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from safety_alert.models.base import Base, UserReference, UuidPrimaryKey


class PanicState(StrEnum):
    # QUEUED exists only on the phone, before delivery.
    QUEUED = "queued"
    SENT = "sent"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"
    CANCELLED = "cancelled"


class PanicRow(Base):
    """A panic is open while `resolved_at` is null."""

    __tablename__ = "panics"
    __table_args__ = (
        Index("uq_panics_open", "user_id", unique=True, postgresql_where="resolved_at IS NULL"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference]
    state: Mapped[PanicState]
    started_at: Mapped[datetime]
    received_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
