from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safety_alert.models.accounts import UserRow
from safety_alert.models.base import Base, UuidPrimaryKey
from safety_alert.models.chat import SenderRole


class TipCategory(StrEnum):
    SUSPICIOUS = "suspicious"
    HAZARD = "hazard"
    THEFT = "theft"
    HARASSMENT = "harassment"
    OTHER = "other"


class TipState(StrEnum):
    SUBMITTED = "submitted"
    RECEIVED = "received"
    IN_REVIEW = "inReview"
    CLOSED = "closed"


class TipReplyRow(Base):
    """Has no sender id, because the sender may be an anonymous author."""

    __tablename__ = "tip_replies"

    id: Mapped[UuidPrimaryKey]
    tip_id: Mapped[UUID] = mapped_column(ForeignKey("tips.id"), index=True)
    sender_role: Mapped[SenderRole]
    text: Mapped[str]
    sent_at: Mapped[datetime]


class TipRow(Base):
    __tablename__ = "tips"
    __table_args__ = (
        CheckConstraint("num_nonnulls(user_id, lookup_token_hash) = 1", name="named_or_anonymous"),
        Index(None, "created_at", "id"),
        Index(None, "state", "created_at", "id"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    lookup_token_hash: Mapped[str | None] = mapped_column(unique=True)
    category: Mapped[TipCategory]
    text: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    state: Mapped[TipState]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    user: Mapped[UserRow | None] = relationship(lazy="joined")
    replies: Mapped[list[TipReplyRow]] = relationship(lazy="selectin", order_by=TipReplyRow.sent_at)
