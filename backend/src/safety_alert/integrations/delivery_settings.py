from pydantic import BaseModel, Field


class DeliverySettings(BaseModel):
    celery_broker_url: str | None = Field(default=None, repr=False)
    smtp_url: str | None = Field(default=None, repr=False)
    push_gateway_url: str | None = None
