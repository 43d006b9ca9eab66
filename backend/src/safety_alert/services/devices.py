from safety_alert.repositories import devices
from safety_alert.runtime import Transaction
from safety_alert.schemas.accounts import DeviceRegistration
from safety_alert.services.principals import Principal


async def register_device(
    transaction: Transaction, employee: Principal, registration: DeviceRegistration
) -> None:
    assert employee.session_id is not None, "an employee is never an API key"
    await devices.upsert_device(
        transaction.session,
        registration.token,
        registration.platform,
        employee.id,
        employee.session_id,
    )
