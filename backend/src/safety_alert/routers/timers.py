from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from safety_alert.routers.dependencies import Employee, RequestTransaction
from safety_alert.schemas.timers import SafetyTimer, TimerCreateRequest, TimerExtendRequest
from safety_alert.services import timers

router = APIRouter(prefix="/safety-timers", tags=["safety timers"])


@router.post("", status_code=HTTPStatus.CREATED)
async def start_safety_timer(
    transaction: RequestTransaction, employee: Employee, request: TimerCreateRequest
) -> SafetyTimer:
    return await timers.start_timer(transaction, employee.id, request)


@router.get("/current")
async def get_current_safety_timer(
    transaction: RequestTransaction, employee: Employee
) -> SafetyTimer | None:
    """Return the caller's running timer, or null."""
    return await timers.find_current_timer(transaction, employee.id)


@router.get("/{id}")
async def get_safety_timer(
    transaction: RequestTransaction, employee: Employee, id: UUID
) -> SafetyTimer:
    return await timers.get_timer(transaction, employee.id, id)


@router.post("/{id}/extend")
async def extend_safety_timer(
    transaction: RequestTransaction, employee: Employee, id: UUID, request: TimerExtendRequest
) -> SafetyTimer:
    """Add time. From `expiresAt` on, the answer is 409 `timer_expired`."""
    return await timers.extend_timer(transaction, employee.id, id, request)


@router.post("/{id}/cancel")
async def cancel_safety_timer(
    transaction: RequestTransaction, employee: Employee, id: UUID
) -> SafetyTimer:
    """Stop the timer. From `expiresAt` on, the answer is 409 `timer_expired`."""
    return await timers.cancel_timer(transaction, employee.id, id)
