"""Opens, closes and lists threads. The user's row lock serialises all changes to their chat."""

from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from safety_alert.errors import NotFoundError
from safety_alert.models.chat import ChatThreadRow, ChatThreadState
from safety_alert.repositories import chat_threads as thread_repository
from safety_alert.repositories.chat_messages import count_unread_by_dispatch, find_last_messages
from safety_alert.repositories.users import find_user, lock_user
from safety_alert.runtime import Transaction
from safety_alert.schemas.chat import (
    ChatThread,
    ChatThreadQuery,
    ConsoleChatThread,
    ConsoleChatThreadPage,
)
from safety_alert.services.audit import record_audit_event
from safety_alert.services.events import publish_event
from safety_alert.services.principals import Principal


class ThreadTopic(StrEnum):
    CHANGED = "chat.thread_changed"


async def get_thread(transaction: Transaction, thread_id: UUID) -> ChatThreadRow:
    row = await thread_repository.find_thread(transaction.session, thread_id)
    if row is None:
        raise NotFoundError(f"thread {thread_id} does not exist")
    return row


async def lock_thread(transaction: Transaction, thread_id: UUID) -> ChatThreadRow:
    row = await get_thread(transaction, thread_id)
    await lock_user(transaction.session, row.user_id)
    # Another transaction may have closed the thread while this one waited for the lock.
    await transaction.session.refresh(row)
    return row


async def lock_open_thread(transaction: Transaction, user_id: UUID) -> ChatThreadRow | None:
    await lock_user(transaction.session, user_id)
    return await thread_repository.find_open_thread(transaction.session, user_id)


async def create_thread(transaction: Transaction, user_id: UUID) -> ChatThreadRow:
    """Call only after `lock_open_thread` returned None."""
    row = ChatThreadRow(
        user=await find_user(transaction.session, user_id),
        state=ChatThreadState.OPEN,
        opened_at=transaction.now,
        last_activity_at=transaction.now,
    )
    transaction.session.add(row)
    await transaction.session.flush()
    publish_event(transaction, ThreadTopic.CHANGED, row.id, user_id)
    return row


async def open_thread(
    transaction: Transaction, dispatcher: Principal, user_id: UUID
) -> ConsoleChatThread:
    user = await find_user(transaction.session, user_id)
    if user is None or user.deactivated_at is not None:
        raise NotFoundError(f"userId: no active user has id {user_id}")
    row = await lock_open_thread(transaction, user_id)
    if row is None:
        row = await create_thread(transaction, user_id)
        record_audit_event(transaction, dispatcher, "thread.opened", row.id, {"userId": user_id})
    return await get_console_thread(transaction, row.id)


async def close_thread(
    transaction: Transaction, dispatcher: Principal, thread_id: UUID
) -> ConsoleChatThread:
    row = await lock_thread(transaction, thread_id)
    if row.state is ChatThreadState.OPEN:
        row.state = ChatThreadState.CLOSED
        row.closed_at = transaction.now
        record_audit_event(transaction, dispatcher, "thread.closed", thread_id)
        publish_event(transaction, ThreadTopic.CHANGED, thread_id, row.user_id)
    return await get_console_thread(transaction, thread_id)


async def get_console_thread(transaction: Transaction, thread_id: UUID) -> ConsoleChatThread:
    [thread] = await _build_console_threads(transaction, [await get_thread(transaction, thread_id)])
    return thread


async def list_threads(transaction: Transaction, query: ChatThreadQuery) -> ConsoleChatThreadPage:
    page = await thread_repository.list_threads(transaction.session, query)
    threads = await _build_console_threads(transaction, page.items)
    return ConsoleChatThreadPage(items=threads, next_cursor=page.next_cursor)


async def _build_console_threads(
    transaction: Transaction, rows: Sequence[ChatThreadRow]
) -> list[ConsoleChatThread]:
    thread_ids = [row.id for row in rows]
    last_messages = await find_last_messages(transaction.session, thread_ids)
    unread_counts = await count_unread_by_dispatch(transaction.session, thread_ids)
    return [
        ConsoleChatThread(
            **dict(ChatThread.model_validate(row)),
            user=row.user,
            last_message=last_messages.get(row.id),
            unread_count=unread_counts.get(row.id, 0),
        )
        for row in rows
    ]
