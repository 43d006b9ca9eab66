export interface SsoConfiguration {
  authorizationEndpoint: string;
  clientId: string;
  scopes: string[];
  /** An HTTPS callback that forwards to the app. Null selects the app's own redirect URI. */
  redirectUri: string | null;
}

interface SsoGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
  nonce: string;
}

export type SsoResult =
  { outcome: 'granted'; grant: SsoGrant } | { outcome: 'cancelled' } | { outcome: 'failed' };

export interface SsoAdapter {
  /** `forceLogin` makes the provider ignore its own browser session. */
  requestGrant(configuration: SsoConfiguration, forceLogin: boolean): Promise<SsoResult>;
}
