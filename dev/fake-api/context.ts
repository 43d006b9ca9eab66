import type { Response, Router } from 'express';
import type { Server } from 'socket.io';

import type { EmployeeSocketEvents, ErrorResponse, User } from '../../frontend/src/types/generated';

/** What a module of routes needs from the fake API. */
export interface FakeApiContext {
  publicRouter: Router;
  /** Its routes require a valid access token. */
  router: Router;
  sockets: Server;
  emitEvent<Name extends keyof EmployeeSocketEvents>(
    name: Name,
    payload: EmployeeSocketEvents[Name],
  ): void;
  /** The user of the latest sign-in. */
  getUser(): User;
}

export function buildErrorBody(code: string, message: string = code): ErrorResponse {
  return { code, message, requestId: 'fake-request' };
}

export function sendRecord(response: Response, record: object | undefined): void {
  if (record) response.json(record);
  else response.status(404).json(buildErrorBody('not_found'));
}
