"""Turns the files of one import into validated records."""

from collections.abc import Callable, Collection, Mapping, Sequence
from dataclasses import dataclass, replace
from enum import StrEnum
from pathlib import Path

from safety_alert.errors import InvalidInputError
from safety_alert.importers import categories, list_rows, map_rows
from safety_alert.importers.columns import ColumnSchema, SourceRow
from safety_alert.importers.geojson import read_feature_rows, read_geojson_rows
from safety_alert.importers.markdown import MARKDOWN_SUFFIXES, read_plan
from safety_alert.importers.records import ImportBatch, ImportedRecord, RecordOrigin
from safety_alert.importers.tables import read_csv_rows, read_xlsx_rows
from safety_alert.models.content import ContentKind
from safety_alert.schemas.base import ApiModel
from safety_alert.schemas.site_plan import SitePlanInput

RowReader = Callable[[Path, ColumnSchema, ImportBatch], list[SourceRow]]

TABLE_READERS: dict[str, RowReader] = {
    ".csv": read_csv_rows,
    ".tsv": read_csv_rows,
    ".txt": read_csv_rows,
    ".xlsx": read_xlsx_rows,
}
GEOJSON_READERS: dict[str, RowReader] = {".geojson": read_geojson_rows, ".json": read_geojson_rows}


@dataclass(frozen=True)
class RowFormat:
    readers_by_suffix: Mapping[str, RowReader]
    columns: ColumnSchema
    # Returns no record for a row that is to be skipped.
    convert_row: Callable[[SourceRow, StrEnum | None], Sequence[ApiModel]]
    vocabulary: categories.CategoryVocabulary | None = None
    skip_reason: str | None = None


ROW_FORMATS = {
    ContentKind.CONTACTS: RowFormat(
        TABLE_READERS,
        list_rows.CONTACT_COLUMNS,
        list_rows.convert_contact,
        categories.CONTACT_KINDS,
    ),
    ContentKind.RESOURCES: RowFormat(
        TABLE_READERS,
        list_rows.RESOURCE_COLUMNS,
        list_rows.convert_resource,
        categories.RESOURCE_KINDS,
    ),
    ContentKind.ROSTER: RowFormat(
        TABLE_READERS, list_rows.ROSTER_COLUMNS, list_rows.convert_roster_entry
    ),
    ContentKind.MAP_POINTS: RowFormat(
        TABLE_READERS | GEOJSON_READERS,
        map_rows.MAP_POINT_COLUMNS,
        map_rows.convert_map_point,
        categories.MAP_POINT_CATEGORIES,
        skip_reason="it has no coordinates",
    ),
    ContentKind.SITE_PLAN: RowFormat(
        GEOJSON_READERS,
        map_rows.SITE_PLAN_COLUMNS,
        map_rows.convert_site_plan_feature,
        categories.SITE_PLAN_KINDS,
        skip_reason="it has no polygon or line",
    ),
}


def read_content_files(
    kind: ContentKind, paths: Sequence[Path], category: str | None, column_options: Sequence[str]
) -> ImportBatch:
    if kind is ContentKind.PLANS:
        if category is not None or column_options:
            raise InvalidInputError("--category and --column do not apply to plans")
        return _read_plan_files(paths)
    row_format = ROW_FORMATS[kind]
    default_category = None if category is None else _parse_category_option(kind, category)
    columns = row_format.columns.apply_overrides(column_options)
    batch = ImportBatch()
    for path in paths:
        _require_suffix(path, row_format.readers_by_suffix)
        rows = row_format.readers_by_suffix[path.suffix.lower()](path, columns, batch)
        _convert_rows(rows, row_format, default_category, str(path.resolve()), batch)
    return batch


def read_site_plan_body(site_plan: SitePlanInput) -> ImportBatch:
    row_format = ROW_FORMATS[ContentKind.SITE_PLAN]
    batch = ImportBatch()
    rows = read_feature_rows("body", site_plan.features, row_format.columns, batch)
    _convert_rows(rows, row_format, default_category=None, source=None, batch=batch)
    return batch


def _read_plan_files(paths: Sequence[Path]) -> ImportBatch:
    batch = ImportBatch()
    for path in paths:
        _require_suffix(path, MARKDOWN_SUFFIXES)
        origin = RecordOrigin(str(path))
        with batch.collect_errors(origin):
            batch.records.append(ImportedRecord(origin, str(path.resolve()), read_plan(path)))
    return batch


def _convert_rows(
    rows: Sequence[SourceRow],
    row_format: RowFormat,
    default_category: StrEnum | None,
    source: str | None,
    batch: ImportBatch,
) -> None:
    for position, row in enumerate(rows, start=1):
        if "order" in row_format.columns.synonyms and row.cells.get("order") is None:
            row = replace(row, cells={**row.cells, "order": str(position)})
        with batch.collect_errors(row.origin):
            values = row_format.convert_row(row, default_category)
            batch.records += [ImportedRecord(row.origin, source, value) for value in values]
            if not values:
                batch.notices.append(
                    f"{row.origin.location}: skipped, because {row_format.skip_reason}"
                )


def _parse_category_option(kind: ContentKind, label: str) -> StrEnum:
    vocabulary = ROW_FORMATS[kind].vocabulary
    if vocabulary is None:
        raise InvalidInputError(f"--category does not apply to {kind}")
    category = vocabulary.find_category(label)
    if category is None:
        raise InvalidInputError(f'--category "{label}": must be {vocabulary.describe_choices()}')
    return category


def _require_suffix(path: Path, suffixes: Collection[str]) -> None:
    if path.suffix.lower() not in suffixes:
        raise InvalidInputError(f"{path}: must be a file of type {', '.join(suffixes)}")
