from typing import Annotated

from fastapi import APIRouter, Query

from safety_alert.routers.dependencies import Dispatcher, RequestTransaction
from safety_alert.schemas.panics import OpenFilterQuery
from safety_alert.schemas.timers import ConsoleTimerPage
from safety_alert.services import timers

router = APIRouter(prefix="/console/safety-timers", tags=["console safety timers"])


@router.get("")
async def list_console_safety_timers(
    transaction: RequestTransaction,
    _dispatcher: Dispatcher,
    query: Annotated[OpenFilterQuery, Query()],
) -> ConsoleTimerPage:
    """Return timers, most recently started first."""
    return await timers.list_console_timers(transaction, query)
