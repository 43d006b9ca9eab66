from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.cap import CapMessageRow
from safety_alert.models.notifications import NotificationRow


async def is_message_stored(session: AsyncSession, message: CapMessageRow) -> bool:
    return await session.get(CapMessageRow, (message.key, message.sent_at)) is not None


async def list_referenced_notifications(
    session: AsyncSession, message: CapMessageRow
) -> Sequence[NotificationRow]:
    """Return them newest first. An exercise refers only to drills, an actual message to none."""
    notification_ids = (
        select(CapMessageRow.notification_id)
        .where(
            CapMessageRow.key.in_(message.reference_keys),
            CapMessageRow.is_exercise == message.is_exercise,
            CapMessageRow.notification_id.is_not(None),
        )
        .ext(distinct_on(CapMessageRow.key))
        .order_by(CapMessageRow.key, CapMessageRow.sent_at.desc())
    )
    statement = (
        select(NotificationRow)
        .where(NotificationRow.id.in_(notification_ids))
        .order_by(NotificationRow.sent_at.desc())
    )
    return (await session.scalars(statement)).all()


async def is_message_superseded(
    session: AsyncSession, message: CapMessageRow, notification_ids: Sequence[UUID]
) -> bool:
    """Return whether a later message refers to `message` or changed one of its notifications."""
    refers_to_message = (
        CapMessageRow.reference_keys.contains([message.key])
        & (CapMessageRow.publisher_id == message.publisher_id)
        & (CapMessageRow.is_exercise == message.is_exercise)
        & (CapMessageRow.sent_at >= message.sent_at)
    )
    changed_notification = CapMessageRow.notification_id.in_(notification_ids) & (
        CapMessageRow.sent_at > message.sent_at
    )
    statement = select(exists().where(refers_to_message | changed_notification))
    return bool(await session.scalar(statement))
