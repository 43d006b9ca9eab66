import { createStore } from 'zustand/vanilla';

import { deriveWalkStage, isOutdatedWalk } from './walkStage';
import { WalkTrail } from './WalkTrail';
import {
  type FinishOperation,
  INITIAL_WALK_DRAFT,
  INITIAL_WALK_STATE,
  type StoredWalkState,
} from '../../store/walkStore';
import type { FriendWalk } from '../../types/generated';
import type { Recipient } from '../../types/recipient';
import type { Destination, WalkFinish, WalkStage } from '../../types/walk';
import { toDeviceTime } from '../../utils/clockOffset';
import { buildRecipientDraft, isSameRecipient } from '../../utils/recipients';
import { createClockOffsetClient } from '../api/clockOffsetClient';
import { isRefusal, RefusalError } from '../api/errors';
import type { HttpClient } from '../api/httpClient';
import { createWalk, fetchOpenWalk, fetchWalk, finishWalk, startWalk } from '../api/walkApi';
import type { LocationTracker, TrackingSource, TrackingTarget } from '../location/LocationTracker';
import type { PanicService } from '../panic/PanicService';
import type { PersistentQueue } from '../queue/PersistentQueue';
import type { PersistentStore } from '../storage/PersistentStore';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

/** Above the longest ping interval, so a walk whose pings are answered is never polled. */
const POLL_INTERVAL_MS = 20_000;

export class WalkService implements UserFeature, TrackingSource {
  readonly pushKind = 'walk';
  readonly store: PersistentStore<StoredWalkState>;
  readonly queue: PersistentQueue<FinishOperation>;
  readonly trail: WalkTrail;
  readonly draft = createStore(() => INITIAL_WALK_DRAFT);
  private readonly httpClient: HttpClient;
  private confirmedAt = 0;

  constructor(
    private readonly scope: UserScope,
    private readonly tracker: LocationTracker,
    private readonly panic: PanicService,
  ) {
    this.store = scope.createStore('walk', INITIAL_WALK_STATE);
    this.queue = scope.createQueue('walkQueue', {
      sendPayload: (operation) => this.sendFinish(operation),
      isOrdered: false,
    });
    this.trail = new WalkTrail(scope);
    this.httpClient = createClockOffsetClient(scope.httpClient, this.store);
    tracker.addSource('walk', this);
    tracker.store.subscribe(({ latestFix }) => {
      if (latestFix && this.getStage().name === 'active') this.trail.addFix(latestFix);
    });
    scope.realtime.onEvent('walk:update', (walk) => this.applyWalk(walk));
  }

  getStage(): WalkStage {
    return deriveWalkStage(this.store.getState(), this.queue.getEntries());
  }

  /** Not queued: without the server there is no link to send. */
  async inviteFriend(friend: Recipient): Promise<FriendWalk> {
    const { invitation, walk } = this.store.getState();
    const isRetry =
      invitation && invitation.id !== walk?.id && isSameRecipient(invitation.friend, friend);
    const id = isRetry ? invitation.id : this.scope.device.adapters.random.createUuid();
    await this.store.saveState({ invitation: { id, friend } });
    const request = { id, channel: friend.channel, friendContact: friend.address };
    const createdWalk = await this.applyResponse(createWalk(this.httpClient, request));
    this.draft.setState(INITIAL_WALK_DRAFT);
    return createdWalk;
  }

  /** Not queued: the user must not set off believing that the friend is watching. */
  async startWalk(walkId: string, { label, lat, lng }: Destination): Promise<void> {
    const request = { destLabel: label, destLat: lat, destLng: lng };
    await this.applyResponse(startWalk(this.httpClient, walkId, request));
  }

  /** Stops tracking at once, and tells the server when it can be reached. */
  finishWalk(walkId: string, finish: WalkFinish): void {
    void this.queue.putEntry(walkId, { walkId, finish });
    void this.tracker.updateTask();
  }

  /** Returns to the invitation form with `friend` filled in. */
  retryInvitation(friend: Recipient): void {
    this.draft.setState({ recipient: buildRecipientDraft(friend) });
    this.dismissSummary();
  }

  dismissSummary(): void {
    if (this.getStage().name === 'closed') void this.store.saveState({ isSummaryDismissed: true });
  }

