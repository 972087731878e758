import { SEARCH_RESULTS, SEARCH_TEXT } from '../mocks/fixtures/search.js';
import { captureScreenStates, test } from './support/test.js';

const ROUTE = 'GET /search';

async function submitSearch(app) {
  await app.pressButton('common.search');
  await app.getByRole('searchbox', 'common.search').fill(app.getText(SEARCH_TEXT));
  await app.getByRole('heading', 'search.hintTitle').waitFor({ state: 'hidden' });
}

captureScreenStates('results', { routes: [ROUTE], open: submitSearch });

test('hint', async ({ app }) => {
  await app.launch();
  await app.pressButton('common.search');
  await app.captureState('hint');
});

test('not cached', async ({ app, network }) => {
  await app.launch();
  await network.goOffline();
  await submitSearch(app);
  await app.captureState('not-cached');
});

test('truncated', async ({ app, fixtureServer }) => {
  fixtureServer.setSwitch(ROUTE, {
    response: { ...SEARCH_RESULTS, courses: [], isTruncated: true },
  });
  await app.launch();
  await submitSearch(app);
  await app.captureState('truncated');
});
