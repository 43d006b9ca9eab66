from fastapi import APIRouter

from safety_alert.routers.dependencies import Administrator, RequestTransaction
from safety_alert.schemas.site import SiteSettings, SiteSettingsInput
from safety_alert.services import site

router = APIRouter(prefix="/console", tags=["console site"])


@router.get("/site")
async def get_site_settings(transaction: RequestTransaction, _: Administrator) -> SiteSettings:
    return await site.get_site_settings(transaction)


@router.put("/site")
async def update_site_settings(
    transaction: RequestTransaction, administrator: Administrator, settings: SiteSettingsInput
) -> SiteSettings:
    return await site.update_site_settings(transaction, administrator, settings)
