from typing import Annotated, Self

from pydantic import BaseModel, BeforeValidator, Field, SecretStr, model_validator
from pydantic_settings import NoDecode

from safety_alert.validation import SecureUrl

GOOGLE_ISSUER = "https://accounts.google.com"


def _split_commas(value: str | list[str]) -> list[str]:
    parts = value.split(",") if isinstance(value, str) else value
    return [part.strip() for part in parts if part.strip()]


CommaSeparatedList = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]


class OidcSettings(BaseModel):
    oidc_issuer: SecureUrl
    oidc_client_id: str
    oidc_client_secret: SecretStr | None = None
    oidc_redirect_uris: CommaSeparatedList = Field(min_length=1)
    oidc_extra_scopes: CommaSeparatedList = []
    # NAME=VALUE, such as hd=example.com.
    oidc_required_claim: str | None = Field(default=None, pattern=r"^[^=\s]+=\S.*$")
    oidc_group_claim: str = "groups"
    oidc_dispatcher_groups: CommaSeparatedList = []
    oidc_administrator_groups: CommaSeparatedList = []

    @model_validator(mode="after")
    def require_claim_for_google(self) -> Self:
        if self.oidc_issuer == GOOGLE_ISSUER and self.oidc_required_claim is None:
            raise ValueError(
                "OIDC_REQUIRED_CLAIM must be hd=<domain>, or any Google account could sign in"
            )
        return self
