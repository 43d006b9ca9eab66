"""Pings have their own router, so that a backlog of them never delays `panic:new`."""

from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.panics import audit_connected_dispatchers
from safety_alert.realtime.router import SocketRouter
from safety_alert.repositories.pings import find_panic_ping
from safety_alert.schemas.pings import LocationPing
from safety_alert.services.events import RecordEvent
from safety_alert.services.fixes import PingTopic

router = SocketRouter()

CONSOLE_PING = router.declare_event(Audience.CONSOLE, "panic:ping", LocationPing)


@router.relay_topics(PingTopic.PANIC_POSITION_CHANGED)
async def relay_panic_ping(hub: SocketHub, event: RecordEvent) -> None:
    if not hub.has_connections(Audience.CONSOLE):
        return
    async with hub.runtime.begin_read() as transaction:
        row = await find_panic_ping(transaction.session, event.record_id, event.user_id)
    ping = LocationPing.model_validate(row)
    await hub.broadcast_event(CONSOLE_PING, ping)
    await audit_connected_dispatchers(hub, ping.parent_id)
