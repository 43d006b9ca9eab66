from datetime import datetime

from sqlalchemy.orm import Mapped

from safety_alert.models.base import Base, UuidPrimaryKey


class DispatchLeaseRow(Base):
    """Held by each server process that has a connected dispatcher."""

    __tablename__ = "dispatch_leases"

    process_id: Mapped[UuidPrimaryKey]
    expires_at: Mapped[datetime]
