import type { PingControls } from './pings';
import type { LocationShare, ShareCreateRequest } from '../../../frontend/src/types/generated';
import { type FakeApiContext, sendRecord } from '../context';
import { createDateHeaderSetter } from '../dateHeader';

/** A test changes these values directly. */
export interface ShareControls {
  shares: LocationShare[];
  /** The clock of the share routes minus the phone's. */
  clockOffsetMs: number;
}

export function mountShareRoutes(
  { router, getUser }: FakeApiContext,
  pings: PingControls,
): ShareControls {
  const controls: ShareControls = { shares: [], clockOffsetMs: 0 };
  const getTime = (): number => Date.now() + controls.clockOffsetMs;
  const findShare = (id: string): LocationShare | undefined =>
    controls.shares.find((share) => share.id === id);

  function storeShare({ durationMinutes, ...request }: ShareCreateRequest): LocationShare {
    const token = `share-token-${controls.shares.length + 1}`;
    const share: LocationShare = {
      ...request,
      userId: getUser().id,
      state: 'active',
      token,
      url: `https://safety.example.com/s/${token}`,
      createdAt: new Date(getTime()).toISOString(),
      expiresAt: new Date(getTime() + durationMinutes * 60_000).toISOString(),
      revoked: false,
    };
    controls.shares.push(share);
    return share;
  }

  router.use('/shares', createDateHeaderSetter(getTime));
  router.post('/shares', ({ body }, response) =>
    response.status(201).json(findShare(body.id) ?? storeShare(body)),
  );
  router.get('/shares', (_request, response) =>
    response.json({ items: controls.shares.filter(({ state }) => state === 'active').reverse() }),
  );
  router.post('/shares/:id/revoke', ({ params }, response) => {
    const share = findShare(params.id);
    sendRecord(response, share && Object.assign(share, { state: 'revoked', revoked: true }));
  });
  pings.registerParentType('share', (id) => findShare(id)?.state);

  return controls;
}
