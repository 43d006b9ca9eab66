from collections.abc import Sequence

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.accounts import ApiKeyRow

_SELECT_ACTIVE_KEY = select(ApiKeyRow).filter_by(key_hash=bindparam("key_hash"), revoked_at=None)


async def find_active_api_key(session: AsyncSession, key_hash: str) -> ApiKeyRow | None:
    return await session.scalar(_SELECT_ACTIVE_KEY, {"key_hash": key_hash})


async def list_active_api_keys(session: AsyncSession) -> Sequence[ApiKeyRow]:
    statement = select(ApiKeyRow).where(ApiKeyRow.revoked_at.is_(None))
    return (await session.scalars(statement.order_by(ApiKeyRow.created_at))).all()
