/** Stand-in for the institutions' identity provider. It signs in any email, with no password. */
import { parseArgs } from 'node:util';

import express from 'express';

import { startHttpServer } from '../httpServer.js';
import { renderExpiredPage, renderLoginPage } from './pages.js';
import { createProvider } from './provider.js';

const { values: options } = parseArgs({
  options: {
    host: { type: 'string' },
    'issuer-url': { type: 'string' },
    'redirect-uri': { type: 'string' },
  },
});
const issuerUrl = options['issuer-url'];
const provider = createProvider({ issuerUrl, redirectUri: options['redirect-uri'] });
const app = express();

app.get('/interaction/:uid', async (request, response) => {
  const { uid, params } = await provider.interactionDetails(request, response);
  response.set('Cache-Control', 'no-store');
  response.send(renderLoginPage({ uid, institutionKey: params.client_id }));
});

app.post('/interaction/:uid', express.urlencoded(), async (request, response) => {
  const accountId = request.body.email.trim().toLowerCase();
  await provider.interactionFinished(request, response, { login: { accountId } });
});

app.get('/interaction/:uid/cancel', async (request, response) => {
  await provider.interactionFinished(request, response, { error: 'access_denied' });
});

app.use('/interaction', (error, request, response, next) => {
  if (error.name !== 'SessionNotFound') return next(error);
  return response.status(400).send(renderExpiredPage());
});

app.use(provider.callback());

await startHttpServer(app, { port: Number(new URL(issuerUrl).port), address: options.host });
