from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from safety_alert.routers.dependencies import Administrator, RequestTransaction
from safety_alert.schemas.accounts import ConsoleUser, ConsoleUserPage, UserQuery
from safety_alert.services import users

router = APIRouter(prefix="/console/users", tags=["console: people"])


@router.get("")
async def list_users(
    transaction: RequestTransaction,
    _administrator: Administrator,
    query: Annotated[UserQuery, Query()],
) -> ConsoleUserPage:
    """Everyone who has signed in, newest first."""
    return await users.list_users(transaction, query)


@router.post("/{id}/deactivate")
async def deactivate_user(
    transaction: RequestTransaction, administrator: Administrator, id: UUID
) -> ConsoleUser:
    """End the user's sessions, sockets, push and shares, and refuse further sign-ins."""
    return await users.deactivate_user(transaction, administrator, id)


@router.post("/{id}/reactivate")
async def reactivate_user(
    transaction: RequestTransaction, administrator: Administrator, id: UUID
) -> ConsoleUser:
    """Let the user sign in again. Their earlier sessions stay ended."""
    return await users.reactivate_user(transaction, administrator, id)
