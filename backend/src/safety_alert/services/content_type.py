"""What the console routes and the import need to know about one kind of content."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.content import ContentRow
from safety_alert.models.site import SiteRow
from safety_alert.repositories.content import insert_rows
from safety_alert.schemas.base import ApiModel

InputT = TypeVar("InputT", bound=ApiModel)
RowT = TypeVar("RowT", bound=ContentRow)

Columns = dict[str, Any]
# The names of the columns that are compared together.
MatchKey = tuple[str, ...]

UNNAMED_LABEL = "(unnamed)"


class ColumnChange(NamedTuple):
    column: str
    old_value: object
    new_value: object


class ContentType(Generic[InputT, RowT]):
    row_class: type[RowT]
    # The prefix of audit actions.
    record_name: str
    label_column: str
    # Each of these identifies a stored record from any source. The most specific comes first.
    identity_keys: Sequence[MatchKey]
    # These are too weak for that, and identify a record only within revisions of one file.
    revision_keys: Sequence[MatchKey]
    unique_columns: Sequence[str] = ()

    def build_columns(self, value: InputT, site: SiteRow) -> Columns:
        """Return the values to store. Raises InvalidFieldError."""
        return dict(value)

    def complete_columns(self, columns: Columns, now: datetime) -> Columns:
        """Add the generated columns of a new row."""
        return dict(columns, id=uuid4())

    async def insert_rows(self, session: AsyncSession, rows: Sequence[Columns]) -> None:
        await insert_rows(session, self.row_class, rows)

    def update_row(self, row: RowT, columns: Columns, now: datetime) -> list[ColumnChange]:
        changes = [
            ColumnChange(column, getattr(row, column), value)
            for column, value in columns.items()
            if getattr(row, column) != value
        ]
        for change in changes:
            setattr(row, change.column, change.new_value)
        return changes

    def list_omitted_columns(self, value: InputT) -> set[str]:
        """Return the columns that a file says nothing about, which an import leaves unchanged."""
        return type(value).model_fields.keys() - value.model_fields_set

    def get_label(self, row: RowT) -> str:
        return getattr(row, self.label_column) or UNNAMED_LABEL
