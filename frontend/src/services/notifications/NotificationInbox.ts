import { createStore } from 'zustand/vanilla';

import { AlertClock } from './AlertClock';
import { EmergencyAnnouncer } from './EmergencyAnnouncer';
import { applyPush, hasNewText, mergeNotifications } from './inboxEntries';
import type { PushMessage } from '../../adapters/push';
import { type InboxState, INITIAL_INBOX_STATE } from '../../store/notificationStore';
import type { MapPointList, Notification } from '../../types/generated';
import type { InboxEntry } from '../../types/notifications';
import {
  buildAlertScreenRequest,
  findInboxEntry,
  isActiveNotification,
} from '../../utils/notifications';
import type { TaggedBody } from '../api/conditionalFetch';
import { fetchNotifications } from '../api/notificationApi';
import type { ContentSync } from '../content/ContentSync';
import type { PanicService } from '../panic/PanicService';
import { createFileStorage } from '../storage/fileStorage';
import type { PersistentStore } from '../storage/PersistentStore';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

function isMissing(id: string | null, records: { id: string }[] = []): boolean {
  return id !== null && !records.some((record) => record.id === id);
}

/** The history of alerts. The socket, pushes and the feed all pass through `storeNotifications`. */
export class NotificationInbox implements UserFeature {
  readonly pushKind = 'alert';
  readonly isUrgent = true;
  readonly store: PersistentStore<InboxState>;
  readonly syncStatus = createStore(() => ({ hasFailed: false }));
  readonly clock: AlertClock;
  readonly announcer: EmergencyAnnouncer;

  constructor(
    private readonly scope: UserScope,
    private readonly panic: PanicService,
    private readonly contentSync: ContentSync,
  ) {
    const storage = createFileStorage(scope.device.adapters.files);
    this.store = scope.createStore('notifications', INITIAL_INBOX_STATE, storage);
    this.clock = new AlertClock(scope);
    this.announcer = new EmergencyAnnouncer(scope, panic, this.store, () =>
      this.clock.getServerTime(),
    );
    scope.realtime.onEvent('alert:new', (notification) => this.handleEvent(notification));
    scope.realtime.onEvent('alert:update', (notification) => this.handleEvent(notification));
  }

  startFeature(): void {
    // A stored emergency may have ended while the app was closed or suspended.
    this.announcer.pauseUntilSynced();
    const { lifecycle } = this.scope.device.adapters;
    this.scope.addSubscription(
      lifecycle.onForegroundChange(() => this.announcer.pauseUntilSynced()),
    );
  }

  stopFeature(): void {
    this.announcer.stopAnnouncing();
  }

  async syncState(): Promise<void> {
    try {
      await this.syncFeed();
      this.syncStatus.setState({ hasFailed: false });
    } catch (error) {
      this.syncStatus.setState({ hasFailed: true });
      throw error;
    }
  }

  checkDeadlines(): void {
    if (this.clock.isTickDue()) this.clock.publishTime(this.store.getState().entries);
    this.announcer.announceEmergencies();
  }

  handlePush(message: PushMessage, wasTapped: boolean): void {
    const { title, body, data } = message;
    const now = this.clock.getServerTime();
    const entry = findInboxEntry(this.store.getState().entries, data.id);
    const notification = applyPush(message, entry?.notification, now);
    this.storeNotifications([notification]);
    if (entry && hasNewText(entry, message)) {
      const push = { title, body, receivedAt: new Date(now).toISOString() };
      this.updateEntry(data.id, { isRead: false, unsyncedPushes: [...entry.unsyncedPushes, push] });
    }
    if (wasTapped && !this.panic.isActive()) {
      // The push has already sounded, and its alert may have ended since.
      this.updateEntry(data.id, { pendingAnnouncement: null });
      this.scope.openScreen(buildAlertScreenRequest(notification, now));
    }
    this.announcer.announceEmergencies();
  }

  markRead(notificationId: string): void {
    const entry = findInboxEntry(this.store.getState().entries, notificationId);
    // An alert that is raised to an emergency while the user reads it keeps its pending alarm.
    if (entry?.pendingAnnouncement === 'screen') {
      this.updateEntry(notificationId, { isRead: true, pendingAnnouncement: null });
    } else if (entry?.isRead === false) {
      this.updateEntry(notificationId, { isRead: true });
    }
  }

  private handleEvent(notification: Notification): void {
    this.storeNotifications([notification]);
    this.announcer.announceEmergencies();
  }

  private async syncFeed(): Promise<void> {
    const { etag, entries: entriesBeforeRequest } = this.store.getState();
    const feed = await fetchNotifications(this.clock.httpClient, etag);
    this.storeNotifications(feed?.body.items ?? []);
    if (feed) void this.store.saveState({ etag: feed.etag, hasSynced: true });
    this.removeSyncedPushes(entriesBeforeRequest);
    void this.announcer.announceAfterPanicSync();
  }

  private storeNotifications(notifications: Notification[]): void {
    const state = this.store.getState();
    const now = this.clock.getServerTime();
    const entries = mergeNotifications(state, notifications, now);
    const storedEntries = new Set(state.entries);
    const changedNotifications = entries
      .filter((entry) => !storedEntries.has(entry))
      .map(({ notification }) => notification);
    if (changedNotifications.length > 0) void this.store.saveState({ entries });
    this.clock.publishTime(entries);

    const needsContent = changedNotifications.some(
      (notification) =>
        isActiveNotification(notification, now) && this.hasMissingContent(notification),
    );
    if (needsContent) void this.contentSync.refreshContent();
  }

  /** A push that arrived during the request may be newer than the response, so it is kept. */
  private removeSyncedPushes(entriesBeforeRequest: InboxEntry[]): void {
    const syncedPushes = entriesBeforeRequest.flatMap(({ unsyncedPushes }) => unsyncedPushes);
    if (syncedPushes.length === 0) return;
    const entries = this.store.getState().entries.map((entry) => ({
      ...entry,
      unsyncedPushes: entry.unsyncedPushes.filter((push) => !syncedPushes.includes(push)),
    }));
    void this.store.saveState({ entries });
  }

  private hasMissingContent({ planId, assemblyPointId }: Notification): boolean {
    const { content, plans } = this.scope.device;
    const { queryKey } = content.buildQuery('/map-points', this.scope.httpClient);
    const points = content.queryClient.getQueryData<TaggedBody<MapPointList>>(queryKey)?.body.items;
    return isMissing(planId, plans.store.getState().plans) || isMissing(assemblyPointId, points);
  }

  private updateEntry(notificationId: string, changes: Partial<InboxEntry>): void {
    const entries = this.store
      .getState()
      .entries.map((entry) =>
        entry.notification.id === notificationId ? { ...entry, ...changes } : entry,
      );
    void this.store.saveState({ entries });
  }
}
