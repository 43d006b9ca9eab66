"""Reads CSV files and XLSX workbooks."""

import csv
import io
from collections.abc import Sequence
from itertools import islice
from pathlib import Path
from xml.etree.ElementTree import ParseError
from zipfile import BadZipFile

from openpyxl import load_workbook
from openpyxl.worksheet.worksheet import Worksheet

from safety_alert.errors import InvalidInputError
from safety_alert.importers.columns import (
    ColumnMapping,
    ColumnSchema,
    SourceRow,
    format_cell,
    format_headers,
)
from safety_alert.importers.files import read_file_bytes, read_file_text
from safety_alert.importers.records import ImportBatch

Table = Sequence[Sequence[str]]

DELIMITERS = ",;\t|"
MAX_HEADER_ROW_NUMBER = 20


def read_csv_rows(path: Path, schema: ColumnSchema, batch: ImportBatch) -> list[SourceRow]:
    lines = io.StringIO(read_file_text(path), newline=None).readlines()
    delimiter = max(
        DELIMITERS, key=lambda candidate: _count_known_headers(lines, candidate, schema)
    )
    table: list[list[str]] = []
    try:
        for values in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            table.append([format_cell(value) for value in values])
    except csv.Error as error:
        raise InvalidInputError(
            f"{path}, row {len(table) + 1}: is not valid CSV ({error}); check its quotation marks"
        ) from None
    return _read_table(str(path), table, schema, batch)


def read_xlsx_rows(path: Path, schema: ColumnSchema, batch: ImportBatch) -> list[SourceRow]:
    """Return the rows of every visible sheet that has the required columns."""
    try:
        workbook = load_workbook(io.BytesIO(read_file_bytes(path)), data_only=True)
    except (BadZipFile, KeyError, OSError, ParseError, ValueError):
        raise InvalidInputError(f"{path}: is not an XLSX workbook, or has a password") from None
    tables = {
        f'{path}, sheet "{sheet.title}"': _read_sheet(sheet)
        for sheet in workbook.worksheets
        if sheet.sheet_state == Worksheet.SHEETSTATE_VISIBLE
    }
    unrelated_locations = [
        location for location, table in tables.items() if _find_header_index(table, schema) is None
    ]
    rows = []
    for location, table in tables.items():
        if location in unrelated_locations and len(unrelated_locations) < len(tables):
            batch.notices.append(f"{location}: skipped, because it lacks the required columns")
        else:
            rows += _read_table(location, table, schema, batch)
    return rows


def _read_sheet(sheet: Worksheet) -> Table:
    table = [[format_cell(value) for value in row] for row in sheet.iter_rows(values_only=True)]
    # A cell that is merged downwards applies to every row that it spans.
    for merged_range in sheet.merged_cells.ranges:
        column_index = merged_range.min_col - 1
        for values in table[merged_range.min_row : merged_range.max_row]:
            values[column_index] = table[merged_range.min_row - 1][column_index]
    return table


def _count_known_headers(lines: Sequence[str], delimiter: str, schema: ColumnSchema) -> int:
    candidates = (line.split(delimiter) for line in lines[:MAX_HEADER_ROW_NUMBER])
    return max((len(schema.find_indexes(headers)) for headers in candidates), default=0)


def _find_header_index(table: Table, schema: ColumnSchema) -> int | None:
    for index, values in enumerate(table[:MAX_HEADER_ROW_NUMBER]):
        if not schema.list_missing_fields(values):
            return index
    return None


def _describe_missing_header(table: Table, schema: ColumnSchema) -> str:
    candidates = [values for values in table[:MAX_HEADER_ROW_NUMBER] if any(values)]
    if not candidates:
        return f"has no header in its first {MAX_HEADER_ROW_NUMBER} rows"
    headers = max(candidates, key=lambda values: len(schema.find_indexes(values)))
    return (
        f"has no column for {' or '.join(schema.list_missing_fields(headers))}; "
        f"found {format_headers(headers)}; add the header or use --column FIELD=HEADER"
    )


def _read_table(
    location: str, table: Table, schema: ColumnSchema, batch: ImportBatch
) -> list[SourceRow]:
    header_index = _find_header_index(table, schema)
    if header_index is None:
        raise InvalidInputError(f"{location}: {_describe_missing_header(table, schema)}")
    headers = table[header_index]
    mapping = ColumnMapping(location, headers, schema)
    batch.notices += mapping.notices
    rows = []
    for row_number, values in islice(enumerate(table, start=1), header_index + 1, None):
        row_location = f"{location}, row {row_number}"
        if any(values[len(headers) :]):
            batch.errors.append(
                f"{row_location}, column {len(headers) + 1}: has no header; "
                "put quotation marks around a value that contains the delimiter"
            )
        elif any(values) and values != headers:
            rows.append(mapping.build_row(row_location, values))
    return rows
