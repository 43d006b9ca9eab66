import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useUserServices } from './useServices';
import type { CheckInProgress, InboxEntry } from '../types/notifications';

/** Every phone opens a new alert at the same moment, when there is no answer to download yet. */
const MIN_AGE_FOR_REFRESH_MS = 60_000;

/** Returns the user's answer to the alert, or null when there is none. */
export function useCheckIn({ notification, receivedAt }: InboxEntry): CheckInProgress | null {
  const { id } = notification;
  const { checkIns, notifications } = useUserServices();
  const answer = useStore(checkIns.store, ({ answers }) => answers[id]);
  const queued = useStore(checkIns.queue.store, ({ entries }) =>
    entries.find((entry) => entry.id === id),
  );
  const hasFailed = useStore(checkIns.queue.attempts, (attempts) => Boolean(attempts[id]?.retryAt));

  useEffect(() => {
    const ageMs = notifications.clock.getServerTime() - Date.parse(receivedAt);
    if (ageMs >= MIN_AGE_FOR_REFRESH_MS) void checkIns.refreshAnswers();
  }, [checkIns, id, notifications, receivedAt]);

  if (!queued) return answer ? { delivery: 'delivered', ...answer } : null;
  const { status } = queued.payload;
  if (queued.refusal) return { delivery: 'refused', status };
  return { delivery: hasFailed ? 'queued' : 'sending', status };
}
