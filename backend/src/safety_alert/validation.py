"""Validation helpers shared by settings, requests, socket events and imports."""

from collections.abc import Iterable, Mapping
from typing import Annotated, Any

from pydantic import AfterValidator, HttpUrl

LOOPBACK_HOSTS = frozenset({"localhost", "127.0.0.1", "[::1]"})
MAX_DESCRIBED_ERROR_COUNT = 10


def describe_validation_errors(errors: Iterable[Mapping[str, Any]]) -> str:
    """Return `field: reason` pairs for Pydantic errors. Omits input values, which can be secret."""
    descriptions = []
    for error in errors:
        field = ".".join(map(str, error["loc"])) or "body"
        descriptions.append(f"{field}: {error['msg'].removeprefix('Value error, ')}")
    return "; ".join(descriptions[:MAX_DESCRIBED_ERROR_COUNT])


def _require_https(value: str) -> str:
    url = HttpUrl(value)
    if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
        raise ValueError("must use https unless the host is loopback")
    return value


SecureUrl = Annotated[str, AfterValidator(_require_https)]
