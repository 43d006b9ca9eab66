import getPort from 'get-port';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { BackendOptions } from '../../dev/stack/Backend';
import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/stack/database';
import { buildLoopbackUrl, LOOPBACK_HOST } from '../../dev/stack/httpServers';

export interface StackResources extends BackendOptions {
  identityPort: number;
  webPort: number;
}

/** A database, a directory and free ports that no other run uses. */
export async function allocateResources(templateUrl?: string): Promise<StackResources> {
  const databaseName = `safety_alert_e2e_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createDatabase(databaseUrl, templateUrl);

  const apiPort = await getPort({ host: LOOPBACK_HOST });
  const identityPort = await getPort({ host: LOOPBACK_HOST });
  const webPort = await getPort({ host: LOOPBACK_HOST });
  return {
    databaseUrl,
    dataDirectory: await mkdtemp(path.join(tmpdir(), 'safety-alert-e2e-')),
    apiPort,
    identityPort,
    webPort,
    smtpPort: await getPort({ host: LOOPBACK_HOST }),
    publicUrl: buildLoopbackUrl(apiPort),
    issuer: buildLoopbackUrl(identityPort),
    webOrigins: [buildLoopbackUrl(webPort)],
  };
}

export async function releaseResources(resources: StackResources): Promise<void> {
  await dropDatabase(resources.databaseUrl);
  await rm(resources.dataDirectory, { recursive: true });
}
