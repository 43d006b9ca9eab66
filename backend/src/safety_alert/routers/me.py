from http import HTTPStatus

from fastapi import APIRouter

from safety_alert.routers.dependencies import Employee, RequestTransaction
from safety_alert.schemas.accounts import DeviceRegistration
from safety_alert.services import devices

router = APIRouter(prefix="/me", tags=["account"])


@router.put("/devices", status_code=HTTPStatus.NO_CONTENT)
async def register_device(
    transaction: RequestTransaction, employee: Employee, registration: DeviceRegistration
) -> None:
    """Bind a push token to the caller's session, taking it from any earlier owner."""
    await devices.register_device(transaction, employee, registration)
