import { openAuthSessionAsync } from 'expo-web-browser';

/** Makes the system browser return to the app with `params`, such as `{error: 'access_denied'}`. */
export function stubHostedLogin(params = { code: 'authorization-code' }) {
  openAuthSessionAsync.mockImplementation(async (authorizationUrl, redirectUri) => {
    const state = new URL(authorizationUrl).searchParams.get('state');
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...params })}` };
  });
}

/** Makes the student close the system browser. */
export function stubCancelledLogin() {
  openAuthSessionAsync.mockImplementation(async () => ({ type: 'cancel' }));
}
