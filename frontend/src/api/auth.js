import { sendRequest } from './httpClient';

/** @typedef {{accessToken: string, refreshToken: string}} Tokens */

export const OAUTH_CLIENT_ID = 'chiron';

async function requestTokens(config) {
  const body = await sendRequest({ ...config, method: 'post' });
  return { accessToken: body.access_token, refreshToken: body.refresh_token };
}

export function checkBackendLiveness() {
  return sendRequest({ method: 'get', url: '/health/live' });
}

/**
 * Used in place of expo-auth-session's `exchangeCodeAsync`, which has no timeout.
 * @returns {Promise<Tokens>}
 */
export function exchangeAuthorizationCode({ code, codeVerifier, redirectUri }) {
  return requestTokens({
    url: '/auth/token',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    data: new URLSearchParams({
      grant_type: 'authorization_code',
      client_id: OAUTH_CLIENT_ID,
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    }).toString(),
  });
}

/** @returns {Promise<Tokens>} */
export function exchangeRefreshToken(refreshToken) {
  return requestTokens({ url: '/auth/refresh', data: { refreshToken } });
}

export function revokeRefreshToken(refreshToken) {
  return sendRequest({ method: 'post', url: '/auth/sign-out', data: { refreshToken } });
}
