from typing import Annotated

from fastapi import APIRouter, Query

from safety_alert.routers.dependencies import Administrator, RequestTransaction
from safety_alert.schemas.accounts import AuditEventPage, AuditEventQuery
from safety_alert.services import audit

router = APIRouter(prefix="/console/audit-events", tags=["console: people"])


@router.get("")
async def list_audit_events(
    transaction: RequestTransaction,
    _administrator: Administrator,
    query: Annotated[AuditEventQuery, Query()],
) -> AuditEventPage:
    """The events that match every given filter, newest first."""
    return await audit.list_audit_events(transaction, query)
