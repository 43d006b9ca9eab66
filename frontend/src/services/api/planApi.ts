import { fetchIfChanged, type TaggedBody } from './conditionalFetch';
import type { HttpClient } from './httpClient';
import type { PlanDocumentList } from '../../types/generated';

/** An image can be 5 MB, which the default timeout is too short for on a slow connection. */
const IMAGE_TIMEOUT_MS = 60_000;

export function fetchPlansIfChanged(
  httpClient: HttpClient,
  etag: string | null | undefined,
): Promise<TaggedBody<PlanDocumentList> | null> {
  return fetchIfChanged(httpClient, '/plans', etag);
}

export async function fetchPlanImage(httpClient: HttpClient, url: string): Promise<Uint8Array> {
  const { data } = await httpClient<ArrayBuffer>({
    url,
    responseType: 'arraybuffer',
    timeout: IMAGE_TIMEOUT_MS,
    // The client needs a parsed error body to tell a refusal from an unreachable server.
    transformResponse: (body: ArrayBuffer, headers) =>
      String(headers['content-type']).includes('json')
        ? JSON.parse(new TextDecoder().decode(body))
        : body,
  });
  return new Uint8Array(data);
}
