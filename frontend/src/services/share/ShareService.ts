import { createStore } from 'zustand/vanilla';

import {
  INITIAL_SHARE_DRAFT,
  INITIAL_SHARE_STATE,
  type StoredShareState,
} from '../../store/shareStore';
import type { LocationShare } from '../../types/generated';
import type { Recipient } from '../../types/recipient';
import type { OpenShare, ShareDuration } from '../../types/share';
import { toDeviceTime } from '../../utils/clockOffset';
import { isSameRecipient } from '../../utils/recipients';
import { createClockOffsetClient } from '../api/clockOffsetClient';
import { isRefusal } from '../api/errors';
import type { HttpClient } from '../api/httpClient';
import { createShare, fetchActiveShares, revokeShare } from '../api/shareApi';
import type { LocationTracker, TrackingSource, TrackingTarget } from '../location/LocationTracker';
import type { PersistentQueue } from '../queue/PersistentQueue';
import type { PersistentStore } from '../storage/PersistentStore';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

export class ShareService implements UserFeature, TrackingSource {
  readonly store: PersistentStore<StoredShareState>;
  /** Each entry's id and payload are the id of a share to revoke. */
  readonly stopQueue: PersistentQueue<string>;
  readonly draft = createStore(() => INITIAL_SHARE_DRAFT);
  private readonly httpClient: HttpClient;
  /** Keeps a late response from restoring a share that the server has closed. */
  private readonly closedIds = new Set<string>();

  constructor(
    private readonly scope: UserScope,
    private readonly tracker: LocationTracker,
  ) {
    this.store = scope.createStore('shares', INITIAL_SHARE_STATE);
    this.stopQueue = scope.createQueue('shareStopQueue', {
      sendPayload: (shareId) => this.sendStop(shareId),
      isOrdered: false,
    });
    this.httpClient = createClockOffsetClient(scope.httpClient, this.store);
    tracker.addSource('share', this);
  }

  /** Not queued: without the server there is no link to send. */
  async startShare(recipient: Recipient, durationMinutes: ShareDuration): Promise<LocationShare> {
    const id = this.selectShareId(recipient, durationMinutes);
    await this.store.saveState({ pendingShare: { id, recipient, durationMinutes } });
    const { channel, address } = recipient;
    const share = await createShare(this.httpClient, {
      id,
      channel,
      recipient: address,
      durationMinutes,
    });
    if (share.state === 'active') await this.addShares([share]);
    await this.store.saveState({ pendingShare: null });
    // A retry returns the share of the first attempt, which may have closed since.
    return share.state === 'active' ? share : this.startShare(recipient, durationMinutes);
  }

  /** Stops tracking at once, and revokes the link when the server can be reached. */
  stopShare(shareId: string): void {
    void this.stopQueue.putEntry(shareId, shareId);
    void this.tracker.updateTask();
  }

  async syncState(): Promise<void> {
    // A share created during the request is missing from the response, but is not closed.
    const knownIds = this.store.getState().shares.map(({ id }) => id);
    if (knownIds.length === 0 && !(await this.scope.loadSummary()).hasActiveShares) return;
    const activeShares = await fetchActiveShares(this.httpClient);
    await this.closeShares(knownIds.filter((id) => !activeShares.some((share) => share.id === id)));
    await this.addShares(activeShares);
  }

  async checkDeadlines(): Promise<void> {
    const { shares } = this.store.getState();
    if (!shares.some((share) => this.isExpired(share))) return;
    await this.storeShares(shares.filter((share) => !this.isExpired(share)));
    // Restores the share if it only seemed expired because the phone's clock was changed.
    await this.scope.syncFeature(this);
  }

  getSignOutWarning(): string | null {
    return this.listTrackingTargets().length > 0
      ? 'Signing out stops sharing your location.'
      : null;
  }

  listTrackingTargets(): TrackingTarget[] {
    const { shares } = this.store.getState();
    return shares
      .filter(({ id }) => !this.stopQueue.findEntry(id))
      .map(({ id }) => ({ id, mode: 'send' }));
  }

  handleParentState(shareId: string, state: string): void {
    if (state !== 'active') void this.closeShares([shareId]);
  }

  /** Reuses the id of an identical request whose response was lost. */
  private selectShareId(recipient: Recipient, durationMinutes: ShareDuration): string {
    const { pendingShare, shares } = this.store.getState();
    if (pendingShare && !this.stopQueue.findEntry(pendingShare.id)) {
      const isRetry =
        pendingShare.durationMinutes === durationMinutes &&
        isSameRecipient(pendingShare.recipient, recipient);
      if (isRetry) return pendingShare.id;
      // The abandoned request may have created a share that the user never saw.
      if (!shares.some(({ id }) => id === pendingShare.id)) this.stopShare(pendingShare.id);
    }
    return this.scope.device.adapters.random.createUuid();
  }

  private async sendStop(shareId: string): Promise<void> {
    try {
      await revokeShare(this.httpClient, shareId);
    } catch (error) {
      if (!isRefusal(error, 'not_found')) throw error;
    }
    await this.closeShares([shareId]);
  }

  private async addShares(records: LocationShare[]): Promise<void> {
    const { shares, pendingShare } = this.store.getState();
    const knownIds = new Set([...this.closedIds, ...shares.map(({ id }) => id)]);
    const newShares = records
      .filter((record) => !knownIds.has(record.id) && !this.isExpired(record))
      .map(({ id, channel, recipient: address, url, expiresAt }) => {
        const name = pendingShare?.id === id ? pendingShare.recipient.name : null;
        return { id, recipient: { channel, address, name }, url, expiresAt };
      });
    if (newShares.length > 0) await this.storeShares([...newShares, ...shares]);
  }

  private async closeShares(shareIds: string[]): Promise<void> {
    if (shareIds.length === 0) return;
    for (const id of shareIds) this.closedIds.add(id);
    await this.storeShares(this.store.getState().shares.filter(({ id }) => !shareIds.includes(id)));
  }

  private async storeShares(shares: OpenShare[]): Promise<void> {
    await Promise.all([this.store.saveState({ shares }), this.tracker.updateTask()]);
  }

  private isExpired({ expiresAt }: { expiresAt: string }): boolean {
    return Date.now() >= toDeviceTime(expiresAt, this.store.getState().clockOffsetMs);
  }
}
