"""What the holder of a walk link can do. A repeat has no effect, so no rate limit applies."""

from safety_alert.models.panics import TriggerSource
from safety_alert.models.walks import WalkRow, WalkState
from safety_alert.repositories.panics import find_open_panic
from safety_alert.runtime import Transaction
from safety_alert.schemas.friend_pages import WalkLinkStatus
from safety_alert.schemas.outbox import PushContent, PushData
from safety_alert.services.audit import SystemActor
from safety_alert.services.link_status import build_walk_status, get_linked_walk
from safety_alert.services.outbox import enqueue_user_push
from safety_alert.services.panic_triggers import Trigger, raise_panic
from safety_alert.services.walk_states import change_walk_state, lock_user_and_walk

ANSWER_PUSH_TEXTS = {
    WalkState.ACCEPTED: ("Your friend accepted", "Choose your destination to start the walk."),
    WalkState.DECLINED: ("Your friend declined", "You can invite someone else."),
}


async def answer_invitation(
    transaction: Transaction, token: str, answer: WalkState
) -> WalkLinkStatus:
    walk = await _lock_linked_walk(transaction, token)
    if walk.state is not answer:
        change_walk_state(transaction, walk, answer)
        title, body = ANSWER_PUSH_TEXTS[answer]
        data = PushData(kind="walk", id=walk.id)
        content = PushContent(title=title, body=body, data=data, sound="default")
        enqueue_user_push(transaction, walk.user_id, content)
    return await build_walk_status(transaction, walk)


async def alert_security(transaction: Transaction, token: str) -> WalkLinkStatus:
    walk = await _lock_linked_walk(transaction, token)
    if walk.state is not WalkState.ALERTED:
        change_walk_state(transaction, walk, WalkState.ALERTED)
        trigger = Trigger(
            user_id=walk.user_id,
            actor=SystemActor.FRIEND,
            source=TriggerSource.FRIEND,
            at=transaction.now,
            note=f"Walking to {walk.dest_label}. Friend: {walk.friend_contact}",
        )
        open_panic = await find_open_panic(transaction.session, walk.user_id)
        await raise_panic(transaction, trigger, open_panic, walk)
    return await build_walk_status(transaction, walk)


async def _lock_linked_walk(transaction: Transaction, token: str) -> WalkRow:
    walk = await get_linked_walk(transaction, token)
    await lock_user_and_walk(transaction, walk.user_id)
    # The walk can have ended while this transaction waited for the lock.
    return await get_linked_walk(transaction, token)
