from typing import Annotated

from pydantic import AfterValidator, AnyUrl, BaseModel, Field, NameEmail


def _require_scheme(*schemes: str) -> AfterValidator:
    def validate_url(value: str) -> str:
        url = AnyUrl(value)
        if url.scheme not in schemes or not url.host:
            raise ValueError(f"must have a host and one of the schemes {', '.join(schemes)}")
        return value

    return AfterValidator(validate_url)


BrokerUrl = Annotated[str, _require_scheme("redis", "rediss", "sqla+postgresql+psycopg")]
SmtpUrl = Annotated[str, _require_scheme("smtp", "smtps", "smtp+insecure")]
GatewayUrl = Annotated[str, _require_scheme("http", "https")]


class DeliverySettings(BaseModel):
    celery_broker_url: BrokerUrl | None = Field(default=None, repr=False)
    smtp_url: SmtpUrl | None = Field(default=None, repr=False)
    mail_from: NameEmail | None = None
    push_gateway_url: GatewayUrl | None = Field(default=None, repr=False)
    push_ios_topic: str = "com.corporatesafetyalert.app"
    push_ios_critical_alerts: bool = False
