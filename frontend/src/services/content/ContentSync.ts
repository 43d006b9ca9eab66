import { CONTENT_PATHS } from './ContentService';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

/** Content rarely changes, so a site-wide reconnect must not make every phone refetch it. */
const MIN_REFRESH_INTERVAL_MS = 15 * 60_000;

/** Refreshes the published content at launch, and at later syncs once it is stale. */
export class ContentSync implements UserFeature {
  private refreshedAt = -Infinity;

  constructor(private readonly scope: UserScope) {}

  async syncState(): Promise<void> {
    // The absolute value keeps a clock that was set back from suspending refreshes.
    if (Math.abs(Date.now() - this.refreshedAt) < MIN_REFRESH_INTERVAL_MS) return;
    const { device, httpClient } = this.scope;
    // Set before the requests, so that a `refreshContent` call during them is not overwritten.
    this.refreshedAt = Date.now();
    try {
      await Promise.all([
        ...CONTENT_PATHS.map((path) => device.content.fetchContent(path, httpClient)),
        device.plans.refreshPlans(httpClient),
      ]);
    } catch (error) {
      this.refreshedAt = -Infinity;
      throw error;
    }
  }

  /** Refreshes regardless of age, as when an alert refers to content that is not cached. */
  refreshContent(): Promise<void> {
    this.refreshedAt = -Infinity;
    return this.scope.syncFeature(this);
  }
}
