import { buildTokens, createNetworkError, server } from '../../testing';
import { startSignedIn, startSignedOut } from '../../testing/session';
import i18n from '../config/i18n';
import httpClient from './httpClient';

it('sends the access token, the time zone and the language', async () => {
  const tokens = buildTokens();
  await startSignedIn(tokens);
  await i18n.changeLanguage('el');

  await httpClient.get('/courses');

  expect(server.getRequests('GET /courses')[0].headers).toMatchObject({
    Authorization: `Bearer ${tokens.accessToken}`,
    'X-Time-Zone': 'Europe/Athens',
    'Accept-Language': 'el',
  });
});

it.each([
  [undefined, 15_000],
  [{ timeout: 120_000 }, 120_000],
])('with the config %j, times out after %i ms', async (config, expectedTimeout) => {
  await startSignedIn();

  await httpClient.get('/courses', config);

  expect(server.getRequests('GET /courses')[0].timeout).toBe(expectedTimeout);
});

it.each([
  [429, { code: 'rate_limited', retryAfterMin: 12 }, { code: 'rate_limited', retryAfterMin: 12 }],
  [502, '<html>Bad Gateway</html>', { code: 'unknown' }],
  [500, null, { code: 'unknown' }],
])('converts a %i response to an ApiError', async (status, body, expectedFields) => {
  await startSignedIn();
  server.stubError('GET /courses', status, body);

  await expect(httpClient.get('/courses')).rejects.toMatchObject({ status, ...expectedFields });
});

it.each([
  ['ERR_NETWORK', 'network'],
  ['ECONNABORTED', 'timeout'],
  ['ERR_CANCELED', 'cancelled'],
])('converts the axios code %s to %s', async (axiosCode, code) => {
  await startSignedIn();
  server.stub('GET /courses', () => Promise.reject(createNetworkError(axiosCode)));

  await expect(httpClient.get('/courses')).rejects.toMatchObject({ code, status: null });
});

it('refuses a request while nobody is signed in', async () => {
  await startSignedOut();

  await expect(httpClient.get('/courses')).rejects.toMatchObject({ code: 'session_ended' });
});
