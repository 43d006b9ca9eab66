import getPort from 'get-port';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { Backend } from './Backend';
import { createDatabaseIfAbsent, getDatabaseUrl } from './database';
import { writeDispatchCredentials } from './dispatchCredentials';
import { prepareExpoCommand } from './expo';
import { buildLoopbackUrl, LOOPBACK_HOST, startHttpServer } from './httpServers';
import { ROOT_DIRECTORY } from './paths';
import { ProcessGroup } from './ProcessGroup';
import { loadSampleSite, needsSampleSite } from './sampleSite';
import { resolveServiceAddress, type ServiceAddress } from './serviceAddress';
import { createIdentityProvider } from '../identity-provider/createIdentityProvider';
import { TEST_LOGINS } from '../identity-provider/testLogins';

const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data');

const processes = new ProcessGroup();
let isStopping = false;

async function runDevelopment(): Promise<void> {
  const api = await resolveServiceAddress('API', 8000);
  const identity = await resolveServiceAddress('IDENTITY', 8001);
  const metro = await resolveServiceAddress('METRO', 8081);
  const previewUrl = `http://localhost:${metro.port}`;
  const backend = new Backend(processes, {
    databaseUrl: getDatabaseUrl(),
    dataDirectory: DATA_DIRECTORY,
    apiPort: api.port,
    smtpPort: await getPort({ host: LOOPBACK_HOST }),
    publicUrl: api.url,
    issuer: identity.url,
    webOrigins: [previewUrl, buildLoopbackUrl(metro.port)],
  });

  await startHttpServer(identity.port, createIdentityProvider(identity.url, backend.redirectUris));
  await startBackend(backend);
  await Promise.all([backend.startWorker(), startMetro(metro, api.url)]);
  printSummary(previewUrl, api.url, identity.url);

  await once(processes.signal, 'abort');
  processes.signal.throwIfAborted();
}

async function startBackend(backend: Backend): Promise<void> {
  const { databaseUrl } = backend.options;
  await createDatabaseIfAbsent(databaseUrl);
  await mkdir(DATA_DIRECTORY, { recursive: true });
  console.log('Starting the server…');
  await backend.runCommand('migrate');
  await backend.startServer();
  const apiKey = await writeDispatchCredentials(backend);
  if (await needsSampleSite(databaseUrl)) {
    console.log('Loading the sample site…');
    await loadSampleSite(backend, apiKey);
  }
}

async function startMetro({ port, url }: ServiceAddress, apiUrl: string): Promise<void> {
  const command = prepareExpoCommand('start', ['--dev-client', '--localhost', `--port=${port}`], {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PACKAGER_PROXY_URL: url,
  });
  processes.startService('Metro', command);
  await processes.waitForUrl(`${buildLoopbackUrl(port)}/status`);
}

function printSummary(previewUrl: string, apiUrl: string, issuer: string): void {
  const logins = TEST_LOGINS.map(({ name, title }) => `  ${name.padEnd(20)}${title}`);
  console.log(`
Corporate Safety Alert is running. Ctrl-C stops it.
  App in a browser    ${previewUrl}
  Server              ${apiUrl}
  Sent mail           ${apiUrl}/dev/mail
  Identity provider   ${issuer}
  Dispatch console    npm run dispatch -- --help
  App on a phone      see docs/sign-on.md

Test logins (no password)
${logins.join('\n')}
`);
}

async function stopDevelopment(error?: Error): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (error) console.error(`error: ${error.message}`);
  await processes.stopAll();
  process.exit(error ? 1 : 0);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => void stopDevelopment());
}
runDevelopment().catch(stopDevelopment);
