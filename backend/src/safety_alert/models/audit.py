from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from safety_alert.models.base import Base, UuidPrimaryKey


class AuditEventRow(Base):
    __tablename__ = "audit_events"
    __table_args__ = (
        Index(None, "at", "id"),
        Index(None, "actor_id", "at", "id"),
        Index(None, "target_id", "at", "id"),
        Index(None, "action", "at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    at: Mapped[datetime]
    # A user or an API key. Null for the system, the command line and a friend.
    actor_id: Mapped[UUID | None]
    actor_name: Mapped[str]
    action: Mapped[str]
    target_id: Mapped[UUID | None]
    details: Mapped[dict[str, Any]]
