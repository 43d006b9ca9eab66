import { io, type Socket } from 'socket.io-client';

import { loadConfig } from './config';
import { describeConnectionFailure, describeRefusal, isErrorResponse } from './errors';
import { TIMEOUT_MS } from './httpClient';
import type { ConsoleSocketCommands } from '../../frontend/src/types/generated';

/** Connects, runs `action`, and disconnects. Employees see dispatch as online meanwhile. */
export async function runWithSocket(action: (socket: Socket) => Promise<void>): Promise<void> {
  const { apiUrl, apiKey } = loadConfig();
  const socket = io(apiUrl, {
    path: '/console/socket.io',
    transports: ['websocket'],
    auth: { token: apiKey },
    timeout: TIMEOUT_MS,
  });
  try {
    await new Promise<void>((resolve, reject) => {
      socket.once('connect', resolve);
      socket.once('connect_error', (error: Error & { data?: unknown }) => {
        const message = isErrorResponse(error.data)
          ? describeRefusal(error.data)
          : describeConnectionFailure(apiUrl, error.message);
        reject(new Error(message));
      });
    });
    await action(socket);
  } finally {
    socket.close();
  }
}

export async function sendCommand<Name extends keyof ConsoleSocketCommands>(
  socket: Socket,
  name: Name,
  payload: ConsoleSocketCommands[Name],
): Promise<void> {
  const response: unknown = await socket.timeout(TIMEOUT_MS).emitWithAck<string>(name, payload);
  if (isErrorResponse(response)) {
    throw new Error(describeRefusal(response));
  }
}
