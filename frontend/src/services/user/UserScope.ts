import { createStore } from 'zustand/vanilla';

import { SummaryLoader } from './SummaryLoader';
import { SyncTask } from './SyncTask';
import type { UserFeature } from './UserFeature';
import type { PushMessage } from '../../adapters/push';
import type { KeyValueStorage } from '../../adapters/storage';
import type { QueueEntry } from '../../store/queueStore';
import type { SyncSummary, User } from '../../types/generated';
import type { ScreenRequest } from '../../types/navigation';
import type { Unsubscribe } from '../../types/subscription';
import type { HttpClient } from '../api/httpClient';
import type { SessionTokens } from '../auth/SessionTokens';
import type { DeviceServices } from '../deviceServices';
import { PersistentQueue, type QueueOptions } from '../queue/PersistentQueue';
import { RealtimeConnection } from '../realtime/RealtimeConnection';
import { PersistentStore } from '../storage/PersistentStore';

const DEADLINE_CHECK_INTERVAL_MS = 1000;

export interface SignOutCheck {
  blocker: string | null;
  warnings: string[];
}

/** The connections, stores and queues of one session, and the lifecycle of its features. */
export class UserScope {
  readonly httpClient: HttpClient;
  readonly realtime: RealtimeConnection;
  /** Requests wait here until the navigator is mounted. */
  readonly navigation = createStore<{ requests: ScreenRequest[] }>(() => ({ requests: [] }));
  private readonly summaryLoader: SummaryLoader;
  private readonly stores: PersistentStore<object>[] = [];
  private readonly queues: Pick<PersistentQueue<unknown>, 'sendAllEntries' | 'sendDueEntries'>[] =
    [];
  private readonly subscriptions: Unsubscribe[] = [];
  private readonly syncTasks = new Map<UserFeature, SyncTask>();
  private features: UserFeature[] = [];
  private isSyncPostponed = false;

  constructor(
    readonly device: DeviceServices,
    readonly user: User,
    private readonly tokens: SessionTokens,
  ) {
    this.httpClient = tokens.httpClient;
    this.realtime = new RealtimeConnection(device.config.apiUrl, tokens);
    this.summaryLoader = new SummaryLoader(tokens.httpClient);
  }

  /** Call it in a constructor. The store is loaded before `startFeature` and erased on sign-out. */
  createStore<State extends object>(
    name: string,
    initialState: State,
    storage: KeyValueStorage = this.device.adapters.storage,
  ): PersistentStore<State> {
    const store = new PersistentStore(storage, `user.${this.user.id}.${name}`, initialState);
    this.stores.push(store);
    return store;
  }

  /** Call it in a constructor. The queue is sent at launch, on reconnect and every 10 s. */
  createQueue<Payload>(name: string, options: QueueOptions<Payload>): PersistentQueue<Payload> {
    const store = this.createStore<{ entries: QueueEntry<Payload>[] }>(name, { entries: [] });
    const queue = new PersistentQueue(store, options);
    this.queues.push(queue);
    return queue;
  }

  /** Ends a subscription to a device service or adapter when the session ends. */
  addSubscription(unsubscribe: Unsubscribe): void {
    this.subscriptions.push(unsubscribe);
  }

  openScreen(request: ScreenRequest): void {
    this.navigation.setState(({ requests }) => ({ requests: [...requests, request] }));
  }

  async startFeatures(features: UserFeature[]): Promise<void> {
    // An unreadable store works in memory, so that Panic is still available.
    await Promise.allSettled(this.stores.map((store) => store.loadState()));
    this.features = features;
    for (const feature of features)
      this.syncTasks.set(feature, new SyncTask(() => feature.syncState?.()));
    for (const feature of features) feature.startFeature?.();

    const { lifecycle, network, push } = this.device.adapters;
    const interval = setInterval(() => this.checkDeadlines(), DEADLINE_CHECK_INTERVAL_MS);
    this.realtime.onConnect(() => this.syncAllFeatures());
    this.realtime.onTransportError(() => this.isSyncPostponed && this.syncAllFeatures());
    this.realtime.onEvent('sync:required', () => this.syncAllFeatures());
    let wasConnected = true;
    this.subscriptions.push(
      () => clearInterval(interval),
      lifecycle.onForegroundChange((isForeground) => isForeground && this.resumeSession()),
      network.onConnectivityChange((isConnected) => {
        if (isConnected && !wasConnected) this.resumeSession();
        wasConnected = isConnected;
      }),
      push.onMessage((message) => this.routePush(message, false)),
      push.onOpen((message) => this.routePush(message, true)),
    );
    this.resumeSession();
  }

  /** Call it before the first `await` of `syncState`, so that all features share one request. */
  loadSummary(): Promise<SyncSummary> {
    return this.summaryLoader.loadSummary();
  }

  /** Never rejects. */
  async syncFeature(feature: UserFeature): Promise<void> {
    await this.syncTasks.get(feature)?.requestRun();
  }

  /** Never rejects. The tasks run concurrently, so a stalled one delays no other. */
  async checkDeadlines(): Promise<void> {
    await Promise.allSettled([
      ...this.features.map(async (feature) => feature.checkDeadlines?.()),
      ...this.queues.map((queue) => queue.sendDueEntries()),
      ...[...this.syncTasks.values()].map((task) => task.retryIfDue()),
    ]);
  }

  checkSignOut(): SignOutCheck {
    return {
      blocker: this.features.flatMap((feature) => feature.getSignOutBlocker?.() ?? [])[0] ?? null,
      warnings: this.features.flatMap((feature) => feature.getSignOutWarning?.() ?? []),
    };
  }

  async stopFeatures(): Promise<void> {
    this.tokens.closeSession();
    this.realtime.closeConnection();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    await Promise.allSettled([
      this.device.alarm.stopAlarm(),
      ...this.features.map(async (feature) => feature.stopFeature?.()),
      ...this.stores.map((store) => store.closeStorage()),
    ]);
  }

  async eraseData(): Promise<void> {
    await Promise.allSettled([
      ...this.features.map((feature) => feature.eraseData?.()),
      ...this.stores.map((store) => store.eraseStorage()),
    ]);
  }

  private resumeSession(): void {
    void this.checkDeadlines();
    // Connecting syncs every feature, so syncing them all now would double a site's requests.
    this.isSyncPostponed = !this.realtime.store.getState().isConnected;
    this.syncFeatures(this.features.filter(({ isUrgent }) => isUrgent || !this.isSyncPostponed));
    this.realtime.openConnection();
  }

  /** Socket events are only hints; this is how the app catches up with whatever it missed. */
  private syncAllFeatures(): void {
    this.isSyncPostponed = false;
    this.syncFeatures(this.features);
  }

  private syncFeatures(features: UserFeature[]): void {
    for (const queue of this.queues) void queue.sendAllEntries();
    for (const feature of features) void this.syncFeature(feature);
  }

  private routePush(message: PushMessage, wasTapped: boolean): void {
    const feature = this.features.find(({ pushKind }) => pushKind === message.data.kind);
    if (!feature) return;
    feature.handlePush?.(message, wasTapped);
    void this.syncFeature(feature);
  }
}
