import hashlib
from http import HTTPStatus
from typing import Any

from fastapi import Request, Response

from safety_alert.schemas.base import ApiModel

# For the `responses` argument of a route that returns `build_conditional_response`.
NOT_MODIFIED_RESPONSES: dict[int | str, dict[str, Any]] = {
    304: {"description": "If-None-Match holds the current ETag"}
}


def build_conditional_response(request: Request, payload: ApiModel) -> Response:
    """Return `payload` with an ETag, or 304 when the client already has it."""
    body = payload.model_dump_json().encode()
    etag = f'"{hashlib.blake2b(body, digest_size=16).hexdigest()}"'
    headers = {"ETag": etag, "Cache-Control": "private, no-cache"}
    # A compressing proxy adds the prefix W/ to the ETag.
    if etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(body, headers=headers, media_type="application/json")
