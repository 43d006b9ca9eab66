"""Reads CAP 1.1 and 1.2. Real messages often fail the XSD, so namespaces and order are ignored."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import UTC, datetime, tzinfo
from enum import StrEnum
from typing import TypeVar
from xml.etree.ElementTree import Element

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import ParseError, fromstring
from pydantic import TypeAdapter

from safety_alert.errors import InvalidInputError
from safety_alert.importers.cap_area import CapArea
from safety_alert.importers.cap_message import CapInfo, CapMessage, CapMessageType, CapStatus
from safety_alert.schemas.base import Timestamp

EnumT = TypeVar("EnumT", bound=StrEnum)

# `sender` and `identifier` together must fit in a PostgreSQL index entry.
MAX_HEADER_LENGTH = 300
MAX_KEY_LENGTH = 2 * MAX_HEADER_LENGTH + 1
MAX_REFERENCE_COUNT = 1000
MAX_TITLE_LENGTH = 500
MAX_TEXT_LENGTH = 20_000
DEFAULT_LANGUAGE = "en-us"
DEFAULT_TITLE = "Safety alert"
PLACEHOLDER_TEXTS = frozenset({"none", "unknown", "not applicable", "n/a"})
REFERENCE_TIME = re.compile(r",\d{4}-\d\d-\d\dT[^\s,]*(?:\s|$)")
HTML_LINE_BREAK = re.compile(r"<br ?/?>", re.IGNORECASE)

_TIMESTAMP = TypeAdapter(Timestamp)


def parse_cap_message(document: bytes, time_zone: tzinfo) -> CapMessage:
    """Parse `document`, which may be an envelope. A time without an offset is in `time_zone`."""
    alert = _find_alert_element(document)
    sent_at = _parse_time(_require_header(alert, "sent"), time_zone)
    if sent_at is None:
        raise InvalidInputError("sent: must be a time such as 2030-03-04T12:00:00+00:00")
    return CapMessage(
        key=f"{_require_header(alert, 'sender')},{_require_header(alert, 'identifier')}",
        reference_keys=_parse_reference_keys(alert),
        sent_at=sent_at,
        status=_require_member(alert, "status", CapStatus),
        message_type=_require_member(alert, "msgType", CapMessageType),
        note=_read_prose(alert, "note"),
        infos=[_parse_info(info, time_zone) for info in alert.iterfind("{*}info")],
    )


def _find_alert_element(document: bytes) -> Element:
    try:
        root = fromstring(document.lstrip(), forbid_dtd=True)
    except DefusedXmlException:
        raise InvalidInputError("body: must not contain a DTD or entity declaration") from None
    except (ParseError, LookupError, ValueError) as error:
        raise InvalidInputError(f"body: invalid XML or encoding: {error}") from None
    alerts = [element for element in root.iter() if element.tag.rpartition("}")[2] == "alert"]
    if len(alerts) != 1:
        raise InvalidInputError(f"body: expected one CAP alert element, found {len(alerts)}")
    return alerts[0]


def _parse_reference_keys(alert: Element) -> list[str]:
    text = " ".join(_read_comma_lists([alert], "references"))
    # Each reference is "sender,identifier,sent". Splitting at `sent` keeps a sender with spaces.
    keys = [key for part in REFERENCE_TIME.split(text) if (key := part.strip())]
    if len(keys) > MAX_REFERENCE_COUNT:
        raise InvalidInputError(f"references: must have at most {MAX_REFERENCE_COUNT} entries")
    if any(len(key) > MAX_KEY_LENGTH for key in keys):
        raise InvalidInputError(f"references: an entry exceeds {MAX_KEY_LENGTH} characters")
    return keys


def _parse_info(info: Element, time_zone: tzinfo) -> CapInfo:
    headline = _read_prose(info, "headline") or _read_prose(info, "event") or DEFAULT_TITLE
    areas = info.findall("{*}area")
    return CapInfo(
        language=_read_text(info, "language").lower() or DEFAULT_LANGUAGE,
        categories=frozenset(map(str.lower, _read_texts(info, "category"))),
        response_types=frozenset(map(str.lower, _read_texts(info, "responseType"))),
        same_codes=frozenset(
            _read_text(code, "value").lower()
            for code in info.iterfind("{*}eventCode")
            if _read_text(code, "valueName").lower() == "same"
        ),
        urgency=_read_text(info, "urgency").lower(),
        cap_severity=_read_text(info, "severity").lower(),
        certainty=_read_text(info, "certainty").lower(),
        title=_truncate_text(" ".join(headline.split()), MAX_TITLE_LENGTH),
        description=_read_prose(info, "description") or headline,
        instructions=_read_prose(info, "instruction"),
        expires_at=_parse_time(_read_text(info, "expires"), time_zone),
        area=CapArea(
            polygons=_read_comma_lists(areas, "polygon"),
            circles=_read_comma_lists(areas, "circle"),
            geocodes=_read_texts(info, "area", "geocode", "value"),
        ),
    )


def _read_texts(parent: Element, *path: str) -> list[str]:
    """Return the trimmed, non-empty texts of the elements at `path`, in any namespace."""
    elements = parent.iterfind("/".join(f"{{*}}{name}" for name in path))
    return [text for element in elements if (text := " ".join(element.itertext()).strip())]


def _read_text(parent: Element, name: str) -> str:
    return next(iter(_read_texts(parent, name)), "")


def _read_comma_lists(parents: Iterable[Element], name: str) -> list[str]:
    """Return the texts without whitespace around commas, since whitespace separates entries."""
    texts = (text for parent in parents for text in _read_texts(parent, name))
    return [",".join(part.strip() for part in text.split(",")) for text in texts]


def _read_prose(parent: Element, name: str) -> str:
    texts = (text for text in _read_texts(parent, name) if text.lower() not in PLACEHOLDER_TEXTS)
    lines = HTML_LINE_BREAK.sub("\n", "\n".join(texts)).splitlines()
    return _truncate_text("\n".join(line.strip() for line in lines).strip(), MAX_TEXT_LENGTH)


def _truncate_text(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else f"{text[: max_length - 1]}…"


def _require_header(alert: Element, name: str) -> str:
    text = _read_text(alert, name)
    if not 1 <= len(text) <= MAX_HEADER_LENGTH:
        raise InvalidInputError(f"{name}: must have 1 to {MAX_HEADER_LENGTH} characters")
    return text


def _require_member(alert: Element, name: str, enum: type[EnumT]) -> EnumT:
    try:
        return enum(_require_header(alert, name).lower())
    except ValueError:
        values = ", ".join(member.value.title() for member in enum)
        raise InvalidInputError(f"{name}: must be one of {values}") from None


def _parse_time(text: str, time_zone: tzinfo) -> datetime | None:
    with suppress(ValueError):
        time = datetime.fromisoformat(text)
        aware_time = time.replace(tzinfo=time.tzinfo or time_zone)
        return _TIMESTAMP.validate_python(aware_time).astimezone(UTC)
    return None
