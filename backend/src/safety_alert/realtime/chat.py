from safety_alert.models.chat import SenderRole
from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.router import SocketRouter
from safety_alert.schemas import chat as schemas
from safety_alert.services import chat_indicators as indicators
from safety_alert.services import chat_messages as messages
from safety_alert.services import chat_threads as threads
from safety_alert.services.events import RecordEvent

router = SocketRouter()

EMPLOYEE, CONSOLE = Audience.EMPLOYEE, Audience.CONSOLE

EMPLOYEE_MESSAGE = router.declare_event(EMPLOYEE, "chat:message", schemas.ChatMessage)
EMPLOYEE_TYPING = router.declare_event(EMPLOYEE, "chat:typing", schemas.ChatTyping)
EMPLOYEE_READ = router.declare_event(EMPLOYEE, "chat:read", schemas.ChatReadReceipt)
EMPLOYEE_THREAD = router.declare_event(EMPLOYEE, "chat:thread", schemas.ChatThread)
CONSOLE_MESSAGE = router.declare_event(CONSOLE, "chat:message", schemas.ChatMessage)
CONSOLE_TYPING = router.declare_event(CONSOLE, "chat:typing", schemas.ChatTyping)
CONSOLE_READ = router.declare_event(CONSOLE, "chat:read", schemas.ChatReadReceipt)
CONSOLE_THREAD = router.declare_event(CONSOLE, "chat:thread", schemas.ConsoleChatThread)

router.add_command(EMPLOYEE, "chat:send", schemas.ChatSendCommand, messages.send_user_message)
router.add_command(
    EMPLOYEE, "chat:typing", schemas.ChatTypingCommand, indicators.report_user_typing
)
router.add_command(EMPLOYEE, "chat:read", schemas.ChatReadCommand, indicators.mark_read_by_user)
router.add_command(
    CONSOLE, "chat:send", schemas.ConsoleChatSendCommand, messages.send_dispatcher_message
)
router.add_command(
    CONSOLE, "chat:typing", schemas.ConsoleChatTypingCommand, indicators.report_dispatcher_typing
)
router.add_command(
    CONSOLE, "chat:read", schemas.ConsoleChatReadCommand, indicators.mark_read_by_dispatcher
)


@router.relay_topics(messages.MessageTopic.SENT)
async def relay_message(hub: SocketHub, event: RecordEvent) -> None:
    if event.user_id is None or not hub.has_recipients(event.user_id):
        return
    async with hub.runtime.begin_read() as transaction:
        message = await messages.get_message(transaction, event.record_id)
    await hub.emit_to_user(event.user_id, EMPLOYEE_MESSAGE, message)
    await hub.broadcast_event(CONSOLE_MESSAGE, message)


@router.relay_topics(indicators.IndicatorTopic.READ)
async def relay_read_receipt(hub: SocketHub, event: RecordEvent) -> None:
    if event.user_id is None or not hub.has_recipients(event.user_id):
        return
    async with hub.runtime.begin_read() as transaction:
        receipt = await indicators.get_read_receipt(transaction, event.record_id)
    await hub.emit_to_user(event.user_id, EMPLOYEE_READ, receipt)
    await hub.broadcast_event(CONSOLE_READ, receipt)


@router.relay_topics(threads.ThreadTopic.CHANGED)
async def relay_thread(hub: SocketHub, event: RecordEvent) -> None:
    if not hub.has_recipients(event.user_id):
        return
    async with hub.runtime.begin_read() as transaction:
        row = await threads.get_thread(transaction, event.record_id)
        console_thread = await threads.get_console_thread(transaction, row.id)
    await hub.emit_to_user(row.user_id, EMPLOYEE_THREAD, schemas.ChatThread.model_validate(row))
    await hub.broadcast_event(CONSOLE_THREAD, console_thread)


@router.relay_topics(indicators.IndicatorTopic.USER_TYPING)
async def relay_user_typing(hub: SocketHub, event: RecordEvent) -> None:
    typing = schemas.ChatTyping(thread_id=event.record_id, sender_role=SenderRole.USER)
    await hub.broadcast_event(CONSOLE_TYPING, typing)


@router.relay_topics(indicators.IndicatorTopic.DISPATCHER_TYPING)
async def relay_dispatcher_typing(hub: SocketHub, event: RecordEvent) -> None:
    if event.user_id is not None:
        typing = schemas.ChatTyping(thread_id=event.record_id, sender_role=SenderRole.DISPATCHER)
        await hub.emit_to_user(event.user_id, EMPLOYEE_TYPING, typing)
