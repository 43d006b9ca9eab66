from collections.abc import Sequence

from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.router import SocketRouter
from safety_alert.schemas.check_ins import ConsoleCheckIn
from safety_alert.services.check_ins import CheckInTopic, list_console_check_ins
from safety_alert.services.events import RecordEvent


async def relay_check_ins(hub: SocketHub, events: Sequence[RecordEvent]) -> None:
    if not hub.has_connections(Audience.CONSOLE):
        return
    async with hub.runtime.begin_read() as transaction:
        check_ins = await list_console_check_ins(transaction, [event.record_id for event in events])
    for check_in in check_ins:
        await hub.broadcast_event(CHECK_IN_NEW, check_in)


# Each topic has its own queue, so a request for help never waits behind thousands of check-ins.
router = SocketRouter(batch_relays=dict.fromkeys(CheckInTopic, relay_check_ins))

CHECK_IN_NEW = router.declare_event(Audience.CONSOLE, "checkin:new", ConsoleCheckIn)
