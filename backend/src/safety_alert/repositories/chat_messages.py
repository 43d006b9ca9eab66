from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.chat import ChatMessageRow, ChatThreadRow, SenderRole
from safety_alert.repositories.key_locks import lock_key
from safety_alert.repositories.pagination import RowPage, fetch_page
from safety_alert.schemas.base import PageQuery

SORT_COLUMNS = (ChatMessageRow.sent_at, ChatMessageRow.id)
IS_UNREAD = ChatMessageRow.read_at.is_(None)
IS_FROM_USER = ChatMessageRow.sender_role == SenderRole.USER
IS_FROM_DISPATCH = ChatMessageRow.sender_role == SenderRole.DISPATCHER

_COUNT_UNREAD_BY_USER = select(func.count()).where(
    ChatMessageRow.user_id == bindparam("user_id"), IS_FROM_DISPATCH, IS_UNREAD
)


async def find_message(session: AsyncSession, message_id: UUID) -> ChatMessageRow | None:
    return await session.get(ChatMessageRow, message_id)


async def lock_message(session: AsyncSession, message_id: UUID) -> ChatMessageRow | None:
    await lock_key(session, ChatMessageRow.__tablename__, message_id)
    return await find_message(session, message_id)


async def find_last_sent_at(session: AsyncSession, user_id: UUID) -> datetime | None:
    return await session.scalar(
        select(func.max(ChatMessageRow.sent_at)).where(ChatMessageRow.user_id == user_id)
    )


async def list_user_messages(
    session: AsyncSession, user_id: UUID, query: PageQuery
) -> RowPage[ChatMessageRow]:
    statement = select(ChatMessageRow).where(ChatMessageRow.user_id == user_id)
    return await fetch_page(session, statement, SORT_COLUMNS, query)


async def list_thread_messages(
    session: AsyncSession, thread_id: UUID, query: PageQuery
) -> RowPage[ChatMessageRow]:
    statement = select(ChatMessageRow).where(ChatMessageRow.thread_id == thread_id)
    return await fetch_page(session, statement, SORT_COLUMNS, query)


async def find_last_messages(
    session: AsyncSession, thread_ids: Sequence[UUID]
) -> dict[UUID, ChatMessageRow]:
    """Return the newest message by thread id, with one index lookup for each thread."""
    last_message_id = (
        select(ChatMessageRow.id)
        .where(ChatMessageRow.thread_id == ChatThreadRow.id)
        .order_by(ChatMessageRow.sent_at.desc())
        .limit(1)
        .correlate(ChatThreadRow)
        .scalar_subquery()
    )
    message_ids = select(last_message_id).where(ChatThreadRow.id.in_(thread_ids))
    rows = await session.scalars(select(ChatMessageRow).where(ChatMessageRow.id.in_(message_ids)))
    return {row.thread_id: row for row in rows}


async def count_unread_by_user(session: AsyncSession, user_id: UUID) -> int:
    result = await session.execute(_COUNT_UNREAD_BY_USER, {"user_id": user_id})
    return result.scalar_one()


async def count_unread_by_dispatch(
    session: AsyncSession, thread_ids: Sequence[UUID]
) -> dict[UUID, int]:
    result = await session.execute(
        select(ChatMessageRow.thread_id, func.count())
        .where(ChatMessageRow.thread_id.in_(thread_ids), IS_FROM_USER, IS_UNREAD)
        .group_by(ChatMessageRow.thread_id)
    )
    return dict(result.all())


async def mark_messages_read(
    session: AsyncSession, reader_role: SenderRole, last_message: ChatMessageRow, read_at: datetime
) -> list[ChatMessageRow]:
    """Return the messages that became read, oldest first."""
    # An employee sees one history across threads, while dispatch sees one thread at a time.
    if reader_role is SenderRole.USER:
        is_received = IS_FROM_DISPATCH & (ChatMessageRow.user_id == last_message.user_id)
    else:
        is_received = IS_FROM_USER & (ChatMessageRow.thread_id == last_message.thread_id)
    rows = await session.scalars(
        update(ChatMessageRow)
        .where(is_received, IS_UNREAD, ChatMessageRow.sent_at <= last_message.sent_at)
        .values(read_at=read_at)
        .returning(ChatMessageRow)
    )
    return sorted(rows, key=lambda row: row.sent_at)
