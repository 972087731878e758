const TOKENS_KEY = 'chiron.tokens.v1';

/** Resolves to the stored `{accessToken, refreshToken}`, or null. */
export async function readTokens(secureStore) {
  return JSON.parse(await secureStore.getItem(TOKENS_KEY));
}

export function writeTokens(secureStore, tokens) {
  return secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));
}

export function removeTokens(secureStore) {
  return secureStore.removeItem(TOKENS_KEY);
}
