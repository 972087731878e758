import { CONVERSATIONS } from '../mocks/fixtures/tutor.js';
import { ANSWERS, QUESTIONS } from '../mocks/fixtures/tutor/answers.js';
import { LABS } from '../mocks/fixtures/labs.js';
import { captureScreenStates, test } from './support/test.js';

const ASK_ROUTE = 'POST /conversations/{id}/messages';
const MEDIA_ROUTE = 'GET /media/{key}';

async function openConversation(app, { title }) {
  await app.openTab('tutor');
  await app.pressButton(title);
}

async function launchInConversation(app, conversation) {
  await app.launch();
  await openConversation(app, conversation);
}

async function sendQuestion(app, question) {
  await app.getByRole('textbox', 'tutor.composer.label').fill(app.getText(question));
  await app.pressButton('tutor.composer.send');
}

function openSource(app, number) {
  return app.getByRole('link', 'speech.openSource', { number }).first().click();
}

captureScreenStates('list', {
  routes: ['GET /conversations'],
  open: (app) => app.openTab('tutor'),
});

captureScreenStates('chat', {
  routes: ['GET /conversations/{id}/messages'],
  open: (app) => openConversation(app, CONVERSATIONS.grounded),
  omittedStates: ['empty'],
});

test('no courses', async ({ app, fixtureServer }) => {
  fixtureServer.setSwitch('GET /courses', { isEmpty: true });
  fixtureServer.setSwitch('GET /conversations', { isEmpty: true });
  await app.launch();
  await app.openTab('tutor');
  await app.captureState('list-no-courses');
});

test('new conversation', async ({ app, fixtureServer }) => {
  await app.launch();
  await app.openTab('tutor');
  await app.pressButton('tutor.ask');
  await app.captureState('new');

  await app.pressButton('common.allCourses');
  await app.captureState('new-course-picker');

  await app.getByRole('radio', CONVERSATIONS.grounded.course.title).click();
  const longQuestion = `${app.getText(QUESTIONS.bloodPressure)} `.repeat(110);
  await app.getByRole('textbox', 'tutor.composer.label').fill(longQuestion);
  await app.captureState('new-too-long');

  fixtureServer.setSwitch(ASK_ROUTE, { status: 500 });
  await sendQuestion(app, QUESTIONS.smallCuff);
  await app.pressButton('common.back');
  await app.captureState('list-unsent');
});

test('new conversation about a lab', async ({ app }) => {
  await app.launch();
  await app.openTab('labs');
  await app.pressButton(LABS.singleItem.title);
  await app.pressButton('labs.askTutor');
  await app.captureState('new-lab-context');
});

test('answers', async ({ app, page }) => {
  await launchInConversation(app, CONVERSATIONS.doseCheck);
  await app.captureState('dose-check');

  await app.pressButton('tutor.options');
  await app.captureState('menu');

  await app.pressButton('tutor.delete.action');
  await app.captureState('delete');

  await app.pressButton('common.delete');
  await app.pressButton(CONVERSATIONS.incomplete.title);
  await app.captureState('truncated-and-stopped');

  await page.getByTestId('turn-list').evaluate((list) => (list.scrollTop = 400));
  await app.captureState('scrolled-up');
});

test('streaming', async ({ app, page, fixtureServer, network }) => {
  fixtureServer.setSwitch(ASK_ROUTE, { isPending: true });
  await launchInConversation(app, CONVERSATIONS.ungrounded);
  const [request] = await Promise.all([
    page.waitForRequest(
      (request) => request.method() === 'POST' && request.url().endsWith('/messages'),
    ),
    sendQuestion(app, QUESTIONS.smallCuff),
  ]);
  await app.captureState('pending');

  await app.sendServerEvent({
    type: 'answer.progress',
    questionId: request.postDataJSON().id,
    text: app.getText(ANSWERS.smallCuff.text),
  });
  await app.captureState('streaming');

  await network.goOffline();
  await app.captureState('streaming-offline');
});

test('failures', async ({ app, fixtureServer }) => {
  await launchInConversation(app, CONVERSATIONS.slide);
  await app.captureState('slide-context');

  fixtureServer.setSwitch(ASK_ROUTE, { status: 429 });
  await sendQuestion(app, QUESTIONS.smallCuff);
  await app.captureState('rate-limited');

  fixtureServer.setSwitch(ASK_ROUTE, { status: 409, response: { code: 'attempt_in_progress' } });
  await app.pressButton('common.retry');
  await app.captureState('attempt-in-progress');

  fixtureServer.setSwitch(ASK_ROUTE, { status: 503, response: { code: 'model_unavailable' } });
  await app.pressButton('common.retry');
  await app.captureState('model-unavailable');
});

test('read aloud', async ({ app, speech, language }) => {
  await launchInConversation(app, CONVERSATIONS.grounded);
  await app.pressButton('speech.readAloud');
  await app.waitUntilRendered();
  await speech.finishUtterance();
  await app.captureState('read-aloud');

  await app.pressButton('speech.pause');
  await app.captureState('read-aloud-paused');

  await app.pressButton('speech.closePlayer');
  await speech.removeVoice(language);
  await app.pressButton('speech.readAloud');
  await app.captureState('read-aloud-voice-missing');
});

test('viewer', async ({ app, page }) => {
  await launchInConversation(app, CONVERSATIONS.grounded);
  await openSource(app, 2);
  await page.locator('[data-testid=pdf-page-12][data-rendered]').waitFor();
  await app.captureState('viewer');

  await page.getByTestId('pdf-view').evaluate((view) => (view.scrollTop = 0));
  await app.pressButton('tutor.viewer.zoomIn');
  await page.locator('[data-testid=pdf-page-1][data-rendered]').waitFor();
  await app.captureState('viewer-zoomed-on-other-page');
});

test('viewer failures', async ({ app, page, fixtureServer, network }) => {
  await launchInConversation(app, CONVERSATIONS.grounded);
  fixtureServer.setSwitch(MEDIA_ROUTE, { status: 404 });
  await openSource(app, 2);
  const missingMessage = page.getByText(app.getText('tutor.viewer.missingTitle')).last();
  await missingMessage.waitFor();
  await app.captureState('viewer-missing');

  await missingMessage.waitFor({ state: 'hidden' });
  fixtureServer.setSwitch(MEDIA_ROUTE, { status: 503 });
  await openSource(app, 2);
  await app.getByRole('button', 'common.retry').waitFor();
  await app.captureState('viewer-error');

  await network.goOffline();
  await app.captureState('viewer-offline');

  fixtureServer.setSwitch(MEDIA_ROUTE, { isPending: true });
  await network.goOnline();
  await app.captureState('viewer-loading', { isLoading: true });
});
