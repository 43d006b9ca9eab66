from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from safety_alert.routers.dependencies import Administrator, RequestTransaction
from safety_alert.schemas.webhooks import CreatedWebhook, WebhookList, WebhookRequest
from safety_alert.services import webhooks

router = APIRouter(prefix="/console", tags=["console webhooks"])


@router.post("/webhooks", status_code=HTTPStatus.CREATED)
async def create_webhook(
    transaction: RequestTransaction, administrator: Administrator, request: WebhookRequest
) -> CreatedWebhook:
    return await webhooks.create_webhook(transaction, administrator, request)


@router.get("/webhooks")
async def list_webhooks(
    transaction: RequestTransaction, _administrator: Administrator
) -> WebhookList:
    return await webhooks.list_webhooks(transaction)


@router.delete("/webhooks/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_webhook(
    transaction: RequestTransaction, administrator: Administrator, id: UUID
) -> None:
    """Also deletes the webhook's deliveries, pending ones included."""
    await webhooks.delete_webhook(transaction, administrator, id)
