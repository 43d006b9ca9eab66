import { createStore } from 'zustand/vanilla';

import { LookupTokens } from './LookupTokens';
import { TipDrafts } from './TipDrafts';
import { TipLookups } from './TipLookups';
import { TipOutbox } from './TipOutbox';
import { TipPhotos } from './TipPhotos';
import { TipRecords } from './TipRecords';
import type { PushMessage } from '../../adapters/push';
import type { TipContent, TipSyncState } from '../../store/tipStore';
import { fetchNamedTips } from '../api/tipApi';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

export class TipService implements UserFeature {
  readonly pushKind = 'tip';
  readonly syncStore = createStore<TipSyncState>(() => ({ isSyncing: false, lastOutcome: null }));
  readonly records: TipRecords;
  readonly tokens: LookupTokens;
  readonly photos: TipPhotos;
  readonly outbox: TipOutbox;
  readonly drafts: TipDrafts;
  private readonly lookups: TipLookups;

  constructor(readonly scope: UserScope) {
    this.records = new TipRecords(scope);
    this.tokens = new LookupTokens(scope);
    this.photos = new TipPhotos(scope, this.tokens);
    this.outbox = new TipOutbox(scope, this.records, this.tokens);
    this.drafts = new TipDrafts(scope, this.outbox.tipQueue, this.photos);
    this.lookups = new TipLookups(scope, this.records, this.tokens);
  }

  startFeature(): void {
    const { lifecycle, network } = this.scope.device.adapters;
    // Each of these events starts other requests of this user.
    const postponeLookup = (): void => this.lookups.postponeAutomaticLookup();
    this.scope.addSubscription(lifecycle.onForegroundChange(postponeLookup));
    this.scope.addSubscription(network.onConnectivityChange(postponeLookup));
    this.outbox.tipQueue.attempts.subscribe(postponeLookup);

    this.scope.realtime.onEvent('tip:update', (tip) => void this.records.mergeTips([tip]));
    this.outbox.tipQueue.store.subscribe(({ entries }, previousState) => {
      const removedEntries = previousState.entries.filter((entry) => !entries.includes(entry));
      const photoPaths = removedEntries.flatMap(({ payload }) => payload.photoPaths);
      void this.drafts.removeUnusedPhotos(photoPaths);
    });
    void Promise.allSettled([
      this.photos.removeDownloads(),
      this.photos.listUploads().then((paths) => this.drafts.removeUnusedPhotos(paths)),
    ]);
  }

  /** Fetches the named tips only. `TipLookups` decides when anonymous tips are read. */
  async syncState(): Promise<void> {
    this.lookups.postponeAutomaticLookup();
    this.syncStore.setState({ isSyncing: true });
    try {
      if (this.records.hasNamedTips() || (await this.scope.loadSummary()).hasNamedTips)
        await this.records.mergeTips(await fetchNamedTips(this.scope.httpClient));
      this.syncStore.setState({ isSyncing: false, lastOutcome: 'succeeded' });
    } catch (error) {
      this.syncStore.setState({ isSyncing: false, lastOutcome: 'failed' });
      throw error;
    }
  }

  checkDeadlines(): Promise<void> {
    return this.lookups.lookUpDueTip();
  }

  handlePush({ data }: PushMessage, wasTapped: boolean): void {
    if (wasTapped) this.scope.openScreen({ name: 'TipDetail', params: { tipId: data.id } });
  }

  /** Rejects when a lookup fails. A failure to fetch the named tips is reported in `syncStore`. */
  async refreshAllTips(): Promise<void> {
    await this.scope.syncFeature(this);
    await this.lookups.lookUpAllTips();
  }

  /** Reports failures as `refreshAllTips` does. A tip in the queue has nothing to refresh. */
  async refreshTip(tipId: string): Promise<void> {
    if (this.outbox.tipQueue.findEntry(tipId)) return;
    if (this.tokens.hasToken(tipId)) await this.lookups.lookUpTip(tipId);
    else await this.scope.syncFeature(this);
  }

  /**
   * Queues `content` with the draft's photos. An edited tip gets a new id and replaces the refused
   * one. Rejects, and keeps the draft, when the tip is neither stored nor delivered.
   */
  async submitTip(draftKey: string, content: TipContent): Promise<void> {
    if (!(await this.outbox.enqueueTip(content, this.drafts.getDraft(draftKey).photoPaths)))
      throw new Error(`The tip of draftKey "${draftKey}" was neither stored nor delivered.`);
    await this.discardTip(draftKey);
  }

  /** Removes a draft and, when `draftKey` is the id of a refused tip, that tip. */
  async discardTip(draftKey: string): Promise<void> {
    await Promise.all([this.outbox.removeRefusedTip(draftKey), this.drafts.removeDraft(draftKey)]);
  }

  /** Rejects, and keeps the draft, when the answer is neither stored nor delivered. */
  async submitAnswer(tipId: string, text: string): Promise<void> {
    if (!(await this.outbox.enqueueAnswer(tipId, text)))
      throw new Error(`The answer to tipId ${tipId} was neither stored nor delivered.`);
    this.drafts.updateAnswer(tipId, '');
  }

  discardAnswer(answerId: string): Promise<void> {
    return this.outbox.answerQueue.removeEntry(answerId);
  }

  getSignOutWarning(): string | null {
    const warnings = [
      this.outbox.tipQueue.getEntries().length > 0 && 'Your unsent tips will be deleted.',
      this.outbox.answerQueue.getEntries().length > 0 &&
        'Your unsent replies about tips will be deleted.',
      this.drafts.hasContent() && 'The tip or reply you started writing will be deleted.',
      this.tokens.listDeliveredTips().length > 0 &&
        'Security keeps your anonymous tips, but you won’t be able to see them or their replies again.',
    ];
    return warnings.filter(Boolean).join(' ') || null;
  }

  async eraseData(): Promise<void> {
    await Promise.all([this.tokens.removeAllTokens(), this.photos.removeAllPhotos()]);
  }
}
