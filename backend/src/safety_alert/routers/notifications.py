from functools import lru_cache
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request, Response

from safety_alert.routers.dependencies import CurrentRuntime, Employee, RequestTransaction
from safety_alert.routers.etags import NOT_MODIFIED_RESPONSES
from safety_alert.runtime import Runtime
from safety_alert.schemas.check_ins import CheckIn, CheckInList, CheckInRequest
from safety_alert.schemas.notifications import Notification, NotificationList
from safety_alert.services import check_ins, notifications
from safety_alert.services.notification_feed import FeedCache, get_feed_revision

router = APIRouter(tags=["alerts"])


@router.get("/notifications", response_model=NotificationList, responses=NOT_MODIFIED_RESPONSES)
async def list_notifications(
    request: Request, runtime: CurrentRuntime, transaction: RequestTransaction, _employee: Employee
) -> Response:
    """Return the latest 500 alerts, newest first. The list is the same for every user."""
    revision = await get_feed_revision(transaction)
    if revision.hex in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=_build_feed_headers(revision))
    feed = await _get_feed_cache(runtime).get_feed(transaction, revision)
    body, headers = feed.body, _build_feed_headers(feed.revision)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        body = feed.gzip_body
        headers["Content-Encoding"] = "gzip"
    return Response(body, headers=headers, media_type="application/json")


@router.put("/notifications/{notification_id}/check-in")
async def record_own_check_in(
    transaction: RequestTransaction,
    employee: Employee,
    notification_id: UUID,
    answer: CheckInRequest,
) -> CheckIn:
    """Record or change the caller's answer, and return the answer that now applies."""
    return await check_ins.record_own_check_in(transaction, employee, notification_id, answer)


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


@lru_cache(maxsize=1)
def _get_feed_cache(_runtime: Runtime) -> FeedCache:
    """Keyed by the runtime, because the cache's lock belongs to that runtime's event loop."""
    return FeedCache()


def _build_feed_headers(revision: UUID) -> dict[str, str]:
    # The ETag is weak because both encodings share it.
    return {
        "ETag": f'W/"{revision.hex}"',
        "Cache-Control": "private, no-cache",
        "Vary": "Accept-Encoding",
    }
