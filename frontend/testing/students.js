import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

export const STUDENT_ID = 'student-a';

/** The body of `GET /me`. */
export function buildProfile(overrides) {
  return {
    id: STUDENT_ID,
    displayName: 'Alex Morgan',
    email: 'alex@school.invalid',
    locale: null,
    explainStyle: 'concise',
    remindersEnabled: true,
    institution: { id: 'institution-1', name: 'School of Health Sciences', defaultLocale: 'en' },
    ...overrides,
  };
}

/** Tokens as the app stores them. The app never checks the signature, so there is none. */
export function buildTokens({ studentId = STUDENT_ID, locale = null, ttlSeconds = 900 } = {}) {
  const exp = Math.floor(Date.now() / 1000) + ttlSeconds;
  const claims = JSON.stringify({ sub: studentId, locale, exp, jti: randomUUID() });
  return {
    accessToken: `header.${Buffer.from(claims).toString('base64url')}.`,
    refreshToken: randomUUID(),
  };
}

/** The body of `POST /auth/token` and `POST /auth/refresh`. */
export function buildTokenResponse({ accessToken, refreshToken } = buildTokens()) {
  return { access_token: accessToken, refresh_token: refreshToken };
}
