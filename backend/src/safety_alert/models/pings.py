from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from safety_alert.models.base import Base, UserReference, UuidPrimaryKey


class PingParentType(StrEnum):
    PANIC = "panic"
    WALK = "walk"
    SHARE = "share"


class PingRow(Base):
    """Both keys include the parent, because the app sends one fix to each open parent."""

    __tablename__ = "pings"
    __table_args__ = (UniqueConstraint("parent_id", "parent_type", "at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    parent_id: Mapped[UUID] = mapped_column(primary_key=True)
    parent_type: Mapped[PingParentType] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    accuracy_m: Mapped[float | None]
    # Device time, which identifies a resent fix.
    at: Mapped[datetime]
    # `at` in server time, which orders fixes.
    located_at: Mapped[datetime]
    received_at: Mapped[datetime] = mapped_column(index=True)


class PingParentRow(Base):
    """A panic, walk or share, with a copy of its newest ping."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)
    user_id: Mapped[UserReference] = mapped_column(sort_order=-1)
    last_lat: Mapped[float | None]
    last_lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    located_at: Mapped[datetime | None]
    position_received_at: Mapped[datetime | None]
    # Unlike `position_received_at`, a resent or late fix refreshes it.
    last_ping_received_at: Mapped[datetime | None]
    battery_level: Mapped[float | None]


def build_position_retention_index() -> Index:
    return Index(None, "position_received_at", postgresql_where="last_lat IS NOT NULL")
