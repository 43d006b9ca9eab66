import type { HttpClient } from './httpClient';
import type { DispatchStatus } from '../../types/generated';

export async function fetchDispatchStatus(httpClient: HttpClient): Promise<DispatchStatus> {
  return (await httpClient<DispatchStatus>({ url: '/dispatch/status' })).data;
}
