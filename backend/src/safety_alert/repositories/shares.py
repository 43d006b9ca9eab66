from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.shares import ShareRow

IS_ACTIVE_SHARE = (ShareRow.expires_at > bindparam("now")) & ~ShareRow.revoked

_SELECT_ACTIVE_SHARES = (
    select(ShareRow)
    .where(ShareRow.user_id == bindparam("user_id"), IS_ACTIVE_SHARE)
    .order_by(ShareRow.created_at.desc(), ShareRow.id)
)


async def find_share(session: AsyncSession, share_id: UUID) -> ShareRow | None:
    return await session.get(ShareRow, share_id)


async def find_share_by_token(session: AsyncSession, token: str) -> ShareRow | None:
    return await session.scalar(select(ShareRow).where(ShareRow.token == token))


async def list_active_shares(
    session: AsyncSession, user_id: UUID, now: datetime
) -> Sequence[ShareRow]:
    return (await session.scalars(_SELECT_ACTIVE_SHARES, {"user_id": user_id, "now": now})).all()
