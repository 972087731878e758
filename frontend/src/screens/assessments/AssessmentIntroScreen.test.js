import { screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates, pressButton, server, setOnline } from '../../../testing';
import {
  ASSESSMENT_ROUTE,
  buildAssessment,
  buildAttempt,
  buildResult,
  START_ROUTE,
  stubAttemptRoutes,
} from '../../../testing/assessments';
import { openScreen, restartAtScreen } from '../../../testing/attemptDriver';

const EARLIER_RESULT = buildResult({ id: 'attempt-0' });

function openIntro(overrides) {
  server.stub(ASSESSMENT_ROUTE, buildAssessment(overrides));
  return openScreen('AssessmentIntro');
}

beforeEach(() => {
  stubAttemptRoutes();
  server.stub('GET /attempts/attempt-0', EARLIER_RESULT);
});

describe('AssessmentIntroScreen', () => {
  it.each([
    [{ timeLimitMin: 15 }, '15 minutes'],
    [{ timeLimitMin: null }, 'Untimed'],
    [{ attempts: [EARLIER_RESULT] }, '1 of 2'],
  ])('shows the limits (case %#)', async (overrides, expectedText) => {
    await openIntro(overrides);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the first question on Start', async () => {
    await openIntro();

    await pressButton('Start');

    expect(screen.getByRole('heading', { name: 'Question 1 of 3' })).toBeOnTheScreen();
  });

  it.each([
    [/not open yet/, { availability: 'not_open', opensAt: '2027-03-01T09:00:00Z' }],
    [/has closed/, { availability: 'closed', closesAt: '2027-01-01T09:00:00Z' }],
    [/used all your attempts/, { maxAttempts: 1, attempts: [EARLIER_RESULT] }],
  ])('does not start, and gives the reason %s', async (reason, overrides) => {
    await openIntro(overrides);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Start/, disabled: false })).not.toBeOnTheScreen();
  });

  it('shows the time left in an attempt that the student has left', async () => {
    const view = await openScreen('Attempt');
    server.stub(ASSESSMENT_ROUTE, buildAssessment({ attempts: [buildAttempt()] }));

    await restartAtScreen(view, 'AssessmentIntro');

    expect(screen.getByRole('timer')).toHaveTextContent(/2:00/);
  });

  it('does not start offline', async () => {
    await openIntro();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  it('enables Start when the opening time comes', async () => {
    await openIntro({ availability: 'not_open', opensAt: '2027-01-13T09:00:20Z' });
    server.stub(ASSESSMENT_ROUTE, buildAssessment());

    await advanceTime(20_000);
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('says why the server refused to start', async () => {
    server.stubError(START_ROUTE, 409, { code: 'assessment_closed' });
    await openIntro();

    await pressButton('Start');

    expect(screen.getByText('This assessment has closed.')).toBeOnTheScreen();
  });

  it('resumes offline when the connection dropped right after the start', async () => {
    const view = await openIntro();
    server.stubNetworkError(ASSESSMENT_ROUTE);
    await pressButton('Start');
    await setOnline(false);
    await restartAtScreen(view, 'AssessmentIntro');

    await pressButton('Resume');

    expect(screen.getByText('Stem 1')).toBeOnTheScreen();
  });

  it('opens an earlier result', async () => {
    await openIntro({ attempts: [EARLIER_RESULT] });

    await pressButton(/Attempt 1/);

    expect(screen.getByText('Explanation 1')).toBeOnTheScreen();
  });

  it("removes an earlier result's answer keys from the phone when a retake starts", async () => {
    const view = await openIntro({ attempts: [EARLIER_RESULT] });
    await pressButton(/Attempt 1/);
    await pressButton('Close');
    await pressButton('Start a new attempt');
    await setOnline(false);
    await restartAtScreen(view, 'AssessmentIntro');

    await pressButton(/Attempt 1/);

    expect(screen.getByText('Not saved on this phone yet')).toBeOnTheScreen();
  });
});
