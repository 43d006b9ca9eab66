from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import FileResponse

from safety_alert.routers.dependencies import Dispatcher, RequestTransaction
from safety_alert.routers.tips import PHOTO_RESPONSES
from safety_alert.schemas.tips import (
    ConsoleTip,
    ConsoleTipPage,
    TipQuery,
    TipQuestion,
    TipStateChange,
)
from safety_alert.services import tip_photos, tip_replies, tip_triage

router = APIRouter(prefix="/console/tips", tags=["console"])


@router.get("")
async def list_console_tips(
    transaction: RequestTransaction, dispatcher: Dispatcher, query: Annotated[TipQuery, Query()]
) -> ConsoleTipPage:
    return await tip_triage.list_tips(transaction, dispatcher, query)


@router.get("/{tip_id}")
async def get_console_tip(
    transaction: RequestTransaction, dispatcher: Dispatcher, tip_id: UUID
) -> ConsoleTip:
    return await tip_triage.view_tip(transaction, dispatcher, tip_id)


@router.patch("/{tip_id}")
async def change_tip_state(
    transaction: RequestTransaction, dispatcher: Dispatcher, tip_id: UUID, change: TipStateChange
) -> ConsoleTip:
    """Move a tip to a later state, or reopen a closed one as `inReview`."""
    return await tip_triage.change_tip_state(transaction, dispatcher, tip_id, change.state)


@router.post("/{tip_id}/replies", status_code=HTTPStatus.CREATED)
async def ask_tip_question(
    transaction: RequestTransaction, dispatcher: Dispatcher, tip_id: UUID, question: TipQuestion
) -> ConsoleTip:
    return await tip_replies.ask_question(transaction, dispatcher, tip_id, question)


@router.get("/{tip_id}/photos/{photo_id}", response_class=FileResponse, responses=PHOTO_RESPONSES)
async def get_console_tip_photo(
    transaction: RequestTransaction, dispatcher: Dispatcher, tip_id: UUID, photo_id: UUID
) -> FileResponse:
    path = await tip_photos.get_console_photo_path(transaction, dispatcher, tip_id, photo_id)
    return FileResponse(path)
