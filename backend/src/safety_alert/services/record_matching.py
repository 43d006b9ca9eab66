"""Pairs imported records with stored rows, although files carry no ids and names repeat."""

from collections import Counter, defaultdict
from collections.abc import Callable, Hashable, Iterable, Sequence
from dataclasses import dataclass
from pathlib import PurePath
from typing import Any, TypeVar

from safety_alert.importers.records import ImportedRecord
from safety_alert.models.content import ContentRow
from safety_alert.services.content_type import Columns, ContentType, MatchKey

ItemT = TypeVar("ItemT")
KeyT = TypeVar("KeyT", bound=Hashable)


@dataclass
class PendingRecord:
    imported: ImportedRecord
    columns: Columns
    stored_row: ContentRow | None = None

    def get_key_value(self, key: Iterable[str]) -> tuple[Hashable, ...]:
        return tuple(
            self.imported.source if column == "source" else _make_hashable(self.columns[column])
            for column in key
        )


def match_records(
    content_type: ContentType[Any, Any],
    records: Sequence[PendingRecord],
    rows: Sequence[ContentRow],
) -> Sequence[ContentRow]:
    """Set `stored_row` on each record that has exactly one match. Return the unmatched rows."""
    row_counts = Counter(row.source for row in rows)
    for key in content_type.identity_keys:
        _match_by_key(key, records, _list_unmatched_rows(records, rows))
    for source, file_records in _group_items(records, lambda item: item.imported.source).items():
        earlier_sources = _find_earlier_sources(source, file_records, row_counts)
        for key in content_type.revision_keys:
            candidates = _list_unmatched_rows(records, rows)
            _match_by_key(
                key, file_records, [row for row in candidates if row.source in earlier_sources]
            )
    return _list_unmatched_rows(records, rows)


def _find_earlier_sources(
    source: str | None, records: Sequence[PendingRecord], row_counts: Counter[str | None]
) -> set[str | None]:
    """A file revises a source that has its name, or most of whose records it repeats."""
    match_counts = Counter(record.stored_row.source for record in records if record.stored_row)
    return {
        candidate
        for candidate, row_count in row_counts.items()
        if PurePath(candidate or "").stem == PurePath(source or "").stem
        or match_counts[candidate] * 2 > row_count
    }


def _match_by_key(
    key: MatchKey, records: Sequence[PendingRecord], rows: Sequence[ContentRow]
) -> None:
    if not rows:
        return
    rows_by_value = _group_items(
        rows, lambda row: tuple(_make_hashable(getattr(row, column)) for column in key)
    )
    unmatched_records = (record for record in records if record.stored_row is None)
    records_by_value = _group_items(unmatched_records, lambda record: record.get_key_value(key))
    for value, matching_records in records_by_value.items():
        is_null = all(part is None for part in value)
        if not is_null and len(matching_records) == len(rows_by_value[value]) == 1:
            matching_records[0].stored_row = rows_by_value[value][0]


def _list_unmatched_rows(
    records: Sequence[PendingRecord], rows: Sequence[ContentRow]
) -> list[ContentRow]:
    matched_rows = {record.stored_row for record in records}
    return [row for row in rows if row not in matched_rows]


def _group_items(
    items: Iterable[ItemT], get_key: Callable[[ItemT], KeyT]
) -> defaultdict[KeyT, list[ItemT]]:
    groups = defaultdict(list)
    for item in items:
        groups[get_key(item)].append(item)
    return groups


def _make_hashable(value: Any) -> Hashable:
    if isinstance(value, dict):
        return frozenset((name, _make_hashable(member)) for name, member in value.items())
    return tuple(map(_make_hashable, value)) if isinstance(value, list) else value
