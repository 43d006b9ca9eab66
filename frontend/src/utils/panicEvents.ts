import type { PanicEvent, PanicTrigger } from '../types/generated';

export function getLatestTrigger({ triggers }: PanicEvent): PanicTrigger | undefined {
  return [...triggers].sort((first, second) => Date.parse(first.at) - Date.parse(second.at)).at(-1);
}

/** Responses and socket events can arrive out of order. */
export function isOutdatedEvent(incoming: PanicEvent, current: PanicEvent): boolean {
  if (incoming.id !== current.id) {
    // An open event always outranks an ended one, whatever their times.
    if (incoming.resolvedAt === null) return false;
    return (
      current.resolvedAt === null ||
      Date.parse(incoming.receivedAt) < Date.parse(current.receivedAt)
    );
  }
  if (current.resolvedAt !== null) return true;
  if (incoming.resolvedAt !== null) return false;
  if (incoming.triggers.length !== current.triggers.length)
    return incoming.triggers.length < current.triggers.length;
  return incoming.state === 'sent' && current.state === 'acknowledged';
}

/** The phone keeps its latest event indefinitely, but positions must not be kept. */
export function omitEndedPosition(event: PanicEvent): PanicEvent {
  return event.resolvedAt === null ? event : { ...event, lastLat: null, lastLng: null };
}
