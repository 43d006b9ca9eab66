import type { AxiosRequestConfig } from 'axios';

import type { StoredTimerState } from '../../store/timerStore';
import type { HttpClient } from '../api/httpClient';
import type { PersistentStore } from '../storage/PersistentStore';

/** The `Date` header is truncated to whole seconds, and servers cache it for up to 1 s. */
const MAX_DATE_HEADER_LAG_MS = 2000;

/**
 * Wraps `httpClient` so that each response corrects `clockOffsetMs` in `store`. A response only
 * bounds the offset, so an offset within the bounds is kept and the countdown does not jitter.
 */
export function trackClockOffset(
  httpClient: HttpClient,
  store: PersistentStore<StoredTimerState>,
): HttpClient {
  return async <Body>(request: AxiosRequestConfig) => {
    const sentAt = Date.now();
    const response = await httpClient<Body>(request);
    const serverTime = Date.parse(response.headers.date);
    const minOffsetMs = serverTime - Date.now();
    const maxOffsetMs = serverTime + MAX_DATE_HEADER_LAG_MS - sentAt;
    const { clockOffsetMs } = store.getState();
    // The upper bound never shows more time than is left.
    if (clockOffsetMs < minOffsetMs || clockOffsetMs > maxOffsetMs)
      void store.saveState({ clockOffsetMs: maxOffsetMs });
    return response;
  };
}
