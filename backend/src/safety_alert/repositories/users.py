from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.accounts import UserRow, UserSessionRow


async def find_user(session: AsyncSession, user_id: UUID) -> UserRow | None:
    return await session.get(UserRow, user_id)


async def lock_user(session: AsyncSession, user_id: UUID) -> UserRow:
    """Serialise this transaction with others that change the same user's records."""
    return await session.get_one(UserRow, user_id, with_for_update={"key_share": True})


async def find_active_user_by_session(session: AsyncSession, session_id: UUID) -> UserRow | None:
    return await session.scalar(
        select(UserRow)
        .join(UserSessionRow)
        .where(UserSessionRow.id == session_id, UserRow.deactivated_at.is_(None))
    )
