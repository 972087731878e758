import { LABS } from '../mocks/fixtures/labs.js';
import { test } from './support/test.js';

test('exception', async ({ app, fixtureServer }) => {
  // Formatting this date throws while the list renders.
  fixtureServer.setSwitch('GET /labs', { response: [{ ...LABS.deck, dueAt: 'invalid' }] });
  await app.launch();
  await app.openTab('labs');
  await app.getByRole('heading', 'common.crashTitle').waitFor();
  await app.captureState('exception');
  await app.pressButton('common.crashAction');
  await app.captureState('restarted');
});
