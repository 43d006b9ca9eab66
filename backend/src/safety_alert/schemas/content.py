"""Contacts, map points, resources and the roster."""

from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, HttpUrl, model_validator

from safety_alert.models.content import ContactKind, MapPointCategory, ResourceKind
from safety_alert.schemas.base import (
    DEFAULT_PAGE_SIZE,
    MAX_PAGE_SIZE,
    ApiModel,
    ItemList,
    ItemPage,
    Latitude,
    Longitude,
    ShortText,
    TrimmedText,
)

Description = Annotated[TrimmedText, Field(max_length=2000)]
MarkdownText = Annotated[TrimmedText, Field(min_length=1, max_length=200_000)]
SortOrder = Annotated[int, Field(ge=0, le=1_000_000)]
PhoneExtension = Annotated[str, Field(pattern=r"^[0-9]{1,10}$")]


class EmergencyContact(ApiModel):
    id: UUID
    name: str
    description: str
    phone: str
    """E.164, or a short code such as 999 that is dialled unchanged."""
    extension: str | None
    """Digits to dial after the call connects."""
    kind: ContactKind
    order: int


class EmergencyContactList(ItemList[EmergencyContact]):
    pass


class EmergencyContactInput(ApiModel):
    name: ShortText
    description: Description = ""
    phone: ShortText
    """An international number, a national number of the site's phoneRegion, or a short code."""
    extension: PhoneExtension | None = None
    kind: ContactKind
    order: SortOrder = 0


class MapPoint(ApiModel):
    id: UUID
    name: str
    category: MapPointCategory
    lat: float
    lng: float
    description: str | None
    floor: str | None
    """Shown as written, such as "Ground floor"."""


class MapPointList(ItemList[MapPoint]):
    pass


class MapPointInput(ApiModel):
    name: ShortText
    category: MapPointCategory
    lat: Latitude
    lng: Longitude
    description: Description | None = None
    floor: ShortText | None = None


class Resource(ApiModel):
    id: UUID
    title: str
    kind: ResourceKind
    url: str | None
    body: str | None
    """Markdown."""
    order: int


class ResourceList(ItemList[Resource]):
    pass


class ResourceInput(ApiModel):
    title: ShortText
    kind: ResourceKind
    url: HttpUrl | None = None
    """Required for a link."""
    body: MarkdownText | None = None
    """Required for an article."""
    order: SortOrder = 0

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if self.kind is ResourceKind.LINK and self.url is None:
            raise ValueError("url is required for a link")
        if self.kind is ResourceKind.ARTICLE and self.body is None:
            raise ValueError("body is required for an article")
        return self


class RosterEntry(ApiModel):
    """A person whom the roll call expects, whether or not they have signed in."""

    id: UUID
    display_name: str
    email: str | None
    org_user_id: str | None
    phone: str | None
    department: str | None


class RosterEntryPage(ItemPage[RosterEntry]):
    pass


class RosterQuery(ApiModel):
    cursor: UUID | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    email: ShortText | None = None


class RosterEntryInput(ApiModel):
    display_name: ShortText
    email: Annotated[EmailStr, AfterValidator(str.lower)] | None = None
    org_user_id: ShortText | None = None
    phone: ShortText | None = None
    department: ShortText | None = None

    @model_validator(mode="after")
    def require_identifier(self) -> Self:
        if self.email is None and self.org_user_id is None:
            raise ValueError("email or orgUserId is required")
        return self
