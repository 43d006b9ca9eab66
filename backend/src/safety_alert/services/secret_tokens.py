import hashlib
import secrets

TOKEN_BYTE_COUNT = 24


def generate_token() -> str:
    """Return 32 URL-safe characters with 192 bits of entropy."""
    return secrets.token_urlsafe(TOKEN_BYTE_COUNT)


def hash_token(token: str) -> str:
    """Tokens are random, so an unsalted fast hash cannot be reversed."""
    return hashlib.sha256(token.encode()).hexdigest()
