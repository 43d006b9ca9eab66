"""Converts rows to contacts, resources and roster entries."""

import re
from enum import StrEnum

from safety_alert.importers.categories import CONTACT_KINDS, RESOURCE_KINDS
from safety_alert.importers.columns import ColumnSchema, SourceRow
from safety_alert.importers.records import InvalidFieldError
from safety_alert.models.content import ResourceKind
from safety_alert.schemas.content import EmergencyContactInput, ResourceInput, RosterEntryInput

PHONE_HEADERS = [
    "phone number",
    "phone no",
    "telephone",
    "telephone number",
    "tel",
    "contact number",
    "mobile",
    "mobile phone",
    "mobile number",
]
ORDER_HEADERS = ["sort order", "display order", "sort"]

CONTACT_COLUMNS = ColumnSchema(
    {
        "name": ["contact name", "contact", "service", "title"],
        "description": ["notes", "note", "details", "comments", "comment", "desc"],
        "phone": [*PHONE_HEADERS, "number"],
        "extension": ["ext", "extn"],
        "kind": ["category", "type", "emergency", "group"],
        "order": ORDER_HEADERS,
    },
    required_groups=[["name"], ["phone"]],
)
RESOURCE_COLUMNS = ColumnSchema(
    {
        "title": ["name", "resource"],
        "kind": ["type"],
        "url": ["link", "website", "web address"],
        "body": ["text", "content", "article", "markdown"],
        "order": ORDER_HEADERS,
    },
    required_groups=[["title"], ["url", "body"]],
)
ROSTER_COLUMNS = ColumnSchema(
    {
        "display_name": ["full name", "employee name", "name", "employee"],
        "first_name": ["given name", "forename"],
        "last_name": ["family name", "surname"],
        "email": ["email address", "work email", "mail"],
        "org_user_id": ["object id", "user id", "employee id", "employee number", "staff id"],
        "phone": PHONE_HEADERS,
        "department": ["dept", "team", "division"],
    },
    required_groups=[["display_name", "last_name"], ["email", "org_user_id"]],
)

# A spreadsheet can export digits with a leading apostrophe or a trailing ".0".
SPREADSHEET_DIGITS_PATTERN = re.compile(r"^'?(\+?\d+)(?:[.,]0)?$")
SCIENTIFIC_NOTATION_PATTERN = re.compile(r"\d([.,]\d+)?E\+?\d+", re.IGNORECASE)


def convert_contact(row: SourceRow, default_kind: StrEnum | None) -> list[EmergencyContactInput]:
    values = {
        **row.cells,
        **_read_digit_cells(row, "phone", "extension"),
        "kind": CONTACT_KINDS.read_category(row, default_kind),
    }
    if "description" in values:
        values["description"] = values["description"] or ""
    return [EmergencyContactInput.model_validate(values)]


def convert_resource(row: SourceRow, default_kind: StrEnum | None) -> list[ResourceInput]:
    implied_kind = ResourceKind.LINK if row.cells.get("url") else ResourceKind.ARTICLE
    kind = RESOURCE_KINDS.read_category(row, default_kind or implied_kind)
    return [ResourceInput.model_validate({**row.cells, "kind": kind})]


def convert_roster_entry(row: SourceRow, _category: StrEnum | None) -> list[RosterEntryInput]:
    values = {**row.cells, **_read_digit_cells(row, "phone")}
    if not values.get("display_name"):
        name_parts = filter(None, [values.get("first_name"), values.get("last_name")])
        values["display_name"] = " ".join(name_parts) or None
    return [RosterEntryInput.model_validate(values)]


def _read_digit_cells(row: SourceRow, *field_names: str) -> dict[str, str]:
    cells = {name: text for name in field_names if (text := row.cells.get(name))}
    for name, text in cells.items():
        if SCIENTIFIC_NOTATION_PATTERN.fullmatch(text):
            raise InvalidFieldError(
                name, f'"{text}" is in scientific notation; format the column as text and retype it'
            )
    return {name: SPREADSHEET_DIGITS_PATTERN.sub(r"\1", text) for name, text in cells.items()}
