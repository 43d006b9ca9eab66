import express, { type Express } from 'express';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import Provider, { type Configuration } from 'oidc-provider';

import { createInteractionRouter } from './interactions';
import { createMemoryAdapter } from './memoryAdapter';
import { renderErrorPage } from './pages';
import { findTestLogin } from './testLogins';

export const CLIENT_ID = 'safety-alert';

const HOUR_SECONDS = 3600;

/** An OpenID Connect provider with one public client, which must use PKCE. */
export function createIdentityProvider(issuer: string, redirectUris: string[]): Express {
  const provider = new Provider(issuer, buildConfiguration(redirectUris));
  // An HTTPS issuer means that a proxy terminates TLS in front of this server.
  provider.proxy = issuer.startsWith('https:');
  return express()
    .get('/pages.css', (_request, response) => response.sendFile('pages.css', { root: __dirname }))
    .use(createInteractionRouter(provider))
    .use(provider.callback());
}

function buildConfiguration(redirectUris: string[]): Configuration {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    adapter: () => createMemoryAdapter(),
    clients: [
      {
        client_id: CLIENT_ID,
        application_type: 'native',
        token_endpoint_auth_method: 'none',
        redirect_uris: redirectUris,
      },
    ],
    claims: { profile: ['name', 'groups'], email: ['email', 'email_verified'] },
    // Puts the profile in the ID token, as the providers in docs/sign-on.md do.
    conformIdTokenClaims: false,
    cookies: { keys: [randomUUID()], long: { sameSite: 'lax' } },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: {
      AccessToken: HOUR_SECONDS,
      Grant: HOUR_SECONDS,
      IdToken: HOUR_SECONDS,
      Interaction: HOUR_SECONDS,
      Session: HOUR_SECONDS,
    },
    findAccount(_context, accountId) {
      const login = findTestLogin(accountId);
      return (
        login && { accountId, claims: () => ({ ...login, sub: accountId, email_verified: true }) }
      );
    },
    // The default error page loads a font from a third-party host.
    renderError(context, output) {
      console.warn(`identity provider: ${output.error}: ${output.error_description}`);
      context.type = 'html';
      context.body = renderErrorPage();
    },
  };
}
