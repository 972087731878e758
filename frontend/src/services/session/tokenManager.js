import { jwtDecode } from 'jwt-decode';

import { exchangeRefreshToken } from '../../api/auth';
import { ApiError } from '../../api/errors';
import { writeTokens } from './tokenStorage';

// A 4xx without one of these codes may come from a reverse proxy, and must not end the session.
const REFUSAL_CODES = ['unauthorized', 'institution_unknown'];

function getExpiryTime(accessToken) {
  return jwtDecode(accessToken).exp * 1000;
}

/**
 * Holds and refreshes one session's tokens until `signal` aborts. When the server ends the session,
 * it calls `onRejected` with 'expired' or 'institutionUnknown'.
 */
export function createTokenManager({ initialTokens, secureStore, signal, onRejected }) {
  let tokens = initialTokens;
  let expiryTime = getExpiryTime(tokens.accessToken);
  let pendingRefresh = null;

  function assertSessionOpen() {
    if (signal.aborted) {
      throw new ApiError({ code: 'session_ended' });
    }
  }

  function rejectSession(error) {
    if (!signal.aborted) {
      onRejected(error.code === 'institution_unknown' ? 'institutionUnknown' : 'expired');
    }
  }

  async function refreshTokens() {
    const newTokens = await exchangeRefreshToken(tokens.refreshToken).catch((error) => {
      if (REFUSAL_CODES.includes(error.code)) {
        rejectSession(error);
      }
      throw error;
    });
    assertSessionOpen();
    // A new token that looks expired means that the phone's clock is ahead. Wait for a 401 then.
    const newExpiryTime = getExpiryTime(newTokens.accessToken);
    expiryTime = newExpiryTime > Date.now() ? newExpiryTime : Infinity;
    tokens = newTokens;
    await writeTokens(secureStore, tokens);
  }

  /** Resolves to an unexpired access token. Concurrent callers share one refresh. */
  async function getAccessToken() {
    assertSessionOpen();
    if (expiryTime <= Date.now()) {
      pendingRefresh ??= refreshTokens().finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return tokens.accessToken;
  }

  /** Records that the server refused `accessToken`. A token already replaced is ignored. */
  function expireAccessToken(accessToken) {
    if (accessToken === tokens.accessToken) {
      expiryTime = 0;
    }
  }

  async function sendWithToken(send) {
    const accessToken = await getAccessToken();
    try {
      return await send({ Authorization: `Bearer ${accessToken}` });
    } catch (error) {
      if (error.status === 401) {
        expireAccessToken(accessToken);
      } else if (error.code === 'institution_unknown') {
        rejectSession(error);
      }
      throw error;
    }
  }

  /** Calls `send(authorizationHeaders)`, and once more with a new token after a 401. */
  async function authorizeRequest(send) {
    try {
      return await sendWithToken(send);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      return sendWithToken(send);
    }
  }

  return {
    authorizeRequest,
    getAccessToken,
    expireAccessToken,
    getRefreshToken: () => tokens.refreshToken,
  };
}
