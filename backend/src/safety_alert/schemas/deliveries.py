from datetime import datetime
from uuid import UUID

from safety_alert.models.deliveries import DeliveryChannel, DeliveryState
from safety_alert.schemas.base import ApiModel, ItemPage, PageQuery


class Delivery(ApiModel):
    """One webhook request, or one batch of mail or push. Its content is never returned."""

    id: UUID
    """For a webhook, the value of the `webhook-id` header."""
    channel: DeliveryChannel
    kind: str
    """A webhook's event type, a push's `data.kind`, or a mail's `onCall`, `broadcast` or `bulk`."""
    webhook_id: UUID | None
    state: DeliveryState
    attempt_count: int
    last_error: str | None
    created_at: datetime
    expires_at: datetime
    """A delivery that is still pending at this time fails."""


class DeliveryPage(ItemPage[Delivery]):
    pass


class DeliveryQuery(PageQuery):
    state: DeliveryState | None = None
