import AsyncStorage from '@react-native-async-storage/async-storage';

import { createSessionStore } from '../src/services/session/sessionStore';
import { writeTokens } from '../src/services/session/tokenStorage';
import { stubHostedLogin } from './fakeHostedLogin';
import { server } from './fakeServer';
import { createFakeServices } from './fakeServices';
import { buildTokenResponse, buildTokens } from './students';

// Runs sessions without React. Each function resolves to `{store, services, ...studentSession}`.

let activeStore = null;

afterEach(() => activeStore?.closeSession());

/** A cold start: only storage and `services` carry over from the previous run. */
export async function restartApp({ services }) {
  activeStore?.closeSession();
  activeStore = createSessionStore(services);
  await activeStore.restoreSession();
  return { store: activeStore, services, ...activeStore.getState().studentSession };
}

export function startSignedOut() {
  return restartApp({ services: createFakeServices() });
}

export async function startSignedIn(tokens = buildTokens()) {
  const services = createFakeServices();
  await writeTokens(services.secureStore, tokens);
  return restartApp({ services });
}

export async function signInStudent({ store, services }, studentId) {
  stubHostedLogin();
  server.stub('POST /auth/token', buildTokenResponse(buildTokens({ studentId })));
  await store.signIn();
  return { store, services, ...store.getState().studentSession };
}

/** Ends the session the way a revoked refresh token does. */
export async function expireSignIn({ tokenManager }) {
  server.stubError('POST /auth/refresh', 401, { code: 'unauthorized' });
  tokenManager.expireAccessToken(await tokenManager.getAccessToken());
  await expect(tokenManager.getAccessToken()).rejects.toThrow();
}

/** Resolves to every key and value in AsyncStorage as one string. */
export async function dumpStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
