from http import HTTPStatus

from fastapi import APIRouter

from safety_alert.routers.dependencies import CurrentRuntime, UnthrottledEmployee
from safety_alert.schemas.pings import PingBatchRequest, PingBatchResponse
from safety_alert.services import pings

router = APIRouter(tags=["pings"])


@router.post("/pings", status_code=HTTPStatus.CREATED)
async def create_pings(
    runtime: CurrentRuntime, employee: UnthrottledEmployee, request: PingBatchRequest
) -> PingBatchResponse:
    """Store fixes. For an ended parent the request succeeds, and `parentState` says so."""
    parent_state = await pings.store_pings(runtime, employee.id, request)
    return PingBatchResponse(parent_state=parent_state)
