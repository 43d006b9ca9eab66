from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.site import SiteRow

_SELECT_SITE = select(SiteRow)


async def get_site(session: AsyncSession) -> SiteRow:
    """Load the row once per session, because a panic needs it three times."""
    site: SiteRow = session.info.get("site") or (await session.scalars(_SELECT_SITE)).one()
    session.info["site"] = site
    return site
