import type { PersistentQueue } from '../../../frontend/src/services/queue/PersistentQueue';

/** Prints a JSON line for each outcome of an entry of `queue`. A line can be repeated. */
export function printOutcomes<Payload>(queue: PersistentQueue<Payload>): void {
  queue.store.subscribe((_state, previousState) => {
    for (const { id } of previousState.entries) {
      const entry = queue.findEntry(id);
      if (!entry) printOutcome(id, 'confirmed');
      else if (entry.refusal) printOutcome(id, 'refused');
    }
  });
  queue.attempts.subscribe((attempts) => {
    for (const [id, { retryAt }] of Object.entries(attempts)) {
      if (retryAt !== null) printOutcome(id, 'failed');
    }
  });
}

function printOutcome(id: string, outcome: 'confirmed' | 'failed' | 'refused'): void {
  console.log(JSON.stringify({ id, outcome }));
}
