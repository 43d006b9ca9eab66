from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from safety_alert.models.base import Base, UserReference, UuidPrimaryKey


class Role(StrEnum):
    EMPLOYEE = "employee"
    DISPATCHER = "dispatcher"
    ADMINISTRATOR = "administrator"
    ALERT_SOURCE = "alertSource"


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class UserRow(Base):
    __tablename__ = "users"
    __table_args__ = (
        UniqueConstraint("issuer", "org_user_id"),
        Index(None, "created_at", "id"),
        Index(
            None,
            "display_name",
            "email",
            postgresql_using="gin",
            postgresql_ops={"display_name": "gin_trgm_ops", "email": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    issuer: Mapped[str]
    org_user_id: Mapped[str]
    display_name: Mapped[str]
    # Stored in lower case.
    email: Mapped[str | None] = mapped_column(index=True)
    phone: Mapped[str | None]
    granted_roles: Mapped[list[str]] = mapped_column(default=list)
    # Replaced from the identity provider's group claim at each sign-in.
    group_roles: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[datetime]
    deactivated_at: Mapped[datetime | None]


class UserSessionRow(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    previous_token_hash: Mapped[str | None] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class DeviceRow(Base):
    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[DevicePlatform]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )


class ApiKeyRow(Base):
    __tablename__ = "api_keys"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    role: Mapped[Role]
    key_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
