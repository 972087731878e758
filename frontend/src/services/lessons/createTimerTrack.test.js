import { createTimerTrack } from './createTimerTrack';

function startTrack() {
  const listeners = { onProgress: jest.fn(), onEnd: jest.fn() };
  const track = createTimerTrack({ durationSec: 10, ...listeners });
  track.play();
  return { track, ...listeners };
}

it('ends once', () => {
  const { onEnd } = startTrack();

  jest.advanceTimersByTime(60_000);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

it.each([
  ['pause', [], 2],
  ['setSpeed', [2], 6],
  ['seekTo', [7], 9],
])('applies %s(%j) to the position', (methodName, args, expectedPositionSec) => {
  const { track, onProgress } = startTrack();
  jest.advanceTimersByTime(2000);

  track[methodName](...args);
  jest.advanceTimersByTime(2000);

  expect(onProgress.mock.lastCall[0].positionSec).toBe(expectedPositionSec);
});
