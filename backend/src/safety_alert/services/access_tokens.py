import time
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from safety_alert.config import Settings
from safety_alert.errors import UnauthenticatedError

ALGORITHM = "HS256"
AUDIENCE = "safety-alert"


def issue_access_token(settings: Settings, user_id: UUID, session_id: UUID) -> str:
    # PyJWT checks `exp` against the system clock, so the injected clock does not apply here.
    expires_at = int(time.time()) + settings.access_token_lifetime_seconds
    claims = {"sub": str(user_id), "sid": str(session_id), "aud": AUDIENCE, "exp": expires_at}
    return jwt.encode(claims, _load_signing_key(settings.jwt_secret), ALGORITHM)


def verify_access_token(settings: Settings, token: str) -> UUID:
    """Return the session id of a valid access token."""
    try:
        claims = jwt.decode(
            token,
            _load_signing_key(settings.jwt_secret),
            [ALGORITHM],
            audience=AUDIENCE,
            options={"require": ["exp", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthenticatedError("access token is invalid or expired") from None
    return UUID(claims["sid"])


@cache
def _load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)
