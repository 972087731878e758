import { createTokens } from '../../mocks/fixtures/auth.js';
import { startFixtureServer } from '../../mocks/fixtureServer/server.js';
import { baseTest } from '../../playwright/baseTest.js';
import { createAppDriver } from './appDriver.js';
import { emulateSafeArea } from './systemBars.js';

export const test = baseTest.extend({
  language: ['en', { option: true }],
  isSignedIn: [true, { option: true }],
  safeAreaInsets: [{ top: 47, bottom: 34 }, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  fixtureServer: async ({}, provide) => {
    const server = await startFixtureServer();
    await provide(server);
    await server.close();
  },

  apiUrl: ({ fixtureServer }, provide) => provide(fixtureServer.url),

  initialLocalStorage: ({ isSignedIn, language }, provide) =>
    provide(isSignedIn ? { 'chiron.tokens.v1': JSON.stringify(createTokens(language)) } : {}),

  app: async ({ page, language, safeAreaInsets }, provide, testInfo) => {
    await emulateSafeArea(page, safeAreaInsets);
    await provide(await createAppDriver({ page, language, testInfo }));
  },
});

const SWITCHES_BY_STATE = {
  content: {},
  loading: { isPending: true },
  empty: { isEmpty: true },
  error: { status: 503 },
  offline: {},
};

/**
 * Declares a scenario for each standard state of a screen, saved as `<screenName>-<state>`.
 * `open(app)` navigates to the screen, whose data comes from the fixture `routes`.
 */
export function captureScreenStates(screenName, { routes, open, omittedStates = [] }) {
  for (const [state, routeSwitch] of Object.entries(SWITCHES_BY_STATE)) {
    if (omittedStates.includes(state)) continue;

    test(`${screenName}-${state}`, async ({ app, fixtureServer, network }) => {
      routes.forEach((route) => fixtureServer.setSwitch(route, routeSwitch));
      await app.launch();
      await open(app);
      if (state === 'offline') {
        await app.waitUntilRendered();
        await network.goOffline();
      }
      await app.captureState(`${screenName}-${state}`, { isLoading: state === 'loading' });
    });
  }
}
