from fastapi import APIRouter

from safety_alert.routers.dependencies import RequestTransaction
from safety_alert.schemas.site import Site
from safety_alert.services.site import get_public_site

router = APIRouter(tags=["site"])


@router.get("/site")
async def get_site(transaction: RequestTransaction) -> Site:
    """Return what the app needs before sign-in. No authentication is required."""
    return await get_public_site(transaction)
