import type { RequestHandler } from 'express';

import { buildErrorBody } from './context';
import { SERVER_HEADER } from '../../frontend/src/services/api/httpClient';

export type Fault =
  | { kind: 'error'; status: number; code?: string; message?: string }
  /** Status 200 with a login page, or with `body` as JSON. */
  | { kind: 'captivePortal'; body?: object }
  /** The connection closes before the request is handled. */
  | { kind: 'disconnect' }
  /** The request is handled, and its response is lost. */
  | { kind: 'dropResponse' }
  | { kind: 'delay'; delayMs: number }
  | { kind: 'stall' };

/** A route is written as "POST /panics". "*" stands for every route. */
export interface FaultControls {
  setFault(route: string, fault: Fault): void;
  clearFault(route: string): void;
}

export function createFaultInjector(): { middleware: RequestHandler; controls: FaultControls } {
  const faults = new Map<string, Fault>();

  const middleware: RequestHandler = (request, response, next) => {
    const fault = faults.get(`${request.method} ${request.path}`) ?? faults.get('*');
    switch (fault?.kind) {
      case undefined:
        return next();
      case 'error':
        return response
          .status(fault.status)
          .json(buildErrorBody(fault.code ?? 'fault', fault.message));
      case 'captivePortal':
        response.removeHeader(SERVER_HEADER);
        return response.send(fault.body ?? '<html>Accept the terms to use this network</html>');
      case 'disconnect':
        return response.destroy();
      case 'dropResponse':
        response.end = () => response.destroy();
        return next();
      case 'delay':
        return setTimeout(next, fault.delayMs);
      case 'stall':
        return undefined;
    }
  };

  return {
    middleware,
    controls: {
      setFault: (route, fault) => void faults.set(route, fault),
      clearFault: (route) => void faults.delete(route),
    },
  };
}
