import { LABS } from '../mocks/fixtures/labs.js';
import { COURSES } from '../mocks/fixtureServer/values.js';
import { captureScreenStates, test } from './support/test.js';

async function openLab(app, lab) {
  await app.openTab('labs');
  await app.pressButton(lab.title);
}

captureScreenStates('list', { routes: ['GET /labs'], open: (app) => app.openTab('labs') });

captureScreenStates('deck', {
  routes: ['GET /labs/{id}/briefing'],
  open: (app) => openLab(app, LABS.deck),
  omittedStates: ['empty'],
});

test('filters', async ({ app }) => {
  await app.launch();
  await app.openTab('labs');
  await app.getByRole('button', LABS.completed.title).scrollIntoViewIfNeeded();
  await app.captureState('list-end');
  await app.getByRole('button', 'labs.filters.course').first().click();
  await app.captureState('list-course-sheet');
  await app.getByRole('radio', COURSES.pharmacology.title).click();
  await app.captureState('list-filtered');
  await app.getByRole('radio', 'labs.filters.completed').click();
  await app.captureState('list-no-match');
});

test('cards', async ({ app }) => {
  await app.launch();
  await openLab(app, LABS.deck);
  await app.pressButton('common.next');
  await app.captureState('deck-second-card');
  await app.pressButton('labs.openImage');
  await app.captureState('image');
  await app.pressButton('common.close');
  await app.pressButton('common.next');
  await app.captureState('deck-text-card');
  await app.pressButton('common.next');
  await app.captureState('deck-last-card');
  await app.pressButton('labs.markCompleted');
  await app.captureState('deck-completed');
});

test('swipe', async ({ app, page }) => {
  await app.launch();
  await openLab(app, LABS.deck);
  await app.waitUntilRendered();
  await page.mouse.move(170, 200);
  await page.mouse.down();
  await page.mouse.move(100, 200, { steps: 5 });
  await app.captureState('deck-swiping');
});

test('read aloud', async ({ app, speech }) => {
  await app.launch();
  await openLab(app, LABS.deck);
  await app.pressButton('speech.readAloud');
  await app.waitUntilRendered();
  await speech.finishUtterance();
  await app.captureState('deck-read-aloud');
});

test('single item', async ({ app, fixtureServer }) => {
  await app.launch();
  await openLab(app, LABS.singleItem);
  await app.captureState('single-item');
  fixtureServer.setSwitch('PUT /labs/{id}/completion', { status: 404 });
  await app.pressButton('labs.markCompleted');
  await app.captureState('completion-refused');
});

test('no briefing', async ({ app, fixtureServer }) => {
  await app.launch();
  await openLab(app, LABS.noBriefing);
  await app.captureState('no-briefing');
  fixtureServer.setSwitch('GET /labs', { isEmpty: true });
  await app.sendServerEvent({ type: 'labs.changed' });
  await app.getByRole('heading', 'common.notFoundTitle').waitFor();
  await app.captureState('withdrawn');
});

test('image failed', async ({ app, fixtureServer }) => {
  fixtureServer.setSwitch('GET /media/{key}', { status: 503 });
  await app.launch();
  await openLab(app, LABS.deck);
  await app.captureState('deck-image-failed');
});

test('not cached', async ({ app, network }) => {
  await app.launch();
  await app.openTab('labs');
  await app.waitUntilRendered();
  await network.goOffline();
  await app.pressButton(LABS.completed.title);
  await app.captureState('not-cached');
});
