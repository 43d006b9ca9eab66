from http import HTTPStatus
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Form, Header, Query, UploadFile
from fastapi.responses import FileResponse
from pydantic import Field

from safety_alert.integrations.photo_encoding import MAX_PHOTO_BYTE_COUNT
from safety_alert.models.accounts import Role
from safety_alert.rate_limits import RateLimit
from safety_alert.routers.dependencies import (
    CurrentRuntime,
    Employee,
    RequestTransaction,
    require_roles,
)
from safety_alert.schemas.base import PageQuery
from safety_alert.schemas.tips import LookupToken, Tip, TipAnswer, TipLookup, TipPage, TipSubmission
from safety_alert.services import tip_photos, tip_replies, tip_submission, tips
from safety_alert.services.principals import Principal

router = APIRouter(prefix="/tips", tags=["tips"])

SUBMISSION_RATE_LIMIT = RateLimit("tips", per_minute=30)
# Has room for one photo too many, so that this mistake gets its specific error.
MAX_SUBMISSION_BYTE_COUNT = (tip_submission.MAX_PHOTO_COUNT + 1) * MAX_PHOTO_BYTE_COUNT + 1024**2
PHOTO_RESPONSES: dict[int | str, dict[str, Any]] = {
    HTTPStatus.OK.value: {
        "content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}
    }
}


class TipForm(TipSubmission):
    photos: list[UploadFile] = Field(default_factory=list)
    """At most 3 JPEG files, each of at most 5 MiB and 25 megapixels."""


@router.post(
    "",
    status_code=HTTPStatus.CREATED,
    max_body_size=MAX_SUBMISSION_BYTE_COUNT,
    form_limits={"max_files": 20, "max_fields": 20},
)
async def submit_tip(
    runtime: CurrentRuntime,
    employee: Annotated[Principal, require_roles(Role.EMPLOYEE, rate_limit=SUBMISSION_RATE_LIMIT)],
    form: Annotated[TipForm, Form(media_type="multipart/form-data")],
) -> Tip:
    """Store a tip. A repeat of an anonymous tip needs the same `lookupToken`."""
    uploads = [photo.file for photo in form.photos]
    return await tip_submission.submit_tip(runtime, employee, form, uploads)


@router.get("")
async def list_own_tips(
    transaction: RequestTransaction, employee: Employee, query: Annotated[PageQuery, Query()]
) -> TipPage:
    """Return the caller's named tips, newest first."""
    return await tips.list_own_tips(transaction, employee, query)


@router.post("/lookup")
async def look_up_tip(transaction: RequestTransaction, _: Employee, lookup: TipLookup) -> Tip:
    """Return one anonymous tip. The method is POST, which keeps the token out of URLs."""
    return await tips.look_up_tip(transaction, lookup.lookup_token)


@router.post("/{tip_id}/replies", status_code=HTTPStatus.CREATED)
async def answer_tip_question(
    transaction: RequestTransaction, employee: Employee, tip_id: UUID, answer: TipAnswer
) -> Tip:
    return await tip_replies.answer_question(transaction, employee, tip_id, answer)


@router.get("/{tip_id}/photos/{photo_id}", response_class=FileResponse, responses=PHOTO_RESPONSES)
async def get_own_tip_photo(
    transaction: RequestTransaction,
    employee: Employee,
    tip_id: UUID,
    photo_id: UUID,
    lookup_token: Annotated[LookupToken | None, Header(alias="X-Lookup-Token")] = None,
) -> FileResponse:
    """Return a photo to its author. An anonymous tip needs the `X-Lookup-Token` header."""
    path = await tip_photos.get_own_photo_path(
        transaction, employee, tip_id, photo_id, lookup_token
    )
    return FileResponse(path)
