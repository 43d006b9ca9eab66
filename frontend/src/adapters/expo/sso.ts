import { AuthRequest, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { SsoAdapter, SsoConfiguration, SsoResult } from '../sso';

export function createSsoAdapter(appRedirectUri: string): SsoAdapter {
  async function runAuthSession(
    configuration: SsoConfiguration,
    forceLogin: boolean,
  ): Promise<SsoResult> {
    const { authorizationEndpoint, clientId, scopes } = configuration;
    const redirectUri = configuration.redirectUri ?? appRedirectUri;
    const nonce = randomUUID();
    const request = new AuthRequest({
      clientId,
      scopes,
      redirectUri,
      state: randomUUID(),
      prompt: forceLogin ? Prompt.Login : undefined,
      extraParams: { nonce },
    });

    // promptAsync would wait for redirectUri, but an HTTPS callback forwards to appRedirectUri.
    const authorizationUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
    const session = await openAuthSessionAsync(authorizationUrl, appRedirectUri);
    if (session.type !== 'success') return { outcome: 'cancelled' };

    const response = request.parseReturnUrl(session.url);
    const code = response.type === 'success' ? response.params.code : undefined;
    const { codeVerifier } = request;
    if (!code || !codeVerifier) return { outcome: 'failed' };
    return { outcome: 'granted', grant: { code, codeVerifier, redirectUri, nonce } };
  }

  return {
    requestGrant: (configuration, forceLogin) =>
      runAuthSession(configuration, forceLogin).catch(() => ({ outcome: 'failed' })),
  };
}
