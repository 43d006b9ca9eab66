"""Maps a file's own headers to record fields."""

import unicodedata
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from functools import lru_cache
from typing import Self

from pydantic.alias_generators import to_camel
from shapely.geometry.base import BaseGeometry

from safety_alert.errors import InvalidInputError
from safety_alert.importers.records import RecordOrigin, quote_header
from safety_alert.search_text import split_search_words

EMPTY_CELL_VALUES = frozenset({"", "-", "–", "—", "n/a", "#n/a"})
# Pasted text carries these, and they would make names that look equal compare unequal.
INVISIBLE_CHARACTERS = str.maketrans("\u00a0\u202f", "  ", "\u200b\u202a\u202c\ufeff")


@lru_cache(maxsize=1024)
def normalize_label(label: str) -> str:
    return "".join(split_search_words(label))


@dataclass(frozen=True)
class SourceRow:
    """A table row or a GeoJSON feature."""

    origin: RecordOrigin
    # Has a key for each field that the file has a column for. An empty cell is None.
    cells: Mapping[str, str | None]
    geometry: BaseGeometry | None = None


@dataclass(frozen=True)
class ColumnSchema:
    # The headers of each field besides its own name, in order of preference.
    synonyms: Mapping[str, Sequence[str]]
    # A table needs a column for at least one field of each group.
    required_groups: Sequence[Sequence[str]]
    overrides: Mapping[str, str] = field(default_factory=dict)

    def apply_overrides(self, options: Sequence[str]) -> Self:
        """Return a copy that follows the `--column FIELD=HEADER` values in `options`."""
        fields_by_label = {normalize_label(name): name for name in self.synonyms}
        overrides = {}
        for option in options:
            label, _, header = option.partition("=")
            if normalize_label(label) not in fields_by_label or not normalize_label(header):
                raise InvalidInputError(
                    f'--column "{option}": must be FIELD=HEADER, where FIELD is one of '
                    + ", ".join(map(to_camel, self.synonyms))
                )
            overrides[fields_by_label[normalize_label(label)]] = header
        return replace(self, overrides=overrides)

    def find_indexes(self, headers: Sequence[str]) -> dict[str, list[int]]:
        """Return, for each field, the columns that carry its most preferred header."""
        overridden_labels = {normalize_label(header) for header in self.overrides.values()}
        full_labels = [normalize_label(header) for header in headers]
        # A remark, as in "Latitude (WGS 84)", is not part of a synonym.
        short_labels = [
            "" if label in overridden_labels else normalize_label(header.partition("(")[0])
            for header, label in zip(headers, full_labels, strict=True)
        ]
        indexes = {}
        for name, synonyms in self.synonyms.items():
            if name in self.overrides:
                indexes[name] = _find_first_match(full_labels, [self.overrides[name]])
            else:
                indexes[name] = _find_first_match(short_labels, [name, *synonyms])
        return {name: matches for name, matches in indexes.items() if matches}

    def list_missing_fields(self, headers: Sequence[str]) -> list[str]:
        fields = self.find_indexes(headers).keys()
        return [to_camel(group[0]) for group in self.required_groups if fields.isdisjoint(group)]


def _find_first_match(labels: Sequence[str], candidates: Sequence[str]) -> list[int]:
    for candidate in map(normalize_label, candidates):
        if candidate in labels:
            return [index for index, label in enumerate(labels) if label == candidate]
    return []


class ColumnMapping:
    """The columns of one table. Raises InvalidInputError if a field's column is ambiguous."""

    def __init__(self, location: str, headers: Sequence[str], schema: ColumnSchema) -> None:
        indexes = schema.find_indexes(headers)
        for name, header in schema.overrides.items():
            if name not in indexes:
                raise InvalidInputError(
                    f'{location}: has no column "{header}"; found {format_headers(headers)}'
                )
        for name, matches in indexes.items():
            if len(matches) > 1:
                raise InvalidInputError(
                    f"{location}: columns {format_headers([headers[index] for index in matches])} "
                    f"all match {to_camel(name)}; rename one or use --column FIELD=HEADER"
                )
        self._indexes = {name: matches[0] for name, matches in indexes.items()}
        self._headers_by_field = {name: headers[index] for name, index in self._indexes.items()}
        unused_headers = format_headers(
            [header for header in headers if header not in self._headers_by_field.values()]
        )
        self.notices = [f"{location}: ignored columns {unused_headers}"] if unused_headers else []

    def build_row(
        self, location: str, values: Sequence[str], geometry: BaseGeometry | None = None
    ) -> SourceRow:
        cells = {}
        for name, index in self._indexes.items():
            value = values[index] if index < len(values) else ""
            cells[name] = None if value.lower() in EMPTY_CELL_VALUES else value
        return SourceRow(RecordOrigin(location, self._headers_by_field), cells, geometry)


def format_headers(headers: Sequence[str]) -> str:
    return ", ".join(quote_header(header) for header in headers if header)


def format_cell(value: object) -> str:
    """Return a CSV, spreadsheet or JSON value as trimmed text."""
    if isinstance(value, float):
        return f"{value:.12f}".rstrip("0").rstrip(".")
    text = "" if value is None else str(value)
    return unicodedata.normalize("NFC", text).translate(INVISIBLE_CHARACTERS).strip()
