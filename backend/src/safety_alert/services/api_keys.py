from collections.abc import Sequence
from uuid import uuid4

from safety_alert.errors import ConflictError, InvalidInputError, NotFoundError
from safety_alert.models.accounts import ApiKeyRow, Role
from safety_alert.repositories.api_keys import list_active_api_keys
from safety_alert.runtime import Transaction
from safety_alert.services.access_changes import publish_access_change
from safety_alert.services.audit import Actor, record_audit_event
from safety_alert.services.secret_tokens import generate_token, hash_token

API_KEY_PREFIX = "sak_"


def create_api_key(
    transaction: Transaction, actor: Actor, name: str, role: Role
) -> tuple[ApiKeyRow, str]:
    """Return the stored row and the key. Only the key's hash is stored."""
    if role is Role.EMPLOYEE:
        raise InvalidInputError("role: an API key has no user, so it cannot be employee")
    if not name.strip():
        raise InvalidInputError("name: must not be empty")
    key = API_KEY_PREFIX + generate_token()
    row = ApiKeyRow(
        id=uuid4(), name=name, role=role, key_hash=hash_token(key), created_at=transaction.now
    )
    transaction.session.add(row)
    record_audit_event(transaction, actor, "api_key.created", row.id, {"name": name, "role": role})
    return row, key


async def list_api_keys(transaction: Transaction) -> Sequence[ApiKeyRow]:
    return await list_active_api_keys(transaction.session)


async def revoke_api_key(transaction: Transaction, actor: Actor, id_or_name: str) -> ApiKeyRow:
    matches = [
        row for row in await list_api_keys(transaction) if id_or_name in (str(row.id), row.name)
    ]
    if not matches:
        # `id_or_name` is not echoed, because an operator may have passed the key itself.
        raise NotFoundError("no active API key has that id or name; see list-api-keys")
    if len(matches) > 1:
        ids = ", ".join(str(row.id) for row in matches)
        raise ConflictError(f"several API keys are named {id_or_name}; pass one id: {ids}")
    [row] = matches
    row.revoked_at = transaction.now
    record_audit_event(transaction, actor, "api_key.revoked", row.id, {"name": row.name})
    publish_access_change(transaction, row.id)
    return row
