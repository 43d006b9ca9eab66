from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from safety_alert.models.base import Base


class CapMessageRow(Base):
    """A processed CAP message, kept to detect repeats and to resolve references."""

    __tablename__ = "cap_messages"
    __table_args__ = (Index(None, "reference_keys", postgresql_using="gin"),)

    # "sender,identifier". `sent_at` is in the primary key because some senders reuse identifiers.
    key: Mapped[str] = mapped_column(primary_key=True)
    sent_at: Mapped[datetime] = mapped_column(primary_key=True)
    reference_keys: Mapped[list[str]]
    publisher_id: Mapped[UUID]
    is_exercise: Mapped[bool]
    # None for a cancellation that arrived before its alert.
    notification_id: Mapped[UUID | None] = mapped_column(ForeignKey("notifications.id"), index=True)
