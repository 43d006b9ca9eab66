from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from safety_alert.models.base import Base


class SiteRow(Base):
    """The single row of site settings. A migration inserts it with these defaults."""

    __tablename__ = "site"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, server_default="1")
    name: Mapped[str | None]
    security_phone: Mapped[str | None]
    emergency_phone: Mapped[str | None]
    phone_region: Mapped[str | None]
    time_zone: Mapped[str] = mapped_column(server_default="UTC")
    language: Mapped[str] = mapped_column(server_default="en")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # A position farther than this from (lat, lng) is off site.
    radius_m: Mapped[int] = mapped_column(server_default="2000")
    escalation_seconds: Mapped[int] = mapped_column(server_default="30")
    on_call_emails: Mapped[list[str]] = mapped_column(server_default="{}")
    # Values of CAP <geocode> elements that cover the site.
    geocodes: Mapped[list[str]] = mapped_column(server_default="{}")
