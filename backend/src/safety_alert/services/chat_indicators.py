"""Typing indicators and read receipts."""

from enum import StrEnum
from uuid import UUID

from safety_alert.errors import NotFoundError
from safety_alert.models.chat import ChatMessageRow, ChatThreadState, SenderRole
from safety_alert.repositories.chat_messages import find_message, mark_messages_read
from safety_alert.repositories.chat_threads import find_open_thread
from safety_alert.repositories.users import lock_user
from safety_alert.runtime import Transaction
from safety_alert.schemas.chat import (
    ChatReadCommand,
    ChatReadReceipt,
    ChatTypingCommand,
    ConsoleChatReadCommand,
    ConsoleChatTypingCommand,
)
from safety_alert.services.chat_messages import get_message
from safety_alert.services.chat_threads import get_thread
from safety_alert.services.events import publish_event
from safety_alert.services.principals import Principal


class IndicatorTopic(StrEnum):
    USER_TYPING = "chat.user_typing"
    DISPATCHER_TYPING = "chat.dispatcher_typing"
    READ = "chat.read"


async def report_user_typing(
    transaction: Transaction, employee: Principal, _command: ChatTypingCommand
) -> None:
    thread = await find_open_thread(transaction.session, employee.id)
    if thread is not None:
        publish_event(transaction, IndicatorTopic.USER_TYPING, thread.id, employee.id)


async def report_dispatcher_typing(
    transaction: Transaction, _dispatcher: Principal, command: ConsoleChatTypingCommand
) -> None:
    thread = await get_thread(transaction, command.thread_id)
    if thread.state is ChatThreadState.OPEN:
        publish_event(transaction, IndicatorTopic.DISPATCHER_TYPING, thread.id, thread.user_id)


async def mark_read_by_user(
    transaction: Transaction, employee: Principal, command: ChatReadCommand
) -> None:
    row = await find_message(transaction.session, command.message_id)
    if row is None or row.user_id != employee.id:
        raise NotFoundError(f"messageId: {command.message_id} is not in the caller's chat")
    await _mark_read(transaction, SenderRole.USER, row)


async def mark_read_by_dispatcher(
    transaction: Transaction, _dispatcher: Principal, command: ConsoleChatReadCommand
) -> None:
    row = await find_message(transaction.session, command.message_id)
    if row is None or row.thread_id != command.thread_id:
        raise NotFoundError(f"messageId: {command.message_id} is not in thread {command.thread_id}")
    await _mark_read(transaction, SenderRole.DISPATCHER, row)


async def get_read_receipt(transaction: Transaction, message_id: UUID) -> ChatReadReceipt:
    message = await get_message(transaction, message_id)
    is_from_user = message.sender_role is SenderRole.USER
    return ChatReadReceipt(
        thread_id=message.thread_id,
        message_id=message.id,
        reader_role=SenderRole.DISPATCHER if is_from_user else SenderRole.USER,
        sent_at=message.sent_at,
        read_at=message.read_at,
    )


async def _mark_read(
    transaction: Transaction, reader_role: SenderRole, last_message: ChatMessageRow
) -> None:
    await lock_user(transaction.session, last_message.user_id)
    read_at = max(transaction.now, last_message.sent_at)
    rows = await mark_messages_read(transaction.session, reader_role, last_message, read_at)
    newest_row_by_thread = {row.thread_id: row for row in rows}
    for row in newest_row_by_thread.values():
        publish_event(transaction, IndicatorTopic.READ, row.id, row.user_id)
