from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safety_alert.models.accounts import UserRow
from safety_alert.models.base import Base, UuidPrimaryKey
from safety_alert.models.pings import PingParentRow, build_position_retention_index


class PanicState(StrEnum):
    # QUEUED exists only on the phone, before delivery.
    QUEUED = "queued"
    SENT = "sent"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"
    CANCELLED = "cancelled"


class PanicResolver(StrEnum):
    USER = "user"
    DISPATCH = "dispatch"


class TriggerSource(StrEnum):
    PRESS = "press"
    FRIEND = "friend"
    TIMER = "timer"


class PanicTriggerRow(Base):
    """One cause of a panic. The first trigger has the panic's own id."""

    __tablename__ = "panic_triggers"

    id: Mapped[UuidPrimaryKey]
    panic_id: Mapped[UUID] = mapped_column(ForeignKey("panics.id"), index=True)
    source: Mapped[TriggerSource]
    at: Mapped[datetime]
    note: Mapped[str | None]


class PanicRow(PingParentRow):
    """A panic is open while `resolved_at` is null."""

    __tablename__ = "panics"
    __table_args__ = (
        Index("uq_panics_open", "user_id", unique=True, postgresql_where="resolved_at IS NULL"),
        Index(None, "received_at", "id"),
        Index(None, "next_escalation_at", postgresql_where="next_escalation_at IS NOT NULL"),
        build_position_retention_index(),
    )

    state: Mapped[PanicState]
    started_at: Mapped[datetime]
    received_at: Mapped[datetime]
    last_triggered_at: Mapped[datetime]
    acknowledged_at: Mapped[datetime | None]
    escalated_at: Mapped[datetime | None]
    # Set exactly while `state` is SENT.
    next_escalation_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    resolved_by: Mapped[PanicResolver | None]
    details: Mapped[dict[str, Any]] = mapped_column(default=dict)

    user: Mapped[UserRow] = relationship(lazy="joined", innerjoin=True)
    triggers: Mapped[list[PanicTriggerRow]] = relationship(
        lazy="selectin", order_by=PanicTriggerRow.at
    )
