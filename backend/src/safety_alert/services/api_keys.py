from uuid import uuid4

from safety_alert.errors import InvalidInputError
from safety_alert.models.accounts import ApiKeyRow, Role
from safety_alert.runtime import Transaction
from safety_alert.services.audit import Actor, record_audit_event
from safety_alert.services.secret_tokens import generate_token, hash_token

API_KEY_PREFIX = "sak_"


async def create_api_key(
    transaction: Transaction, actor: Actor, name: str, role: Role
) -> tuple[ApiKeyRow, str]:
    """Return the stored row and the key. Only the key's hash is stored."""
    if role is Role.EMPLOYEE:
        raise InvalidInputError("role: an API key has no user, so it cannot be employee")
    key = API_KEY_PREFIX + generate_token()
    row = ApiKeyRow(
        id=uuid4(), name=name, role=role, key_hash=hash_token(key), created_at=transaction.now
    )
    transaction.session.add(row)
    record_audit_event(transaction, actor, "api_key.created", row.id, {"name": name, "role": role})
    return row, key
