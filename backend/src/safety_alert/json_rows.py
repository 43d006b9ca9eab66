"""Sends many rows as one JSON parameter, which is much faster than binding each value."""

from collections.abc import Iterable, Mapping
from typing import Any

from pydantic_core import to_json
from sqlalchemy import ColumnClause, Table, TableValuedAlias, Text, bindparam, column, func
from sqlalchemy.dialects.postgresql import JSON, Insert, insert


def encode_rows(rows: Iterable[Mapping[str, object]]) -> str:
    """A missing key becomes NULL. PostgreSQL rejects a time with an offset of 16 hours or more."""
    return to_json(list(rows)).decode()


def build_row_source(parameter_name: str, columns: Iterable[ColumnClause[Any]]) -> TableValuedAlias:
    """Return a table of the rows that `encode_rows` put into the parameter."""
    return (
        func.json_to_recordset(bindparam(parameter_name, type_=Text).cast(JSON))
        .table_valued(*(column(item.name, item.type) for item in columns))
        .render_derived(with_types=True)
    )


def build_row_insert(parameter_name: str, table: Table) -> Insert:
    """Column defaults do not apply."""
    rows = build_row_source(parameter_name, table.c)
    return insert(table).from_select(table.c.keys(), rows.select())
