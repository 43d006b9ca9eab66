from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from safety_alert.routers.dependencies import Dispatcher, RequestTransaction
from safety_alert.schemas.base import PageQuery
from safety_alert.schemas.panics import ConsolePanicEvent, ConsolePanicPage, OpenFilterQuery
from safety_alert.schemas.pings import LocationPingPage
from safety_alert.services import panic_dispatch

router = APIRouter(prefix="/console/panics", tags=["console panics"])


@router.get("")
async def list_console_panics(
    transaction: RequestTransaction,
    dispatcher: Dispatcher,
    query: Annotated[OpenFilterQuery, Query()],
) -> ConsolePanicPage:
    """Return panics, most recently received first."""
    return await panic_dispatch.list_panics(transaction, dispatcher, query)


@router.get("/{id}")
async def get_console_panic(
    transaction: RequestTransaction, dispatcher: Dispatcher, id: UUID
) -> ConsolePanicEvent:
    return await panic_dispatch.get_panic(transaction, dispatcher, id)


@router.get("/{id}/pings")
async def list_panic_pings(
    transaction: RequestTransaction,
    dispatcher: Dispatcher,
    id: UUID,
    query: Annotated[PageQuery, Query()],
) -> LocationPingPage:
    """Return the panic's pings, newest first."""
    return await panic_dispatch.list_pings(transaction, dispatcher, id, query)


@router.post("/{id}/acknowledge")
async def acknowledge_panic(
    transaction: RequestTransaction, dispatcher: Dispatcher, id: UUID
) -> ConsolePanicEvent:
    """Tell the user that dispatch has seen the panic, and stop its escalation."""
    return await panic_dispatch.acknowledge_panic(transaction, dispatcher, id)


@router.post("/{id}/resolve")
async def resolve_console_panic(
    transaction: RequestTransaction, dispatcher: Dispatcher, id: UUID
) -> ConsolePanicEvent:
    return await panic_dispatch.resolve_panic(transaction, dispatcher, id)
