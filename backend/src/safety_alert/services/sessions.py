import hmac
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from safety_alert.config import Settings
from safety_alert.errors import UnauthenticatedError
from safety_alert.models.accounts import UserSessionRow
from safety_alert.rate_limits import RateLimit
from safety_alert.repositories import sessions
from safety_alert.repositories.users import lock_user
from safety_alert.runtime import Runtime, Transaction
from safety_alert.schemas.accounts import TokenPair
from safety_alert.services.access_changes import publish_access_change
from safety_alert.services.access_tokens import issue_access_token
from safety_alert.services.secret_tokens import generate_token, hash_token
from safety_alert.services.shares import revoke_user_shares

SESSION_LIFETIME = timedelta(days=90)
EXPIRY_BATCH_SIZE = 500
# Counted per session: after an alert, a whole site refreshes at once from one address.
REFRESH_RATE_LIMIT = RateLimit("refreshes", per_minute=120)


def start_session(transaction: Transaction, user_id: UUID) -> TokenPair:
    row = UserSessionRow(id=uuid4(), user_id=user_id)
    transaction.session.add(row)
    return _issue_tokens(transaction, row, generate_token())


async def refresh_session(runtime: Runtime, refresh_token: str) -> TokenPair:
    """Rotate the tokens. `refresh_token` stays valid until its successor is used."""
    tokens = await runtime.write_in_batch(_refresh_sessions, refresh_token)
    if tokens is None:
        raise UnauthenticatedError("refreshToken: is unknown, superseded or expired")
    return tokens


async def end_session(transaction: Transaction, refresh_token: str) -> None:
    """Sign out. An unknown `refresh_token` has no effect, so a replay is safe."""
    row = await sessions.find_session_by_token(transaction.session, hash_token(refresh_token))
    if row is None:
        return
    # Deactivation locks the user before the sessions; the same order prevents a deadlock.
    await lock_user(transaction.session, row.user_id)
    await sessions.delete_session(transaction.session, row.id)
    await revoke_user_shares(transaction, row.user_id)
    publish_access_change(transaction, row.user_id)


async def delete_expired_sessions(transaction: Transaction) -> None:
    user_ids = await sessions.delete_expired_sessions(
        transaction.session, transaction.now, EXPIRY_BATCH_SIZE
    )
    for user_id in user_ids:
        publish_access_change(transaction, user_id)


async def _refresh_sessions(
    transaction: Transaction, refresh_tokens: Sequence[str]
) -> list[TokenPair | None]:
    token_hashes = [hash_token(token) for token in refresh_tokens]
    rows = await sessions.lock_sessions_by_token(transaction.session, token_hashes)
    return [
        _rotate_tokens(transaction, rows.get(token_hash), token)
        for token, token_hash in zip(refresh_tokens, token_hashes, strict=True)
    ]


def _rotate_tokens(
    transaction: Transaction, row: UserSessionRow | None, refresh_token: str
) -> TokenPair | None:
    if row is None or row.expires_at <= transaction.now:
        return None
    token_hash = hash_token(refresh_token)
    # An earlier token of the same batch may have superseded this one.
    if token_hash not in {row.refresh_token_hash, row.previous_token_hash}:
        return None
    transaction.rate_limiter.record_use(REFRESH_RATE_LIMIT, row.id)
    row.previous_token_hash = token_hash
    return _issue_tokens(transaction, row, _derive_successor(transaction.settings, refresh_token))


def _issue_tokens(transaction: Transaction, row: UserSessionRow, refresh_token: str) -> TokenPair:
    row.refresh_token_hash = hash_token(refresh_token)
    # An exact time would show who opened the app just before an anonymous tip arrived.
    start_of_day = transaction.now.replace(hour=0, minute=0, second=0, microsecond=0)
    row.expires_at = start_of_day + SESSION_LIFETIME
    access_token = issue_access_token(transaction.settings, row.user_id, row.id)
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


def _derive_successor(settings: Settings, refresh_token: str) -> str:
    """Deterministic, so a request that arrives after its own retry invalidates no token."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"refresh:{refresh_token}".encode(), "sha256").hexdigest()
