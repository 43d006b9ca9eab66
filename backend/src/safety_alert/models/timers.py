from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safety_alert.models.accounts import UserRow
from safety_alert.models.base import Base, UserReference, UuidPrimaryKey


class TimerState(StrEnum):
    RUNNING = "running"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class TimerRow(Base):
    __tablename__ = "safety_timers"
    __table_args__ = (
        Index("uq_safety_timers_open", "user_id", unique=True, postgresql_where="ended_at IS NULL"),
        Index(None, "expires_at", postgresql_where="ended_at IS NULL"),
        Index(None, "started_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference]
    state: Mapped[TimerState]
    note: Mapped[str]
    started_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    panic_id: Mapped[UUID | None] = mapped_column(ForeignKey("panics.id"))
    # Ids of the applied extension requests, so that a repeat adds no time.
    extension_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    user: Mapped[UserRow] = relationship(lazy="joined", innerjoin=True)
