from datetime import datetime
from uuid import UUID

from pydantic import Field

from safety_alert.models.accounts import DevicePlatform, Role
from safety_alert.schemas.base import ApiModel


class UserSummary(ApiModel):
    """The part of a user that console records embed."""

    id: UUID
    display_name: str
    email: str | None
    phone: str | None


class User(UserSummary):
    org_user_id: str
    device_tokens: list[str]
    roles: list[Role]
    created_at: datetime


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class SessionResponse(TokenPair):
    user: User


class DeviceRegistration(ApiModel):
    token: str = Field(pattern=r"^[!-~]{1,1024}$")
    platform: DevicePlatform
