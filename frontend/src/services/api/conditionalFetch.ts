import { HttpStatusCode } from 'axios';

import type { HttpClient } from './httpClient';

export interface TaggedBody<Body> {
  body: Body;
  etag: string | null;
}

/** Resolves to null when the resource still has `etag`. */
export async function fetchIfChanged<Body>(
  httpClient: HttpClient,
  url: string,
  etag: string | null | undefined,
): Promise<TaggedBody<Body> | null> {
  const response = await httpClient<Body>({ url, headers: etag ? { 'If-None-Match': etag } : {} });
  if (response.status === HttpStatusCode.NotModified) return null;
  return { body: response.data, etag: response.headers.etag ?? null };
}
