from fastapi import APIRouter

from safety_alert.routers.dependencies import Employee, RequestTransaction
from safety_alert.schemas.realtime import DispatchStatus
from safety_alert.services import presence

router = APIRouter(tags=["dispatch"])


@router.get("/dispatch/status")
async def get_dispatch_status(
    transaction: RequestTransaction, _employee: Employee
) -> DispatchStatus:
    return await presence.get_dispatch_status(transaction)
