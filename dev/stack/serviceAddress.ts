import { env } from 'node:process';

import { startHttpServer, stopHttpServer } from './httpServers';

export interface ServiceAddress {
  /** The loopback port to listen on. */
  port: number;
  /** The address that a phone or browser uses. */
  url: string;
}

/** Reads DEV_<service>_PORT and DEV_<service>_URL, and checks that the port is free. */
export async function resolveServiceAddress(
  service: 'API' | 'IDENTITY' | 'METRO',
  defaultPort: number,
): Promise<ServiceAddress> {
  const portVariable = `DEV_${service}_PORT`;
  const urlVariable = `DEV_${service}_URL`;
  const { [portVariable]: portText, [urlVariable]: urlText } = env;

  const port = Number(portText || defaultPort);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${portVariable} must be an integer from 1 to 65535, not ${portText}`);
  }
  const probe = await startHttpServer(port).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`port ${port} is unavailable (${error.code}); free it or set ${portVariable}`);
  });
  await stopHttpServer(probe);

  if (!urlText) return { port, url: `http://localhost:${port}` };
  if (!/^https:\/\/[^/]+\/?$/.test(urlText)) {
    throw new Error(`${urlVariable} must be an HTTPS address without a path, not ${urlText}`);
  }
  return { port, url: new URL(urlText).origin };
}
