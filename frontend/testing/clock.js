import { act } from '@testing-library/react-native';

/** The fake time at the start of every test: Wednesday 13 January 2027, 09:41 local time. */
export const NOW = new Date(2027, 0, 13, 9, 41);

/** Returns the ISO timestamp of a local time in January 2027. */
export function getJanuaryTime(day, hour = 10, minute = 0) {
  return new Date(2027, 0, day, hour, minute).toISOString();
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets a response arrive and its screen render, and then the same for the next screen. */
export async function flushUpdates() {
  await advanceTime(1);
  await advanceTime(1);
}
