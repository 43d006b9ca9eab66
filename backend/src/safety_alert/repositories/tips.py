from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.tips import TipReplyRow, TipRow
from safety_alert.repositories.key_locks import lock_key
from safety_alert.repositories.pagination import RowPage, fetch_page
from safety_alert.schemas.base import PageQuery
from safety_alert.schemas.tips import TipQuery

SORT_COLUMNS = (TipRow.created_at, TipRow.id)


async def find_tip(session: AsyncSession, tip_id: UUID) -> TipRow | None:
    return await session.get(TipRow, tip_id)


async def lock_tip(session: AsyncSession, tip_id: UUID) -> TipRow | None:
    """Wait for any transaction that is creating or changing the tip, then return it."""
    await lock_key(session, TipRow.__tablename__, tip_id)
    return await find_tip(session, tip_id)


async def find_tip_by_token_hash(session: AsyncSession, token_hash: str) -> TipRow | None:
    return await session.scalar(select(TipRow).where(TipRow.lookup_token_hash == token_hash))


async def lock_tip_by_token_hash(session: AsyncSession, token_hash: str) -> TipRow | None:
    await lock_key(session, TipRow.__tablename__, token_hash)
    return await find_tip_by_token_hash(session, token_hash)


async def lock_tip_reply(session: AsyncSession, reply_id: UUID) -> TipReplyRow | None:
    await lock_key(session, TipReplyRow.__tablename__, reply_id)
    return await session.get(TipReplyRow, reply_id)


async def list_user_tips(session: AsyncSession, user_id: UUID, query: PageQuery) -> RowPage[TipRow]:
    statement = select(TipRow).where(TipRow.user_id == user_id)
    return await fetch_page(session, statement, SORT_COLUMNS, query)


async def list_tips(session: AsyncSession, query: TipQuery) -> RowPage[TipRow]:
    statement = select(TipRow)
    if query.state:
        statement = statement.where(TipRow.state.in_(query.state))
    return await fetch_page(session, statement, SORT_COLUMNS, query)
