import time
from uuid import uuid4

import pytest
from pydantic import SecretStr

from safety_alert.errors import UnauthenticatedError
from safety_alert.services.access_tokens import issue_access_token, verify_access_token


@pytest.fixture
def cached_token(settings):
    token = issue_access_token(settings, uuid4(), uuid4())
    verify_access_token(settings, token)
    return token


def test_cached_token_expires(settings, cached_token, monkeypatch):
    expiry_time = time.time() + settings.access_token_lifetime_seconds
    monkeypatch.setattr(time, "time", lambda: expiry_time)

    with pytest.raises(UnauthenticatedError):
        verify_access_token(settings, cached_token)


def test_cached_token_is_refused_under_another_secret(settings, cached_token):
    other_settings = settings.model_copy(update={"jwt_secret": SecretStr("x" * 32)})

    with pytest.raises(UnauthenticatedError):
        verify_access_token(other_settings, cached_token)
