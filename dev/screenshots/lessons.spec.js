import { LESSONS } from '../mocks/fixtures/lessons.js';
import { COURSES } from '../mocks/fixtureServer/values.js';
import { captureScreenStates, test } from './support/test.js';

const LESSON = LESSONS.inProgress;

async function openCourse(app) {
  await app.openTab('courses');
  await app.pressButton(COURSES.nursing.title);
  await app.waitUntilRendered();
}

async function openLesson(app) {
  await openCourse(app);
  await app.pressButton(LESSON.title);
}

// The speed button, which comes first, also has the word in its label.
const startPlayback = (app) => app.getByRole('button', 'lessons.play').last().click();

captureScreenStates('player', {
  routes: ['GET /lessons/{id}'],
  open: openLesson,
  omittedStates: ['empty'],
});

test('controls', async ({ app }) => {
  await app.launch();
  await openLesson(app);
  await startPlayback(app);
  await app.captureState('playing');
  await app.pressButton('lessons.pause');
  await app.pressButton('lessons.enterFullScreen');
  await app.captureState('full-screen');
  await app.getByRole('switch', 'lessons.captions').click();
  await app.captureState('full-screen-captions-off');
  await app.pressButton('lessons.exitFullScreen');
  await app.pressButton('1×');
  await app.captureState('captions-off');
});

test('last slide', async ({ app, fixtureServer }) => {
  const response = { ...LESSON, lastSlideIndex: LESSON.slideCount - 1 };
  fixtureServer.setSwitch('GET /lessons/{id}', { response });
  await app.launch();
  await openLesson(app);
  await app.captureState('no-narration');
  await app.pressButton('lessons.finishLesson');
  await app.captureState('finished');
});

test('media failed', async ({ app, fixtureServer, network }) => {
  fixtureServer.setSwitch('GET /media/{key}', { status: 503 });
  await app.launch();
  await openLesson(app);
  await app.getByRole('button', 'common.imageFailed').waitFor();
  await app.captureState('media-failed');
  await network.goOffline();
  await app.captureState('slide-not-downloaded');
});

test('media loading', async ({ app, fixtureServer }) => {
  fixtureServer.setSwitch('GET /media/{key}', { isPending: true });
  await app.launch();
  await openLesson(app);
  await startPlayback(app);
  await app.captureState('media-loading', { isLoading: true });
});

test('unavailable', async ({ app, fixtureServer, network }) => {
  await app.launch();
  await openCourse(app);
  await network.goOffline();
  await app.pressButton(LESSON.title);
  await app.captureState('not-cached');
  fixtureServer.setSwitch('GET /lessons/{id}', { status: 404 });
  await network.goOnline();
  await app.getByRole('heading', 'common.notFoundTitle').waitFor();
  await app.captureState('withdrawn');
});
