from http import HTTPStatus

from fastapi import APIRouter

from safety_alert.routers.dependencies import Employee, RequestTransaction
from safety_alert.schemas.accounts import DeviceRegistration, User
from safety_alert.services import devices, users

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_current_user(transaction: RequestTransaction, employee: Employee) -> User:
    return await users.get_user(transaction, employee.id)


@router.put("/devices", status_code=HTTPStatus.NO_CONTENT)
async def register_device(
    transaction: RequestTransaction, employee: Employee, registration: DeviceRegistration
) -> None:
    """Bind a push token to the caller's session, taking it from any earlier owner."""
    await devices.register_device(transaction, employee, registration)
