from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safety_alert.models.accounts import UserRow
from safety_alert.models.pings import PingParentRow, build_position_retention_index


class ContactChannel(StrEnum):
    SMS = "sms"
    EMAIL = "email"


class WalkState(StrEnum):
    INVITED = "invited"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"
    ACTIVE = "active"
    ARRIVED = "arrived"
    ENDED = "ended"
    ALERTED = "alerted"


class WalkRow(PingParentRow):
    """A walk is open while `ended_at` is null and `expires_at` is in the future."""

    __tablename__ = "walks"
    __table_args__ = (
        Index("uq_walks_open", "user_id", unique=True, postgresql_where="ended_at IS NULL"),
        Index(None, "expires_at", postgresql_where="ended_at IS NULL"),
        Index(None, "invited_at", "id"),
        build_position_retention_index(),
    )

    friend_contact: Mapped[str]
    channel: Mapped[ContactChannel]
    state: Mapped[WalkState]
    token: Mapped[str] = mapped_column(unique=True)
    dest_label: Mapped[str | None]
    dest_lat: Mapped[float | None]
    dest_lng: Mapped[float | None]
    invited_at: Mapped[datetime]
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]
    # Consecutive pings within the arrival radius.
    arrival_ping_count: Mapped[int] = mapped_column(default=0)
    # The user's latest panic that was open while the walk was active.
    panic_id: Mapped[UUID | None] = mapped_column(ForeignKey("panics.id"))

    user: Mapped[UserRow] = relationship(lazy="joined", innerjoin=True)
