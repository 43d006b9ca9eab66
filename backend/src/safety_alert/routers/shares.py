from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from safety_alert.routers.dependencies import Employee, RequestTransaction
from safety_alert.schemas.shares import LocationShare, LocationShareList, ShareCreateRequest
from safety_alert.services import shares

router = APIRouter(prefix="/shares", tags=["shares"])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_share(
    transaction: RequestTransaction, employee: Employee, request: ShareCreateRequest
) -> LocationShare:
    """Create a link. The app sends its `url` to the recipient."""
    return await shares.create_share(transaction, employee.id, request)


@router.get("")
async def list_shares(transaction: RequestTransaction, employee: Employee) -> LocationShareList:
    """Return the caller's active shares, newest first."""
    return await shares.list_shares(transaction, employee.id)


@router.post("/{id}/revoke")
async def revoke_share(
    transaction: RequestTransaction, employee: Employee, id: UUID
) -> LocationShare:
    return await shares.revoke_share(transaction, employee.id, id)
