from collections.abc import Collection, Mapping
from contextlib import suppress
from uuid import UUID

from safety_alert.errors import UnauthenticatedError
from safety_alert.repositories.api_keys import find_active_api_key
from safety_alert.repositories.users import (
    SessionUser,
    find_active_user_by_session,
    map_active_users_by_session,
)
from safety_alert.runtime import Transaction
from safety_alert.services.access_tokens import verify_access_token
from safety_alert.services.api_keys import API_KEY_PREFIX
from safety_alert.services.principals import Principal, get_user_roles
from safety_alert.services.secret_tokens import hash_token


async def authenticate_token(
    transaction: Transaction, token: str, loaded_users: Mapping[UUID, SessionUser] | None = None
) -> Principal:
    """Resolve an access token or API key. The database lookup makes revocation immediate."""
    if token.startswith(API_KEY_PREFIX):
        api_key = await find_active_api_key(transaction.session, hash_token(token))
        if api_key is None:
            raise UnauthenticatedError("API key is unknown or revoked")
        return Principal(api_key.id, api_key.name, frozenset({api_key.role}), session_id=None)

    session_id = verify_access_token(transaction.settings, token)
    if loaded_users is None:
        user = await find_active_user_by_session(transaction.session, session_id)
    else:
        user = loaded_users.get(session_id)
    if user is None:
        raise UnauthenticatedError("session has ended")
    return Principal(user.id, user.display_name, get_user_roles(user), session_id)


async def authenticate_tokens(
    transaction: Transaction, tokens: Collection[str]
) -> dict[str, Principal | UnauthenticatedError]:
    """Like `authenticate_token`, with one query for the sessions of all `tokens`."""
    session_ids = set()
    for token in tokens:
        with suppress(UnauthenticatedError):
            session_ids.add(verify_access_token(transaction.settings, token))
    users = await map_active_users_by_session(transaction.session, session_ids)

    results: dict[str, Principal | UnauthenticatedError] = {}
    for token in tokens:
        try:
            results[token] = await authenticate_token(transaction, token, users)
        except UnauthenticatedError as error:
            results[token] = error
    return results
