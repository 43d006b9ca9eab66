from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.accounts import ApiKeyRow


async def find_active_api_key(session: AsyncSession, key_hash: str) -> ApiKeyRow | None:
    return await session.scalar(
        select(ApiKeyRow).where(ApiKeyRow.key_hash == key_hash, ApiKeyRow.revoked_at.is_(None))
    )


async def list_active_api_keys(session: AsyncSession) -> Sequence[ApiKeyRow]:
    statement = select(ApiKeyRow).where(ApiKeyRow.revoked_at.is_(None))
    return (await session.scalars(statement.order_by(ApiKeyRow.created_at))).all()
