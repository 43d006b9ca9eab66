import type { HttpClient } from './httpClient';
import type { LocationShare, LocationShareList, ShareCreateRequest } from '../../types/generated';

export async function createShare(
  httpClient: HttpClient,
  data: ShareCreateRequest,
): Promise<LocationShare> {
  return (await httpClient<LocationShare>({ method: 'POST', url: '/shares', data })).data;
}

export async function fetchActiveShares(httpClient: HttpClient): Promise<LocationShare[]> {
  return (await httpClient<LocationShareList>({ url: '/shares' })).data.items;
}

export async function revokeShare(httpClient: HttpClient, shareId: string): Promise<void> {
  await httpClient({ method: 'POST', url: `/shares/${shareId}/revoke` });
}
