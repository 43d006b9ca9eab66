import type { AxiosRequestConfig } from 'axios';

import type { HttpClient } from './httpClient';

/** The Date header has a resolution of 1 s and arrives late, so smaller changes are noise. */
const MIN_OFFSET_CHANGE_MS = 5000;

interface ClockOffsetStore {
  getState(): { clockOffsetMs: number };
  saveState(changes: { clockOffsetMs: number }): Promise<boolean>;
}

/** Wraps `httpClient` to keep the server's clock minus the phone's in `store`. */
export function createClockOffsetClient(
  httpClient: HttpClient,
  store: ClockOffsetStore,
): HttpClient {
  return async <Body>(request: AxiosRequestConfig) => {
    const sentAt = Date.now();
    const response = await httpClient<Body>(request);
    // The header is outdated after a slow response, or when iOS suspended the app meanwhile.
    if (Date.now() - sentAt >= MIN_OFFSET_CHANGE_MS) return response;
    const clockOffsetMs = Date.parse(response.headers.date) - Date.now();
    if (Math.abs(clockOffsetMs - store.getState().clockOffsetMs) >= MIN_OFFSET_CHANGE_MS)
      void store.saveState({ clockOffsetMs });
    return response;
  };
}
