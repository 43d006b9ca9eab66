"""Conditional responses for the lists that every phone fetches at the same time."""

import asyncio
import gzip
import hashlib
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, NamedTuple
from weakref import WeakKeyDictionary

from fastapi import Request, Response

from safety_alert.runtime import Runtime, Transaction
from safety_alert.schemas.base import ApiModel

PayloadLoader = Callable[[Transaction], Awaitable[ApiModel]]

# zlib's default. The gzip module's default of 9 is several times slower.
COMPRESSION_LEVEL = 6
# For the `responses` argument of a route that returns `build_conditional_response`.
NOT_MODIFIED_RESPONSES: dict[int | str, dict[str, Any]] = {
    304: {"description": "If-None-Match holds the current ETag"}
}


@dataclass(frozen=True)
class EncodedPayload:
    digest: str
    body: bytes
    compressed_body: bytes

    @property
    def etag(self) -> str:
        """Weak, because the compressed and the uncompressed body share it."""
        return f'W/"{self.digest}"'


class _CacheEntry(NamedTuple):
    version: object
    payload: asyncio.Task[EncodedPayload]


_caches_by_runtime: WeakKeyDictionary[Runtime, dict[PayloadLoader, _CacheEntry]] = (
    WeakKeyDictionary()
)


async def get_cached_payload(
    runtime: Runtime, load_payload: PayloadLoader, version: object
) -> EncodedPayload:
    """Run `load_payload` only if `version` differs from its last one. Concurrent calls share a run.

    The payload must be the same for every caller, and `version` must change whenever it does.
    The caller must hold no connection, as for `Runtime.read_in_batch`.
    """
    cache = _caches_by_runtime.setdefault(runtime, {})
    entry = cache.get(load_payload)
    if entry is None or entry.version != version or _has_failed(entry.payload):
        task = asyncio.create_task(_load_and_encode_payload(runtime, load_payload))
        entry = cache[load_payload] = _CacheEntry(version, task)
    return await asyncio.shield(entry.payload)


def build_conditional_response(request: Request, payload: EncodedPayload) -> Response:
    """Return the payload with an ETag, or 304 when the client already has it."""
    headers = {
        "ETag": payload.etag,
        "Cache-Control": "private, no-cache",
        "Vary": "Accept-Encoding",
    }
    if payload.digest in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(payload.compressed_body, headers=headers, media_type="application/json")
    return Response(payload.body, headers=headers, media_type="application/json")


def _has_failed(task: asyncio.Task[EncodedPayload]) -> bool:
    return task.done() and task.exception() is not None


async def _load_and_encode_payload(runtime: Runtime, load_payload: PayloadLoader) -> EncodedPayload:
    async with runtime.begin_read() as transaction:
        payload = await load_payload(transaction)
    return await asyncio.to_thread(_encode_payload, payload)


def _encode_payload(payload: ApiModel) -> EncodedPayload:
    body = payload.model_dump_json().encode()
    digest = hashlib.blake2b(body, digest_size=16).hexdigest()
    return EncodedPayload(digest, body, gzip.compress(body, COMPRESSION_LEVEL))
