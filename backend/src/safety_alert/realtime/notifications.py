from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.router import SocketRouter
from safety_alert.schemas.notifications import Notification
from safety_alert.services.events import RecordEvent
from safety_alert.services.notifications import NotificationTopic, get_notification

router = SocketRouter()

EVENTS_BY_TOPIC = {
    topic.value: [
        router.declare_event(audience, name, Notification)
        for audience in (Audience.CONSOLE, Audience.EMPLOYEE)
    ]
    for topic, name in [
        (NotificationTopic.PUBLISHED, "alert:new"),
        (NotificationTopic.CHANGED, "alert:update"),
    ]
}


@router.relay_topics(*NotificationTopic)
async def relay_notification(hub: SocketHub, event: RecordEvent) -> None:
    if not any(hub.has_connections(audience) for audience in Audience):
        return
    async with hub.runtime.begin_read() as transaction:
        row = await get_notification(transaction, event.record_id)
    notification = Notification.model_validate(row)
    for socket_event in EVENTS_BY_TOPIC[event.topic]:
        await hub.broadcast_event(socket_event, notification)
