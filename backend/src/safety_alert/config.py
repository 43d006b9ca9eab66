"""Settings, read from environment variables with the upper-case field names."""

from pathlib import Path
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    Field,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from safety_alert.errors import ConfigurationError
from safety_alert.integrations.delivery_settings import DeliverySettings
from safety_alert.integrations.oidc_settings import CommaSeparatedList, OidcSettings
from safety_alert.validation import SecureUrl, describe_validation_errors

MIN_SECRET_BYTE_COUNT = 32


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=2)

    @field_validator("database_url")
    @classmethod
    def require_postgresql(cls, value: str) -> str:
        if not value.startswith(("postgresql://", "postgres://")):
            raise ValueError("must be a postgresql:// address")
        return value


class Settings(DatabaseSettings, OidcSettings, DeliverySettings):
    public_base_url: Annotated[SecureUrl, AfterValidator(lambda url: url.rstrip("/"))]
    cors_origins: CommaSeparatedList = Field(default_factory=list)
    jwt_secret: SecretStr
    access_token_lifetime_seconds: int = Field(default=900, ge=1, le=3600)
    upload_directory: Path
    map_tile_url: SecureUrl | None = None
    map_tile_attribution: str = ""
    metrics_token: SecretStr | None = None

    @field_validator("jwt_secret", "metrics_token")
    @classmethod
    def require_long_secret(cls, value: SecretStr | None) -> SecretStr | None:
        if value is not None and len(value.get_secret_value().encode()) < MIN_SECRET_BYTE_COUNT:
            raise ValueError(f"must be at least {MIN_SECRET_BYTE_COUNT} bytes")
        return value


SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, naming each missing or unsafe variable."""
    try:
        return settings_class()
    except ValidationError as error:
        errors = [
            {**item, "loc": [str(part).upper() for part in item["loc"][:1]] or ["settings"]}
            for item in error.errors()
        ]
        raise ConfigurationError(describe_validation_errors(errors)) from None
