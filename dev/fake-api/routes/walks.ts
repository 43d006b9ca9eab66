import type { PingControls } from './pings';
import type {
  FriendWalk,
  WalkCreateRequest,
  WalkState,
} from '../../../frontend/src/types/generated';
import { type FakeApiContext, sendRecord } from '../context';

export interface WalkControls {
  walks: FriendWalk[];
  /** Changes the state of the latest walk and returns it. Emits nothing. */
  setState(state: WalkState): FriendWalk;
}

const INVITATION_TIMEOUT_MS = 15 * 60_000;
const WALK_TIMEOUT_MS = 4 * 3_600_000;
const CLOSED_STATES: WalkState[] = ['declined', 'expired', 'arrived', 'ended'];
const ACTION_STATES = { start: 'active', arrive: 'arrived', end: 'ended' } as const;

function buildTimestamp(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

function changeState(walk: FriendWalk, state: WalkState): FriendWalk {
  walk.state = state;
  if (CLOSED_STATES.includes(state)) walk.endedAt = buildTimestamp();
  if (state === 'accepted') walk.expiresAt = buildTimestamp(INVITATION_TIMEOUT_MS);
  if (state === 'active') {
    walk.startedAt = buildTimestamp();
    walk.expiresAt = buildTimestamp(WALK_TIMEOUT_MS);
  }
  return walk;
}

export function mountWalkRoutes(
  { router, getUser }: FakeApiContext,
  pings: PingControls,
): WalkControls {
  const walks: FriendWalk[] = [];
  const findWalk = (id: string): FriendWalk | undefined => walks.find((walk) => walk.id === id);

  function storeWalk(request: WalkCreateRequest): FriendWalk {
    const token = `walk-token-${walks.length + 1}`;
    const walk: FriendWalk = {
      ...request,
      userId: getUser().id,
      state: 'invited',
      destLabel: null,
      destLat: null,
      destLng: null,
      invitedAt: buildTimestamp(),
      startedAt: null,
      endedAt: null,
      expiresAt: buildTimestamp(INVITATION_TIMEOUT_MS),
      lastPingReceivedAt: null,
      panicId: null,
      token,
      url: `https://safety.example.com/w/${token}`,
    };
    walks.push(walk);
    return walk;
  }

  router.post('/walks', ({ body }, response) =>
    response.status(201).json(findWalk(body.id) ?? storeWalk(body)),
  );
  router.get('/walks/current', (_request, response) =>
    response.json(walks.find(({ endedAt }) => endedAt === null) ?? null),
  );
  router.get('/walks/:id', ({ params }, response) => sendRecord(response, findWalk(params.id)));
  for (const [action, state] of Object.entries(ACTION_STATES)) {
    router.post<{ id: string }>(`/walks/:id/${action}`, ({ params, body }, response) => {
      const walk = findWalk(params.id);
      sendRecord(response, walk && changeState(Object.assign(walk, body), state));
    });
  }
  pings.registerParentType('walk', (id) => findWalk(id)?.state);

  return {
    walks,
    setState(state) {
      const walk = walks.at(-1);
      if (!walk) throw new Error('The fake API has no FriendWalk to update.');
      return changeState(walk, state);
    },
  };
}
