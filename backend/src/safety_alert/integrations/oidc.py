"""Exchanges an authorization code for the verified claims of an ID token."""

import asyncio
import logging
from http import HTTPStatus
from typing import Any

import httpx
import jwt
from authlib.oauth2 import ClientAuth
from authlib.oauth2.rfc6749.parameters import prepare_token_request
from pydantic import BaseModel, ConfigDict

from safety_alert.errors import UnauthenticatedError
from safety_alert.integrations.oidc_discovery import (
    ProviderUnavailableError,
    create_provider_client,
    get_provider_metadata,
)
from safety_alert.integrations.oidc_settings import OidcSettings
from safety_alert.schemas.accounts import SsoRequest

logger = logging.getLogger(__name__)

# With discovery, this stays under the app's request timeout of 10 s.
EXCHANGE_TIMEOUT_SECONDS = 7
CLOCK_SKEW_SECONDS = 60
SIGNATURE_ALGORITHMS = ["RS256", "RS384", "RS512", "PS256", "ES256", "ES384", "ES512", "EdDSA"]


class GrantRefusedError(UnauthenticatedError):
    code = "sso_failed"


class _TokenResponse(BaseModel):
    # Validation errors are logged, and the input holds tokens.
    model_config = ConfigDict(hide_input_in_errors=True)

    id_token: str | None = None
    error: str | None = None


async def exchange_code(settings: OidcSettings, grant: SsoRequest) -> dict[str, Any]:
    metadata = await get_provider_metadata(settings.oidc_issuer)
    if metadata is None:
        raise ProviderUnavailableError("identity provider is unreachable")
    try:
        async with create_provider_client() as client, asyncio.timeout(EXCHANGE_TIMEOUT_SECONDS):
            # Sign-ins are rare, so the keys are not cached and a rotation applies at once.
            key_response = await client.get(metadata.jwks_uri)
            key_set = jwt.PyJWKSet.from_json(key_response.raise_for_status().text)
            id_token = await _request_id_token(client, settings, metadata.token_endpoint, grant)
    except (httpx.HTTPError, TimeoutError, ValueError, jwt.PyJWKSetError) as error:
        logger.warning("code exchange failed: %r", error)
        raise ProviderUnavailableError("identity provider did not complete the exchange") from None
    return _verify_id_token(settings, id_token, key_set, grant.nonce)


async def _request_id_token(
    client: httpx.AsyncClient, settings: OidcSettings, token_endpoint: str, grant: SsoRequest
) -> str:
    form = prepare_token_request(
        "authorization_code",
        code=grant.code,
        code_verifier=grant.code_verifier,
        redirect_uri=grant.redirect_uri,
    )
    url, headers, body = _build_client_auth(settings).prepare(
        "POST", token_endpoint, {"Content-Type": "application/x-www-form-urlencoded"}, form
    )
    response = await client.post(url, headers=headers, content=body)
    tokens = _TokenResponse.model_validate_json(response.content)
    if response.status_code == HTTPStatus.BAD_REQUEST and tokens.error == "invalid_grant":
        raise GrantRefusedError("code: is expired, already used or does not match codeVerifier")
    if tokens.id_token is None:
        raise ValueError(f"no id_token: status {response.status_code}, error {tokens.error}")
    return tokens.id_token


def _build_client_auth(settings: OidcSettings) -> ClientAuth:
    if settings.oidc_client_secret is None:
        return ClientAuth(settings.oidc_client_id, None, "none")
    secret = settings.oidc_client_secret.get_secret_value()
    return ClientAuth(settings.oidc_client_id, secret, "client_secret_basic")


def _verify_id_token(
    settings: OidcSettings, id_token: str, key_set: jwt.PyJWKSet, nonce: str
) -> dict[str, Any]:
    try:
        key_id = jwt.get_unverified_header(id_token).get("kid")
        claims: dict[str, Any] = jwt.decode(
            id_token,
            # OpenID Connect lets a provider with a single key omit `kid`.
            key_set.keys[0] if key_id is None else key_set[key_id],
            SIGNATURE_ALGORITHMS,
            issuer=settings.oidc_issuer,
            audience=settings.oidc_client_id,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["sub", "exp", "iat", "nonce"]},
        )
    except (jwt.PyJWTError, KeyError) as error:
        raise GrantRefusedError(f"ID token is invalid: {error}") from None
    if claims["nonce"] != nonce:
        raise GrantRefusedError("nonce: does not match the ID token")
    if claims.get("azp", settings.oidc_client_id) != settings.oidc_client_id:
        raise GrantRefusedError("ID token is invalid: azp names another client")
    return claims
