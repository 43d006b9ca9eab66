import { fetchIfChanged, type TaggedBody } from './conditionalFetch';
import { fetchBytes } from './fetchBytes';
import type { HttpClient } from './httpClient';
import type { PlanDocumentList } from '../../types/generated';

export function fetchPlansIfChanged(
  httpClient: HttpClient,
  etag: string | null | undefined,
): Promise<TaggedBody<PlanDocumentList> | null> {
  return fetchIfChanged(httpClient, '/plans', etag);
}

export function fetchPlanImage(httpClient: HttpClient, url: string): Promise<Uint8Array> {
  return fetchBytes(httpClient, { url });
}
