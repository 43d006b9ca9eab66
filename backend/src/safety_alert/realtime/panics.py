from uuid import UUID

from safety_alert.models.panics import PanicState
from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.router import SocketRouter
from safety_alert.repositories.panics import find_panic
from safety_alert.schemas.panics import ConsolePanicEvent, PanicEvent
from safety_alert.services.events import RecordEvent
from safety_alert.services.location_audit import record_location_views
from safety_alert.services.panic_states import PanicTopic

router = SocketRouter()

CONSOLE_NEW = router.declare_event(Audience.CONSOLE, "panic:new", ConsolePanicEvent)
CONSOLE_UPDATE = router.declare_event(Audience.CONSOLE, "panic:update", ConsolePanicEvent)
EMPLOYEE_ACK = router.declare_event(Audience.EMPLOYEE, "panic:ack", PanicEvent)
EMPLOYEE_UPDATE = router.declare_event(Audience.EMPLOYEE, "panic:update", PanicEvent)


@router.relay_topics(*PanicTopic)
async def relay_panic(hub: SocketHub, event: RecordEvent) -> None:
    if not hub.has_recipients(event.user_id):
        return
    async with hub.runtime.begin_read() as transaction:
        panic = await find_panic(transaction.session, event.record_id)
    console_event = CONSOLE_NEW if event.topic == PanicTopic.RAISED else CONSOLE_UPDATE
    await hub.broadcast_event(console_event, ConsolePanicEvent.model_validate(panic))

    record = PanicEvent.model_validate(panic)
    # A trigger after the commit can already have reset the acknowledgement.
    if event.topic == PanicTopic.ACKNOWLEDGED and record.state is not PanicState.SENT:
        await hub.emit_to_user(record.user_id, EMPLOYEE_ACK, record)
    await hub.emit_to_user(record.user_id, EMPLOYEE_UPDATE, record)
    if record.last_lat is not None:
        await audit_connected_dispatchers(hub, record.id)


async def audit_connected_dispatchers(hub: SocketHub, panic_id: UUID) -> None:
    """Record that each console socket of this process received the panic's position."""
    dispatchers = list(hub.principals[Audience.CONSOLE].values())
    async with hub.runtime.begin_transaction() as transaction:
        await record_location_views(transaction, dispatchers, [panic_id])
