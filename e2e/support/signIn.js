import { createHash, randomBytes } from 'node:crypto';

import { expect, request } from '@playwright/test';

import { institutions } from '../../dev/seed/demo.mjs';

const CLIENT_PARAMETERS = { client_id: 'chiron', redirect_uri: 'chiron://sign-in' };

/** Goes from the app's sign-in screen to the identity provider, and returns that popup. */
export async function openIdentityProvider(page, institution = institutions.demo) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Sign in with your institution' }).click(),
  ]);
  await popup.getByRole('link', { name: institution.name }).click();
  return popup;
}

/** Completes the hosted login from the app's sign-in screen, whatever its outcome. */
export async function submitLogin(page, { email, institution }) {
  const popup = await openIdentityProvider(page, institution);
  await popup.getByLabel('Or use another email').fill(email);
  await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
}

/** Opens the app and signs in through the real pages. */
export async function signIn(page, { email }) {
  await page.goto('/');
  await submitLogin(page, { email });
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** Runs the phone's sign-in over plain HTTP, and returns the access token. */
export async function fetchAccessToken({ apiUrl, email }) {
  const context = await request.newContext({ baseURL: apiUrl });
  const codeVerifier = randomBytes(32).toString('base64url');
  const loginPage = await context.get('/auth/authorize', {
    params: {
      ...CLIENT_PARAMETERS,
      response_type: 'code',
      state: 'e2e',
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
      institution_id: institutions.demo.id,
    },
  });

  // The last redirect has the app's own scheme, which an HTTP client cannot follow.
  let response = await context.post(loginPage.url(), { form: { email }, maxRedirects: 0 });
  while (response.headers().location.startsWith('http')) {
    response = await context.get(response.headers().location, { maxRedirects: 0 });
  }
  const { code, error } = Object.fromEntries(new URL(response.headers().location).searchParams);
  if (error) throw new Error(`The sign-in of ${email} was refused with ${error}.`);

  const tokenResponse = await context.post('/auth/token', {
    form: {
      ...CLIENT_PARAMETERS,
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
    },
    failOnStatusCode: true,
  });
  const { access_token: accessToken } = await tokenResponse.json();
  await context.dispose();
  return accessToken;
}
