import {
  type CheckInState,
  INITIAL_CHECK_IN_STATE,
  type QueuedCheckIn,
} from '../../store/notificationStore';
import type { CheckInStatus } from '../../types/generated';
import { fetchCheckIns, recordCheckIn } from '../api/notificationApi';
import type { PersistentQueue } from '../queue/PersistentQueue';
import type { PersistentStore } from '../storage/PersistentStore';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

/** The user's answers to roll calls. */
export class CheckInService implements UserFeature {
  readonly store: PersistentStore<CheckInState>;
  /** Entries are keyed by notification id, so a changed answer replaces an unsent one. */
  readonly queue: PersistentQueue<QueuedCheckIn>;
  private isRefreshRequested = false;

  constructor(private readonly scope: UserScope) {
    this.store = scope.createStore('checkIns', INITIAL_CHECK_IN_STATE);
    this.queue = scope.createQueue('checkInQueue', {
      sendPayload: (checkIn) => this.sendAnswer(checkIn),
      isOrdered: false,
    });
  }

  submitAnswer(notificationId: string, status: CheckInStatus): void {
    const answeredAt = new Date().toISOString();
    void this.queue.putEntry(notificationId, { notificationId, status, answeredAt });
    // A changed answer does not wait for the retry time of the previous one.
    void this.queue.sendAllEntries();
  }

  /** Downloads the answers that dispatch or another phone recorded. Never rejects. */
  refreshAnswers(): Promise<void> {
    this.isRefreshRequested = true;
    return this.scope.syncFeature(this);
  }

  /** Every phone of the site syncs at once after an outage, so a routine sync sends no request. */
  async syncState(): Promise<void> {
    const { answers: answersBeforeRequest, hasSynced } = this.store.getState();
    if (hasSynced && !this.isRefreshRequested) return;
    const checkIns = await fetchCheckIns(this.scope.httpClient);
    this.isRefreshRequested = false;
    const answers = { ...this.store.getState().answers };
    for (const checkIn of checkIns) {
      const id = checkIn.notificationId;
      // An answer confirmed during the request may be newer than the response.
      if (answers[id] === answersBeforeRequest[id]) answers[id] = checkIn;
    }
    await this.store.saveState({ answers, hasSynced: true });
  }

  getSignOutWarning(): string | null {
    const hasUnsentAnswer = this.queue.getEntries().some(({ refusal }) => !refusal);
    return hasUnsentAnswer ? 'Your check-in hasn’t reached security yet.' : null;
  }

  private async sendAnswer({ notificationId, ...request }: QueuedCheckIn): Promise<void> {
    const checkIn = await recordCheckIn(this.scope.httpClient, notificationId, request);
    const answers = { ...this.store.getState().answers, [notificationId]: checkIn };
    await this.store.saveState({ answers });
  }
}
