import { type AxiosRequestConfig, HttpStatusCode } from 'axios';

import type { HttpClient } from './httpClient';
import { IdleTimeout } from './IdleTimeout';

export async function fetchBytes(
  httpClient: HttpClient,
  request: AxiosRequestConfig,
): Promise<Uint8Array> {
  const { data } = await new IdleTimeout(httpClient).httpClient<ArrayBuffer>({
    ...request,
    responseType: 'arraybuffer',
    // The client recognises a refusal, such as an expired access token, by its JSON body.
    transformResponse: (body: ArrayBuffer, _headers, status) =>
      status === HttpStatusCode.Ok ? body : JSON.parse(new TextDecoder().decode(body)),
  });
  return new Uint8Array(data);
}
