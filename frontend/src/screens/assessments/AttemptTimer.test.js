import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  advanceTime,
  flushUpdates,
  isScreenKeptAwake,
  pressControl,
  server,
  setAppState,
  setOnline,
} from '../../../testing';
import {
  buildAnswer,
  buildAttempt,
  getLastBody,
  STARTED_AT,
  stubAttemptRoutes,
  SUBMIT_ROUTE,
} from '../../../testing/assessments';
import { openScreen, restartAtScreen } from '../../../testing/attemptDriver';
import AppText from '../../components/ui/AppText';
import { lightColors } from '../../styles/colors';

jest.mock('../../components/ui/AppText', () =>
  jest.fn(jest.requireActual('../../components/ui/AppText').default),
);

const MINUTE_MS = 60_000;
let serverClock;

function moveDeviceClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** While a phone sleeps, its timers and its monotonic clock stop. */
async function suspendDevice({ serverDurationMs, deviceDurationMs }) {
  await setAppState('background');
  serverClock.offsetMs += serverDurationMs;
  moveDeviceClock(deviceDurationMs);
  await setAppState('active');
  await flushUpdates();
}

beforeEach(() => {
  // The phone's clock is 5 minutes fast in every test.
  jest.setSystemTime(STARTED_AT + 5 * MINUTE_MS);
  serverClock = stubAttemptRoutes();
});

describe('the countdown', () => {
  it("ignores a change of the phone's clock", async () => {
    await openScreen('Attempt');
    await advanceTime(29_000);

    moveDeviceClock(-60 * MINUTE_MS);
    await advanceTime(1000);

    expect(screen.getByText('1:30')).toBeOnTheScreen();
  });

  it.each([true, false])('counts time in the background (online: %s)', async (isOnline) => {
    await openScreen('Attempt');
    await setOnline(isOnline);
    await advanceTime(30_000);
    moveDeviceClock(-60 * MINUTE_MS);

    await suspendDevice({ serverDurationMs: MINUTE_MS, deviceDurationMs: MINUTE_MS });

    expect(screen.getByText('0:30')).toBeOnTheScreen();
  });

  it("takes the server's time on return to the foreground", async () => {
    await openScreen('Attempt');

    await suspendDevice({ serverDurationMs: 45_000, deviceDurationMs: -60 * MINUTE_MS });

    expect(screen.getByText('1:15')).toBeOnTheScreen();
  });

  it("takes the server's time on each save", async () => {
    await openScreen('Attempt');
    serverClock.offsetMs += 20_000;

    await pressControl('radio', 'A. Radial');

    expect(screen.getByText('1:40')).toBeOnTheScreen();
  });

  it('continues after a restart offline', async () => {
    const view = await openScreen('Attempt');
    await setOnline(false);
    moveDeviceClock(40_000);

    await restartAtScreen(view, 'Attempt');

    expect(screen.getByText('1:20')).toBeOnTheScreen();
  });

  it('re-renders only the timer on a tick', async () => {
    await openScreen('Attempt');
    await advanceTime(5000);
    AppText.mockClear();

    await advanceTime(1000);

    expect(AppText.mock.calls.map(([props]) => props.children)).toEqual(['1:54']);
  });

  it.each([
    [59_000, '1:01', lightColors.primary],
    [60_000, '1:00', lightColors.error],
  ])('after %i ms shows %s in %s', async (elapsedMs, text, color) => {
    await openScreen('Attempt');

    await advanceTime(elapsedMs);

    expect(screen.getByText(text)).toHaveStyle({ color });
  });

  it('announces the last minute to screen readers', async () => {
    await openScreen('Attempt');
    AccessibilityInfo.announceForAccessibility.mockClear();

    await advanceTime(MINUTE_MS);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Time left: 1\u00a0minute'],
    ]);
  });

  it('submits the answers at zero', async () => {
    await openScreen('Attempt');
    await pressControl('radio', 'C. Carotid');

    await advanceTime(2 * MINUTE_MS);

    expect(getLastBody(SUBMIT_ROUTE)).toEqual({
      revision: 1,
      answers: [buildAnswer(1, 2)],
      isAutomatic: true,
    });
  });

  it('leads to a result that says it was submitted automatically', async () => {
    await openScreen('Attempt');

    await advanceTime(2 * MINUTE_MS);

    expect(await screen.findByText(/submitted automatically/)).toBeOnTheScreen();
  });

  it('continues past zero when the server has extended the deadline', async () => {
    server.stub(
      SUBMIT_ROUTE,
      buildAttempt({ serverTime: '2027-01-13T09:02:00Z', deadlineAt: '2027-01-13T09:10:00Z' }),
    );
    await openScreen('Attempt');

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('8:00')).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    await openScreen('Attempt');

    expect(isScreenKeptAwake()).toBe(true);
  });
});

describe('an untimed attempt', () => {
  beforeEach(() => {
    stubAttemptRoutes({ isTimed: false, deadlineAt: '2027-06-01T00:00:00Z' });
  });

  it('has no countdown', async () => {
    await openScreen('Attempt');

    expect(screen.getByText('Stem 1')).toBeOnTheScreen();
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
  });

  it('lets the screen sleep', async () => {
    await openScreen('Attempt');

    expect(isScreenKeptAwake()).toBe(false);
  });
});
