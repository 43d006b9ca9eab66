import { createStore } from 'zustand/vanilla';

import { getMinPingGapMs, sampleFixes, selectNewerFix } from './fixSampling';
import { type Ping, type PingParent, PingQueue } from './PingQueue';
import { INITIAL_TRACKING_STATE } from '../../store/trackingStore';
import type { PingParentType, PingBatchResponse } from '../../types/generated';
import type { LocationFix } from '../../types/geo';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

export interface TrackingTarget {
  id: string;
  /** `measure` records nothing; `buffer` records pings until the server knows the parent. */
  mode: 'measure' | 'buffer' | 'send';
}

/** A feature whose records need pings. */
export interface TrackingSource {
  listTrackingTargets(): TrackingTarget[];
  /** Receives the state in each ping response, which arrives even while the socket is closed. */
  handleParentState(parentId: string, state: PingBatchResponse['parentState']): void;
}

/** The one location task of panic, walk and share. It runs while any source has a target. */
export class LocationTracker implements UserFeature {
  readonly store = createStore(() => INITIAL_TRACKING_STATE);
  private readonly pingQueue: PingQueue;
  private readonly sources = new Map<PingParentType, TrackingSource>();
  private unrecordedFixes: LocationFix[] = [];
  private lastRecording: { at: number; ping: Ping; parentIds: string[] } | null = null;
  private taskUpdate: Promise<void> = Promise.resolve();
  /** Android keeps a task registered, without fixes, if it was restored while location was off. */
  private isTaskVerified = false;
  private isStopped = false;

  constructor(private readonly scope: UserScope) {
    this.pingQueue = new PingQueue(scope, {
      isParentReady: (parentId) =>
        this.listTargets().every(({ id, mode }) => id !== parentId || mode === 'send'),
      onDelivered: (parent, ping, response) => this.handleDelivery(parent, ping, response),
    });
  }

  addSource(type: PingParentType, source: TrackingSource): void {
    this.sources.set(type, source);
  }

  /** A task registration outlives the process, so it may be running with nothing to track. */
  startFeature(): void {
    void this.updateTask();
  }

  stopFeature(): Promise<void> {
    this.isStopped = true;
    return this.updateTask();
  }

  /** Starts or stops the task to match the targets. A source calls it when its targets change. */
  updateTask(): Promise<void> {
    this.taskUpdate = this.taskUpdate
      .then(() => this.applyTargets())
      // Android rejects a start from the background. `checkDeadlines` tries again.
      .catch(() => undefined);
    return this.taskUpdate;
  }

  receiveFixes(fixes: LocationFix[]): void {
    if (this.listTargets().length === 0) {
      void this.updateTask();
      return;
    }
    // After the phone's clock is set back, every new fix would look older than the last ping.
    if (this.lastRecording && this.lastRecording.at > Date.now()) this.resetFixes();
    const recordedUntil = this.lastRecording ? Date.parse(this.lastRecording.ping.at) : -Infinity;
    this.unrecordedFixes.push(...fixes.filter((fix) => Date.parse(fix.at) > recordedUntil));
    const latestFix = fixes.reduce<LocationFix | null>(
      selectNewerFix,
      this.store.getState().latestFix,
    );
    this.store.setState({ latestFix });
  }

  async checkDeadlines(): Promise<void> {
    if (this.listTargets().length === 0 && !this.store.getState().isTracking) return;
    await this.updateTask();
    if (!this.store.getState().isTracking) return;
    await this.recordPings(getMinPingGapMs(await this.scope.device.adapters.battery.getLevel()));
  }

  private resetFixes(): void {
    this.unrecordedFixes = [];
    this.lastRecording = null;
    this.store.setState({ latestFix: null, receipts: {} });
  }

  private listTargets(): (TrackingTarget & PingParent)[] {
    if (this.isStopped) return [];
    return [...this.sources].flatMap(([type, source]) =>
      source.listTrackingTargets().map((target) => ({ ...target, type })),
    );
  }

  private async applyTargets(): Promise<void> {
    const { adapters, permissions } = this.scope.device;
    const isRunning = await adapters.location.isTrackingTaskRunning();
    if (this.listTargets().length === 0) {
      this.resetFixes();
      if (isRunning) await adapters.location.stopTrackingTask();
      this.store.setState({ isTracking: false });
      return;
    }
    const isAvailable = await permissions.checkLocationAvailable();
    const needsStart = !isRunning || (!this.isTaskVerified && adapters.lifecycle.isForeground());
    if (isAvailable && needsStart) await adapters.location.startTrackingTask();
    this.isTaskVerified = isAvailable && (needsStart || this.isTaskVerified);
    this.store.setState({ isTracking: isAvailable });
  }

  private async recordPings(minGapMs: number): Promise<void> {
    const parents = this.listTargets().filter(({ mode }) => mode !== 'measure');
    const previous = this.lastRecording;
    const hasNewParent = parents.some(({ id }) => !previous?.parentIds.includes(id));
    if (!hasNewParent && !(previous && Date.now() - previous.at >= minGapMs)) return;

    const { random } = this.scope.device.adapters;
    const newPings = sampleFixes(this.unrecordedFixes, minGapMs).map((fix) => ({
      ...fix,
      id: random.createUuid(),
    }));
    // Without a new fix the last ping is repeated, which tells the server that the phone is alive.
    const ping = newPings.at(-1) ?? previous?.ping;
    if (!ping) return;
    this.unrecordedFixes = [];
    this.lastRecording = { at: Date.now(), ping, parentIds: parents.map(({ id }) => id) };
    const pings = newPings.length > 0 ? newPings : [ping];
    await Promise.all(parents.map(({ type, id }) => this.pingQueue.addPings({ type, id }, pings)));
  }

  private handleDelivery(parent: PingParent, ping: Ping, { parentState }: PingBatchResponse): void {
    this.store.setState(({ receipts }) => {
      const fix = selectNewerFix(receipts[parent.id]?.fix, ping);
      return { receipts: { ...receipts, [parent.id]: { fix, deliveredAt: Date.now() } } };
    });
    this.sources.get(parent.type)?.handleParentState(parent.id, parentState);
  }
}
