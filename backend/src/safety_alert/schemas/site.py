from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

import phonenumbers
from pydantic import EmailStr, Field, field_validator

from safety_alert.schemas.accounts import SsoConfiguration
from safety_alert.schemas.base import ApiModel, Latitude, Longitude, ShortText

_list_time_zones = cache(available_timezones)


class PublicSiteSettings(ApiModel):
    name: str | None
    security_phone: str | None
    """E.164, or a short code."""
    emergency_phone: str | None
    """The public emergency number, such as 999."""
    phone_region: str | None
    time_zone: str
    lat: float | None
    lng: float | None
    radius_m: int
    """A position farther than this from (lat, lng) is off site."""
    escalation_seconds: int
    """Time without acknowledgement after which a panic escalates."""


class Site(PublicSiteSettings):
    """Nullable fields are null until an administrator has configured the site."""

    sso: SsoConfiguration | None
    """Null while the identity provider is unreachable."""


class SiteSettings(PublicSiteSettings):
    language: str
    on_call_emails: list[str]
    geocodes: list[str]


class SiteSettingsInput(ApiModel):
    """An omitted optional field keeps its stored value."""

    name: ShortText
    security_phone: ShortText
    emergency_phone: ShortText
    phone_region: ShortText
    """ISO 3166-1 alpha-2 code that converts national phone numbers, such as GB."""
    time_zone: ShortText
    """IANA name, such as Europe/London."""
    lat: Latitude
    lng: Longitude
    radius_m: Annotated[int, Field(ge=50, le=100_000)] | None = None
    escalation_seconds: Annotated[int, Field(ge=1, le=600)] | None = None
    language: Annotated[str, Field(pattern=r"^[a-zA-Z]{2,3}(-[a-zA-Z0-9]{2,8}){0,3}$")] | None = (
        None
    )
    """Language tag that selects the `info` block of a CAP message."""
    on_call_emails: Annotated[list[EmailStr], Field(max_length=50)] | None = None
    geocodes: Annotated[list[ShortText], Field(max_length=200)] | None = None
    """Values of the CAP geocodes that cover the site."""

    @field_validator("phone_region")
    @classmethod
    def validate_phone_region(cls, region: str) -> str:
        if region.upper() not in phonenumbers.SUPPORTED_REGIONS:
            raise ValueError("must be an ISO 3166-1 alpha-2 code, such as GB")
        return region.upper()

    @field_validator("time_zone")
    @classmethod
    def validate_time_zone(cls, time_zone: str) -> str:
        if time_zone not in _list_time_zones():
            raise ValueError("must be an IANA time zone name, such as Europe/London")
        return time_zone
