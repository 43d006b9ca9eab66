import type { HttpClient } from './httpClient';
import type { FriendWalk, WalkCreateRequest, WalkStartRequest } from '../../types/generated';
import type { WalkFinish } from '../../types/walk';

export async function createWalk(
  httpClient: HttpClient,
  data: WalkCreateRequest,
): Promise<FriendWalk> {
  return (await httpClient<FriendWalk>({ method: 'POST', url: '/walks', data })).data;
}

export async function startWalk(
  httpClient: HttpClient,
  walkId: string,
  data: WalkStartRequest,
): Promise<FriendWalk> {
  const url = `/walks/${walkId}/start`;
  return (await httpClient<FriendWalk>({ method: 'POST', url, data })).data;
}

export async function finishWalk(
  httpClient: HttpClient,
  walkId: string,
  finish: WalkFinish,
): Promise<FriendWalk> {
  return (await httpClient<FriendWalk>({ method: 'POST', url: `/walks/${walkId}/${finish}` })).data;
}

export async function fetchWalk(httpClient: HttpClient, walkId: string): Promise<FriendWalk> {
  return (await httpClient<FriendWalk>({ url: `/walks/${walkId}` })).data;
}

export async function fetchOpenWalk(httpClient: HttpClient): Promise<FriendWalk | null> {
  return (await httpClient<FriendWalk | null>({ url: '/walks/current' })).data;
}
