from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from safety_alert.models.base import Base, UuidPrimaryKey


class AuditEventRow(Base):
    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "at", "id"),)

    id: Mapped[UuidPrimaryKey]
    at: Mapped[datetime]
    # A user or an API key. Null for the system, the command line and a friend.
    actor_id: Mapped[UUID | None] = mapped_column(index=True)
    actor_name: Mapped[str]
    action: Mapped[str]
    target_id: Mapped[UUID | None] = mapped_column(index=True)
    details: Mapped[dict[str, Any]]
