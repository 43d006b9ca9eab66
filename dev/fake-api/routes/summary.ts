import type { SyncSummary } from '../../../frontend/src/types/generated';
import type { FakeApiContext } from '../context';
import type { FakeApi } from '../startFakeApi';

export function mountSummaryRoute(
  { router, getUser }: FakeApiContext,
  { chat, content, dispatch, shares, timers, tips, walks }: FakeApi,
): void {
  router.get('/me/summary', ({ app }, response) => {
    const computeEtag = (body: object): string => app.get('etag fn')(JSON.stringify(body), 'utf8');
    const { sso: _sso, ...site } = content.site;
    response.json({
      hasOpenWalk: walks.walks.some(({ endedAt }) => endedAt === null),
      hasActiveShares: shares.shares.some(({ state }) => state === 'active'),
      hasOpenTimer: timers.records.some(({ state }) => state === 'running'),
      hasNamedTips: tips.listTips().some(({ userId }) => userId === getUser().id),
      hasChatThreads: chat.messages.length > 0,
      dispatchStatus: dispatch.status,
      site,
      contentEtags: {
        '/contacts': computeEtag({ items: content.contacts }),
        '/map-points': computeEtag({ items: content.mapPoints }),
        '/site-plan': computeEtag(content.sitePlan),
        '/plans': computeEtag({ items: content.plans }),
        '/resources': computeEtag({ items: content.resources }),
      },
    } satisfies SyncSummary);
  });
}
