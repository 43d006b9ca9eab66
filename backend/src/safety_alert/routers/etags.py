"""Conditional responses for the lists that every phone fetches at the same time."""

import asyncio
import gzip
import hashlib
from collections import defaultdict
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any
from weakref import WeakKeyDictionary

from fastapi import FastAPI, Request, Response

from safety_alert.schemas.base import ApiModel

PayloadLoader = Callable[[], Awaitable[ApiModel]]

# For the `responses` argument of a route that returns `build_cached_response`.
NOT_MODIFIED_RESPONSES: dict[int | str, dict[str, Any]] = {
    304: {"description": "If-None-Match holds the current ETag"}
}


@dataclass(frozen=True)
class _EncodedPayload:
    version: object
    etag: str
    body: bytes
    compressed_body: bytes


class _PayloadCache:
    """Holds one version of one payload. Concurrent misses share one load."""

    def __init__(self) -> None:
        self._lock = asyncio.Lock()
        self._payload: _EncodedPayload | None = None

    async def get_payload(self, version: object, load_payload: PayloadLoader) -> _EncodedPayload:
        async with self._lock:
            if self._payload is None or self._payload.version != version:
                payload = await load_payload()
                self._payload = await asyncio.to_thread(_encode_payload, version, payload)
            return self._payload


_caches_by_app: WeakKeyDictionary[FastAPI, dict[str, _PayloadCache]] = WeakKeyDictionary()


async def build_cached_response(
    request: Request, cache_key: str, version: object, load_payload: PayloadLoader
) -> Response:
    """Return the payload with an ETag, or 304 when the client already has it.

    `load_payload` runs only when `version` differs from the last one seen for `cache_key`. The
    payload must be the same for every caller, and `version` must change whenever it does.
    """
    cache = _caches_by_app.setdefault(request.app, defaultdict(_PayloadCache))[cache_key]
    payload = await cache.get_payload(version, load_payload)
    headers = {
        # Weak, because the compressed and the uncompressed body share it.
        "ETag": f"W/{payload.etag}",
        "Cache-Control": "private, no-cache",
        "Vary": "Accept-Encoding",
    }
    if payload.etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(payload.compressed_body, headers=headers, media_type="application/json")
    return Response(payload.body, headers=headers, media_type="application/json")


def _encode_payload(version: object, payload: ApiModel) -> _EncodedPayload:
    body = payload.model_dump_json().encode()
    etag = f'"{hashlib.blake2b(body, digest_size=16).hexdigest()}"'
    return _EncodedPayload(version, etag, body, gzip.compress(body))
