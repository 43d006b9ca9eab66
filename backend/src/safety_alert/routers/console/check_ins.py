from uuid import UUID

from fastapi import APIRouter, Response

from safety_alert.routers.dependencies import Dispatcher, RequestTransaction
from safety_alert.schemas.check_ins import (
    ConsoleCheckIn,
    ConsoleCheckInRequest,
    RollCall,
    RollCallStatus,
)
from safety_alert.services import check_ins, roll_call

router = APIRouter(prefix="/console/notifications/{notification_id}", tags=["console alerts"])


@router.get("/check-ins", response_model=RollCall)
async def get_roll_call(
    transaction: RequestTransaction,
    _dispatcher: Dispatcher,
    notification_id: UUID,
    status: RollCallStatus | None = None,
) -> Response:
    """List every active user and everyone on the roster, each person once."""
    body = await roll_call.get_roll_call_json(transaction, notification_id, status)
    return Response(body, media_type="application/json")


@router.get(
    "/check-ins.csv",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_roll_call(
    transaction: RequestTransaction, dispatcher: Dispatcher, notification_id: UUID
) -> Response:
    body = await roll_call.export_roll_call_csv(transaction, dispatcher, notification_id)
    disposition = f'attachment; filename="roll-call-{notification_id}.csv"'
    return Response(body, media_type="text/csv", headers={"Content-Disposition": disposition})


@router.put("/check-ins/{person_id}")
async def record_person_check_in(
    transaction: RequestTransaction,
    dispatcher: Dispatcher,
    notification_id: UUID,
    person_id: UUID,
    answer: ConsoleCheckInRequest,
) -> ConsoleCheckIn:
    """Record an answer for the person with that `personId` in the roll call."""
    return await check_ins.record_person_check_in(
        transaction, dispatcher, notification_id, person_id, answer.status
    )
