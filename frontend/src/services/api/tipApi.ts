import { fetchBytes } from './fetchBytes';
import type { HttpClient } from './httpClient';
import type { Tip, TipAnswer, TipForm, TipLookup, TipPage } from '../../types/generated';

export async function uploadTip(
  httpClient: HttpClient,
  fields: Omit<TipForm, 'photos'>,
  photos: Blob[],
): Promise<Tip> {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined && value !== null) data.append(name, String(value));
  }
  for (const photo of photos) data.append('photos', photo);
  return (await httpClient<Tip>({ method: 'POST', url: '/tips', data })).data;
}

export async function fetchNamedTips(httpClient: HttpClient): Promise<Tip[]> {
  const tips: Tip[] = [];
  let cursor: string | null = null;
  do {
    const page: TipPage = (await httpClient<TipPage>({ url: '/tips', params: { cursor } })).data;
    tips.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return tips;
}

export async function fetchAnonymousTip(httpClient: HttpClient, data: TipLookup): Promise<Tip> {
  return (await httpClient<Tip>({ method: 'POST', url: '/tips/lookup', data })).data;
}

export async function createTipAnswer(
  httpClient: HttpClient,
  tipId: string,
  data: TipAnswer,
): Promise<Tip> {
  return (await httpClient<Tip>({ method: 'POST', url: `/tips/${tipId}/replies`, data })).data;
}

export function fetchTipPhoto(
  httpClient: HttpClient,
  url: string,
  lookupToken: string | undefined,
): Promise<Uint8Array> {
  return fetchBytes(httpClient, { url, headers: { 'X-Lookup-Token': lookupToken } });
}
