"""Lets every process recheck its sockets, which authenticate only at the handshake."""

from collections.abc import Collection
from dataclasses import replace
from enum import StrEnum
from uuid import UUID

from safety_alert.repositories.api_keys import list_active_api_keys
from safety_alert.repositories.users import map_active_users_by_session
from safety_alert.runtime import Transaction
from safety_alert.services.events import publish_event
from safety_alert.services.principals import Principal, get_user_roles


class AccessTopic(StrEnum):
    CHANGED = "access.changed"


def publish_access_change(transaction: Transaction, principal_id: UUID) -> None:
    publish_event(transaction, AccessTopic.CHANGED, principal_id)


async def reload_principals(
    transaction: Transaction, principals: Collection[Principal]
) -> dict[Principal, Principal]:
    """Map each principal to its current state, omitting ended sessions and revoked API keys."""
    session_ids = {principal.session_id for principal in principals if principal.session_id}
    users = await map_active_users_by_session(transaction.session, session_ids)
    api_key_ids = {row.id for row in await list_active_api_keys(transaction.session)}
    current_principals = {}
    for principal in principals:
        if principal.id in api_key_ids:
            current_principals[principal] = principal
        elif principal.session_id in users:
            roles = get_user_roles(users[principal.session_id])
            current_principals[principal] = replace(principal, roles=roles)
    return current_principals
