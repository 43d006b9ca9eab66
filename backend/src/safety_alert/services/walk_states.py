"""The Friend Walk state machine."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from safety_alert.models.walks import WalkRow, WalkState
from safety_alert.repositories import walks
from safety_alert.repositories.users import lock_user
from safety_alert.runtime import Transaction
from safety_alert.services.events import publish_event
from safety_alert.services.transitions import require_transition

WALK_TRANSITIONS = {
    WalkState.INVITED: {WalkState.ACCEPTED, WalkState.DECLINED, WalkState.EXPIRED, WalkState.ENDED},
    WalkState.ACCEPTED: {WalkState.ACTIVE, WalkState.EXPIRED, WalkState.ENDED},
    WalkState.ACTIVE: {WalkState.ALERTED, WalkState.ARRIVED, WalkState.ENDED},
    WalkState.ALERTED: {WalkState.ENDED},
}
TRACKED_STATES = frozenset({WalkState.ACTIVE, WalkState.ALERTED})
# ALERTED keeps the deadline of ACTIVE.
STATE_TIMEOUTS = {
    WalkState.INVITED: timedelta(minutes=15),
    WalkState.ACCEPTED: timedelta(minutes=15),
    WalkState.ACTIVE: timedelta(hours=4),
}


class WalkTopic(StrEnum):
    UPDATED = "walk.updated"


def is_walk_overdue(walk: WalkRow, now: datetime) -> bool:
    return walk.ended_at is None and walk.expires_at <= now


def get_walk_state(walk: WalkRow, now: datetime) -> WalkState:
    """Return the state at `now`, also when the expiry job has not run yet."""
    if not is_walk_overdue(walk, now):
        return walk.state
    return WalkState.ENDED if walk.state in TRACKED_STATES else WalkState.EXPIRED


def get_walk_end_time(walk: WalkRow, now: datetime) -> datetime | None:
    return walk.expires_at if is_walk_overdue(walk, now) else walk.ended_at


def change_walk_state(transaction: Transaction, walk: WalkRow, target: WalkState) -> None:
    """Change the state of a walk that the caller has locked."""
    require_transition(WALK_TRANSITIONS, walk.state, target)
    walk.state = target
    if target in STATE_TIMEOUTS:
        walk.expires_at = transaction.now + STATE_TIMEOUTS[target]
    if target not in WALK_TRANSITIONS:
        walk.ended_at = min(transaction.now, walk.expires_at)
    publish_event(transaction, WalkTopic.UPDATED, walk.id, walk.user_id)


async def lock_user_and_walk(transaction: Transaction, user_id: UUID) -> WalkRow | None:
    """Take the locks for a change to the user's panic or walk, and return the open walk.

    The lock order is user, walk, panic: a ping for an alerted walk locks the last two.
    """
    await lock_user(transaction.session, user_id)
    walk = await walks.lock_open_walk(transaction.session, user_id)
    if walk is not None and is_walk_overdue(walk, transaction.now):
        change_walk_state(transaction, walk, get_walk_state(walk, transaction.now))
        return None
    return walk


async def expire_overdue_walks(transaction: Transaction) -> None:
    for walk in await walks.claim_overdue_walks(transaction.session, transaction.now):
        change_walk_state(transaction, walk, get_walk_state(walk, transaction.now))
