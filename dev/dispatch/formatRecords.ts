import { joinFields, shortenId } from './output';
import type {
  ChatMessage,
  ConsoleChatThread,
  ConsoleFriendWalk,
  ConsolePanicEvent,
  ConsoleSafetyTimer,
  ConsoleTip,
  Notification,
  RollCallItem,
  TipReply,
} from '../../frontend/src/types/generated';
import { formatDayAndTime } from '../../frontend/src/utils/time';

const MAX_EXCERPT_LENGTH = 80;

const CHECK_IN_LABELS: Record<RollCallItem['status'], string> = {
  safe: 'safe',
  needHelp: 'NEEDS HELP',
  offSite: 'off site',
  noResponse: 'no response',
};

function formatTime(timestamp: string): string {
  return formatDayAndTime(timestamp, Date.now());
}

function quoteExcerpt(text: string): string {
  const characters = [...text];
  const ellipsis = characters.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}${ellipsis}”`;
}

export function formatPosition(
  lat: number | null,
  lng: number | null,
  accuracyM: number | null = null,
): string {
  if (lat === null || lng === null) {
    return 'no location';
  }
  const accuracy = accuracyM === null ? '' : ` ±${Math.round(accuracyM)} m`;
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}${accuracy}`;
}

export function formatPanic(panic: ConsolePanicEvent): string {
  const { building, floor, room, cannotTalk } = panic.details;
  const trigger = panic.triggers.at(-1);
  return joinFields(
    `PANIC ${shortenId(panic.id)} ${panic.state}${panic.resolvedBy ? ` by ${panic.resolvedBy}` : ''}`,
    panic.state === 'sent' && panic.escalatedAt && 'ESCALATED',
    panic.user.displayName,
    panic.user.phone,
    cannotTalk && 'CAN’T TALK',
    trigger && trigger.source !== 'press' && `raised by a ${trigger.source}`,
    ...panic.triggers.map(({ note }) => note && `“${note}”`),
    building,
    floor && `floor ${floor}`,
    room && `room ${room}`,
    formatPosition(panic.lastLat, panic.lastLng, panic.accuracyM),
    `started ${formatTime(panic.startedAt)}`,
  );
}

export function formatWalk(walk: ConsoleFriendWalk): string {
  return joinFields(
    `walk ${shortenId(walk.id)} ${walk.state}`,
    walk.user.displayName,
    walk.destLabel && `to ${walk.destLabel}`,
    `invited ${formatTime(walk.invitedAt)}`,
  );
}

export function formatTimer(timer: ConsoleSafetyTimer): string {
  return joinFields(
    `timer ${shortenId(timer.id)} ${timer.state}`,
    timer.user.displayName,
    timer.note && `“${timer.note}”`,
    `due ${formatTime(timer.expiresAt)}`,
  );
}

export function formatThread(thread: ConsoleChatThread): string {
  return joinFields(
    `thread ${shortenId(thread.id)} ${thread.state}`,
    thread.user.displayName,
    thread.unreadCount > 0 && `${thread.unreadCount} unread`,
    thread.lastMessage && quoteExcerpt(thread.lastMessage.text),
  );
}

export function formatMessage(message: ChatMessage | TipReply, userName: string): string {
  return joinFields(
    `${message.senderRole === 'user' ? userName : 'Dispatch'}: “${message.text}”`,
    formatTime(message.sentAt),
    'readAt' in message && message.readAt && 'read',
  );
}

export function getTipAuthorName(tip: ConsoleTip): string {
  return tip.user?.displayName ?? 'Anonymous';
}

export function formatTip(tip: ConsoleTip): string {
  const lastReply = tip.replies.at(-1);
  return joinFields(
    `tip ${shortenId(tip.id)} ${tip.state}`,
    getTipAuthorName(tip),
    tip.category,
    quoteExcerpt(tip.text),
    tip.photoUrls.length > 0 && `photos: ${tip.photoUrls.length}`,
    lastReply &&
      `${lastReply.senderRole === 'user' ? 'answered' : 'asked'} ${quoteExcerpt(lastReply.text)}`,
  );
}

export function getAlertState(alert: Notification): 'active' | 'ended' | 'expired' {
  if (alert.endedAt) {
    return 'ended';
  }
  return Date.parse(alert.expiresAt) > Date.now() ? 'active' : 'expired';
}

export function formatAlert(alert: Notification): string {
  return joinFields(
    `alert ${shortenId(alert.id)} ${getAlertState(alert)}`,
    alert.drill && 'DRILL',
    alert.severity,
    alert.silent && 'silent',
    alert.title,
    quoteExcerpt(alert.allClearMessage ?? alert.updates.at(-1)?.body ?? alert.body),
    `sent ${formatTime(alert.sentAt)}`,
  );
}

export function formatCheckIn(
  person: Pick<RollCallItem, 'personId' | 'displayName' | 'status' | 'phone' | 'recordedBy'>,
): string {
  return joinFields(
    `person ${shortenId(person.personId)} ${CHECK_IN_LABELS[person.status]}`,
    person.displayName,
    person.phone,
    person.recordedBy && `recorded by ${person.recordedBy}`,
  );
}
