from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.deliveries import WebhookEventType, WebhookRow


async def list_subscribed_webhook_ids(
    session: AsyncSession, event_type: WebhookEventType
) -> Sequence[UUID]:
    """The lock keeps a concurrent deletion from failing the caller's transaction on commit."""
    statement = (
        select(WebhookRow.id)
        .where(WebhookRow.event_types.contains([event_type.value]))
        .with_for_update(read=True, key_share=True)
    )
    return (await session.scalars(statement)).all()


async def list_webhooks(session: AsyncSession) -> Sequence[WebhookRow]:
    statement = select(WebhookRow).order_by(WebhookRow.created_at, WebhookRow.id)
    return (await session.scalars(statement)).all()


async def get_webhook(session: AsyncSession, webhook_id: UUID) -> WebhookRow:
    return await session.get_one(WebhookRow, webhook_id)


async def delete_webhook(session: AsyncSession, webhook_id: UUID) -> bool:
    """Return whether the webhook existed."""
    statement = delete(WebhookRow).where(WebhookRow.id == webhook_id).returning(WebhookRow.id)
    return await session.scalar(statement) is not None
