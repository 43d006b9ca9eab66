import express, { type ErrorRequestHandler, type Router } from 'express';
import type { default as Provider, Interaction, InteractionResults } from 'oidc-provider';

import { renderErrorPage, renderLoginPage } from './pages';
import { findTestLogin } from './testLogins';

const CANCELLED_RESULT: InteractionResults = { error: 'access_denied' };

const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
  console.warn(`identity provider: ${error}`);
  response.status(400).send(renderErrorPage());
};

/** The login step. Consent is implied, as it is for an organisation's own apps. */
export function createInteractionRouter(provider: Provider): Router {
  async function grantConsent(
    { params }: Interaction,
    accountId: string,
  ): Promise<InteractionResults> {
    const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
    grant.addOIDCScope(String(params.scope));
    return { consent: { grantId: await grant.save() } };
  }

  const router = express.Router();

  router.get('/interaction/:uid', async (request, response) => {
    const interaction = await provider.interactionDetails(request, response);
    if (interaction.prompt.name === 'consent' && interaction.session) {
      const result = await grantConsent(interaction, interaction.session.accountId);
      await provider.interactionFinished(request, response, result);
    } else {
      response.send(renderLoginPage(`/interaction/${interaction.uid}`));
    }
  });

  router.post('/interaction/:uid', express.urlencoded(), async (request, response) => {
    const interaction = await provider.interactionDetails(request, response);
    const login = findTestLogin(request.body.login);
    const result = login
      ? { login: { accountId: login.id }, ...(await grantConsent(interaction, login.id)) }
      : CANCELLED_RESULT;
    await provider.interactionFinished(request, response, result);
  });

  return router.use(handleError);
}
