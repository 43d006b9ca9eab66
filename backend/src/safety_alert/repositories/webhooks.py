from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Insert, Table, any_, delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.json_rows import build_row_source
from safety_alert.models.deliveries import WebhookRow


def build_subscriber_insert(parameter_name: str, deliveries: Table) -> Insert:
    """Insert one copy of each delivery for each webhook that subscribes to its `kind`.

    The lock keeps a concurrent deletion of the webhook from failing the transaction.
    """
    template = build_row_source(parameter_name, deliveries.c)
    columns = dict(template.c.items()) | {
        "id": func.gen_random_uuid(),
        "webhook_id": WebhookRow.id.expression,
        "concurrency_key": func.concat(template.c.channel, ":", WebhookRow.id),
    }
    rows = (
        select(*columns.values())
        .join_from(template, WebhookRow, template.c.kind == any_(WebhookRow.event_types))
        .with_for_update(of=WebhookRow, read=True, key_share=True)
    )
    return insert(deliveries).from_select(list(columns), rows)


async def list_webhooks(session: AsyncSession) -> Sequence[WebhookRow]:
    statement = select(WebhookRow).order_by(WebhookRow.created_at, WebhookRow.id)
    return (await session.scalars(statement)).all()


async def get_webhook(session: AsyncSession, webhook_id: UUID) -> WebhookRow:
    return await session.get_one(WebhookRow, webhook_id)


async def delete_webhook(session: AsyncSession, webhook_id: UUID) -> bool:
    """Return whether the webhook existed."""
    statement = delete(WebhookRow).where(WebhookRow.id == webhook_id).returning(WebhookRow.id)
    return await session.scalar(statement) is not None
