import time
from functools import cache, lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from safety_alert.config import Settings
from safety_alert.errors import UnauthenticatedError

ALGORITHM = "HS256"
AUDIENCE = "safety-alert"
DECODED_TOKEN_CACHE_SIZE = 4096
INVALID_TOKEN_MESSAGE = "access token is invalid or expired"


def issue_access_token(settings: Settings, user_id: UUID, session_id: UUID) -> str:
    # PyJWT checks `exp` against the system clock, so the injected clock does not apply here.
    expires_at = int(time.time()) + settings.access_token_lifetime_seconds
    claims = {"sub": str(user_id), "sid": str(session_id), "aud": AUDIENCE, "exp": expires_at}
    return jwt.encode(claims, _load_signing_key(settings.jwt_secret), ALGORITHM)


def verify_access_token(settings: Settings, token: str) -> UUID:
    """Return the session id of a valid access token."""
    session_id, expires_at = _decode_access_token(settings.jwt_secret, token)
    if expires_at <= time.time():
        raise UnauthenticatedError(INVALID_TOKEN_MESSAGE)
    return session_id


# A phone sends one token many times. Revocation is unaffected: it is a database lookup.
@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def _decode_access_token(secret: SecretStr, token: str) -> tuple[UUID, int]:
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(secret),
            [ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthenticatedError(INVALID_TOKEN_MESSAGE) from None
    return UUID(claims["sid"]), claims["exp"]


@cache
def _load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)
