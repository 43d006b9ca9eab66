from safety_alert.errors import UnauthenticatedError
from safety_alert.repositories import devices
from safety_alert.repositories.sessions import lock_session
from safety_alert.runtime import Transaction
from safety_alert.schemas.accounts import DeviceRegistration
from safety_alert.services.principals import Principal


async def register_device(
    transaction: Transaction, employee: Principal, registration: DeviceRegistration
) -> None:
    """Replace the session's push token, so that a phone never receives a push twice."""
    assert employee.session_id is not None, "an employee is never an API key"
    if not await lock_session(transaction.session, employee.session_id):
        raise UnauthenticatedError("session has ended")
    await devices.delete_session_device(transaction.session, employee.session_id)
    await devices.upsert_device(
        transaction.session,
        registration.token,
        registration.platform,
        employee.id,
        employee.session_id,
    )
