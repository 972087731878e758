import { test } from './support/test.js';

const SIGN_IN_OUTCOMES = [
  { state: 'working', route: '*', routeSwitch: { isPending: true }, label: 'auth.signingIn' },
  {
    state: 'unreachable',
    route: '*',
    routeSwitch: { isUnreachable: true },
    label: 'auth.notices.unreachable',
  },
  {
    state: 'cancelled',
    route: 'GET /auth/authorize',
    routeSwitch: { response: { error: 'access_denied' } },
    label: 'auth.notices.cancelled',
  },
  {
    state: 'account-unavailable',
    route: 'GET /auth/authorize',
    routeSwitch: { response: { error: 'account_unavailable' } },
    label: 'auth.refusals.accountUnavailable.title',
  },
  {
    state: 'institution-unknown',
    route: 'GET /me',
    routeSwitch: { status: 403 },
    label: 'auth.refusals.institutionUnknown.title',
  },
];

test.describe('signed out', () => {
  test.use({ isSignedIn: false });

  test('sign-in', async ({ app }) => {
    await app.launch();
    await app.captureState('sign-in');
  });

  test('offline', async ({ app, network }) => {
    await network.goOffline();
    await app.launch();
    await app.captureState('offline');
  });

  for (const { state, route, routeSwitch, label } of SIGN_IN_OUTCOMES) {
    test(state, async ({ app, page, fixtureServer }) => {
      fixtureServer.setSwitch(route, routeSwitch);
      await app.launch();
      await app.pressButton('auth.signIn');
      await page.getByText(app.getText(label)).waitFor();
      await app.captureState(state);
    });
  }
});

test('expired', async ({ app, page, fixtureServer }) => {
  fixtureServer.setSwitch('*', { status: 401 });
  await app.launch();
  await page.getByText(app.getText('auth.notices.expired')).waitFor();
  await app.captureState('expired');
});
