from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from safety_alert.routers.dependencies import AlertPublisher, Dispatcher, RequestTransaction
from safety_alert.schemas.base import PageQuery
from safety_alert.schemas.notifications import (
    Notification,
    NotificationEndRequest,
    NotificationPage,
    NotificationRequest,
    NotificationUpdateRequest,
)
from safety_alert.services import notifications

router = APIRouter(prefix="/console/notifications", tags=["console alerts"])


@router.post("", status_code=HTTPStatus.CREATED)
async def publish_notification(
    transaction: RequestTransaction, publisher: AlertPublisher, draft: NotificationRequest
) -> Notification:
    """Send an alert to every employee."""
    return await notifications.publish_notification(transaction, publisher, draft)


@router.get("")
async def list_console_notifications(
    transaction: RequestTransaction, _dispatcher: Dispatcher, query: Annotated[PageQuery, Query()]
) -> NotificationPage:
    return await notifications.list_notifications(transaction, query)


@router.get("/{notification_id}")
async def get_console_notification(
    transaction: RequestTransaction, _dispatcher: Dispatcher, notification_id: UUID
) -> Notification:
    row = await notifications.get_notification(transaction, notification_id)
    return Notification.model_validate(row)


@router.post("/{notification_id}/updates", status_code=HTTPStatus.CREATED)
async def update_notification(
    transaction: RequestTransaction,
    publisher: AlertPublisher,
    notification_id: UUID,
    draft: NotificationUpdateRequest,
) -> Notification:
    """Attach an update to an active alert. An alertSource may update only its own."""
    return await notifications.update_notification(transaction, publisher, notification_id, draft)


@router.post("/{notification_id}/end")
async def end_notification(
    transaction: RequestTransaction,
    publisher: AlertPublisher,
    notification_id: UUID,
    request: NotificationEndRequest | None = None,
) -> Notification:
    """Give the all-clear. An alertSource may end only its own alerts."""
    message = request.all_clear_message if request else None
    return await notifications.end_notification(transaction, publisher, notification_id, message)
