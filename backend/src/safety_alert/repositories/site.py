from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.site import SiteRow


async def get_site(session: AsyncSession) -> SiteRow:
    site = await session.get_one(SiteRow, 1)
    # The identity map is weak. This reference saves a panic from loading the row again.
    session.info["site"] = site
    return site
