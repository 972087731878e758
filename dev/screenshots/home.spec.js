import { WEEK } from '../mocks/fixtures/home.js';
import { COURSES, getTimestamp } from '../mocks/fixtureServer/values.js';
import { captureScreenStates, test } from './support/test.js';

const ROUTE = 'GET /home/week';
const METRIC_NAMES_BY_STATE = {
  'labs-due': 'labsDue',
  completed: 'completedItems',
  activity: 'streak',
};

/** `count` selects the plural form of the cards' labels. */
async function captureCardScreens(app, { count, suffix }) {
  for (const [state, metricName] of Object.entries(METRIC_NAMES_BY_STATE)) {
    await app.pressButton(`home.${metricName}.label`, { count });
    await app.captureState(`${state}-${suffix}`);
    await app.pressButton('common.back');
  }
}

captureScreenStates('week', { routes: [ROUTE], open: (app) => app.openTab('home') });

test('cards', async ({ app }) => {
  await app.launch();
  await captureCardScreens(app, { count: 2, suffix: 'content' });
  await app.getByRole('button', COURSES.anatomy.title).scrollIntoViewIfNeeded();
  await app.captureState('week-end');
});

test('cards at zero', async ({ app, fixtureServer }) => {
  fixtureServer.setSwitch(ROUTE, { isEmpty: true });
  await app.launch();
  await captureCardScreens(app, { count: 0, suffix: 'empty' });
});

test('no courses', async ({ app, fixtureServer }) => {
  fixtureServer.setSwitch('GET /courses', { isEmpty: true });
  await app.launch();
  await app.captureState('no-courses');
});

test('outdated', async ({ app, fixtureServer }) => {
  const [firstLab, secondLab] = WEEK.labsDue;
  const labsDue = [{ ...firstLab, dueAt: getTimestamp(-1, '14:00') }, secondLab];
  fixtureServer.setSwitch(ROUTE, { response: { ...WEEK, today: WEEK.startDate, labsDue } });
  await app.launch();
  await app.captureState('week-outdated');
  await app.pressButton('home.labsDue.label', { count: labsDue.length });
  await app.captureState('labs-due-overdue');
});
