from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field

from safety_alert.models.accounts import DevicePlatform, Role
from safety_alert.schemas.base import ApiModel, ItemPage, PageQuery, ShortText, TrimmedText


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


class ConsoleUser(UserSummary):
    org_user_id: str
    """The subject at the identity provider."""
    roles: list[Role]
    created_at: datetime
    deactivated_at: datetime | None


class ConsoleUserPage(ItemPage[ConsoleUser]):
    pass


class UserQuery(PageQuery):
    q: TrimmedText = Field(default="", max_length=200)
    """Part of a name or e-mail address, in any case."""


class SsoConfiguration(ApiModel):
    """What the app needs to open the identity provider's login page."""

    issuer: str
    authorization_endpoint: str
    client_id: str
    scopes: list[str]
    redirect_uri: str | None
    """The server's HTTPS callback. Null selects the app's own redirect URI."""


class SsoRequest(ApiModel):
    code: str = Field(max_length=8192, pattern=r"^[ -~]+$")
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")
    redirect_uri: TrimmedText = Field(max_length=2000)
    nonce: ShortText


class RefreshTokenRequest(ApiModel):
    refresh_token: TrimmedText


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class SessionResponse(TokenPair):
    user: User


class DeviceRegistration(ApiModel):
    token: str = Field(pattern=r"^[!-~]{1,1024}$")
    platform: DevicePlatform


class AuditEvent(ApiModel):
    id: UUID
    at: datetime
    actor_id: UUID | None
    """A user or an API key. Null for an actor without an account, such as the scheduler."""
    actor_name: str
    action: str
    target_id: UUID | None
    details: dict[str, Any]


class AuditEventPage(ItemPage[AuditEvent]):
    pass


class AuditEventQuery(PageQuery):
    actor_id: UUID | None = None
    target_id: UUID | None = None
    action: ShortText | None = None
