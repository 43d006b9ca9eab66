from uuid import UUID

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
