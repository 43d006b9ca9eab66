import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { UnreachableError } from './errors';
import type { HttpClient } from './httpClient';
import type {
  PanicCreateRequest,
  PanicDetails,
  PanicEvent,
  PanicResolveRequest,
} from '../../types/generated';

const deliveryProofSchema = z.object({
  id: z.string(),
  receivedAt: z.string(),
  triggers: z.array(z.unknown()),
});

export function createPanic(
  httpClient: HttpClient,
  request: PanicCreateRequest,
): Promise<PanicEvent> {
  const data: PanicCreateRequest = { ...request, sentAt: new Date().toISOString() };
  return requestPanicEvent(httpClient, { method: 'POST', url: '/panics', data });
}

export function resolvePanic(
  httpClient: HttpClient,
  panicId: string,
  request: PanicResolveRequest,
): Promise<PanicEvent> {
  const data: PanicResolveRequest = { ...request, sentAt: new Date().toISOString() };
  return requestPanicEvent(httpClient, { method: 'POST', url: `/panics/${panicId}/resolve`, data });
}

export function describePanic(
  httpClient: HttpClient,
  panicId: string,
  data: PanicDetails,
): Promise<PanicEvent> {
  return requestPanicEvent(httpClient, { method: 'PUT', url: `/panics/${panicId}/details`, data });
}

export function fetchPanic(httpClient: HttpClient, panicId: string): Promise<PanicEvent> {
  return requestPanicEvent(httpClient, { url: `/panics/${panicId}` });
}

export async function fetchOpenPanic(httpClient: HttpClient): Promise<PanicEvent | null> {
  const { data } = await httpClient<PanicEvent | null>({ url: '/panics/current' });
  return data && requirePanicEvent(data);
}

async function requestPanicEvent(
  httpClient: HttpClient,
  request: AxiosRequestConfig,
): Promise<PanicEvent> {
  return requirePanicEvent((await httpClient<PanicEvent>(request)).data);
}

/** A captive portal's 200 must not be shown as "Security notified". */
function requirePanicEvent(body: PanicEvent): PanicEvent {
  if (deliveryProofSchema.safeParse(body).success) return body;
  throw new UnreachableError('The response body is not a PanicEvent.');
}
