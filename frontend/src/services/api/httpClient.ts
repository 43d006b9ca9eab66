import axios, {
  type AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
  HttpStatusCode,
} from 'axios';
import pLimit from 'p-limit';

import { RefusalError, UnreachableError } from './errors';
import type { ErrorResponse } from '../../types/generated';

export const REQUEST_TIMEOUT_MS = 10_000;

/** The server sets it on every response. */
export const SERVER_HEADER = 'x-safety-alert-version';
/**
 * Android runs five requests per host and queues the rest, so on a stalled connection the reads of
 * a sync would hold back a panic. Writes and the two urgent reads bypass this limit.
 */
const MAX_CONCURRENT_READ_COUNT = 2;
const URGENT_URL_PATTERN = /^\/(panics|notifications)/;
const TRANSIENT_ERROR_CODES = ['rate_limited', 'unavailable', 'internal_error'];

/** Rejects with RefusalError, UnreachableError or SessionEndedError. */
export type HttpClient = <Body>(request: AxiosRequestConfig) => Promise<AxiosResponse<Body>>;

export function createHttpClient(
  apiUrl: string,
  reportReachability: (isReachable: boolean) => void,
): HttpClient {
  const instance = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A bearer token must never be sent to an address taken from a response.
    allowAbsoluteUrls: false,
    validateStatus: () => true,
  });

  const limitReads = pLimit(MAX_CONCURRENT_READ_COUNT);

  function sendRequest<Body>(request: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const { method = 'GET', url = '' } = request;
    if (method !== 'GET' || URGENT_URL_PATTERN.test(url)) return instance.request<Body>(request);
    return limitReads(() => instance.request<Body>(request));
  }

  return async <Body>(request: AxiosRequestConfig) => {
    try {
      const response = await sendRequest<Body>(request).catch((cause: AxiosError) => {
        throw new UnreachableError(`${request.url}: ${cause.message}`, { cause });
      });
      validateResponse(response);
      reportReachability(true);
      return response;
    } catch (error) {
      reportReachability(error instanceof RefusalError);
      throw error;
    }
  };
}

/** Returns the error that `body` describes, or null when it is not the server's error body. */
export function parseErrorBody(body: unknown): RefusalError | UnreachableError | null {
  const { code, message, requestId } = (body ?? {}) as Partial<ErrorResponse>;
  if (code === undefined || message === undefined || requestId === undefined) return null;
  return TRANSIENT_ERROR_CODES.includes(code)
    ? new UnreachableError(message)
    : new RefusalError(code, message);
}

/** A captive portal or a proxy can answer with any status, so only the server's own answers count. */
function validateResponse({ status, data, headers, config }: AxiosResponse): void {
  if (status < HttpStatusCode.BadRequest && SERVER_HEADER in headers) return;
  const error = status < HttpStatusCode.InternalServerError ? parseErrorBody(data) : null;
  throw error ?? new UnreachableError(`${config.url}: unusable response with status ${status}`);
}
