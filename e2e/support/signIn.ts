import { type APIResponse, request } from '@playwright/test';
import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { ApiClient } from './ApiClient';
import type { Stack } from './Stack';
import { CLIENT_ID } from '../../dev/identity-provider/createIdentityProvider';
import type { TestLogin } from '../../dev/identity-provider/testLogins';
import { APP_REDIRECT_URI } from '../../dev/stack/Backend';
import type { SessionResponse, SsoRequest } from '../../frontend/src/types/generated';

export interface HttpSession extends SessionResponse {
  api: ApiClient;
}

interface AuthorizationRequest extends Omit<SsoRequest, 'code'> {
  url: string;
}

export function createAuthorizationRequest(
  issuer: string,
  redirectUri: string,
): AuthorizationRequest {
  const codeVerifier = randomBytes(32).toString('base64url');
  const nonce = randomUUID();
  const query = new URLSearchParams({
    client_id: CLIENT_ID,
    response_type: 'code',
    scope: 'openid profile email',
    redirect_uri: redirectUri,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    nonce,
  });
  return { url: `${issuer}/auth?${query}`, codeVerifier, nonce, redirectUri };
}

/** Submits the identity provider's login form without a browser. */
export async function requestGrant(issuer: string, loginId: TestLogin['id']): Promise<SsoRequest> {
  const { url, ...grant } = createAuthorizationRequest(issuer, APP_REDIRECT_URI);
  const context = await request.newContext({ baseURL: issuer, maxRedirects: 0 });
  try {
    const loginUrl = getLocation(await context.get(url));
    const resumeUrl = getLocation(await context.post(loginUrl, { form: { login: loginId } }));
    const callbackUrl = getLocation(await context.get(resumeUrl));
    const code = new URL(callbackUrl).searchParams.get('code');
    if (!code) throw new Error(`callback has no code: ${callbackUrl}`);
    return { ...grant, code };
  } finally {
    await context.dispose();
  }
}

export async function signInOverHttp(stack: Stack, loginId: TestLogin['id']): Promise<HttpSession> {
  const grant = await requestGrant(stack.issuer, loginId);
  const session = await stack.anonymousClient.post<SessionResponse>('/auth/sso', grant);
  return { ...session, api: new ApiClient(stack.apiUrl, session.accessToken) };
}

function getLocation(response: APIResponse): string {
  const { location } = response.headers();
  if (!location) throw new Error(`${response.url()} returned ${response.status()}, not a redirect`);
  return location;
}
