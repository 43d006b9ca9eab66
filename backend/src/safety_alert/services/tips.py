"""What an author can read, and the records and events that all tip services share."""

from enum import StrEnum
from uuid import UUID

from safety_alert.errors import NotFoundError
from safety_alert.models.tips import TipRow
from safety_alert.repositories import tips as tip_repository
from safety_alert.runtime import Transaction
from safety_alert.schemas.accounts import UserSummary
from safety_alert.schemas.base import PageQuery
from safety_alert.schemas.tips import ConsoleTip, Tip, TipPage, TipReply
from safety_alert.services.events import publish_event
from safety_alert.services.principals import Principal
from safety_alert.services.secret_tokens import hash_token


class TipTopic(StrEnum):
    CREATED = "tip.created"
    UPDATED = "tip.updated"


def build_tip(row: TipRow, path_prefix: str = "") -> Tip:
    return Tip(
        id=row.id,
        user_id=row.user_id,
        anonymous=row.user_id is None,
        category=row.category,
        text=row.text,
        photo_urls=[f"{path_prefix}/tips/{row.id}/photos/{photo_id}" for photo_id in row.photo_ids],
        lat=row.lat,
        lng=row.lng,
        state=row.state,
        replies=[TipReply.model_validate(reply) for reply in row.replies],
        created_at=row.created_at,
        updated_at=row.updated_at,
    )


def build_console_tip(row: TipRow) -> ConsoleTip:
    user = None if row.user is None else UserSummary.model_validate(row.user)
    return ConsoleTip(**dict(build_tip(row, path_prefix="/console")), user=user)


def is_author(row: TipRow, employee: Principal, lookup_token: str | None) -> bool:
    if row.user_id is not None:
        return row.user_id == employee.id
    return lookup_token is not None and hash_token(lookup_token) == row.lookup_token_hash


def require_tip(row: TipRow | None) -> TipRow:
    if row is None:
        raise NotFoundError("no tip matches the id or lookupToken")
    return row


def require_own_tip(row: TipRow | None, employee: Principal, lookup_token: str | None) -> TipRow:
    """Another author's tip is indistinguishable from one that does not exist."""
    return require_tip(row if row and is_author(row, employee, lookup_token) else None)


async def get_tip(transaction: Transaction, tip_id: UUID) -> TipRow:
    return require_tip(await tip_repository.find_tip(transaction.session, tip_id))


async def list_own_tips(transaction: Transaction, employee: Principal, query: PageQuery) -> TipPage:
    page = await tip_repository.list_user_tips(transaction.session, employee.id, query)
    return TipPage(items=[build_tip(row) for row in page.items], next_cursor=page.next_cursor)


async def look_up_tip(transaction: Transaction, lookup_token: str) -> Tip:
    row = await tip_repository.find_tip_by_token_hash(transaction.session, hash_token(lookup_token))
    return build_tip(require_tip(row))


def publish_tip_update(transaction: Transaction, row: TipRow) -> None:
    row.updated_at = transaction.now
    publish_event(transaction, TipTopic.UPDATED, row.id, row.user_id)
