import { screen } from '@testing-library/react-native';

import { advanceTime, isScreenKeptAwake, pressButton, server, setOnline } from '../../../testing';
import { stubAttemptRoutes } from '../../../testing/assessments';
import { openScreen, restartAtScreen } from '../../../testing/attemptDriver';
import { buildCourse } from '../../../testing/progress';

const CARD_NAME = /Vital signs check/;
const TIME_LIMIT_MS = 120_000;

async function restartDuringAttempt(attemptOverrides) {
  server.stub('GET /courses', [buildCourse()]);
  stubAttemptRoutes(attemptOverrides);
  await restartAtScreen(await openScreen('Attempt'), 'Home');
}

describe('an attempt in progress on Home', () => {
  it('resumes on a press', async () => {
    await restartDuringAttempt();

    await pressButton(CARD_NAME);

    expect(screen.getByRole('heading', { name: 'Question 1 of 3' })).toBeOnTheScreen();
  });

  it('counts down', async () => {
    await restartDuringAttempt();

    await advanceTime(30_000);

    expect(screen.getByRole('timer')).toHaveTextContent(/1:30/);
  });

  it('has no timer when it is untimed', async () => {
    await restartDuringAttempt({ isTimed: false });

    expect(screen.getByRole('button', { name: CARD_NAME })).not.toHaveTextContent(/\d:\d\d/);
  });

  it('lets the screen sleep', async () => {
    await restartDuringAttempt();

    expect(isScreenKeptAwake()).toBe(false);
  });

  it('waits to be submitted when the time runs out offline', async () => {
    await restartDuringAttempt();
    await setOnline(false);

    await advanceTime(TIME_LIMIT_MS);

    expect(screen.getByText('Waiting to submit')).toBeOnTheScreen();
  });

  it('disappears once it is submitted', async () => {
    await restartDuringAttempt();

    await advanceTime(TIME_LIMIT_MS);

    expect(screen.queryByRole('button', { name: CARD_NAME })).not.toBeOnTheScreen();
  });
});
