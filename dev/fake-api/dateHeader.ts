import type { RequestHandler } from 'express';

/** Node's own Date header ignores Jest's fake clock, which the records' timestamps follow. */
export function createDateHeaderSetter(getTime: () => number): RequestHandler {
  return (_request, response, next) => {
    response.set('Date', new Date(getTime()).toUTCString());
    next();
  };
}
