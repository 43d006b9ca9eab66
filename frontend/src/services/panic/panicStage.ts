import type {
  PanicCountdown,
  PanicOperation,
  RaiseOperation,
  StoredPanicState,
} from '../../store/panicStore';
import type { QueueEntry } from '../../store/queueStore';
import type { PanicEvent } from '../../types/generated';

export type PanicStage =
  | { name: 'idle' }
  | { name: 'countdown'; countdown: PanicCountdown }
  /** The server has not confirmed the panic. */
  | { name: 'queued'; operation: RaiseOperation }
  | { name: 'open'; event: PanicEvent }
  /** The user said "I'm safe", and the server has not confirmed it. */
  | { name: 'ending'; entryId: string }
  | { name: 'ended'; event: PanicEvent };

/** The stage is derived, never stored, so it cannot disagree with the queue after a crash. */
export function derivePanicStage(
  { countdown, event, isSummaryDismissed }: StoredPanicState,
  entries: QueueEntry<PanicOperation>[],
): PanicStage {
  for (const { payload } of entries) {
    if (payload.kind === 'raise' && payload.endedAt === null)
      return { name: 'queued', operation: payload };
  }
  if (countdown) return { name: 'countdown', countdown };

  const openEvent = event?.resolvedAt === null ? event : null;
  const endingEntry = entries.find(({ payload, refusal }) => {
    if (refusal || payload.kind === 'describe') return false;
    const knownIds = payload.kind === 'raise' ? [payload.triggerId] : payload.knownTriggerIds;
    return !openEvent || openEvent.triggers.every(({ id }) => knownIds.includes(id));
  });
  if (endingEntry) return { name: 'ending', entryId: endingEntry.id };
  if (openEvent) return { name: 'open', event: openEvent };
  return event && !isSummaryDismissed ? { name: 'ended', event } : { name: 'idle' };
}

export function isActiveStage({ name }: PanicStage): boolean {
  return name === 'countdown' || name === 'queued' || name === 'open';
}
