import type { InboxState } from '../../store/notificationStore';
import type { InboxEntry } from '../../types/notifications';
import { findInboxEntry, isActiveEmergency } from '../../utils/notifications';
import type { PanicService } from '../panic/PanicService';
import type { PersistentStore } from '../storage/PersistentStore';
import type { UserScope } from '../user/UserScope';

const MAX_PAUSE_MS = 2000;

/** Decides when an emergency opens its screen, and when its alarm starts and stops. */
export class EmergencyAnnouncer {
  private announcedId: string | null = null;
  private pausedUntil = 0;
  private isStopped = false;

  constructor(
    private readonly scope: UserScope,
    private readonly panic: PanicService,
    private readonly store: PersistentStore<InboxState>,
    private readonly getServerTime: () => number,
  ) {}

  /** Idempotent. Call it after each change to the entries, and each second. */
  announceEmergencies(): void {
    this.endObsoleteAnnouncement();
    const pendingEntries = this.listPendingEntries();
    if (this.panic.isActive()) {
      // The screen opens after the panic. The alarm does not, since the user may still be hiding.
      this.setPendingAnnouncement(pendingEntries, 'screen');
      return;
    }
    const [latestEntry, ...olderEntries] = pendingEntries;
    if (!latestEntry) return;
    if (latestEntry.notification.silent && this.announcedId) this.stopAlarm(this.announcedId);
    // In the background no Stop button is visible, and the push carries the sound.
    if (!this.scope.device.adapters.lifecycle.isForeground()) return;
    if (Date.now() < this.pausedUntil) return;

    // Emergencies that arrive together share one announcement. Home lists all of them.
    this.setPendingAnnouncement(olderEntries, null);
    this.announceEntry(latestEntry);
  }

  /** Delays announcements while the stored state may be outdated, for at most `MAX_PAUSE_MS`. */
  pauseUntilSynced(): void {
    this.pausedUntil = Date.now() + MAX_PAUSE_MS;
  }

  /** A friend or a safety timer may have raised a panic while the app was closed or offline. */
  async announceAfterPanicSync(): Promise<void> {
    if (this.listPendingEntries().some((entry) => entry.pendingAnnouncement === 'alarm')) {
      this.pauseUntilSynced();
      await this.scope.syncFeature(this.panic);
    }
    this.pausedUntil = 0;
    this.announceEmergencies();
  }

  /** Has no effect on the alarm of another alert or of the toolbox. */
  stopAlarm(notificationId: string): void {
    const { alarm } = this.scope.device;
    const isAlertAlarm = alarm.store.getState().source === 'alert';
    if (isAlertAlarm && notificationId === this.announcedId) void alarm.stopAlarm();
  }

  /** A response that arrives after the session has ended must not start an alarm. */
  stopAnnouncing(): void {
    this.isStopped = true;
  }

  private listPendingEntries(): InboxEntry[] {
    if (this.isStopped) return [];
    const now = this.getServerTime();
    return this.store.getState().entries.filter(({ notification, pendingAnnouncement }) => {
      const isScreenDue = pendingAnnouncement === 'screen' && notification.id !== this.announcedId;
      return (
        (pendingAnnouncement === 'alarm' || isScreenDue) && isActiveEmergency(notification, now)
      );
    });
  }

  private announceEntry(entry: InboxEntry): void {
    const { id, silent } = entry.notification;
    this.announcedId = id;
    // The screen stays pending until it is seen, so a restart opens it again without the alarm.
    this.setPendingAnnouncement([entry], 'screen');
    this.scope.openScreen({ name: 'EmergencyAlert', params: { notificationId: id } });
    if (entry.pendingAnnouncement === 'alarm' && !silent) {
      void this.scope.device.alarm.startAlarm('alert');
    }
  }

  private endObsoleteAnnouncement(): void {
    if (!this.announcedId) return;
    const entry = findInboxEntry(this.store.getState().entries, this.announcedId);
    const isOngoing = entry && isActiveEmergency(entry.notification, this.getServerTime());
    if (isOngoing && !this.panic.isActive()) return;
    this.stopAlarm(this.announcedId);
    this.announcedId = null;
  }

  private setPendingAnnouncement(
    targets: InboxEntry[],
    pendingAnnouncement: InboxEntry['pendingAnnouncement'],
  ): void {
    if (targets.every((entry) => entry.pendingAnnouncement === pendingAnnouncement)) return;
    const entries = this.store
      .getState()
      .entries.map((entry) =>
        targets.includes(entry) ? { ...entry, pendingAnnouncement } : entry,
      );
    void this.store.saveState({ entries });
  }
}
