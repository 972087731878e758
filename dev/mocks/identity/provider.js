import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { Provider } from 'oidc-provider';

import { institutions, logins } from '../../seed/demo.mjs';

const TTL_SECONDS = 3600;
const EXPIRING_MODELS = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];

/** Every email has an account, and is its own subject. */
function findAccount(context, email) {
  const name = logins.find((login) => login.email === email)?.name;
  return { accountId: email, claims: () => ({ sub: email, email, email_verified: true, name }) };
}

/** Grants the requested scopes in advance, so that no consent screen appears. */
async function grantRequestedScopes({ oidc }) {
  const grant = new oidc.provider.Grant({
    accountId: oidc.session.accountId,
    clientId: oidc.client.clientId,
  });
  grant.addOIDCScope(oidc.params.scope);
  await grant.save();
  return grant;
}

/** Returns an OIDC provider with one client per demo institution; its key is the client id. */
export function createProvider({ issuerUrl, redirectUri }) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(issuerUrl, {
    clients: Object.entries(institutions).map(([clientId, { clientSecret }]) => ({
      client_id: clientId,
      client_secret: clientSecret,
      redirect_uris: [redirectUri],
    })),
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    findAccount,
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    loadExistingGrant: grantRequestedScopes,
    ttl: Object.fromEntries(EXPIRING_MODELS.map((model) => [model, TTL_SECONDS])),
  });
}
