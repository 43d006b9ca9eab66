import logging
import traceback
from contextvars import ContextVar
from copy import copy

from pythonjsonlogger.core import RESERVED_ATTRS
from pythonjsonlogger.json import JsonFormatter

from safety_alert.redaction import describe_exception, redact_text

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


class RedactingJsonFormatter(JsonFormatter):
    """Formats the records of every logger, so a library's messages are redacted too."""

    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger"},
            # Celery and uvicorn attach unredacted copies of the message under these names.
            reserved_attrs=[*RESERVED_ATTRS, "data", "color_message"],
            timestamp=True,
        )

    def format(self, record: logging.LogRecord) -> str:
        record = copy(record)
        if isinstance(record.args, tuple):
            record.args = tuple(
                describe_exception(value) if isinstance(value, BaseException) else value
                for value in record.args
            )
        record.msg = redact_text(record.getMessage())
        record.requestId = current_request_id.get()
        if record.exc_info:
            record.exceptions = _describe_exception_chain(record.exc_info[1])
        record.args = record.exc_info = record.exc_text = None
        return super().format(record)


def _describe_exception_chain(error: BaseException | None) -> list[dict[str, object]]:
    chain: list[BaseException] = []
    while error is not None and error not in chain:
        chain.append(error)
        error = error.__cause__ or error.__context__
    return [
        {
            "error": describe_exception(item),
            "stack": [
                f"{frame.f_code.co_filename}:{line_number} in {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(item.__traceback__)
            ],
        }
        for item in chain
    ]


def configure_logging() -> None:
    """Write one JSON object per log record to standard error."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingJsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)
    logging.getLogger("safety_alert").setLevel(logging.INFO)
