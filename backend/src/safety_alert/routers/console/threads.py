from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from safety_alert.routers.dependencies import Dispatcher, RequestTransaction
from safety_alert.schemas.base import PageQuery
from safety_alert.schemas.chat import (
    ChatMessagePage,
    ChatThreadQuery,
    ChatThreadRequest,
    ConsoleChatThread,
    ConsoleChatThreadPage,
)
from safety_alert.services import chat_messages, chat_threads

router = APIRouter(prefix="/console/threads", tags=["console"])


@router.get("")
async def list_chat_threads(
    transaction: RequestTransaction, _: Dispatcher, query: Annotated[ChatThreadQuery, Query()]
) -> ConsoleChatThreadPage:
    """Return threads, the one with the newest message first."""
    return await chat_threads.list_threads(transaction, query)


@router.post("", status_code=HTTPStatus.CREATED)
async def open_chat_thread(
    transaction: RequestTransaction, dispatcher: Dispatcher, request: ChatThreadRequest
) -> ConsoleChatThread:
    """Open a thread with a user, or return the one that is already open."""
    return await chat_threads.open_thread(transaction, dispatcher, request.user_id)


@router.get("/{thread_id}")
async def get_chat_thread(
    transaction: RequestTransaction, _: Dispatcher, thread_id: UUID
) -> ConsoleChatThread:
    return await chat_threads.get_console_thread(transaction, thread_id)


@router.get("/{thread_id}/messages")
async def list_thread_messages(
    transaction: RequestTransaction,
    _: Dispatcher,
    thread_id: UUID,
    query: Annotated[PageQuery, Query()],
) -> ChatMessagePage:
    """Return the thread's messages, newest first."""
    return await chat_messages.list_thread_messages(transaction, thread_id, query)


@router.post("/{thread_id}/close")
async def close_chat_thread(
    transaction: RequestTransaction, dispatcher: Dispatcher, thread_id: UUID
) -> ConsoleChatThread:
    return await chat_threads.close_thread(transaction, dispatcher, thread_id)
