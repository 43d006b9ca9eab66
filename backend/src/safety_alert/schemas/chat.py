from datetime import datetime
from uuid import UUID

from safety_alert.models.chat import ChatThreadState, SenderRole
from safety_alert.schemas.accounts import UserSummary
from safety_alert.schemas.base import ApiModel, ItemPage, PageQuery
from safety_alert.schemas.message_text import MessageText


class ChatSendCommand(ApiModel):
    id: UUID
    text: MessageText


class ChatTypingCommand(ApiModel):
    """Has no fields: an employee has at most one open thread."""


class ChatReadCommand(ApiModel):
    message_id: UUID


class ConsoleChatSendCommand(ChatSendCommand):
    thread_id: UUID


class ConsoleChatTypingCommand(ApiModel):
    thread_id: UUID


class ConsoleChatReadCommand(ChatReadCommand):
    thread_id: UUID


class ChatThreadRequest(ApiModel):
    user_id: UUID


class ChatThreadQuery(PageQuery):
    state: ChatThreadState | None = None


class ChatMessage(ApiModel):
    id: UUID
    thread_id: UUID
    sender_role: SenderRole
    text: str
    sent_at: datetime
    """Grows by at least 1 ms with each message to or from one user, so it is a total order."""
    read_at: datetime | None


class ChatTyping(ApiModel):
    thread_id: UUID
    sender_role: SenderRole


class ChatReadReceipt(ApiModel):
    """`readerRole` has read the other side's messages up to and including `messageId`."""

    thread_id: UUID
    message_id: UUID
    reader_role: SenderRole
    sent_at: datetime
    """The `sentAt` of that message."""
    read_at: datetime


class ChatThread(ApiModel):
    id: UUID
    user_id: UUID
    state: ChatThreadState
    opened_at: datetime
    closed_at: datetime | None


class ConsoleChatThread(ChatThread):
    user: UserSummary
    last_message: ChatMessage | None
    unread_count: int
    """The employee's messages that no dispatcher has read."""


class ChatMessagePage(ItemPage[ChatMessage]):
    pass


class ChatHistoryPage(ChatMessagePage):
    open_thread_id: UUID | None
    """Null when no thread is open. The employee's next message opens one."""
    unread_count: int
    """Unread messages from dispatch, on all pages."""


class ConsoleChatThreadPage(ItemPage[ConsoleChatThread]):
    pass
