from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from safety_alert.models.base import Base, UuidPrimaryKey


class ContentKind(StrEnum):
    CONTACTS = "contacts"
    MAP_POINTS = "map-points"
    SITE_PLAN = "site-plan"
    PLANS = "plans"
    RESOURCES = "resources"
    ROSTER = "roster"


class ContactKind(StrEnum):
    EMERGENCY = "emergency"
    NON_EMERGENCY = "nonEmergency"


class ResourceKind(StrEnum):
    LINK = "link"
    ARTICLE = "article"


class SitePlanFeatureKind(StrEnum):
    """In drawing order, from the bottom layer to the top."""

    BOUNDARY = "boundary"
    LAWN = "lawn"
    WATER = "water"
    PARKING = "parking"
    PATH = "path"
    ROAD = "road"
    BUILDING = "building"


class MapPointCategory(StrEnum):
    GATE = "gate"
    ASSEMBLY = "assembly"
    FIRST_AID = "firstAid"
    AED = "aed"
    BUILDING = "building"
    PARKING = "parking"
    EMERGENCY_PHONE = "emergencyPhone"
    OTHER = "other"


class ContentVersionRow(Base):
    """A random value that changes in the same transaction as the content of its kind."""

    __tablename__ = "content_versions"

    kind: Mapped[ContentKind] = mapped_column(primary_key=True)
    version: Mapped[UUID]


class ContentRow(Base):
    __abstract__ = True

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)
    # Path of the file that last imported the record. None for a record created in the console.
    source: Mapped[str | None]


class ContactRow(ContentRow):
    __tablename__ = "contacts"

    name: Mapped[str]
    description: Mapped[str]
    phone: Mapped[str]
    extension: Mapped[str | None]
    kind: Mapped[ContactKind]
    order: Mapped[int]


class ResourceRow(ContentRow):
    __tablename__ = "resources"

    title: Mapped[str]
    kind: Mapped[ResourceKind]
    url: Mapped[str | None]
    body: Mapped[str | None]
    order: Mapped[int]


class SitePlanFeatureRow(ContentRow):
    __tablename__ = "site_plan_features"

    kind: Mapped[SitePlanFeatureKind]
    name: Mapped[str | None]
    # A GeoJSON Polygon or LineString.
    geometry: Mapped[dict[str, Any]]


class MapPointRow(ContentRow):
    __tablename__ = "map_points"

    name: Mapped[str]
    category: Mapped[MapPointCategory]
    lat: Mapped[float]
    lng: Mapped[float]
    description: Mapped[str | None]
    floor: Mapped[str | None]
    # The name, then the other searchable text, without case or accents.
    search_text: Mapped[str] = mapped_column(server_default="")


class PlanImageRow(Base):
    __tablename__ = "plan_images"

    plan_id: Mapped[UUID] = mapped_column(
        ForeignKey("plans.id", ondelete="CASCADE"), primary_key=True
    )
    reference: Mapped[str] = mapped_column(primary_key=True)
    # SHA-256 of `data`, in hexadecimal.
    digest: Mapped[str] = mapped_column(index=True)
    media_type: Mapped[str]
    width: Mapped[int]
    height: Mapped[int]
    data: Mapped[bytes] = mapped_column(deferred=True)


class PlanRow(ContentRow):
    __tablename__ = "plans"

    title: Mapped[str]
    body: Mapped[str]
    version: Mapped[int]
    updated_at: Mapped[datetime]
    images: Mapped[list[PlanImageRow]] = relationship(
        cascade="all, delete-orphan", lazy="selectin", order_by=PlanImageRow.reference
    )


class RosterEntryRow(ContentRow):
    """An employee from the organisation's own list, who may never have signed in."""

    __tablename__ = "roster_entries"
    # Deferred, so that one import can move an address from one person to another.
    __table_args__ = (
        UniqueConstraint("email", deferrable=True, initially="DEFERRED"),
        UniqueConstraint("org_user_id", deferrable=True, initially="DEFERRED"),
    )

    display_name: Mapped[str]
    # Stored in lower case. An entry is the same person as a user with this email or org_user_id.
    email: Mapped[str | None]
    org_user_id: Mapped[str | None]
    phone: Mapped[str | None]
    department: Mapped[str | None]
