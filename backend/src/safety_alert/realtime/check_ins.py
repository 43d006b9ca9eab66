from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.router import SocketRouter
from safety_alert.schemas.check_ins import ConsoleCheckIn
from safety_alert.services.check_ins import CheckInTopic, get_console_check_in
from safety_alert.services.events import RecordEvent

router = SocketRouter()

CHECK_IN_NEW = router.declare_event(Audience.CONSOLE, "checkin:new", ConsoleCheckIn)


@router.relay_topics(CheckInTopic.RECORDED)
async def relay_check_in(hub: SocketHub, event: RecordEvent) -> None:
    if not hub.has_connections(Audience.CONSOLE):
        return
    async with hub.runtime.begin_read() as transaction:
        check_in = await get_console_check_in(transaction, event.record_id)
    await hub.broadcast_event(CHECK_IN_NEW, check_in)
