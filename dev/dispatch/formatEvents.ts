import {
  formatAlert,
  formatCheckIn,
  formatMessage,
  formatPanic,
  formatPosition,
  formatThread,
  formatTimer,
  formatTip,
  formatWalk,
  getAlertState,
} from './formatRecords';
import { joinFields, shortenId } from './output';
import type {
  ConsoleChatThread,
  ConsolePanicEvent,
  ConsoleSocketEvents,
  ConsoleTip,
  Notification,
  PanicState,
} from '../../frontend/src/types/generated';

type EventFormatters = {
  [Name in Exclude<keyof ConsoleSocketEvents, 'sync:required'>]: (
    payload: ConsoleSocketEvents[Name],
  ) => string;
};

const NEXT_PANIC_ACTIONS: Partial<Record<PanicState, string>> = {
  sent: 'acknowledge',
  acknowledged: 'resolve',
};

// Chat events carry only a thread id. Its user is known from the listing or from `chat:thread`.
const userNamesByThreadId = new Map<string, string>();

/** One line for each console event, followed by the command that answers it. */
export const EVENT_FORMATTERS: EventFormatters = {
  'panic:new': formatPanicEvent,
  'panic:update': formatPanicEvent,
  'panic:ping': (ping) =>
    joinFields(
      `ping for panic ${shortenId(ping.parentId)}`,
      formatPosition(ping.lat, ping.lng, ping.accuracyM),
    ),
  'walk:update': formatWalk,
  'timer:update': formatTimer,
  'tip:new': formatTipEvent,
  'tip:update': formatTipEvent,
  'alert:new': formatAlertEvent,
  'alert:update': formatAlertEvent,
  'checkin:new': (checkIn) =>
    appendCommand(formatCheckIn(checkIn), `roll-call show ${shortenId(checkIn.notificationId)}`),
  'chat:thread': formatThreadEvent,
  'chat:message': (message) =>
    appendCommand(
      joinFields(
        `thread ${shortenId(message.threadId)}`,
        formatMessage(message, getUserName(message.threadId)),
      ),
      message.senderRole === 'user' && buildReplyCommand(message.threadId),
    ),
  'chat:typing': ({ threadId }) =>
    joinFields(`thread ${shortenId(threadId)}`, `${getUserName(threadId)} is typing`),
  'chat:read': ({ threadId, readerRole }) =>
    joinFields(
      `thread ${shortenId(threadId)}`,
      `read by ${readerRole === 'user' ? getUserName(threadId) : 'dispatch'}`,
    ),
};

function getUserName(threadId: string): string {
  return userNamesByThreadId.get(threadId) ?? 'Employee';
}

function appendCommand(line: string, command: string | false | undefined): string {
  return command ? `${line}  →  npm run dispatch -- ${command}` : line;
}

function buildReplyCommand(threadId: string): string {
  return `threads reply ${shortenId(threadId)} -m "…"`;
}

function formatPanicEvent(panic: ConsolePanicEvent): string {
  const action = NEXT_PANIC_ACTIONS[panic.state];
  return appendCommand(formatPanic(panic), action && `panics ${action} ${shortenId(panic.id)}`);
}

function formatTipEvent(tip: ConsoleTip): string {
  return appendCommand(formatTip(tip), tip.state !== 'closed' && `tips show ${shortenId(tip.id)}`);
}

function formatAlertEvent(alert: Notification): string {
  const action = alert.checkInRequested ? 'roll-call show' : 'alerts end';
  return appendCommand(
    formatAlert(alert),
    getAlertState(alert) === 'active' && `${action} ${shortenId(alert.id)}`,
  );
}

function formatThreadEvent(thread: ConsoleChatThread): string {
  userNamesByThreadId.set(thread.id, thread.user.displayName);
  return appendCommand(
    formatThread(thread),
    thread.state === 'open' && buildReplyCommand(thread.id),
  );
}
