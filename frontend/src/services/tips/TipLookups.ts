import type { LookupTokens } from './LookupTokens';
import type { TipRecords } from './TipRecords';
import { RefusalError } from '../api/errors';
import { fetchAnonymousTip } from '../api/tipApi';
import type { UserScope } from '../user/UserScope';

const LOOKUP_INTERVAL_MS = 30 * 60_000;
const MIN_LOOKUP_DELAY_MS = 5000;
const LOOKUP_JITTER_MS = 25_000;

/**
 * Reads anonymous tips from the server, one request at a time. An automatic lookup waits a random
 * time after a sync, a delivery or another lookup, so that its timing links it to none of them.
 */
export class TipLookups {
  private lastLookup: Promise<unknown> = Promise.resolve();
  private nextAutomaticLookupAt = Infinity;
  private readonly refusedTipIds = new Set<string>();

  constructor(
    private readonly scope: UserScope,
    private readonly records: TipRecords,
    private readonly tokens: LookupTokens,
  ) {}

  /** In the background, automatic lookups are suspended until the next call in the foreground. */
  postponeAutomaticLookup(): void {
    this.nextAutomaticLookupAt = this.scope.device.adapters.lifecycle.isForeground()
      ? Date.now() + MIN_LOOKUP_DELAY_MS + Math.random() * LOOKUP_JITTER_MS
      : Infinity;
  }

  /** Looks up at most one open tip. */
  async lookUpDueTip(): Promise<void> {
    const now = Date.now();
    if (now < this.nextAutomaticLookupAt) return;
    this.postponeAutomaticLookup();
    const dueTip = this.tokens
      .listDeliveredTips()
      .filter(({ tipId }) => this.isTipOpen(tipId))
      // The absolute value covers a clock that was set back.
      .find(({ checkedAt }) => Math.abs(now - checkedAt) >= LOOKUP_INTERVAL_MS);
    if (dueTip) await this.lookUpTip(dueTip.tipId);
  }

  /** Rejects as soon as the server is unreachable. A refusal does not stop the other lookups. */
  async lookUpAllTips(): Promise<void> {
    for (const { tipId } of this.tokens.listDeliveredTips()) {
      await this.lookUpTip(tipId).catch((error: unknown) => {
        if (!(error instanceof RefusalError)) throw error;
      });
    }
  }

  lookUpTip(tipId: string): Promise<void> {
    const lookup = this.lastLookup.then(() => this.sendLookup(tipId));
    this.lastLookup = Promise.allSettled([lookup]);
    return lookup;
  }

  private isTipOpen(tipId: string): boolean {
    return !this.refusedTipIds.has(tipId) && this.records.findTip(tipId)?.state !== 'closed';
  }

  private async sendLookup(tipId: string): Promise<void> {
    try {
      const lookupToken = await this.tokens.requireToken(tipId);
      const tip = await fetchAnonymousTip(this.scope.httpClient, { lookupToken });
      await this.records.mergeTips([tip]);
      await this.tokens.markChecked(tipId);
    } catch (error) {
      if (error instanceof RefusalError) this.refusedTipIds.add(tipId);
      throw error;
    } finally {
      this.postponeAutomaticLookup();
    }
  }
}
