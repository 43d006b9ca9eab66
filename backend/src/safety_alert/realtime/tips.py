from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.router import SocketRouter
from safety_alert.schemas.tips import ConsoleTip, Tip
from safety_alert.services.audit import record_audit_event
from safety_alert.services.events import RecordEvent
from safety_alert.services.tips import TipTopic, build_console_tip, build_tip, get_tip

router = SocketRouter()

AUTHOR_TIP_UPDATE = router.declare_event(Audience.EMPLOYEE, "tip:update", Tip)
CONSOLE_TIP_NEW = router.declare_event(Audience.CONSOLE, "tip:new", ConsoleTip)
CONSOLE_TIP_UPDATE = router.declare_event(Audience.CONSOLE, "tip:update", ConsoleTip)


@router.relay_topics(TipTopic.CREATED, TipTopic.UPDATED)
async def relay_tip(hub: SocketHub, event: RecordEvent) -> None:
    if not hub.has_recipients(event.user_id):
        return
    async with hub.runtime.begin_transaction() as transaction:
        row = await get_tip(transaction, event.record_id)
        for dispatcher in set(hub.principals[Audience.CONSOLE].values()):
            record_audit_event(transaction, dispatcher, "tip.received", row.id)
    if event.topic == TipTopic.CREATED:
        await hub.broadcast_event(CONSOLE_TIP_NEW, build_console_tip(row))
        return
    await hub.broadcast_event(CONSOLE_TIP_UPDATE, build_console_tip(row))
    if row.user_id is not None:
        await hub.emit_to_user(row.user_id, AUTHOR_TIP_UPDATE, build_tip(row))
