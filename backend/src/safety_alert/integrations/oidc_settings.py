from typing import Annotated

from pydantic import BaseModel, BeforeValidator, Field, SecretStr
from pydantic_settings import NoDecode

from safety_alert.validation import SecureUrl


def _split_commas(value: str | list[str]) -> list[str]:
    parts = value.split(",") if isinstance(value, str) else value
    return [part.strip() for part in parts if part.strip()]


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]


class OidcSettings(BaseModel):
    oidc_issuer: SecureUrl
    oidc_client_id: str
    oidc_client_secret: SecretStr | None = None
    oidc_redirect_uris: CommaSeparatedList = Field(min_length=1)
