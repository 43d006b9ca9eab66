import { randomUUID } from 'node:crypto';

import type { SessionResponse, TokenPair, User } from '../../../frontend/src/types/generated';
import { buildErrorBody, type FakeApiContext } from '../context';

export interface AccountControls {
  getUser(): User;
  /** Selects who the next sign-in is. */
  selectUser(displayName: string): void;
  expireAccessTokens(): void;
  revokeSessions(): void;
  countSessions(): number;
  /** The display name of the user to whom each device token belongs. */
  deviceOwners: Map<string, string>;
}

function buildUser(displayName: string): User {
  const id = displayName.toLowerCase().replace(' ', '.');
  return {
    id,
    orgUserId: id,
    displayName,
    email: `${id}@example.com`,
    phone: null,
    deviceTokens: [],
    roles: ['employee'],
    createdAt: new Date().toISOString(),
  };
}

export function mountAccountRoutes({
  publicRouter,
  router,
  sockets,
}: FakeApiContext): AccountControls {
  const accessTokens = new Set<string>();
  const refreshTokens = new Set<string>();
  const deviceOwners = new Map<string, string>();
  const refusal = buildErrorBody('unauthenticated');
  let user = buildUser('Sam Carter');

  function issueTokens(refreshToken: string): TokenPair {
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    refreshTokens.add(refreshToken);
    return { accessToken, refreshToken };
  }

  publicRouter.post('/auth/sso', (_request, response) => {
    response.json({ ...issueTokens(randomUUID()), user } satisfies SessionResponse);
  });
  publicRouter.post('/auth/refresh', ({ body }, response) => {
    if (refreshTokens.has(body.refreshToken)) response.json(issueTokens(body.refreshToken));
    else response.status(401).json(refusal);
  });
  publicRouter.post('/auth/sign-out', ({ body }, response) => {
    refreshTokens.delete(body.refreshToken);
    response.sendStatus(204);
  });

  router.use((request, response, next) => {
    if (accessTokens.has(request.get('Authorization')?.replace('Bearer ', '') ?? '')) next();
    else response.status(401).json(refusal);
  });
  sockets.use(({ handshake }, next) => {
    next(
      accessTokens.has(handshake.auth.token)
        ? undefined
        : Object.assign(new Error(refusal.message), { data: refusal }),
    );
  });

  router.put('/me/devices', ({ body }, response) => {
    deviceOwners.set(body.token, user.displayName);
    response.sendStatus(204);
  });

  return {
    getUser: () => user,
    selectUser(displayName) {
      user = buildUser(displayName);
    },
    expireAccessTokens: () => accessTokens.clear(),
    revokeSessions() {
      accessTokens.clear();
      refreshTokens.clear();
    },
    countSessions: () => refreshTokens.size,
    deviceOwners,
  };
}
