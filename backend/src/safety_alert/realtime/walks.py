from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.router import SocketRouter
from safety_alert.repositories.walks import find_walk
from safety_alert.schemas.walks import ConsoleFriendWalk, FriendWalk
from safety_alert.services.events import RecordEvent
from safety_alert.services.walk_states import WalkTopic
from safety_alert.services.walks import build_console_walk, build_friend_walk

router = SocketRouter()

EMPLOYEE_UPDATE = router.declare_event(Audience.EMPLOYEE, "walk:update", FriendWalk)
CONSOLE_UPDATE = router.declare_event(Audience.CONSOLE, "walk:update", ConsoleFriendWalk)


@router.relay_topics(WalkTopic.UPDATED)
async def relay_walk(hub: SocketHub, event: RecordEvent) -> None:
    if not hub.has_recipients(event.user_id):
        return
    async with hub.runtime.begin_read() as transaction:
        walk = await find_walk(transaction.session, event.record_id)
    if walk is not None:
        await hub.emit_to_user(walk.user_id, EMPLOYEE_UPDATE, build_friend_walk(transaction, walk))
        await hub.broadcast_event(CONSOLE_UPDATE, build_console_walk(walk, transaction.now))
