from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from safety_alert.routers.dependencies import Administrator, RequestTransaction
from safety_alert.schemas.deliveries import Delivery, DeliveryPage, DeliveryQuery
from safety_alert.services import deliveries

router = APIRouter(prefix="/console", tags=["console deliveries"])


@router.get("/deliveries")
async def list_deliveries(
    transaction: RequestTransaction,
    _administrator: Administrator,
    query: Annotated[DeliveryQuery, Query()],
) -> DeliveryPage:
    """The deliveries of the last 7 days, newest first."""
    return await deliveries.list_deliveries(transaction, query)


@router.post("/deliveries/{id}/retry")
async def retry_delivery(
    transaction: RequestTransaction, administrator: Administrator, id: UUID
) -> Delivery:
    """Makes a failed or pending delivery due now. An expired push is refused with 409."""
    return await deliveries.retry_delivery(transaction, administrator, id)
