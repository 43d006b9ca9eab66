import type { HttpClient } from './httpClient';
import type { SyncSummary } from '../../types/generated';

export async function fetchSyncSummary(httpClient: HttpClient): Promise<SyncSummary> {
  return (await httpClient<SyncSummary>({ url: '/me/summary' })).data;
}
