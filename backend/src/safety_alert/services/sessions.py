from datetime import timedelta
from uuid import UUID, uuid4

from safety_alert.models.accounts import UserSessionRow
from safety_alert.runtime import Transaction
from safety_alert.schemas.accounts import TokenPair
from safety_alert.services.access_tokens import issue_access_token
from safety_alert.services.secret_tokens import generate_token, hash_token

SESSION_LIFETIME = timedelta(days=90)


async def start_session(transaction: Transaction, user_id: UUID) -> TokenPair:
    refresh_token = generate_token()
    row = UserSessionRow(
        id=uuid4(),
        user_id=user_id,
        refresh_token_hash=hash_token(refresh_token),
        expires_at=transaction.now + SESSION_LIFETIME,
    )
    transaction.session.add(row)
    access_token = issue_access_token(transaction.settings, user_id, row.id)
    return TokenPair(access_token=access_token, refresh_token=refresh_token)
