from typing import Annotated

from fastapi import APIRouter, Query

from safety_alert.routers.dependencies import Employee, RequestTransaction
from safety_alert.schemas.base import PageQuery
from safety_alert.schemas.chat import ChatHistoryPage
from safety_alert.services import chat_messages

router = APIRouter(prefix="/chat", tags=["chat"])


@router.get("/messages")
async def list_own_chat_messages(
    transaction: RequestTransaction, employee: Employee, query: Annotated[PageQuery, Query()]
) -> ChatHistoryPage:
    """Return the caller's messages, newest first: the open thread, then closed threads."""
    return await chat_messages.list_own_messages(transaction, employee, query)
