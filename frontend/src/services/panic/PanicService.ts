import { derivePanicStage, isActiveStage, type PanicStage } from './panicStage';
import { PANIC_COUNTDOWN_MS } from '../../config/panic';
import {
  INITIAL_PANIC_STATE,
  type PanicOperation,
  type StoredPanicState,
} from '../../store/panicStore';
import type { PanicDetails, PanicEvent } from '../../types/generated';
import type { LocationFix } from '../../types/geo';
import { isOutdatedEvent, omitEndedPosition } from '../../utils/panicEvents';
import { createClockOffsetClient } from '../api/clockOffsetClient';
import { isRefusal } from '../api/errors';
import type { HttpClient } from '../api/httpClient';
import {
  createPanic,
  describePanic,
  fetchOpenPanic,
  fetchPanic,
  resolvePanic,
} from '../api/panicApi';
import type { LocationTracker, TrackingSource, TrackingTarget } from '../location/LocationTracker';
import { type PersistentQueue, RETRY_INTERVAL_MS } from '../queue/PersistentQueue';
import type { PersistentStore } from '../storage/PersistentStore';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

const MAX_CACHED_FIX_AGE_MS = 120_000;

export class PanicService implements UserFeature, TrackingSource {
  readonly pushKind = 'panic';
  readonly isUrgent = true;
  readonly store: PersistentStore<StoredPanicState>;
  /** Unordered, because the server orders operations by time and a panic must wait for nothing. */
  readonly queue: PersistentQueue<PanicOperation>;
  /** What the user has typed in the details form, by panic id. */
  readonly detailDrafts = new Map<string, PanicDetails>();
  private readonly httpClient: HttpClient;
  private countdownTimer: ReturnType<typeof setTimeout> | undefined;
  private cachedFix: LocationFix | null = null;
  private confirmedAt = 0;

  constructor(
    private readonly scope: UserScope,
    private readonly tracker: LocationTracker,
  ) {
    this.store = scope.createStore('panic', INITIAL_PANIC_STATE);
    this.queue = scope.createQueue('panicQueue', {
      sendPayload: async (operation) => this.applyEvent(await this.sendOperation(operation)),
      isOrdered: false,
    });
    this.httpClient = createClockOffsetClient(scope.httpClient, this.store);
    tracker.addSource('panic', this);
    scope.realtime.onEvent('panic:ack', (event) => this.applyEvent(event));
    scope.realtime.onEvent('panic:update', (event) => this.applyEvent(event));
  }

  startFeature(): void {
    // Leaving the app during the countdown sends the panic, also when the process was killed.
    this.finishCountdown();
    this.scope.addSubscription(
      this.scope.device.adapters.lifecycle.onForegroundChange((isForeground) => {
        if (!isForeground) this.finishCountdown();
      }),
    );
    if (this.isActive()) this.scope.openScreen({ name: 'Panic' });
  }

  stopFeature(): void {
    this.finishCountdown();
  }

  getStage(): PanicStage {
    return derivePanicStage(this.store.getState(), this.queue.getEntries());
  }

  /** True from the start of the countdown until the user or dispatch ends the panic. */
  isActive(): boolean {
    return isActiveStage(this.getStage());
  }

  /** Starts the countdown, or returns to the panic that is already active. */
  pressPanic(): void {
    if (this.isActive()) this.retryOperations();
    else this.startCountdown();
    this.showPanic();
  }

  cancelCountdown(): void {
    if (!this.store.getState().countdown) return;
    clearTimeout(this.countdownTimer);
    void this.store.saveState({ countdown: null });
    void this.tracker.updateTask();
  }

  markSafe(): void {
    const stage = this.getStage();
    const endedAt = new Date().toISOString();
    if (stage.name === 'queued') {
      // The request is never deleted, since an earlier attempt may have arrived.
      void this.queue.putEntry(stage.operation.triggerId, { ...stage.operation, endedAt });
    } else if (stage.name === 'open') {
      const panicId = stage.event.id;
      const knownTriggerIds = stage.event.triggers.map(({ id }) => id);
      void this.queue.putEntry(`resolve.${panicId}`, {
        kind: 'resolve',
        panicId,
        knownTriggerIds,
        endedAt,
      });
    }
    void this.tracker.updateTask();
  }

  sendDetails(panicId: string, details: PanicDetails): void {
    void this.queue.putEntry(`describe.${panicId}`, { kind: 'describe', panicId, details });
  }

  /** Sends every waiting operation, refused ones included. */
  retryOperations(): void {
    for (const { id, payload, refusal } of this.queue.getEntries()) {
      if (refusal) void this.queue.putEntry(id, payload);
    }
    void this.queue.sendAllEntries();
    void this.scope.syncFeature(this);
  }

  dismissSummary(): void {
    void this.store.saveState({ isSummaryDismissed: true });
  }

  async syncState(): Promise<void> {
    this.confirmedAt = Date.now();
    const { event: knownEvent } = this.store.getState();
    const openEvent = await fetchOpenPanic(this.httpClient);
    if (openEvent) await this.applyEvent(openEvent);
    else if (knownEvent?.resolvedAt === null) await this.syncClosedEvent(knownEvent);
  }

