from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.router import SocketRouter
from safety_alert.repositories.timers import find_timer
from safety_alert.schemas.timers import ConsoleSafetyTimer, SafetyTimer
from safety_alert.services.events import RecordEvent
from safety_alert.services.timers import TimerTopic, build_console_timer, build_timer

router = SocketRouter()

EMPLOYEE_UPDATE = router.declare_event(Audience.EMPLOYEE, "timer:update", SafetyTimer)
CONSOLE_UPDATE = router.declare_event(Audience.CONSOLE, "timer:update", ConsoleSafetyTimer)


@router.relay_topics(TimerTopic.UPDATED)
async def relay_timer(hub: SocketHub, event: RecordEvent) -> None:
    if not hub.has_recipients(event.user_id):
        return
    async with hub.runtime.begin_read() as transaction:
        timer = await find_timer(transaction.session, event.record_id)
    if timer is not None:
        await hub.emit_to_user(timer.user_id, EMPLOYEE_UPDATE, build_timer(timer, transaction.now))
        await hub.broadcast_event(CONSOLE_UPDATE, build_console_timer(timer, transaction.now))
