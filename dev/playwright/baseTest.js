import { test as playwrightTest, expect } from '@playwright/test';

import { createNetworkControls } from './network.js';
import { createSpeechControls } from './speech.js';

/** The fixtures of any test that drives the preview. A test that extends it defines `apiUrl`. */
export const baseTest = playwrightTest.extend({
  apiUrl: undefined,
  initialLocalStorage: {},
  baseURL: process.env.PREVIEW_URL,

  storageState: async ({ apiUrl, baseURL, initialLocalStorage }, provide) => {
    const entries = Object.entries({ 'chiron.apiUrl': apiUrl, ...initialLocalStorage });
    const localStorage = entries.map(([name, value]) => ({ name, value }));
    await provide({ cookies: [], origins: [{ origin: baseURL, localStorage }] });
  },

  context: async ({ context, baseURL }, provide) => {
    // A file saved during the run must not reload the page, so Metro's sockets lead nowhere.
    await context.routeWebSocket(
      ({ host }) => host === new URL(baseURL).host,
      () => {},
    );
    const uncaughtErrors = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error().stack));
    await provide(context);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  network: [
    async ({ context, apiUrl, baseURL }, provide) => {
      await provide(await createNetworkControls(context, { apiUrl, previewUrl: baseURL }));
    },
    { auto: true },
  ],

  speech: [
    async ({ page }, provide) => {
      await provide(await createSpeechControls(page));
    },
    { auto: true },
  ],
});
