import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressControl,
  server,
  setOnline,
} from '../../../testing';
import {
  ATTEMPT_ROUTE,
  buildAnswer,
  buildAttempt,
  buildResult,
  getLastBody,
  SAVE_ROUTE,
  stubAttemptRoutes,
  SUBMIT_ROUTE,
} from '../../../testing/assessments';
import { openScreen, restartAtScreen, submitFromReview } from '../../../testing/attemptDriver';

async function answerOffline() {
  const view = await openScreen('Attempt');
  await setOnline(false);
  await pressControl('radio', 'B. Brachial');
  await pressControl('radio', 'C. Carotid');
  return view;
}

async function restartOnline(view, route) {
  view.unmount();
  await setOnline(true);
  await openScreen(route, { services: view.services });
}

beforeEach(() => {
  stubAttemptRoutes();
});

describe('saving', () => {
  it('sends the whole set with an increasing revision', async () => {
    await openScreen('Attempt');

    await pressControl('radio', 'B. Brachial');
    await pressButton('Next');
    await pressControl('checkbox', 'Flag for review');

    expect(server.getRequests(SAVE_ROUTE).map(({ body }) => body)).toEqual([
      { revision: 1, answers: [buildAnswer(1, 1)] },
      { revision: 2, answers: [buildAnswer(1, 1), buildAnswer(2, null, true)] },
    ]);
  });

  it('keeps a choice made while an earlier save is in flight', async () => {
    await openScreen('Attempt');
    const respond = server.stubPending(SAVE_ROUTE);
    await pressControl('radio', 'B. Brachial');
    await pressControl('radio', 'C. Carotid');
    stubAttemptRoutes();

    await respond(buildAttempt({ revision: 1, answers: [buildAnswer(1, 1)] }));
    await flushUpdates();

    expect(getLastBody(SAVE_ROUTE)).toEqual({ revision: 2, answers: [buildAnswer(1, 2)] });
  });

  it('says that an answer is only on the phone while offline', async () => {
    await answerOffline();

    expect(screen.getByText('Saved on this phone only')).toBeOnTheScreen();
  });

  it('says that an offline answer is saved after reconnection', async () => {
    await answerOffline();

    await setOnline(true);

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  it.each([
    [503, { code: 'service_unavailable' }],
    [404, "A reverse proxy's error page"],
  ])('retries a save that failed with %i', async (status, body) => {
    await openScreen('Attempt');
    server.stubError(SAVE_ROUTE, status, body);
    await pressControl('radio', 'B. Brachial');
    await advanceTime(60_000);
    stubAttemptRoutes();

    await advanceTime(4000);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('shows the last choice after a restart offline', async () => {
    await restartAtScreen(await answerOffline(), 'Attempt');

    await pressButton('Previous');

    expect(screen.getByRole('radio', { name: 'C. Carotid' })).toBeChecked();
  });

  it('resends after a restart without the attempt being reopened', async () => {
    await restartOnline(await answerOffline(), 'Profile');

    expect(getLastBody(SAVE_ROUTE)).toEqual({ revision: 2, answers: [buildAnswer(1, 2)] });
  });

  it('warns before a sign-out that would discard an answer', async () => {
    await restartAtScreen(await answerOffline(), 'Profile');

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  });

  it("continues from the server's answers and revision on another device", async () => {
    stubAttemptRoutes({ revision: 7, answers: [buildAnswer(1, 0)] });
    await openScreen('Attempt');

    await pressControl('radio', 'C. Carotid');

    expect(getLastBody(SAVE_ROUTE)).toEqual({
      revision: 8,
      answers: [buildAnswer(1, 0), buildAnswer(2, 2)],
    });
  });

  it('shows the result and the count of late answers after a refusal', async () => {
    await answerOffline();
    await advanceTime(151_000);
    server.stubError(SUBMIT_ROUTE, 409, { code: 'attempt_closed', lateAnswerCount: 1 });
    server.stub(ATTEMPT_ROUTE, buildResult({ state: 'auto_submitted' }));

    await setOnline(true);

    expect(
      await screen.findByText('1 answer arrived too late and was not counted.'),
    ).toBeOnTheScreen();
  });
});

describe('review', () => {
  beforeEach(async () => {
    stubAttemptRoutes({ revision: 2, answers: [buildAnswer(1, 0), buildAnswer(3, null, true)] });
    await openScreen('Attempt');
    await pressButton('All questions');
  });

  it('names the unanswered questions', () => {
    expect(screen.getByText('Questions 2 and 3 have no answer yet.')).toBeOnTheScreen();
  });

  it('opens a question from the grid', async () => {
    await pressButton('Question 3, unanswered, flagged');

    expect(screen.getByText('Stem 3')).toBeOnTheScreen();
  });

  it('goes back to the question', async () => {
    await pressButton('Back');

    expect(screen.getByText('Stem 2')).toBeOnTheScreen();
  });

  it('asks for confirmation before submitting', async () => {
    await pressButton('Submit');

    expect(screen.getByText('Submit your answers?')).toBeOnTheScreen();
    expect(server.getRequests(SUBMIT_ROUTE)).toEqual([]);
  });
});

describe('submitting', () => {
  it('carries the last offline choice after a restart', async () => {
    await restartOnline(await answerOffline(), 'Attempt');

    await submitFromReview();

    expect(getLastBody(SUBMIT_ROUTE)).toEqual({
      revision: 2,
      answers: [buildAnswer(1, 2)],
      isAutomatic: false,
    });
  });

  it('waits visibly offline', async () => {
    await answerOffline();

    await submitFromReview();

    expect(screen.getByText('Waiting to submit')).toBeOnTheScreen();
  });

  it('completes a waiting submission on reconnection', async () => {
    await answerOffline();
    await submitFromReview();

    await setOnline(true);

    expect(await screen.findByRole('heading', { name: 'Result' })).toBeOnTheScreen();
  });

  it('completes a waiting submission after a restart', async () => {
    const view = await answerOffline();
    await submitFromReview();

    await restartOnline(view, 'Profile');

    expect(server.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
  });

  it('sends nothing more once the server has confirmed', async () => {
    const view = await openScreen('Attempt');
    await submitFromReview();

    await restartOnline(view, 'Profile');

    expect(server.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
  });
});

describe('leaving', () => {
  it.each([
    ['Stay', 1],
    ['Leave', 0],
  ])('asks first, and obeys %s', async (buttonName, expectedCount) => {
    await openScreen('Attempt');
    await pressButton('Close');

    await pressButton(buttonName);
    await advanceTime(1000);

    expect(screen.queryAllByText('Stem 1').length).toBe(expectedCount);
  });
});
