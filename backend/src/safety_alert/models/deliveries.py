from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from safety_alert.models.base import Base, UuidPrimaryKey


class WebhookEventType(StrEnum):
    PANIC_CREATED = "panic.created"
    PANIC_ESCALATED = "panic.escalated"
    PANIC_ACKNOWLEDGED = "panic.acknowledged"
    PANIC_RESOLVED = "panic.resolved"
    TIP_CREATED = "tip.created"
    ALERT_PUBLISHED = "alert.published"
    ALERT_UPDATED = "alert.updated"
    ALERT_ENDED = "alert.ended"
    CHECKIN_HELP_REQUESTED = "checkin.help_requested"


class DeliveryChannel(StrEnum):
    PUSH = "push"
    MAIL = "mail"
    WEBHOOK = "webhook"


class DeliveryState(StrEnum):
    PENDING = "pending"
    DELIVERED = "delivered"
    FAILED = "failed"


class WebhookRow(Base):
    __tablename__ = "webhooks"

    id: Mapped[UuidPrimaryKey]
    url: Mapped[str]
    event_types: Mapped[list[str]]
    secret: Mapped[str]
    created_at: Mapped[datetime]


class DeliveryRow(Base):
    """An outbox entry, committed together with the state change that it reports.

    Every time in it comes from the server's clock, never from the worker's.
    """

    __tablename__ = "deliveries"
    __table_args__ = (Index(None, "created_at", "id"), Index(None, "state", "created_at", "id"))

    id: Mapped[UuidPrimaryKey]
    channel: Mapped[DeliveryChannel]
    # Names the message for an administrator. Holds no personal data.
    kind: Mapped[str]
    # Rows with the same key share one limit on simultaneous attempts.
    concurrency_key: Mapped[str]
    webhook_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("webhooks.id", ondelete="CASCADE"), index=True
    )
    # Can hold coordinates and tip text, so it is emptied on delivery.
    payload: Mapped[dict[str, Any]]
    state: Mapped[DeliveryState] = mapped_column(default=DeliveryState.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # While the row is leased, the time at which it was published to the broker.
    next_attempt_at: Mapped[datetime]
    # A row whose lease expires without a result is published again.
    lease_expires_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]
    last_error: Mapped[str | None]
    created_at: Mapped[datetime]
