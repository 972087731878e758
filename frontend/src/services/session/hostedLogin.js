import { AuthRequest } from 'expo-auth-session';

import { checkBackendLiveness, exchangeAuthorizationCode, OAUTH_CLIENT_ID } from '../../api/auth';
import { ApiError } from '../../api/errors';
import { buildApiUrl } from '../../api/httpClient';
import i18n from '../../config/i18n';

/**
 * Runs the authorization code flow with PKCE in the system browser, and resolves to the tokens.
 * Throws `ApiError` with the login's error code, which is `access_denied` for a closed browser.
 */
export async function runHostedLogin(redirectUri) {
  // Without this check, an unreachable backend would show as the browser's own error page.
  await checkBackendLiveness();

  const request = new AuthRequest({
    clientId: OAUTH_CLIENT_ID,
    redirectUri,
    usePKCE: true,
    extraParams: { ui_locales: i18n.language },
  });
  const result = await request.promptAsync(
    { authorizationEndpoint: buildApiUrl('/auth/authorize') },
    // On iOS this leaves no identity provider cookie for the next person who uses the phone.
    { preferEphemeralSession: true },
  );
  if (result.type === 'error') {
    throw new ApiError({ code: result.error.code });
  }
  if (result.type !== 'success') {
    throw new ApiError({ code: 'access_denied' });
  }
  const { codeVerifier } = request;
  return exchangeAuthorizationCode({ code: result.params.code, codeVerifier, redirectUri });
}
