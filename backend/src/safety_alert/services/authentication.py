from collections.abc import Sequence
from uuid import UUID

from safety_alert.errors import UnauthenticatedError
from safety_alert.repositories.api_keys import find_active_api_key
from safety_alert.repositories.users import SessionUser, map_active_users_by_session
from safety_alert.runtime import Runtime, Transaction
from safety_alert.services.access_tokens import verify_access_token
from safety_alert.services.api_keys import API_KEY_PREFIX
from safety_alert.services.principals import Principal, get_user_roles
from safety_alert.services.secret_tokens import hash_token


async def authenticate_token(runtime: Runtime, token: str) -> Principal:
    """Resolve an access token or API key. The database lookup makes revocation immediate."""
    if token.startswith(API_KEY_PREFIX):
        async with runtime.begin_read() as transaction:
            api_key = await find_active_api_key(transaction.session, hash_token(token))
        if api_key is None:
            raise UnauthenticatedError("API key is unknown or revoked")
        return Principal(api_key.id, api_key.name, frozenset({api_key.role}), session_id=None)

    session_id = verify_access_token(runtime.settings, token)
    user = await runtime.read_in_batch(_find_session_users, session_id)
    if user is None:
        raise UnauthenticatedError("session has ended")
    return Principal(user.id, user.display_name, get_user_roles(user), session_id)


async def _find_session_users(
    transaction: Transaction, session_ids: Sequence[UUID]
) -> list[SessionUser | None]:
    users = await map_active_users_by_session(transaction.session, session_ids)
    return [users.get(session_id) for session_id in session_ids]
