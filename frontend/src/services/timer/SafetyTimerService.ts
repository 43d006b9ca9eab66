import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { classifyRefusal, sendTimerOperation } from './timerOperations';
import { createReminderTask } from './timerReminder';
import { deriveTimerStage, isFinalTimer, isOutdatedTimer, type TimerStage } from './timerStage';
import {
  INITIAL_TIMER_STATE,
  type StoredTimerState,
  type TimerOperation,
} from '../../store/timerStore';
import type { SafetyTimer } from '../../types/generated';
import { toDeviceTime } from '../../utils/clockOffset';
import type { TimerDraft } from '../../validation/timerFormSchema';
import { createClockOffsetClient } from '../api/clockOffsetClient';
import { isRefusal, RefusalError } from '../api/errors';
import type { HttpClient } from '../api/httpClient';
import { fetchRunningTimer, fetchTimer } from '../api/timerApi';
import type { PanicService } from '../panic/PanicService';
import { type PersistentQueue, RETRY_INTERVAL_MS } from '../queue/PersistentQueue';
import type { PersistentStore } from '../storage/PersistentStore';
import type { SyncTask } from '../user/SyncTask';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

const START_RETRY_WINDOW_MS = 120_000;

/** The queue holds one entry, so a cancellation replaces a waiting start or extension. */
export const TIMER_ENTRY_ID = 'operation';

export class SafetyTimerService implements UserFeature {
  readonly pushKind = 'timer';
  readonly store: PersistentStore<StoredTimerState>;
  readonly queue: PersistentQueue<TimerOperation>;
  private readonly httpClient: HttpClient;
  private readonly reminderTask: SyncTask;
  private syncedAt = 0;

  constructor(
    private readonly scope: UserScope,
    private readonly panic: PanicService,
  ) {
    this.store = scope.createStore('timer', INITIAL_TIMER_STATE);
    this.queue = scope.createQueue('timerQueue', {
      sendPayload: (operation) => this.deliverOperation(operation),
      isOrdered: true,
    });
    this.httpClient = createClockOffsetClient(scope.httpClient, this.store);
    this.reminderTask = createReminderTask(
      scope.device.adapters.localNotifications,
      () => this.getStage(),
      () => panic.isActive(),
    );
    scope.realtime.onEvent('timer:update', (timer) => this.handleEvent(timer));
  }

  startFeature(): void {
    const { scope, panic } = this;
    const reminderInputs = [
      this.store,
      this.queue.store,
      panic.store,
      scope.device.permissions.store,
    ];
    for (const store of reminderInputs)
      scope.addSubscription(store.subscribe(() => this.reminderTask.requestRun()));
    void this.reminderTask.requestRun();
  }

  getStage(): TimerStage {
    return deriveTimerStage(this.store.getState(), this.getOperation());
  }

  editDraft(changes: Partial<TimerDraft>): void {
    void this.store.saveState({ draft: { ...this.store.getState().draft, ...changes } });
  }

  startTimer(durationMinutes: number, note: string): void {
    if (this.mayBeRunning()) return;
    this.submitOperation({
      kind: 'start',
      timerId: this.scope.device.adapters.random.createUuid(),
      durationMinutes,
      note,
      requestedAt: Date.now(),
      endsAt: Date.now() + minutesToMilliseconds(durationMinutes),
      retryUntil: Date.now() + START_RETRY_WINDOW_MS,
    });
  }

  extendTimer(durationMinutes: number): void {
    const stage = this.getStage();
    if (stage.name !== 'running' || stage.operation) return;
    this.submitOperation({
      kind: 'extend',
      timerId: stage.timer.id,
      requestedAt: Date.now(),
      endsAt: stage.endsAt,
      requestId: this.scope.device.adapters.random.createUuid(),
      durationMinutes,
    });
  }

  /** An unconfirmed start is cancelled on the server too, since an attempt may have arrived. */
  cancelTimer(): void {
    const stage = this.getStage();
    if (stage.name !== 'running' && stage.name !== 'unconfirmed') return;
    const timerId = stage.name === 'running' ? stage.timer.id : stage.operation.timerId;
    this.submitOperation({
      kind: 'cancel',
      timerId,
      requestedAt: Date.now(),
      endsAt: stage.endsAt,
    });
  }

