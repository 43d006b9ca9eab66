from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.accounts import DevicePlatform, DeviceRow


async def upsert_device(
    session: AsyncSession, token: str, platform: DevicePlatform, user_id: UUID, session_id: UUID
) -> None:
    columns = {"platform": platform, "user_id": user_id, "session_id": session_id}
    await session.execute(
        insert(DeviceRow)
        .values(token=token, **columns)
        .on_conflict_do_update(index_elements=["token"], set_=columns)
    )


async def delete_session_device(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(DeviceRow).where(DeviceRow.session_id == session_id))


async def list_device_tokens(session: AsyncSession, user_id: UUID) -> list[str]:
    statement = select(DeviceRow.token).where(DeviceRow.user_id == user_id)
    return list(await session.scalars(statement.order_by(DeviceRow.token)))
