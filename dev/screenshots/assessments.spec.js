import { QUESTIONS } from '../mocks/fixtures/assessmentQuestions.js';
import { ASSESSMENTS, ATTEMPT, buildAnswers, RESULT } from '../mocks/fixtures/assessments.js';
import { COURSES, getTimestamp } from '../mocks/fixtureServer/values.js';
import { captureScreenStates, test } from './support/test.js';

const ATTEMPT_ROUTE = 'GET /attempts/{id}';
const START_ROUTE = 'POST /assessments/{id}/attempts';
const SUBMIT_ROUTE = 'POST /attempts/{id}/submit';

async function openAssessment(app, assessment) {
  await app.openTab('courses');
  await app.pressButton(COURSES.nursing.title);
  await app.getByRole('radio', 'courses.tabs.assessments.label').click();
  await app.pressButton(assessment.title);
}

async function resumeAttempt(app) {
  await openAssessment(app, ASSESSMENTS.inProgress);
  await app.pressButton('assessments.intro.resume');
}

async function openResult(app) {
  await openAssessment(app, ASSESSMENTS.noAttemptsLeft);
  await app.pressButton('assessments.intro.viewResult');
}

async function returnFromIntroToHome(app) {
  await app.pressButton('common.back');
  await app.pressButton('common.back');
  await app.openTab('home');
}

function confirmSubmission(app) {
  return app
    .getByRole('dialog', 'assessments.review.confirmTitle')
    .getByRole('button')
    .last()
    .click();
}

captureScreenStates('intro', {
  routes: ['GET /assessments/{id}'],
  open: (app) => openAssessment(app, ASSESSMENTS.timed),
  omittedStates: ['empty'],
});

captureScreenStates('question', {
  routes: [ATTEMPT_ROUTE],
  open: resumeAttempt,
  omittedStates: ['content', 'empty', 'offline'],
});

captureScreenStates('result', {
  routes: [ATTEMPT_ROUTE],
  open: openResult,
  omittedStates: ['empty'],
});

test('intro variants', async ({ app, fixtureServer }) => {
  fixtureServer.setSwitch(ATTEMPT_ROUTE, { response: { ...RESULT, questions: ATTEMPT.questions } });
  await app.launch();
  await openAssessment(app, ASSESSMENTS.untimed);
  await app.captureState('intro-untimed');
  for (const [state, assessment] of [
    ['intro-not-open', ASSESSMENTS.notOpen],
    ['intro-closed', ASSESSMENTS.closed],
    ['intro-no-attempts-left', ASSESSMENTS.noAttemptsLeft],
    ['intro-resume', ASSESSMENTS.inProgress],
  ]) {
    await app.pressButton('common.back');
    await app.pressButton(assessment.title);
    await app.captureState(state);
  }
  await app.pressButton('assessments.intro.attemptNumber', { number: 1 });
  await app.captureState('result-during-retake');
});

test('answering', async ({ app, fixtureServer, network }) => {
  await app.launch();
  await openAssessment(app, ASSESSMENTS.timed);
  await app.pressButton('assessments.intro.start');
  await app.pressButton('assessments.question.next');
  await app.getByRole('radio', QUESTIONS[1].options[1]).click();
  await app.getByRole('checkbox', 'assessments.question.flagLabel').click();
  await app.captureState('question-content');
  await app.pressButton('common.close');
  await app.captureState('question-leave');
  await app.pressButton('assessments.leave.cancel');
  await network.goOffline();
  await app.pressButton('assessments.question.next');
  await app.getByRole('radio', QUESTIONS[2].options[1]).click();
  await app.captureState('question-offline');
  await app.pressButton('assessments.question.openReview');
  await app.captureState('review-offline');
  await app.pressButton('assessments.review.submit');
  await confirmSubmission(app);
  await app.captureState('submission-waiting');

  fixtureServer.setSwitch(SUBMIT_ROUTE, {
    status: 409,
    response: { code: 'attempt_closed', lateAnswerCount: 1 },
  });
  fixtureServer.setSwitch(ATTEMPT_ROUTE, {
    response: { ...RESULT, id: ATTEMPT.id, state: 'auto_submitted' },
  });
  await network.goOnline();
  await app.getByRole('heading', 'assessments.result.title').waitFor();
  await app.captureState('result-late');
});

test('submitting', async ({ app, fixtureServer }) => {
  fixtureServer.setSwitch(ATTEMPT_ROUTE, {
    response: { ...ATTEMPT, deadlineAt: getTimestamp(0, '09:41:50') },
  });
  await app.launch();
  await resumeAttempt(app);
  await app.pressButton('assessments.question.openReview');
  await app.captureState('review');
  await app.pressButton('assessments.review.submit');
  await app.captureState('review-confirm');
  await confirmSubmission(app);
  await app.getByRole('radio', 'assessments.result.filters.incorrect', { total: 2 }).click();
  await app.captureState('result-incorrect');
});

test('time up', async ({ app, fixtureServer }) => {
  fixtureServer.setSwitch(ATTEMPT_ROUTE, {
    response: { ...ATTEMPT, deadlineAt: ATTEMPT.serverTime },
  });
  fixtureServer.setSwitch(SUBMIT_ROUTE, { isPending: true });
  await app.launch();
  await resumeAttempt(app);
  await app.captureState('submission-time-up');
  await app.pressButton('common.close');
  await app.captureState('intro-submission-pending');
  await returnFromIntroToHome(app);
  await app.captureState('home-submission-pending');
});

test('leaving', async ({ app, fixtureServer }) => {
  const { title } = ASSESSMENTS.inProgress;
  fixtureServer.setSwitch(ATTEMPT_ROUTE, { response: { ...ATTEMPT, title } });
  await app.launch();
  await resumeAttempt(app);
  await app.waitUntilRendered();
  await app.pressButton('common.close');
  await app.pressButton('assessments.leave.confirm');
  await app.captureState('intro-timer');
  await returnFromIntroToHome(app);
  await app.captureState('home-in-progress');
});

test('full marks', async ({ app, fixtureServer }) => {
  const answers = buildAnswers(QUESTIONS.map(({ answerKey }) => answerKey.correctIndex));
  fixtureServer.setSwitch(START_ROUTE, {
    response: { ...ATTEMPT, answers, isTimed: false, deadlineAt: null },
  });
  fixtureServer.setSwitch(SUBMIT_ROUTE, {
    response: { ...RESULT, answers, score: RESULT.maxScore },
  });
  await app.launch();
  await openAssessment(app, ASSESSMENTS.untimed);
  await app.pressButton('assessments.intro.start');
  await app.captureState('question-untimed');
  await app.pressButton('assessments.question.openReview');
  await app.captureState('review-complete');
  await app.pressButton('assessments.review.submit');
  await confirmSubmission(app);
  await app.getByRole('radio', 'assessments.result.filters.incorrect', { total: 0 }).click();
  await app.captureState('result-empty');
});
