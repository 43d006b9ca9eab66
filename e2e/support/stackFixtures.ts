import { test as base } from '@playwright/test';
import type { Client } from 'pg';

import { createSnapshot } from './databaseSnapshot';
import { Dispatch } from './Dispatch';
import { readSetupResult } from './setupResult';
import { type HttpSession, signInOverHttp } from './signIn';
import { Stack } from './Stack';
import { allocateResources, releaseResources, type StackResources } from './stackResources';
import { createStaticApp } from './webExport';
import { createIdentityProvider } from '../../dev/identity-provider/createIdentityProvider';
import type { TestLogin } from '../../dev/identity-provider/testLogins';
import { Backend } from '../../dev/stack/Backend';
import { connectDatabase } from '../../dev/stack/database';
import { startHttpServer, stopHttpServer } from '../../dev/stack/httpServers';
import { ProcessGroup } from '../../dev/stack/ProcessGroup';

interface WorkerFixtures {
  resources: StackResources;
  database: { client: Client; restoreSnapshot: () => Promise<void> };
  servers: void;
}

interface TestFixtures {
  /** Starts with the sample site, no users or other records, no mail, and the system time. */
  stack: Stack;
  /** Uses an administrator's API key named Site Security, so it adds no user. */
  dispatch: Dispatch;
  signInOverHttp: (loginId: TestLogin['id']) => Promise<HttpSession>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  resources: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const resources = await allocateResources(readSetupResult().templateUrl);
      await provide(resources);
      await releaseResources(resources);
    },
    { scope: 'worker' },
  ],

  database: [
    async ({ resources }, provide) => {
      const client = await connectDatabase(resources.databaseUrl);
      await provide({ client, restoreSnapshot: await createSnapshot(client) });
      await client.end();
    },
    { scope: 'worker' },
  ],

  servers: [
    // Depends on `database`, so that the snapshot precedes the server's first write.
    async ({ resources, database: _database }, provide) => {
      const processes = new ProcessGroup();
      const backend = new Backend(processes, resources);
      const identityProvider = createIdentityProvider(resources.issuer, backend.redirectUris);
      const staticApp = createStaticApp(readSetupResult().exportDirectory);
      const httpServers = [
        await startHttpServer(resources.identityPort, identityProvider),
        await startHttpServer(resources.webPort, staticApp),
      ];
      try {
        await backend.startServer();
        await provide();
      } finally {
        await Promise.all([processes.stopAll(), ...httpServers.map(stopHttpServer)]);
      }
    },
    { scope: 'worker' },
  ],

  stack: async ({ resources, database, servers: _servers }, provide) => {
    const stack = new Stack(resources, database.client);
    await stack.anonymousClient.post('/dev/clock/reset');
    await database.restoreSnapshot();
    await stack.anonymousClient.delete('/dev/mail');
    await provide(stack);
    await stack.stopWorker();
  },

  dispatch: async ({ stack }, provide) => {
    const dispatch = new Dispatch(stack.apiUrl, readSetupResult().apiKey);
    await provide(dispatch);
    dispatch.disconnectSocket();
  },

  signInOverHttp: ({ stack }, provide) => provide((loginId) => signInOverHttp(stack, loginId)),

  baseURL: ({ stack }, provide) => provide(stack.webUrl),

  context: async ({ context, stack }, provide) => {
    await context.addInitScript(
      ({ apiUrl, webUrl }) => {
        if (location.origin === webUrl) localStorage.setItem('dev.apiUrl', apiUrl);
      },
      { apiUrl: stack.apiUrl, webUrl: stack.webUrl },
    );
    await provide(context);
  },
});
