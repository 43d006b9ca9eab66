import logging
from contextvars import ContextVar

from pythonjsonlogger.json import JsonFormatter

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


def _attach_request_id(record: logging.LogRecord) -> bool:
    record.requestId = current_request_id.get()
    return True


def configure_logging() -> None:
    """Write one JSON object per log record to standard error."""
    handler = logging.StreamHandler()
    handler.addFilter(_attach_request_id)
    handler.setFormatter(
        JsonFormatter(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger"},
            timestamp=True,
        )
    )
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("safety_alert").setLevel(logging.INFO)
