"""What an employee does with their own walk, and what dispatch sees of walks."""

from datetime import datetime
from uuid import UUID

from safety_alert.errors import ConflictError
from safety_alert.models.walks import WalkRow, WalkState
from safety_alert.repositories import walks
from safety_alert.repositories.panics import find_open_panic
from safety_alert.runtime import Transaction
from safety_alert.schemas.accounts import UserSummary
from safety_alert.schemas.panics import OpenFilterQuery
from safety_alert.schemas.walks import (
    ConsoleFriendWalk,
    ConsoleWalkPage,
    FriendWalk,
    WalkCreateRequest,
    WalkStartRequest,
    WalkSummary,
)
from safety_alert.services.events import publish_event
from safety_alert.services.ownership import require_owner, require_same_creator
from safety_alert.services.panics import has_open_panic
from safety_alert.services.recipients import normalize_recipient
from safety_alert.services.secret_tokens import generate_token
from safety_alert.services.walk_arrival import REQUIRED_ARRIVAL_PING_COUNT
from safety_alert.services.walk_states import (
    STATE_TIMEOUTS,
    TRACKED_STATES,
    WalkTopic,
    change_walk_state,
    get_walk_end_time,
    get_walk_state,
    lock_user_and_walk,
)


async def create_walk(
    transaction: Transaction, user_id: UUID, request: WalkCreateRequest
) -> FriendWalk:
    open_walk = await lock_user_and_walk(transaction, user_id)
    if (walk := await walks.find_walk(transaction.session, request.id)) is not None:
        return build_friend_walk(transaction, require_same_creator(walk, user_id, request.id))
    friend_contact = await normalize_recipient(
        transaction, request.channel, request.friend_contact, "friendContact"
    )
    if open_walk is not None:
        raise ConflictError(f"walk {open_walk.id} is still open", code="walk_already_open")
    walk = WalkRow(
        id=request.id,
        user_id=user_id,
        friend_contact=friend_contact,
        channel=request.channel,
        state=WalkState.INVITED,
        token=generate_token(),
        invited_at=transaction.now,
        expires_at=transaction.now + STATE_TIMEOUTS[WalkState.INVITED],
    )
    transaction.session.add(walk)
    publish_event(transaction, WalkTopic.UPDATED, walk.id, user_id)
    return build_friend_walk(transaction, walk)


async def start_walk(
    transaction: Transaction, user_id: UUID, walk_id: UUID, request: WalkStartRequest
) -> FriendWalk:
    await lock_user_and_walk(transaction, user_id)
    walk = await _get_own_walk(transaction, user_id, walk_id)
    destination = (request.dest_label, request.dest_lat, request.dest_lng)
    is_repeat = destination == (walk.dest_label, walk.dest_lat, walk.dest_lng)
    if not (is_repeat and walk.state in TRACKED_STATES):
        change_walk_state(transaction, walk, WalkState.ACTIVE)
        walk.started_at = transaction.now
        walk.dest_label, walk.dest_lat, walk.dest_lng = destination
        if (panic := await find_open_panic(transaction.session, user_id)) is not None:
            walk.panic_id = panic.id
    return build_friend_walk(transaction, walk)


async def finish_walk(
    transaction: Transaction, user_id: UUID, walk_id: UUID, final_state: WalkState
) -> FriendWalk:
    await lock_user_and_walk(transaction, user_id)
    walk = await _get_own_walk(transaction, user_id, walk_id)
    if walk.state is not final_state:
        change_walk_state(transaction, walk, final_state)
    return build_friend_walk(transaction, walk)


async def record_arrival_progress(
    transaction: Transaction, user_id: UUID, walk_id: UUID, ping_count: int
) -> WalkState:
    """Store `ping_count` on an active walk that the caller has locked, or complete the walk."""
    walk = await _get_own_walk(transaction, user_id, walk_id)
    if ping_count < REQUIRED_ARRIVAL_PING_COUNT:
        walk.arrival_ping_count = ping_count
    # Arrival would take the map from the friend of someone who has asked for help.
    elif not await has_open_panic(transaction, user_id):
        change_walk_state(transaction, walk, WalkState.ARRIVED)
    return walk.state


async def get_walk(transaction: Transaction, user_id: UUID, walk_id: UUID) -> FriendWalk:
    return build_friend_walk(transaction, await _get_own_walk(transaction, user_id, walk_id))


async def find_current_walk(transaction: Transaction, user_id: UUID) -> FriendWalk | None:
    walk = await walks.find_open_walk(transaction.session, user_id, transaction.now)
    return None if walk is None else build_friend_walk(transaction, walk)


async def list_console_walks(transaction: Transaction, query: OpenFilterQuery) -> ConsoleWalkPage:
    page = await walks.list_walks(transaction.session, query, transaction.now)
    items = [build_console_walk(walk, transaction.now) for walk in page.items]
    return ConsoleWalkPage(items=items, next_cursor=page.next_cursor)


def build_friend_walk(transaction: Transaction, walk: WalkRow) -> FriendWalk:
    url = f"{transaction.settings.public_base_url}/w/{walk.token}"
    return FriendWalk(**dict(_build_summary(walk, transaction.now)), token=walk.token, url=url)


def build_console_walk(walk: WalkRow, now: datetime) -> ConsoleFriendWalk:
    user = UserSummary.model_validate(walk.user)
    return ConsoleFriendWalk(**dict(_build_summary(walk, now)), user=user)


def _build_summary(walk: WalkRow, now: datetime) -> WalkSummary:
    summary = WalkSummary.model_validate(walk)
    summary.state = get_walk_state(walk, now)
    summary.ended_at = get_walk_end_time(walk, now)
    return summary


async def _get_own_walk(transaction: Transaction, user_id: UUID, walk_id: UUID) -> WalkRow:
    return require_owner(await walks.find_walk(transaction.session, walk_id), user_id, "walk")
