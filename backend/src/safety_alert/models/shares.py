from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safety_alert.models.accounts import UserRow
from safety_alert.models.pings import PingParentRow, build_position_retention_index
from safety_alert.models.walks import ContactChannel


class ShareState(StrEnum):
    ACTIVE = "active"
    EXPIRED = "expired"
    REVOKED = "revoked"


class ShareRow(PingParentRow):
    __tablename__ = "shares"
    __table_args__ = (Index(None, "user_id", "expires_at"), build_position_retention_index())

    recipient: Mapped[str]
    channel: Mapped[ContactChannel]
    token: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    revoked: Mapped[bool] = mapped_column(default=False)

    user: Mapped[UserRow] = relationship(lazy="joined", innerjoin=True)
