import { captureScreenStates, test } from './support/test.js';

const SWITCHES_BY_REQUEST_STATE = { working: { isPending: true }, failed: { status: 503 } };

async function openProfile(app) {
  await app.launch();
  await app.openTab('profile');
  await app.getByRole('switch', 'profile.reminders.title').waitFor();
}

captureScreenStates('main', {
  routes: ['GET /me'],
  open: (app) => app.openTab('profile'),
  omittedStates: ['empty'],
});

for (const [state, buttonLabel] of [
  ['reading-speed', 'profile.readingSpeed'],
  ['notices', 'profile.notices'],
  ['delete', 'profile.deleteAccount.action'],
]) {
  test(state, async ({ app }) => {
    await openProfile(app);
    await app.pressButton(buttonLabel);
    await app.captureState(state);
  });
}

for (const [state, routeSwitch] of Object.entries(SWITCHES_BY_REQUEST_STATE)) {
  test(`export-${state}`, async ({ app, fixtureServer }) => {
    fixtureServer.setSwitch('GET /me/export', routeSwitch);
    await openProfile(app);
    await app.pressButton('profile.export.title');
    await app.captureState(`export-${state}`);
  });

  test(`delete-${state}`, async ({ app, page, fixtureServer }) => {
    fixtureServer.setSwitch('DELETE /me', routeSwitch);
    await openProfile(app);
    await app.pressButton('profile.deleteAccount.action');
    await page.getByRole('textbox').fill('DELETE');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: app.getText('common.delete') })
      .click();
    await app.captureState(`delete-${state}`);
  });
}

test('delete-offline', async ({ app, page, network }) => {
  await openProfile(app);
  await network.goOffline();
  await app.pressButton('profile.deleteAccount.action');
  await page.getByRole('textbox').fill('DELETE');
  await app.captureState('delete-offline');
});

test('sign-out-pending-writes', async ({ app, page, network }) => {
  await openProfile(app);
  await network.goOffline();
  await page.getByRole('switch').click();
  await app.pressButton('profile.signOut.action');
  await app.captureState('sign-out-pending-writes');
});
