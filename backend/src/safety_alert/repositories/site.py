from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.site import SiteRow


async def get_site(session: AsyncSession) -> SiteRow:
    return await session.get_one(SiteRow, 1)
