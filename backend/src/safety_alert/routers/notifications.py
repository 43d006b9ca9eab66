from uuid import UUID

from fastapi import APIRouter, Request, Response

from safety_alert.routers.dependencies import CurrentRuntime, Employee, RequestTransaction
from safety_alert.routers.etags import (
    NOT_MODIFIED_RESPONSES,
    build_conditional_response,
    get_cached_payload,
)
from safety_alert.schemas.check_ins import CheckIn, CheckInList, CheckInRequest
from safety_alert.schemas.notifications import Notification, NotificationList
from safety_alert.services import check_ins, notifications
from safety_alert.services.notification_feed import get_feed_revision, load_feed

router = APIRouter(tags=["alerts"])


@router.get("/notifications", response_model=NotificationList, responses=NOT_MODIFIED_RESPONSES)
async def list_notifications(
    request: Request, runtime: CurrentRuntime, _employee: Employee
) -> Response:
    """Return the latest 500 alerts, newest first. The list is the same for every user."""
    # Read before the rows, so that a cached body is never older than its revision.
    revision = await get_feed_revision(runtime)
    payload = await get_cached_payload(runtime, load_feed, revision)
    return build_conditional_response(request, payload)


@router.put("/notifications/{notification_id}/check-in")
async def record_own_check_in(
    runtime: CurrentRuntime, employee: Employee, notification_id: UUID, answer: CheckInRequest
) -> CheckIn:
    """Record or change the caller's answer, and return the answer that now applies."""
    return await check_ins.record_own_check_in(runtime, employee, notification_id, answer)


@router.get("/notifications/{notification_id}")
async def get_notification(
    transaction: RequestTransaction, _employee: Employee, notification_id: UUID
) -> Notification:
    row = await notifications.get_notification(transaction, notification_id)
    return Notification.model_validate(row)


@router.get("/me/check-ins")
async def list_own_check_ins(transaction: RequestTransaction, employee: Employee) -> CheckInList:
    """Return the caller's latest 500 answers, newest first, one per alert."""
    return await check_ins.list_own_check_ins(transaction, employee)
