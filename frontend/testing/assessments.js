import { server } from './fakeServer';

export const ASSESSMENT_ROUTE = 'GET /assessments/assessment-1';
export const START_ROUTE = 'POST /assessments/assessment-1/attempts';
export const ATTEMPT_ROUTE = 'GET /attempts/attempt-1';
export const SAVE_ROUTE = 'PUT /attempts/attempt-1/answers';
export const SUBMIT_ROUTE = 'POST /attempts/attempt-1/submit';
export const STARTED_AT = Date.parse('2027-01-13T09:00:00Z');

const OPTIONS = ['Radial', 'Brachial', 'Carotid'];

export function buildAssessment(overrides) {
  return {
    id: 'assessment-1',
    courseId: 'course-1',
    courseTitle: 'Fundamentals of Nursing',
    title: 'Vital signs check',
    questionCount: 3,
    timeLimitMin: 2,
    maxAttempts: 2,
    opensAt: null,
    closesAt: null,
    availability: 'open',
    attempts: [],
    serverTime: new Date(STARTED_AT).toISOString(),
    ...overrides,
  };
}

export function buildAnswer(questionNumber, chosenIndex, flagged = false) {
  return { questionId: `question-${questionNumber}`, chosenIndex, flagged };
}

/** A 2-minute attempt of three questions, at the moment of its start. */
export function buildAttempt(overrides) {
  return {
    id: 'attempt-1',
    assessmentId: 'assessment-1',
    courseId: 'course-1',
    title: 'Vital signs check',
    state: 'in_progress',
    isTimed: true,
    serverTime: new Date(STARTED_AT).toISOString(),
    deadlineAt: '2027-01-13T09:02:00Z',
    submittedAt: null,
    score: null,
    maxScore: 3,
    revision: 0,
    answers: [],
    questions: [1, 2, 3].map((number) => ({
      id: `question-${number}`,
      stem: `Stem ${number}`,
      options: OPTIONS,
      points: 1,
      answerKey: null,
    })),
    ...overrides,
  };
}

/** Question 1 is correct, question 2 is incorrect and flagged, and question 3 is unanswered. */
export function buildResult(overrides) {
  return buildAttempt({
    state: 'submitted',
    submittedAt: '2027-01-13T09:01:00Z',
    score: 1,
    answers: [buildAnswer(1, 2), buildAnswer(2, 0, true)],
    questions: buildAttempt().questions.map((question, index) => ({
      ...question,
      answerKey: { correctIndex: 2, explanation: `Explanation ${index + 1}` },
    })),
    ...overrides,
  });
}

/**
 * Stubs every route of one attempt. Returns the server's `clock`, which follows the fake timers and
 * ignores `jest.setSystemTime`; add to its `offsetMs` to move it alone.
 */
export function stubAttemptRoutes(overrides) {
  const clock = { offsetMs: STARTED_AT - performance.now() };
  const attempt = buildAttempt(overrides);
  const buildResponse = ({ body }) =>
    Object.assign(attempt, body, { serverTime: new Date(performance.now() + clock.offsetMs) });

  server.stub(ASSESSMENT_ROUTE, buildAssessment());
  [START_ROUTE, ATTEMPT_ROUTE, SAVE_ROUTE].forEach((route) => server.stub(route, buildResponse));
  server.stub(SUBMIT_ROUTE, ({ body }) =>
    buildResult({ state: body.isAutomatic ? 'auto_submitted' : 'submitted' }),
  );
  return clock;
}

export function getLastBody(route) {
  return server.getRequests(route).at(-1)?.body;
}
