import type { HttpClient } from './httpClient';
import type { PingBatchRequest, PingBatchResponse } from '../../types/generated';

export const MAX_PING_BATCH_SIZE = 500;

export async function sendPings(
  httpClient: HttpClient,
  batch: PingBatchRequest,
): Promise<PingBatchResponse> {
  const data: PingBatchRequest = { ...batch, sentAt: new Date().toISOString() };
  // The proxy reads this parameter to route a panic's pings to the priority process.
  const params = { parentType: batch.parentType };
  return (await httpClient<PingBatchResponse>({ method: 'POST', url: '/pings', params, data }))
    .data;
}
