from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from safety_alert.models.walks import WalkState
from safety_alert.routers.dependencies import Employee, RequestTransaction
from safety_alert.schemas.walks import FriendWalk, WalkCreateRequest, WalkStartRequest
from safety_alert.services import walks

router = APIRouter(prefix="/walks", tags=["walks"])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_walk(
    transaction: RequestTransaction, employee: Employee, request: WalkCreateRequest
) -> FriendWalk:
    """Create an invitation. The app sends its `url` to the friend."""
    return await walks.create_walk(transaction, employee.id, request)


@router.get("/current")
async def get_current_walk(
    transaction: RequestTransaction, employee: Employee
) -> FriendWalk | None:
    """Return the caller's open walk, or null."""
    return await walks.find_current_walk(transaction, employee.id)


@router.get("/{id}")
async def get_walk(transaction: RequestTransaction, employee: Employee, id: UUID) -> FriendWalk:
    return await walks.get_walk(transaction, employee.id, id)


@router.post("/{id}/start")
async def start_walk(
    transaction: RequestTransaction, employee: Employee, id: UUID, request: WalkStartRequest
) -> FriendWalk:
    return await walks.start_walk(transaction, employee.id, id, request)


@router.post("/{id}/arrive")
async def mark_walk_arrived(
    transaction: RequestTransaction, employee: Employee, id: UUID
) -> FriendWalk:
    return await walks.finish_walk(transaction, employee.id, id, WalkState.ARRIVED)


@router.post("/{id}/end")
async def end_walk(transaction: RequestTransaction, employee: Employee, id: UUID) -> FriendWalk:
    """End an open walk in any state. An open panic stays open."""
    return await walks.finish_walk(transaction, employee.id, id, WalkState.ENDED)
