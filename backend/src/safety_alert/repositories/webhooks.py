from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.deliveries import WebhookEventType, WebhookRow


async def list_subscribed_webhook_ids(
    session: AsyncSession, event_type: WebhookEventType
) -> Sequence[UUID]:
    statement = select(WebhookRow.id).where(WebhookRow.event_types.contains([event_type.value]))
    return (await session.scalars(statement)).all()
