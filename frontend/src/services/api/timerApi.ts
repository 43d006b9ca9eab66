import type { HttpClient } from './httpClient';
import type { SafetyTimer, TimerCreateRequest, TimerExtendRequest } from '../../types/generated';

export async function createTimer(
  httpClient: HttpClient,
  data: TimerCreateRequest,
): Promise<SafetyTimer> {
  return (await httpClient<SafetyTimer>({ method: 'POST', url: '/safety-timers', data })).data;
}

export async function extendTimer(
  httpClient: HttpClient,
  timerId: string,
  data: TimerExtendRequest,
): Promise<SafetyTimer> {
  const url = `/safety-timers/${timerId}/extend`;
  return (await httpClient<SafetyTimer>({ method: 'POST', url, data })).data;
}

export async function cancelTimer(httpClient: HttpClient, timerId: string): Promise<SafetyTimer> {
  const url = `/safety-timers/${timerId}/cancel`;
  return (await httpClient<SafetyTimer>({ method: 'POST', url })).data;
}

export async function fetchTimer(httpClient: HttpClient, timerId: string): Promise<SafetyTimer> {
  return (await httpClient<SafetyTimer>({ url: `/safety-timers/${timerId}` })).data;
}

export async function fetchRunningTimer(httpClient: HttpClient): Promise<SafetyTimer | null> {
  return (await httpClient<SafetyTimer | null>({ url: '/safety-timers/current' })).data;
}
