from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from safety_alert.routers.dependencies import (
    CurrentRuntime,
    RequestTransaction,
    UnthrottledEmployee,
)
from safety_alert.schemas.panics import (
    PanicCreateRequest,
    PanicDetailsRequest,
    PanicEvent,
    PanicResolveRequest,
)
from safety_alert.services import panics

router = APIRouter(prefix="/panics", tags=["panics"])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_panic(
    transaction: RequestTransaction, employee: UnthrottledEmployee, request: PanicCreateRequest
) -> PanicEvent:
    """Raise a panic. If one is open, the press joins it, and the response has that panic's id."""
    return await panics.create_panic(transaction, employee, request)


@router.get("/current")
async def get_current_panic(
    runtime: CurrentRuntime, employee: UnthrottledEmployee
) -> PanicEvent | None:
    """Return the caller's open panic, or null."""
    return await runtime.read_in_batch(panics.find_current_panics, employee.id)


@router.get("/{id}")
async def get_panic(
    transaction: RequestTransaction, employee: UnthrottledEmployee, id: UUID
) -> PanicEvent:
    return await panics.get_panic(transaction, employee.id, id)


@router.post("/{id}/resolve")
async def resolve_panic(
    transaction: RequestTransaction,
    employee: UnthrottledEmployee,
    id: UUID,
    request: PanicResolveRequest | None = None,
) -> PanicEvent:
    """End the panic. It stays open if it has another trigger after `endedAt`."""
    return await panics.resolve_panic(transaction, employee, id, request or PanicResolveRequest())


@router.put("/{id}/details")
async def update_panic_details(
    transaction: RequestTransaction,
    employee: UnthrottledEmployee,
    id: UUID,
    request: PanicDetailsRequest,
) -> PanicEvent:
    """Replace the details of an open panic."""
    return await panics.update_details(transaction, employee.id, id, request)
