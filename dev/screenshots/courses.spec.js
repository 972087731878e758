import { createCourseProgress } from '../mocks/fixtures/courses.js';
import { COURSES } from '../mocks/fixtureServer/values.js';
import { captureScreenStates, test } from './support/test.js';

const PROGRESS_ROUTE = 'GET /courses/{id}/progress';
const LESSONS_ROUTE = 'GET /courses/{id}/lessons';

async function openCourse(app) {
  await app.openTab('courses');
  await app.pressButton(COURSES.nursing.title);
}

async function openDocument(app) {
  await openCourse(app);
  await app.pressButton('courses.pageCount', { count: 12 });
}

captureScreenStates('list', { routes: ['GET /courses'], open: (app) => app.openTab('courses') });

captureScreenStates('detail', {
  routes: [PROGRESS_ROUTE, LESSONS_ROUTE, 'GET /courses/{id}/documents'],
  open: openCourse,
});

test('tabs', async ({ app }) => {
  await app.launch();
  await openCourse(app);
  await app.getByRole('radio', 'courses.chart.months.label').click();
  await app.getByRole('radio', 'courses.tabs.labs.label').click();
  await app.captureState('detail-labs');
  await app.getByRole('radio', 'courses.tabs.assessments.label').click();
  await app.captureState('detail-assessments');
  await app.getByRole('button', 'courses.pageCount', { count: 12 }).last().scrollIntoViewIfNeeded();
  await app.captureState('detail-documents');
});

test('document', async ({ app, page }) => {
  await app.launch();
  await openDocument(app);
  await page.locator('[data-testid=pdf-page-1][data-rendered]').waitFor();
  await app.captureState('document');
});

test('document missing', async ({ app, fixtureServer }) => {
  fixtureServer.setSwitch('GET /media/{key}', { status: 404 });
  await app.launch();
  await openDocument(app);
  await app.captureState('document-missing');
});

test('document unreadable', async ({ app, page }) => {
  await page.route('**/media/*.pdf', (route) => route.fulfill({ body: 'Not a PDF.' }));
  await app.launch();
  await openDocument(app);
  await app.getByRole('heading', 'tutor.viewer.unreadableTitle').waitFor();
  await app.captureState('document-unreadable');
});

test('empty tab', async ({ app, fixtureServer }) => {
  fixtureServer.setSwitch(PROGRESS_ROUTE, { response: createCourseProgress(COURSES.nursing, 4) });
  fixtureServer.setSwitch(LESSONS_ROUTE, { isEmpty: true });
  await app.launch();
  await openCourse(app);
  await app.captureState('detail-empty-tab');
});

test('only documents', async ({ app, fixtureServer }) => {
  fixtureServer.setSwitch(PROGRESS_ROUTE, { isEmpty: true });
  fixtureServer.setSwitch(LESSONS_ROUTE, { isEmpty: true });
  await app.launch();
  await openCourse(app);
  await app.captureState('detail-only-documents');
});

test('not cached', async ({ app, network }) => {
  await app.launch();
  await app.waitUntilRendered();
  await network.goOffline();
  await openCourse(app);
  await app.captureState('detail-not-cached');
});

test('unenrolled', async ({ app, fixtureServer }) => {
  fixtureServer.setSwitch(PROGRESS_ROUTE, { status: 404 });
  await app.launch();
  await openCourse(app);
  await app.captureState('detail-unenrolled');
});
