/** The server definitely refused the request, so repeating it cannot succeed. */
export class RefusalError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** No valid answer arrived. The server may or may not have applied the request. */
export class UnreachableError extends Error {}

/** The user's session is over. Queued requests wait for the same user to sign in again. */
export class SessionEndedError extends Error {
  constructor() {
    super('The session has ended.');
  }
}

export function isRefusal(error: unknown, code: string): boolean {
  return error instanceof RefusalError && error.code === code;
}
