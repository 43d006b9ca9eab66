import type { SyncSummary } from '../../types/generated';
import type { HttpClient } from '../api/httpClient';
import { fetchSyncSummary } from '../api/summaryApi';

/**
 * Tells features whether they have anything to fetch. Most have nothing, so a phone that wakes for
 * an alert makes this one request in place of twelve.
 */
export class SummaryLoader {
  private lastRequest: Promise<unknown> = Promise.resolve();
  private nextRequest: Promise<SyncSummary> | null = null;

  constructor(private readonly httpClient: HttpClient) {}

  /** Callers share a request only until it starts, so the result is never older than the call. */
  loadSummary(): Promise<SyncSummary> {
    if (!this.nextRequest) {
      this.nextRequest = this.lastRequest.then(() => {
        this.nextRequest = null;
        return fetchSyncSummary(this.httpClient);
      });
      this.lastRequest = Promise.allSettled([this.nextRequest]);
    }
    return this.nextRequest;
  }
}
