from enum import StrEnum
from uuid import UUID

from safety_alert.errors import ConflictError, IdConflictError
from safety_alert.models.chat import ChatMessageRow, ChatThreadRow, ChatThreadState, SenderRole
from safety_alert.rate_limits import RateLimit
from safety_alert.repositories import chat_messages as message_repository
from safety_alert.repositories.chat_threads import find_open_thread
from safety_alert.runtime import Transaction
from safety_alert.schemas.base import PageQuery
from safety_alert.schemas.chat import (
    ChatHistoryPage,
    ChatMessage,
    ChatMessagePage,
    ChatSendCommand,
    ConsoleChatSendCommand,
)
from safety_alert.schemas.outbox import PushContent, PushData
from safety_alert.services import chat_threads
from safety_alert.services.events import publish_event
from safety_alert.services.message_times import compute_sent_at
from safety_alert.services.outbox import enqueue_user_push
from safety_alert.services.principals import Principal

MESSAGE_RATE_LIMIT = RateLimit("chat messages", per_minute=120)


class MessageTopic(StrEnum):
    SENT = "chat.message_sent"


async def send_user_message(
    transaction: Transaction, employee: Principal, command: ChatSendCommand
) -> ChatMessage:
    stored_message = await _find_repeated_message(transaction, employee, SenderRole.USER, command)
    if stored_message is not None:
        return stored_message
    transaction.rate_limiter.record_use(MESSAGE_RATE_LIMIT, employee.id)
    thread = await chat_threads.lock_open_thread(transaction, employee.id)
    if thread is None:
        thread = await chat_threads.create_thread(transaction, employee.id)
    return await _append_message(transaction, thread, employee, SenderRole.USER, command)


async def send_dispatcher_message(
    transaction: Transaction, dispatcher: Principal, command: ConsoleChatSendCommand
) -> ChatMessage:
    role = SenderRole.DISPATCHER
    stored_message = await _find_repeated_message(transaction, dispatcher, role, command)
    if stored_message is not None:
        if stored_message.thread_id != command.thread_id:
            raise IdConflictError(command.id)
        return stored_message
    thread = await chat_threads.lock_thread(transaction, command.thread_id)
    if thread.state is ChatThreadState.CLOSED:
        raise ConflictError(f"thread {thread.id} is closed", code="thread_closed")
    # The text would be readable on the lock screen and by the push services.
    push = PushContent(
        title="New message from security",
        body="Open the app to read it.",
        data=PushData(kind="chat", id=thread.id),
        sound="default",
    )
    enqueue_user_push(transaction, thread.user_id, push)
    return await _append_message(transaction, thread, dispatcher, role, command)


async def get_message(transaction: Transaction, message_id: UUID) -> ChatMessage:
    row = await message_repository.find_message(transaction.session, message_id)
    return ChatMessage.model_validate(row)


async def list_own_messages(
    transaction: Transaction, employee: Principal, query: PageQuery
) -> ChatHistoryPage:
    """Spans closed threads too, so that closing one never hides a reply from the employee."""
    session = transaction.session
    page = await message_repository.list_user_messages(session, employee.id, query)
    open_thread = await find_open_thread(session, employee.id)
    return ChatHistoryPage(
        items=page.items,
        next_cursor=page.next_cursor,
        open_thread_id=None if open_thread is None else open_thread.id,
        unread_count=await message_repository.count_unread_by_user(session, employee.id),
    )


async def list_thread_messages(
    transaction: Transaction, thread_id: UUID, query: PageQuery
) -> ChatMessagePage:
    thread = await chat_threads.get_thread(transaction, thread_id)
    page = await message_repository.list_thread_messages(transaction.session, thread.id, query)
    return ChatMessagePage.model_validate(page)


async def _find_repeated_message(
    transaction: Transaction, sender: Principal, role: SenderRole, command: ChatSendCommand
) -> ChatMessage | None:
    row = await message_repository.lock_message(transaction.session, command.id)
    if row is None:
        return None
    if row.sender_id != sender.id or row.sender_role is not role:
        raise IdConflictError(command.id)
    return ChatMessage.model_validate(row)


async def _append_message(
    transaction: Transaction,
    thread: ChatThreadRow,
    sender: Principal,
    role: SenderRole,
    command: ChatSendCommand,
) -> ChatMessage:
    last_sent_at = await message_repository.find_last_sent_at(transaction.session, thread.user_id)
    row = ChatMessageRow(
        id=command.id,
        thread_id=thread.id,
        user_id=thread.user_id,
        sender_role=role,
        sender_id=sender.id,
        text=command.text,
        sent_at=compute_sent_at(transaction.now, last_sent_at),
    )
    transaction.session.add(row)
    thread.last_activity_at = row.sent_at
    publish_event(transaction, MessageTopic.SENT, row.id, thread.user_id)
    return ChatMessage.model_validate(row)
