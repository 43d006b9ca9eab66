from typing import Annotated

from fastapi import APIRouter, Query

from safety_alert.routers.dependencies import Dispatcher, RequestTransaction
from safety_alert.schemas.panics import OpenFilterQuery
from safety_alert.schemas.walks import ConsoleWalkPage
from safety_alert.services import walks

router = APIRouter(prefix="/console/walks", tags=["console walks"])


@router.get("")
async def list_console_walks(
    transaction: RequestTransaction,
    _dispatcher: Dispatcher,
    query: Annotated[OpenFilterQuery, Query()],
) -> ConsoleWalkPage:
    """Return walks, newest first. Dispatch sees a position only through a panic."""
    return await walks.list_console_walks(transaction, query)