  retryOperation(): void {
    const operation = this.getOperation();
    if (operation?.kind === 'start')
      this.submitOperation({ ...operation, retryUntil: Date.now() + START_RETRY_WINDOW_MS });
    else void this.queue.sendAllEntries();
  }

  /** Clears the failure notice and the summary of an ended timer. */
  dismissOutcome(): void {
    const stage = this.getStage();
    if (stage.name === 'ended') void this.store.saveState({ dismissedTimerId: stage.timer.id });
    void this.store.saveState({ failure: null });
  }

  async syncState(): Promise<void> {
    this.syncedAt = Date.now();
    const { timer: knownTimer } = this.store.getState();
    const isKnownTimerOpen = knownTimer !== null && !isFinalTimer(knownTimer);
    if (!isKnownTimerOpen && !(await this.scope.loadSummary()).hasOpenTimer) return;
    const runningTimer = await fetchRunningTimer(this.httpClient);
    if (runningTimer) await this.applyTimer(runningTimer);
    else if (isKnownTimerOpen) await this.syncEndedTimer(knownTimer.id);
  }

  async checkDeadlines(): Promise<void> {
    void this.reminderTask.retryIfDue();
    const { timer, clockOffsetMs } = this.store.getState();
    if (!timer || isFinalTimer(timer)) return;
    // The socket that would report the expiry may be silently dead.
    const isOverdue = Date.now() >= toDeviceTime(timer.expiresAt, clockOffsetMs);
    if (isOverdue && Date.now() - this.syncedAt >= RETRY_INTERVAL_MS)
      await this.scope.syncFeature(this);
  }

  handlePush(_message: unknown, wasTapped: boolean): void {
    if (wasTapped) this.scope.openScreen({ name: 'SafetyTimer' });
  }

  getSignOutBlocker(): string | null {
    return this.mayBeRunning() ? 'You can’t sign out until your safety timer has stopped.' : null;
  }

  private mayBeRunning(): boolean {
    const { name } = this.getStage();
    return name === 'running' || name === 'unconfirmed';
  }

  private getOperation(): TimerOperation | undefined {
    return this.queue.findEntry(TIMER_ENTRY_ID)?.payload;
  }

  private submitOperation(operation: TimerOperation): void {
    void this.store.saveState({ failure: null });
    void this.queue.putEntry(TIMER_ENTRY_ID, operation);
    void this.queue.sendAllEntries();
  }

  private async deliverOperation(operation: TimerOperation): Promise<void> {
    try {
      await this.applyTimer(await sendTimerOperation(this.httpClient, operation));
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      if (this.getOperation() === operation)
        await this.store.saveState({ failure: classifyRefusal(operation, error.code) });
      void this.scope.syncFeature(this);
    }
  }

  private async handleEvent(timer: SafetyTimer): Promise<void> {
    const knownIds = [this.store.getState().timer?.id, this.getOperation()?.timerId];
    await this.applyTimer(timer);
    // The countdown of a timer from another phone needs the clock offset of a response.
    if (!knownIds.includes(timer.id)) await this.scope.syncFeature(this);
  }

  private async syncEndedTimer(timerId: string): Promise<void> {
    try {
      await this.applyTimer(await fetchTimer(this.httpClient, timerId));
    } catch (error) {
      if (!isRefusal(error, 'not_found')) throw error;
      // The server has lost the timer, as after a restore from backup.
      await this.store.saveState({ timer: null, failure: 'lost' });
    }
  }

  private async applyTimer(timer: SafetyTimer): Promise<void> {
    const { timer: knownTimer } = this.store.getState();
    if (knownTimer && isOutdatedTimer(timer, knownTimer)) return;
    if (timer.state === 'expired') void this.scope.syncFeature(this.panic);
    await this.store.saveState({ timer });

    const operation = this.getOperation();
    if (operation?.timerId !== timer.id) return;
    // A reused note would send security to the wrong place.
    if (operation.kind === 'start') this.editDraft({ note: '' });
    // The record settles the operation even when the response to it was lost.
    if (operation.kind === 'start' || timer.state !== 'running')
      await this.queue.removeEntry(TIMER_ENTRY_ID);
  }
}