  async checkDeadlines(): Promise<void> {
    const { countdown } = this.store.getState();
    if (countdown && Date.now() >= countdown.deadline) this.finishCountdown();
    // A panic without location gets no ping responses, and its socket may be silently dead.
    const isUnconfirmed = Math.abs(Date.now() - this.confirmedAt) >= RETRY_INTERVAL_MS;
    if (isUnconfirmed && this.getStage().name === 'open') await this.scope.syncFeature(this);
  }

  handlePush(_message: unknown, wasTapped: boolean): void {
    if (wasTapped && this.getStage().name !== 'idle') this.showPanic();
  }

  getSignOutBlocker(): string | null {
    return this.isActive() ? 'You can’t sign out while your panic alert is active.' : null;
  }

  getSignOutWarning(): string | null {
    return this.getStage().name === 'ending'
      ? 'Security hasn’t been told that you’re safe yet.'
      : null;
  }

  listTrackingTargets(): TrackingTarget[] {
    const stage = this.getStage();
    if (stage.name === 'countdown') return [{ id: stage.countdown.id, mode: 'measure' }];
    if (stage.name === 'queued') return [{ id: stage.operation.triggerId, mode: 'buffer' }];
    return stage.name === 'open' ? [{ id: stage.event.id, mode: 'send' }] : [];
  }

  handleParentState(_parentId: string, state: string): void {
    if (state === this.store.getState().event?.state) this.confirmedAt = Date.now();
    else void this.scope.syncFeature(this);
  }

  private startCountdown(): void {
    const { random, location } = this.scope.device.adapters;
    for (const { id, refusal } of this.queue.getEntries()) {
      if (refusal) void this.queue.removeEntry(id);
    }
    const countdown = { id: random.createUuid(), deadline: Date.now() + PANIC_COUNTDOWN_MS };
    void this.store.saveState({ countdown, isSummaryDismissed: true });
    this.countdownTimer = setTimeout(() => this.finishCountdown(), PANIC_COUNTDOWN_MS);
    // Android allows the task to start only now, while the app is certainly in the foreground.
    void this.tracker.updateTask();
    this.cachedFix = null;
    void location
      .getCachedFix(MAX_CACHED_FIX_AGE_MS)
      .catch(() => null)
      .then((fix) => (this.cachedFix = fix));
  }

  private finishCountdown(): void {
    const { countdown } = this.store.getState();
    if (!countdown) return;
    clearTimeout(this.countdownTimer);
    // The entry is stored before the countdown is cleared, so a crash in between loses nothing.
    if (!this.queue.findEntry(countdown.id)) {
      void this.queue.putEntry(countdown.id, {
        kind: 'raise',
        triggerId: countdown.id,
        startedAt: new Date(Math.min(countdown.deadline, Date.now())).toISOString(),
        endedAt: null,
        location: this.tracker.store.getState().latestFix ?? this.cachedFix,
      });
    }
    void this.store.saveState({ countdown: null, isSummaryDismissed: false });
  }

  private sendOperation(operation: PanicOperation): Promise<PanicEvent> {
    const { httpClient } = this;
    switch (operation.kind) {
      case 'raise': {
        const { triggerId, startedAt, endedAt } = operation;
        const currentFix = endedAt === null ? this.tracker.store.getState().latestFix : null;
        return createPanic(httpClient, {
          id: triggerId,
          startedAt,
          endedAt,
          knownTriggerIds: [triggerId],
          location: currentFix ?? operation.location,
        });
      }
      case 'resolve': {
        const { panicId, endedAt, knownTriggerIds } = operation;
        return resolvePanic(httpClient, panicId, { endedAt, knownTriggerIds });
      }
      case 'describe':
        return describePanic(httpClient, operation.panicId, operation.details);
    }
  }

  private async syncClosedEvent({ id, startedAt }: PanicEvent): Promise<void> {
    try {
      await this.applyEvent(await fetchPanic(this.httpClient, id));
    } catch (error) {
      if (!isRefusal(error, 'not_found')) throw error;
      // The server has lost the event, as after a restore from backup, so it is raised again.
      if (this.getStage().name === 'open') {
        void this.queue.putEntry(id, {
          kind: 'raise',
          triggerId: id,
          startedAt,
          endedAt: null,
          location: null,
        });
      }
      await this.store.saveState({ event: null });
    }
  }

  private async applyEvent(event: PanicEvent): Promise<void> {
    const { event: knownEvent } = this.store.getState();
    if (knownEvent && isOutdatedEvent(event, knownEvent)) return;
    const wasActive = this.isActive();
    const isStored = this.store.saveState({ event: omitEndedPosition(event) });
    if (!wasActive && this.isActive()) {
      // A friend, a safety timer or another phone raised it.
      void this.store.saveState({ isSummaryDismissed: false });
      this.showPanic();
    }
    await isStored;
    // The event proves delivery even when the response to the request was lost.
    const stage = this.getStage();
    if (
      stage.name === 'queued' &&
      event.triggers.some(({ id }) => id === stage.operation.triggerId)
    ) {
      await this.queue.removeEntry(stage.operation.triggerId);
    }
    void this.tracker.updateTask();
  }

  private showPanic(): void {
    // Sound reveals a person who is hiding.
    void this.scope.device.alarm.stopAlarm();
    this.scope.openScreen({ name: 'Panic' });
  }
}
