"""What the file readers hand to the import service."""

import json
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, field

from pydantic import ValidationError
from pydantic.alias_generators import to_camel, to_snake

from safety_alert.errors import InvalidInputError
from safety_alert.schemas.base import ApiModel

MAX_REPORTED_ERROR_COUNT = 20
MAX_QUOTED_HEADER_LENGTH = 60


def quote_header(header: str) -> str:
    """Escape unprintable characters, since a response cannot encode a lone surrogate."""
    return json.dumps(header[:MAX_QUOTED_HEADER_LENGTH], ensure_ascii=not header.isprintable())


class InvalidFieldError(InvalidInputError):
    """Keeps the field apart from the reason, so that an import can name the file's own column."""

    def __init__(self, field_name: str, reason: str) -> None:
        super().__init__(f"{to_camel(field_name)}: {reason}")
        self.field_name = field_name
        self.reason = reason


@dataclass(frozen=True)
class RecordOrigin:
    # Such as "contacts.csv, row 4".
    location: str
    headers_by_field: Mapping[str, str] = field(default_factory=dict)

    def describe_error(self, field_name: str | None, reason: str) -> str:
        if field_name is None:
            return f"{self.location}: {reason}"
        if field_name in self.headers_by_field:
            header = quote_header(self.headers_by_field[field_name])
            return f"{self.location}, column {header}: {reason}"
        return f"{self.location}, {to_camel(field_name)}: {reason}"


@dataclass(frozen=True)
class ImportedRecord:
    origin: RecordOrigin
    # Absolute path of the file. None for a request body.
    source: str | None
    value: ApiModel


@dataclass
class ImportBatch:
    records: list[ImportedRecord] = field(default_factory=list)
    # Rows, columns and sheets that were left out.
    notices: list[str] = field(default_factory=list)
    errors: list[str] = field(default_factory=list)

    @contextmanager
    def collect_errors(self, origin: RecordOrigin) -> Iterator[None]:
        """Record the block's validation errors, so that one run reports every invalid row."""
        try:
            yield
        except InvalidFieldError as error:
            self.errors.append(origin.describe_error(error.field_name, error.reason))
        except ValidationError as error:
            for detail in error.errors():
                field_name = to_snake(str(detail["loc"][0])) if detail["loc"] else None
                reason = detail["msg"].removeprefix("Value error, ")
                is_empty = detail["input"] is None
                self.errors.append(
                    origin.describe_error(field_name, "is empty" if is_empty else reason)
                )

    def raise_errors(self) -> None:
        if not self.errors:
            return
        lines = self.errors[:MAX_REPORTED_ERROR_COUNT]
        if len(self.errors) > len(lines):
            lines.append(f"and {len(self.errors) - len(lines)} more errors")
        raise InvalidInputError("\n".join(lines))
