import type { HttpClient } from './httpClient';
import type {
  DeviceRegistration,
  SessionResponse,
  SsoRequest,
  TokenPair,
} from '../../types/generated';

/** The proxy sends the refresh for a panic to the priority process. */
export type RefreshReason = 'panic' | 'routine';

export async function exchangeSsoGrant(
  httpClient: HttpClient,
  data: SsoRequest,
): Promise<SessionResponse> {
  return (await httpClient<SessionResponse>({ method: 'POST', url: '/auth/sso', data })).data;
}

export async function rotateTokens(
  httpClient: HttpClient,
  refreshToken: string,
  reason: RefreshReason,
): Promise<TokenPair> {
  const data = { refreshToken };
  return (
    await httpClient<TokenPair>({ method: 'POST', url: '/auth/refresh', params: { reason }, data })
  ).data;
}

export async function revokeSession(httpClient: HttpClient, refreshToken: string): Promise<void> {
  await httpClient({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } });
}

export async function registerDevice(
  httpClient: HttpClient,
  data: DeviceRegistration,
): Promise<void> {
  await httpClient({ method: 'PUT', url: '/me/devices', data });
}
