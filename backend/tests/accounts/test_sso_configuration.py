import asyncio

import pytest

from safety_alert.config import Settings, load_settings
from safety_alert.errors import ConfigurationError
from safety_alert.integrations import oidc_discovery
from safety_alert.services.sso import get_sso_configuration

CALLBACK_URL = "https://safety.example.com/auth/callback"


async def test_configuration_comes_from_discovery(sso_settings, provider):
    assert (await get_sso_configuration(sso_settings)).model_dump() == {
        "issuer": provider.issuer,
        "authorizationEndpoint": f"{provider.issuer}/authorize",
        "clientId": "safety-alert",
        "scopes": ["openid", "profile", "email"],
        "redirectUri": None,
    }


@pytest.mark.parametrize("environment_overrides", [{"OIDC_REDIRECT_URIS": CALLBACK_URL}])
async def test_configuration_selects_a_listed_https_callback(sso_settings):
    assert (await get_sso_configuration(sso_settings)).redirect_uri == CALLBACK_URL


async def test_concurrent_callers_share_one_discovery_request(sso_settings, provider):
    await asyncio.gather(*(get_sso_configuration(sso_settings) for _ in range(20)))

    assert provider.discovery_count == 1


async def test_configuration_is_absent_while_the_provider_hangs(
    sso_settings, provider, monkeypatch
):
    monkeypatch.setattr(oidc_discovery, "DISCOVERY_TIMEOUT_SECONDS", 0.05)
    provider.responses_enabled.clear()

    assert await get_sso_configuration(sso_settings) is None


async def test_discovery_document_of_another_issuer_is_ignored(sso_settings, provider):
    provider.metadata_overrides = {"issuer": "https://other.example.com"}

    assert await get_sso_configuration(sso_settings) is None


async def test_failed_discovery_is_retried(sso_settings, provider, monkeypatch):
    monkeypatch.setattr(oidc_discovery, "RETRY_DELAY_SECONDS", 0)
    provider.metadata_overrides = {"jwks_uri": None}
    await get_sso_configuration(sso_settings)

    provider.metadata_overrides = {}

    assert await get_sso_configuration(sso_settings) is not None


@pytest.mark.parametrize("environment_overrides", [{"OIDC_ISSUER": "https://accounts.google.com"}])
def test_google_issuer_needs_a_required_claim(environment):
    with pytest.raises(ConfigurationError, match="OIDC_REQUIRED_CLAIM"):
        load_settings(Settings)


@pytest.mark.parametrize(
    ("query", "expected_query"),
    [
        ("code=4%2F0A&state=s", "code=4%2F0A&state=s"),
        ("state=s&error=access_denied", "state=s&error=access_denied"),
        ("code=c&redirect_uri=https://other.example.com", "code=c"),
    ],
)
async def test_callback_forwards_only_to_the_app(anonymous_caller, query, expected_query):
    response = await anonymous_caller.get(f"/auth/callback?{query}")

    expected_location = f"com.corporatesafetyalert.app://auth/callback?{expected_query}"
    assert (response.status_code, response.headers["Location"]) == (302, expected_location)
