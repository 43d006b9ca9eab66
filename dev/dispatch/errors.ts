import { isAxiosError } from 'axios';

import type { ErrorResponse } from '../../frontend/src/types/generated';

export function isErrorResponse(value: unknown): value is ErrorResponse {
  return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

export function describeRefusal(response: ErrorResponse): string {
  return `the server refused the request: ${response.message} (${response.code})`;
}

export function describeConnectionFailure(apiUrl: string | undefined, reason: string): string {
  return `no response from ${apiUrl} (${reason}); check that "npm run dev" is running`;
}

export function describeError(error: unknown): string {
  if (isAxiosError(error) && !error.response) {
    return describeConnectionFailure(error.config?.baseURL, error.code ?? error.message);
  }
  if (isAxiosError(error) && isErrorResponse(error.response?.data)) {
    return describeRefusal(error.response.data);
  }
  return error instanceof Error ? error.message : String(error);
}
