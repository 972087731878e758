import { waitFor } from '@testing-library/react-native';

import { buildTokenResponse, buildTokens, createHttpError, server } from '../../../testing';
import { startSignedIn } from '../../../testing/session';
import httpClient from '../../api/httpClient';
import { readTokens } from './tokenStorage';

const REFRESH_ROUTE = 'POST /auth/refresh';

function buildExpiredTokens() {
  return buildTokens({ ttlSeconds: -60 });
}

/** Makes `GET /courses` accept only the access token that a refresh returns. */
function requireRefreshedToken() {
  const newTokens = buildTokens();
  server.stub(REFRESH_ROUTE, buildTokenResponse(newTokens));
  server.stub('GET /courses', ({ headers }) => {
    if (headers.Authorization !== `Bearer ${newTokens.accessToken}`) {
      throw createHttpError(401, { code: 'unauthorized' });
    }
    return ['course'];
  });
  return newTokens;
}

it('answers five simultaneous 401s with one refresh and five retries', async () => {
  await startSignedIn();
  requireRefreshedToken();

  const bodies = await Promise.all(Array.from({ length: 5 }, () => httpClient.get('/courses')));

  expect(bodies).toEqual(Array(5).fill(['course']));
  expect(server.getRequests('GET /courses')).toHaveLength(10);
  expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('does not refresh again for a late 401 of a replaced token', async () => {
  const tokens = buildTokens();
  const { tokenManager } = await startSignedIn(tokens);
  requireRefreshedToken();
  await httpClient.get('/courses');

  tokenManager.expireAccessToken(tokens.accessToken);
  await httpClient.get('/courses');

  expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('refreshes an expired token before sending a request', async () => {
  await startSignedIn(buildExpiredTokens());
  requireRefreshedToken();

  await httpClient.get('/courses');

  expect(server.getRequests().map(({ route }) => route)).toEqual([REFRESH_ROUTE, 'GET /courses']);
});

it('stores the rotated tokens', async () => {
  const { services } = await startSignedIn();
  const newTokens = requireRefreshedToken();

  await httpClient.get('/courses');

  expect(await readTokens(services.secureStore)).toEqual(newTokens);
});

it('refreshes only once on a phone whose clock is ahead', async () => {
  await startSignedIn(buildExpiredTokens());
  server.stub(REFRESH_ROUTE, buildTokenResponse(buildExpiredTokens()));

  await httpClient.get('/courses');
  await httpClient.get('/courses');

  expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('retries a 401 only once', async () => {
  await startSignedIn();
  server.stubError('GET /courses', 401, { code: 'unauthorized' });

  await expect(httpClient.get('/courses')).rejects.toMatchObject({ status: 401 });

  expect(server.getRequests('GET /courses')).toHaveLength(2);
});

it.each([
  ['a network error', () => server.stubNetworkError(REFRESH_ROUTE)],
  ["a proxy's 403", () => server.stubError(REFRESH_ROUTE, 403, 'Forbidden')],
  ["a proxy's 404", () => server.stubError(REFRESH_ROUTE, 404, '404 page not found')],
  ['429', () => server.stubError(REFRESH_ROUTE, 429)],
  ['500', () => server.stubError(REFRESH_ROUTE, 500)],
  ['503', () => server.stubError(REFRESH_ROUTE, 503)],
])('stays signed in when the refresh fails with %s', async (_, stubRefresh) => {
  const { store } = await startSignedIn(buildExpiredTokens());
  stubRefresh();

  await expect(httpClient.get('/courses')).rejects.toThrow();

  expect(store.getState().status).toBe('signedIn');
});

it.each([
  [REFRESH_ROUTE, 401, 'unauthorized', 'expired'],
  [REFRESH_ROUTE, 403, 'institution_unknown', 'institutionUnknown'],
  ['GET /me', 403, 'institution_unknown', 'institutionUnknown'],
])('signs out when %s responds %i %s', async (route, status, code, signInState) => {
  const { store, services } = await startSignedIn(buildExpiredTokens());
  server.stubError(route, status, { code });

  await expect(httpClient.get('/me')).rejects.toThrow();

  expect(store.getState()).toMatchObject({ status: 'signedOut', signInState });
  expect(await readTokens(services.secureStore)).toBeNull();
});

it('discards a refresh that finishes after sign-out', async () => {
  const { store, services } = await startSignedIn(buildExpiredTokens());
  const respond = server.stubPending(REFRESH_ROUTE);
  const pendingError = httpClient.get('/courses').catch((error) => error);
  await waitFor(() => expect(server.getRequests(REFRESH_ROUTE)).toHaveLength(1));

  await store.signOut();
  await respond(buildTokenResponse());

  expect(await pendingError).toMatchObject({ code: 'session_ended' });
  expect(await readTokens(services.secureStore)).toBeNull();
});
