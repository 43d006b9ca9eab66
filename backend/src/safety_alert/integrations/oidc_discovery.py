"""Fetches and caches the identity provider's discovery document."""

import asyncio
import logging
import time
from functools import cache

import httpx
from pydantic import BaseModel

from safety_alert.errors import UnavailableError
from safety_alert.validation import SecureUrl

logger = logging.getLogger(__name__)

# GET /site waits for discovery, and its response holds the security phone number.
DISCOVERY_TIMEOUT_SECONDS = 2
CACHE_LIFETIME_SECONDS = 3600
RETRY_DELAY_SECONDS = 5

# Loading the certificate bundle blocks the event loop, so it happens once.
_get_ssl_context = cache(httpx.create_ssl_context)


class ProviderUnavailableError(UnavailableError):
    code = "identity_provider_unavailable"


class ProviderMetadata(BaseModel):
    issuer: str
    authorization_endpoint: SecureUrl
    token_endpoint: SecureUrl
    jwks_uri: SecureUrl


def create_provider_client() -> httpx.AsyncClient:
    return httpx.AsyncClient(verify=_get_ssl_context(), headers={"Accept": "application/json"})


async def fetch_provider_metadata(issuer: str) -> ProviderMetadata:
    """Bypasses the cache. The message of ProviderUnavailableError names the cause."""
    url = f"{issuer.rstrip('/')}/.well-known/openid-configuration"
    try:
        async with create_provider_client() as client, asyncio.timeout(DISCOVERY_TIMEOUT_SECONDS):
            response = await client.get(url)
        metadata = ProviderMetadata.model_validate_json(response.raise_for_status().content)
    except (httpx.HTTPError, TimeoutError, ValueError) as error:
        raise ProviderUnavailableError(f"GET {url} failed: {error!r}") from None
    if metadata.issuer != issuer:
        raise ProviderUnavailableError(f"OIDC_ISSUER must equal {metadata.issuer}, not {issuer}")
    return metadata


class _MetadataCache:
    """Concurrent callers share one request. A failed refresh keeps the previous document."""

    def __init__(self, issuer: str) -> None:
        self._issuer = issuer
        self._lock = asyncio.Lock()
        self._metadata: ProviderMetadata | None = None
        self._expires_at = 0.0

    async def get_metadata(self) -> ProviderMetadata | None:
        async with self._lock:
            if time.monotonic() >= self._expires_at:
                try:
                    self._metadata = await fetch_provider_metadata(self._issuer)
                    self._expires_at = time.monotonic() + CACHE_LIFETIME_SECONDS
                except ProviderUnavailableError as error:
                    logger.warning("identity provider discovery: %s", error.message)
                    self._expires_at = time.monotonic() + RETRY_DELAY_SECONDS
            return self._metadata


_get_metadata_cache = cache(_MetadataCache)


async def get_provider_metadata(issuer: str) -> ProviderMetadata | None:
    """Return the cached document, or None until the provider has answered once."""
    return await _get_metadata_cache(issuer).get_metadata()
