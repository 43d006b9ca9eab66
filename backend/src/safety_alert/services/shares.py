from datetime import datetime, timedelta
from uuid import UUID

from safety_alert.errors import ConflictError
from safety_alert.models.shares import ShareRow, ShareState
from safety_alert.repositories.shares import find_share, list_active_shares
from safety_alert.repositories.users import lock_user
from safety_alert.runtime import Transaction
from safety_alert.schemas.shares import LocationShare, LocationShareList, ShareCreateRequest
from safety_alert.services.ownership import require_owner, require_same_creator
from safety_alert.services.recipients import normalize_recipient
from safety_alert.services.secret_tokens import generate_token

MAX_ACTIVE_SHARE_COUNT = 20


async def create_share(
    transaction: Transaction, user_id: UUID, request: ShareCreateRequest
) -> LocationShare:
    await lock_user(transaction.session, user_id)
    if (share := await find_share(transaction.session, request.id)) is not None:
        return _build_share(transaction, require_same_creator(share, user_id, request.id))
    recipient = await normalize_recipient(
        transaction, request.channel, request.recipient, "recipient"
    )
    active_shares = await list_active_shares(transaction.session, user_id, transaction.now)
    if len(active_shares) >= MAX_ACTIVE_SHARE_COUNT:
        raise ConflictError(
            f"at most {MAX_ACTIVE_SHARE_COUNT} shares can be active", code="too_many_shares"
        )
    share = ShareRow(
        id=request.id,
        user_id=user_id,
        recipient=recipient,
        channel=request.channel,
        token=generate_token(),
        created_at=transaction.now,
        expires_at=transaction.now + timedelta(minutes=request.duration_minutes),
        revoked=False,
    )
    transaction.session.add(share)
    return _build_share(transaction, share)


async def get_share(transaction: Transaction, user_id: UUID, share_id: UUID) -> LocationShare:
    return _build_share(transaction, await _get_own_share(transaction, user_id, share_id))


async def list_shares(transaction: Transaction, user_id: UUID) -> LocationShareList:
    shares = await list_active_shares(transaction.session, user_id, transaction.now)
    return LocationShareList(items=[_build_share(transaction, share) for share in shares])


async def revoke_share(transaction: Transaction, user_id: UUID, share_id: UUID) -> LocationShare:
    share = await _get_own_share(transaction, user_id, share_id)
    share.revoked = True
    return _build_share(transaction, share)


async def revoke_user_shares(transaction: Transaction, user_id: UUID) -> None:
    for share in await list_active_shares(transaction.session, user_id, transaction.now):
        share.revoked = True


def get_share_state(share: ShareRow, now: datetime) -> ShareState:
    if share.revoked:
        return ShareState.REVOKED
    return ShareState.ACTIVE if share.expires_at > now else ShareState.EXPIRED


async def _get_own_share(transaction: Transaction, user_id: UUID, share_id: UUID) -> ShareRow:
    return require_owner(await find_share(transaction.session, share_id), user_id, "share")


def _build_share(transaction: Transaction, share: ShareRow) -> LocationShare:
    return LocationShare(
        id=share.id,
        user_id=share.user_id,
        recipient=share.recipient,
        channel=share.channel,
        state=get_share_state(share, transaction.now),
        token=share.token,
        url=f"{transaction.settings.public_base_url}/s/{share.token}",
        created_at=share.created_at,
        expires_at=share.expires_at,
        revoked=share.revoked,
    )
