"""Keeps secrets and personal data out of log lines and stored error messages."""

import re

import httpx
import psycopg
from aiosmtplib import SMTPException
from kombu.exceptions import OperationalError as BrokerError
from sqlalchemy.exc import DBAPIError

from safety_alert.errors import ConfigurationError, UnavailableError

# These describe a connection. The message of any other exception can quote its input.
CONNECTION_ERROR_TYPES = (
    BrokerError,
    ConfigurationError,
    OSError,
    SMTPException,
    UnavailableError,
    httpx.HTTPError,
    psycopg.OperationalError,
)
REDACTIONS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        # PostgreSQL quotes the offending row after these labels.
        (r"(?s)\s*\b(DETAIL|CONTEXT):.*", ""),
        # Of a URL, only the scheme, host and port remain.
        (r"://(?:\S*@)?([^\s/?#'\"]*)[^\s'\"]*", r"://\1"),
        (r"(?<![\w.+'-])[\w.+'-]+@[\w.-]+", "[address]"),
        # Link tokens, refresh tokens, API keys and JWTs, but not UUIDs.
        (r"(?<![\w-])(?![\da-f]{8}-[\da-f]{4}-)[\w-]{32,}(\.[\w-]+)*", "[token]"),
        # Coordinates, but not IP addresses.
        (r"(?<![\d.])-?\d{1,3}\.\d{3,}(?!\.?\d)", "[number]"),
    ]
]


def redact_text(text: str) -> str:
    for pattern, replacement in REDACTIONS:
        text = pattern.sub(replacement, text)
    return text


def describe_exception(error: BaseException) -> str:
    """Return the type of `error`, with its message only where that cannot hold user data."""
    if isinstance(error, DBAPIError) and error.orig is not None:
        error = error.orig
    details: list[str | None] = []
    if isinstance(error, CONNECTION_ERROR_TYPES):
        details = [redact_text(str(error).partition("\n")[0])]
    elif isinstance(error, psycopg.Error):
        details = [error.diag.table_name, error.diag.column_name, error.diag.constraint_name]
    return ": ".join(filter(None, [type(error).__name__, *details]))
