import type { AxiosRequestConfig, AxiosResponse } from 'axios';

import { type HttpClient, REQUEST_TIMEOUT_MS } from './httpClient';

const MAX_TIMEOUT_MS = 64 * REQUEST_TIMEOUT_MS;

/**
 * Aborts a file transfer after 10 s without progress, whatever its total duration.
 *
 * React Native counts uploaded bytes when the operating system accepts them, and reports nothing
 * while the socket's send buffer drains. On a slow link that can exceed 10 s on every attempt, so a
 * timeout that follows progress doubles the limit of the next attempt, until one succeeds.
 */
export class IdleTimeout {
  private timeoutMs = REQUEST_TIMEOUT_MS;

  constructor(private readonly baseClient: HttpClient) {}

  readonly httpClient: HttpClient = async <Body>(
    request: AxiosRequestConfig,
  ): Promise<AxiosResponse<Body>> => {
    const controller = new AbortController();
    let timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const restartTimer = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => {
        this.timeoutMs = Math.min(2 * this.timeoutMs, MAX_TIMEOUT_MS);
        controller.abort();
      }, this.timeoutMs);
    };

    try {
      const response = await this.baseClient<Body>({
        ...request,
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: restartTimer,
        onDownloadProgress: restartTimer,
      });
      this.timeoutMs = REQUEST_TIMEOUT_MS;
      return response;
    } finally {
      clearTimeout(timer);
    }
  };
}
