import secrets
from base64 import b64encode
from uuid import UUID, uuid4

from safety_alert.errors import ConflictError, NotFoundError
from safety_alert.models.deliveries import WebhookRow
from safety_alert.redaction import redact_text
from safety_alert.repositories import webhooks
from safety_alert.runtime import Transaction
from safety_alert.schemas.webhooks import CreatedWebhook, WebhookList, WebhookRequest
from safety_alert.services.audit import Actor, record_audit_event

MAX_WEBHOOK_COUNT = 20
SECRET_BYTE_COUNT = 32


async def create_webhook(
    transaction: Transaction, actor: Actor, request: WebhookRequest
) -> CreatedWebhook:
    if len(await webhooks.list_webhooks(transaction.session)) >= MAX_WEBHOOK_COUNT:
        raise ConflictError(f"at most {MAX_WEBHOOK_COUNT} webhooks can exist; delete one first")
    row = WebhookRow(
        id=uuid4(),
        url=request.url,
        event_types=[event_type.value for event_type in dict.fromkeys(request.event_types)],
        secret=f"whsec_{b64encode(secrets.token_bytes(SECRET_BYTE_COUNT)).decode()}",
        created_at=transaction.now,
    )
    transaction.session.add(row)
    details = {"url": redact_text(row.url), "eventTypes": row.event_types}
    record_audit_event(transaction, actor, "webhook.created", row.id, details)
    return CreatedWebhook.model_validate(row)


async def list_webhooks(transaction: Transaction) -> WebhookList:
    return WebhookList.model_validate({"items": await webhooks.list_webhooks(transaction.session)})


async def delete_webhook(transaction: Transaction, actor: Actor, webhook_id: UUID) -> None:
    if not await webhooks.delete_webhook(transaction.session, webhook_id):
        raise NotFoundError(f"webhook {webhook_id} does not exist")
    record_audit_event(transaction, actor, "webhook.deleted", webhook_id)
