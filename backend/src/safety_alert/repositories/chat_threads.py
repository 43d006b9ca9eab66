from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.chat import ChatThreadRow, ChatThreadState
from safety_alert.repositories.pagination import RowPage, fetch_page
from safety_alert.schemas.chat import ChatThreadQuery

_SELECT_OPEN_THREAD = select(ChatThreadRow).filter_by(
    user_id=bindparam("user_id"), state=ChatThreadState.OPEN
)


async def find_thread(session: AsyncSession, thread_id: UUID) -> ChatThreadRow | None:
    return await session.get(ChatThreadRow, thread_id)


async def find_open_thread(session: AsyncSession, user_id: UUID) -> ChatThreadRow | None:
    return await session.scalar(_SELECT_OPEN_THREAD, {"user_id": user_id})


async def list_threads(session: AsyncSession, query: ChatThreadQuery) -> RowPage[ChatThreadRow]:
    statement = select(ChatThreadRow)
    if query.state is not None:
        statement = statement.where(ChatThreadRow.state == query.state)
    sort_columns = (ChatThreadRow.last_activity_at, ChatThreadRow.id)
    return await fetch_page(session, statement, sort_columns, query)
