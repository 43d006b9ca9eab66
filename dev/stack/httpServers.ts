import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

export const LOOPBACK_HOST = '127.0.0.1';

export function buildLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export async function startHttpServer(port: number, listener?: RequestListener): Promise<Server> {
  const server = createServer(listener).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}

export async function stopHttpServer(server: Server): Promise<void> {
  server.close().closeAllConnections();
  await once(server, 'close');
}
