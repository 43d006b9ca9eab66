import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

/** Downloads the published content that has changed. */
export class ContentSync implements UserFeature {
  constructor(private readonly scope: UserScope) {}

  async syncState(): Promise<void> {
    const { httpClient } = this.scope;
    const { content, plans } = this.scope.device;
    const summary = await this.scope.loadSummary().catch(async (error: unknown) => {
      plans.reportFailure();
      await content.reportFailure(error);
      throw error;
    });
    await Promise.all([
      content.syncContent(httpClient, summary),
      plans.refreshPlans(httpClient, summary.contentEtags['/plans']),
    ]);
  }

  /** For an alert that refers to content that is not cached. */
  refreshContent(): Promise<void> {
    return this.scope.syncFeature(this);
  }
}
