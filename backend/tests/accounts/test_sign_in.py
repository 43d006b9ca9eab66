import asyncio
from base64 import b64encode

import jwt
import pytest
from fastapi.responses import HTMLResponse, JSONResponse

from tests.accounts.fake_provider import GRANT, generate_private_key
from tests.support.callers import Caller
from tests.support.polling import wait_until


async def test_sign_in_returns_a_token_for_the_user(post_grant, app):
    session = (await post_grant()).json()

    response = await Caller(app, token=session["accessToken"]).get("/me")

    assert response.json() == session["user"]


async def test_exchange_sends_the_pkce_verifier(post_grant, provider):
    await post_grant()

    assert provider.token_requests[0]["form"] == {
        "grant_type": "authorization_code",
        "client_id": "safety-alert",
        "code": GRANT["code"],
        "code_verifier": GRANT["codeVerifier"],
        "redirect_uri": GRANT["redirectUri"],
    }


@pytest.mark.parametrize("environment_overrides", [{"OIDC_CLIENT_SECRET": "secret"}])
async def test_exchange_sends_the_client_secret(post_grant, provider):
    await post_grant()

    credentials = b64encode(b"safety-alert:secret").decode()
    assert provider.token_requests[0]["headers"]["Authorization"] == f"Basic {credentials}"


async def test_concurrent_first_sign_ins_create_one_user(post_grant):
    responses = await asyncio.gather(*(post_grant() for _ in range(4)))

    assert len({response.json()["user"]["id"] for response in responses}) == 1


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://other.example.com"},
        {"aud": "other-client"},
        {"aud": ["safety-alert", "other-client"], "azp": "other-client"},
        {"exp": 1},
        {"exp": None},
        {"nonce": "other-nonce"},
        {"nonce": None},
        {"sub": None},
    ],
    ids=str,
)
async def test_id_token_with_an_invalid_claim_is_refused(post_grant, provider, claims):
    provider.claim_overrides = claims

    response = await post_grant()

    assert (response.status_code, response.json()["code"]) == (401, "sso_failed")


async def test_id_token_signed_with_an_unpublished_key_is_refused(post_grant, provider):
    provider.signing_key = generate_private_key()

    assert (await post_grant()).status_code == 401


async def test_unsigned_id_token_is_refused(post_grant, provider):
    provider.token_response = {"id_token": jwt.encode(provider.build_claims(), None, "none")}

    assert (await post_grant()).status_code == 401


async def test_sign_in_works_after_a_key_rotation(post_grant, provider):
    await post_grant()

    provider.rotate_key()

    assert (await post_grant()).status_code == 200


async def test_code_that_the_provider_rejects_is_refused(post_grant, provider):
    provider.token_response = JSONResponse({"error": "invalid_grant"}, 400)

    assert (await post_grant()).status_code == 401


@pytest.mark.parametrize(
    "token_response",
    [
        HTMLResponse("Bad gateway", 502),
        HTMLResponse("Down for maintenance", 200),
        JSONResponse({"error": "temporarily_unavailable"}, 400),
        JSONResponse({"error": "invalid_client"}, 401),
    ],
)
async def test_provider_fault_is_a_503(post_grant, provider, token_response):
    provider.token_response = token_response

    assert (await post_grant()).status_code == 503


async def test_unreachable_provider_is_a_503(anonymous_caller):
    response = await anonymous_caller.post("/auth/sso", json=GRANT)

    assert (response.status_code, response.json()["code"]) == (503, "identity_provider_unavailable")


async def test_slow_provider_holds_no_database_connection(post_grant, provider, runtime):
    await post_grant()
    provider.responses_enabled.clear()

    request = asyncio.create_task(post_grant())
    await wait_until(lambda: len(provider.token_requests) == 2)
    connection_count = runtime.engine.pool.checkedout()
    provider.responses_enabled.set()
    await request

    assert connection_count == 0


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("code", "\x00"),
        ("codeVerifier", "short"),
        ("nonce", ""),
        ("redirectUri", "https://other.example.com/callback"),
    ],
)
async def test_invalid_grant_names_the_field(post_grant, field, value):
    response = await post_grant(**{field: value})

    assert response.status_code == 422
    assert response.json()["message"].startswith(f"{field}:")
