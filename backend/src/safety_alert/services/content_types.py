from datetime import datetime
from typing import Any

from safety_alert.geo import Coordinates, compute_distance_m
from safety_alert.importers.records import InvalidFieldError
from safety_alert.models.content import (
    ContactRow,
    ContentKind,
    MapPointCategory,
    MapPointRow,
    ResourceRow,
    RosterEntryRow,
    SitePlanFeatureRow,
)
from safety_alert.models.site import SiteRow
from safety_alert.phone_numbers import DialableNumber, parse_dialable_number
from safety_alert.schemas.content import (
    EmergencyContactInput,
    MapPointInput,
    ResourceInput,
    RosterEntryInput,
)
from safety_alert.schemas.site_plan import SitePlanFeatureInput
from safety_alert.search_text import split_search_words
from safety_alert.services.content_type import ColumnChange, Columns, ContentType
from safety_alert.services.plans import PlanType
from safety_alert.shapes import COORDINATE_DECIMAL_COUNT


class ContactType(ContentType[EmergencyContactInput, ContactRow]):
    row_class = ContactRow
    record_name = "contact"
    label_column = "name"
    identity_keys = (
        ("name", "phone", "extension", "kind", "description"),
        ("name", "phone", "extension", "kind"),
    )
    revision_keys = (("name", "phone"), ("name", "description"), ("name",), ("phone", "extension"))

    def build_columns(self, value: EmergencyContactInput, site: SiteRow) -> Columns:
        number = _parse_phone(value.phone, site)
        if value.extension and number.extension not in (None, value.extension):
            raise InvalidFieldError("extension", "differs from the extension in phone")
        extension = value.extension or number.extension
        return dict(value, phone=number.phone, extension=extension)

    def list_omitted_columns(self, value: EmergencyContactInput) -> set[str]:
        # An extension belongs to its phone number, and can be written in the same cell.
        return super().list_omitted_columns(value) - {"extension"}


class MapPointType(ContentType[MapPointInput, MapPointRow]):
    row_class = MapPointRow
    record_name = "map_point"
    label_column = "name"
    identity_keys = (("name", "category", "lat", "lng", "floor", "description"),)
    revision_keys = (
        ("name", "lat", "lng", "floor"),
        ("name", "category", "floor", "description"),
        ("category", "lat", "lng"),
        ("name", "category"),
    )

    def build_columns(self, value: MapPointInput, site: SiteRow) -> Columns:
        lat = round(value.lat, COORDINATE_DECIMAL_COUNT)
        lng = round(value.lng, COORDINATE_DECIMAL_COUNT)
        if not _is_on_site(Coordinates(lat, lng), site) and _is_on_site(
            Coordinates(lng, lat), site
        ):
            raise InvalidFieldError("lat", f"{lat}, {lng} is off site; lat and lng are swapped")
        return dict(value, lat=lat, lng=lng)

    def complete_columns(self, columns: Columns, now: datetime) -> Columns:
        text = _build_search_text(columns["name"], columns["category"], columns["description"])
        return dict(super().complete_columns(columns, now), search_text=text)

    def update_row(self, row: MapPointRow, columns: Columns, now: datetime) -> list[ColumnChange]:
        changes = super().update_row(row, columns, now)
        if changes:
            row.search_text = _build_search_text(row.name, row.category, row.description)
        return changes


class SitePlanFeatureType(ContentType[SitePlanFeatureInput, SitePlanFeatureRow]):
    row_class = SitePlanFeatureRow
    record_name = "site_plan"
    label_column = "name"
    identity_keys = (("kind", "name", "geometry"),)
    revision_keys = (("geometry",), ("kind", "name"))

    def build_columns(self, value: SitePlanFeatureInput, site: SiteRow) -> Columns:
        return dict(value, geometry=value.geometry.model_dump(mode="json"))


class ResourceType(ContentType[ResourceInput, ResourceRow]):
    row_class = ResourceRow
    record_name = "resource"
    label_column = "title"
    identity_keys = (("title", "kind", "url", "body"),)
    revision_keys = (("title",), ("url", "body"))

    def build_columns(self, value: ResourceInput, site: SiteRow) -> Columns:
        return dict(value, url=str(value.url) if value.url else None)


class RosterEntryType(ContentType[RosterEntryInput, RosterEntryRow]):
    row_class = RosterEntryRow
    record_name = "roster_entry"
    label_column = "display_name"
    identity_keys = (("org_user_id",), ("email",))
    revision_keys = (("display_name", "department", "phone"),)
    unique_columns = ("email", "org_user_id")

    def build_columns(self, value: RosterEntryInput, site: SiteRow) -> Columns:
        return dict(value, phone=_parse_phone(value.phone, site).phone if value.phone else None)


CONTENT_TYPES: dict[ContentKind, ContentType[Any, Any]] = {
    ContentKind.CONTACTS: ContactType(),
    ContentKind.MAP_POINTS: MapPointType(),
    ContentKind.SITE_PLAN: SitePlanFeatureType(),
    ContentKind.PLANS: PlanType(),
    ContentKind.RESOURCES: ResourceType(),
    ContentKind.ROSTER: RosterEntryType(),
}


def _parse_phone(text: str, site: SiteRow) -> DialableNumber:
    try:
        return parse_dialable_number(text, site.phone_region)
    except ValueError as error:
        raise InvalidFieldError("phone", f'"{text}" {error}') from None


def _is_on_site(position: Coordinates, site: SiteRow) -> bool:
    if site.lat is None or site.lng is None or abs(position.lat) > 90:
        return False
    return compute_distance_m(Coordinates(site.lat, site.lng), position) <= site.radius_m


def _build_search_text(name: str, category: MapPointCategory, description: str | None) -> str:
    return " ".join(split_search_words(f"{name} {category.name} {description or ''}"))
