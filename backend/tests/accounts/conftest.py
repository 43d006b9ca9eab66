import pytest

from tests.accounts.fake_provider import GRANT, FakeProvider
from tests.support.application import serve_asgi_app


@pytest.fixture
async def provider():
    provider = FakeProvider()
    async with serve_asgi_app(provider.app) as url:
        provider.issuer = url + provider.path
        yield provider
        provider.responses_enabled.set()


@pytest.fixture
def sso_settings(settings, provider):
    """The settings of `app`, with `provider` as the issuer."""
    settings.oidc_issuer = provider.issuer
    return settings


@pytest.fixture
def post_grant(anonymous_caller, sso_settings):
    return lambda **overrides: anonymous_caller.post("/auth/sso", json={**GRANT, **overrides})


@pytest.fixture
def post_refresh(anonymous_caller):
    return lambda token: anonymous_caller.post("/auth/refresh", json={"refreshToken": token})


@pytest.fixture
def post_sign_out(anonymous_caller):
    return lambda token: anonymous_caller.post("/auth/sign-out", json={"refreshToken": token})


@pytest.fixture
def register_device():
    async def register_device(caller, token="push-token"):
        response = await caller.put("/me/devices", json={"token": token, "platform": "ios"})
        response.raise_for_status()

    return register_device
