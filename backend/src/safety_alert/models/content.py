from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from safety_alert.models.base import Base, UuidPrimaryKey


class MapPointCategory(StrEnum):
    GATE = "gate"
    ASSEMBLY = "assembly"
    FIRST_AID = "firstAid"
    AED = "aed"
    BUILDING = "building"
    PARKING = "parking"
    EMERGENCY_PHONE = "emergencyPhone"
    OTHER = "other"


class MapPointRow(Base):
    __tablename__ = "map_points"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    category: Mapped[MapPointCategory]
    lat: Mapped[float]
    lng: Mapped[float]
    description: Mapped[str | None]
    floor: Mapped[str | None]


class PlanRow(Base):
    __tablename__ = "plans"

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    body: Mapped[str]
    version: Mapped[int]
    updated_at: Mapped[datetime]


class RosterEntryRow(Base):
    """An employee from the organisation's own list, who may never have signed in."""

    __tablename__ = "roster_entries"

    id: Mapped[UuidPrimaryKey]
    display_name: Mapped[str]
    # Stored in lower case. An entry is the same person as a user with this email or org_user_id.
    email: Mapped[str | None] = mapped_column(unique=True)
    org_user_id: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None]
    department: Mapped[str | None]
