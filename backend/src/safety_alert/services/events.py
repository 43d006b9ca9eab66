"""Tells every server process that a record changed."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel

from safety_alert.runtime import Transaction


class RecordEvent(BaseModel):
    """Carries ids only: a notification is limited to 8,000 bytes, so receivers load the record."""

    topic: str
    record_id: UUID
    # The employee whose record it is. A process without that user's socket can skip the load.
    user_id: UUID | None = None


def publish_event(
    transaction: Transaction, topic: StrEnum, record_id: UUID, user_id: UUID | None = None
) -> None:
    event = RecordEvent(topic=topic.value, record_id=record_id, user_id=user_id)
    transaction.deferred_writes.add_notification(event.model_dump_json())