  async syncState(): Promise<void> {
    this.confirmedAt = Date.now();
    const { walk: knownWalk } = this.store.getState();
    if (knownWalk?.endedAt !== null && !(await this.scope.loadSummary()).hasOpenWalk) return;
    const openWalk = await fetchOpenWalk(this.httpClient);
    if (openWalk) await this.applyWalk(openWalk);
    else if (knownWalk?.endedAt === null) await this.refetchWalk(knownWalk.id);
  }

  async checkDeadlines(): Promise<void> {
    const { walk, isOverdue } = this.store.getState();
    if (!walk || walk.endedAt !== null) return;
    if (isOverdue !== this.isPastDeadline(walk)) await this.storeWalk(walk);
    // The socket may be silently dead. The absolute value covers a clock that was set back.
    if (Math.abs(Date.now() - this.confirmedAt) >= POLL_INTERVAL_MS)
      await this.scope.syncFeature(this);
  }

  handlePush(_message: unknown, wasTapped: boolean): void {
    if (wasTapped && !this.panic.isActive()) this.scope.openScreen({ name: 'FriendWalk' });
  }

  getSignOutBlocker(): string | null {
    const isOpen = ['waiting', 'destination', 'active'].includes(this.getStage().name);
    return isOpen ? 'You can’t sign out during a Friend Walk. End it first.' : null;
  }

  getSignOutWarning(): string | null {
    return this.getStage().name === 'finishing'
      ? 'Your friend hasn’t been told that your walk is over yet.'
      : null;
  }

  listTrackingTargets(): TrackingTarget[] {
    const stage = this.getStage();
    return stage.name === 'active' ? [{ id: stage.walk.id, mode: 'send' }] : [];
  }

  handleParentState(_parentId: string, state: string): void {
    if (state === 'alerted') this.syncPanic();
    if (state === this.store.getState().walk?.state) this.confirmedAt = Date.now();
    else void this.scope.syncFeature(this);
  }

  private async applyResponse(response: Promise<FriendWalk>): Promise<FriendWalk> {
    try {
      const walk = await response;
      await this.applyWalk(walk);
      return walk;
    } catch (error) {
      // A conflict means that the server's walk differs from the stored one.
      if (error instanceof RefusalError) await this.scope.syncFeature(this);
      throw error;
    }
  }

  private async sendFinish({ walkId, finish }: FinishOperation): Promise<void> {
    try {
      await this.applyWalk(await finishWalk(this.httpClient, walkId, finish));
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      // The walk closed or was alerted first, and the server's state stands.
      await this.refetchWalk(walkId);
    }
  }

  private async refetchWalk(walkId: string): Promise<void> {
    try {
      await this.applyWalk(await fetchWalk(this.httpClient, walkId));
    } catch (error) {
      if (!isRefusal(error, 'not_found')) throw error;
      // The server has lost the walk, as after a restore from backup, so nobody is watching.
      const { walk } = this.store.getState();
      if (walk?.id === walkId)
        await this.storeWalk({ ...walk, state: 'ended', endedAt: new Date().toISOString() });
    }
  }

  private async applyWalk(walk: FriendWalk): Promise<void> {
    const { walk: knownWalk } = this.store.getState();
    if (knownWalk && isOutdatedWalk(walk, knownWalk)) return;
    if (walk.state === 'alerted') this.syncPanic();
    await this.storeWalk(walk);
  }

  private async storeWalk(walk: FriendWalk): Promise<void> {
    const previous = this.store.getState();
    const isOverdue = this.isPastDeadline(walk);
    const isClosed = walk.endedAt !== null || isOverdue;
    const isSummaryDismissed =
      isClosed && previous.walk?.id === walk.id && previous.isSummaryDismissed;
    const isStored = this.store.saveState({ walk, isOverdue, isSummaryDismissed });
    if (isClosed || previous.walk?.id !== walk.id) this.trail.clearPositions();
    void this.tracker.updateTask();
    await isStored;
  }

  private isPastDeadline({ expiresAt }: FriendWalk): boolean {
    return Date.now() >= toDeviceTime(expiresAt, this.store.getState().clockOffsetMs);
  }

  /** The panic feature opens its screen, silently, once it has the friend's event. */
  private syncPanic(): void {
    if (!this.panic.isActive()) void this.scope.syncFeature(this.panic);
  }
}
