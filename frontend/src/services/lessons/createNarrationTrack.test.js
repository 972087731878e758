import { createFakeAudio } from '../../../testing/fakeAudio';
import { createNarrationTrack } from './createNarrationTrack';

const STOPPED = { playing: false, paused: true };

function createTrack() {
  const audio = createFakeAudio();
  const listeners = {
    onProgress: jest.fn(),
    onEnd: jest.fn(),
    onInterrupt: jest.fn(),
    onError: jest.fn(),
  };
  const track = createNarrationTrack({ audio, uri: 'file:///narration.m4a', ...listeners });
  return { track, player: audio.players[0], ...listeners };
}

function startTrack() {
  const context = createTrack();
  context.track.play();
  context.player.emitStatus({ currentTime: 5, duration: 40 });
  return context;
}

it('reports the end once', () => {
  const { player, onEnd } = startTrack();

  player.emitStatus({ didJustFinish: true });
  player.emitStatus({ didJustFinish: true });

  expect(onEnd).toHaveBeenCalledTimes(1);
});

it.each([
  ['buffering', { isBuffering: true }],
  ['the stop at the end of the file', { currentTime: 39.9 }],
])('does not report %s as an interruption', (description, status) => {
  const { player, onInterrupt } = startTrack();

  player.emitStatus({ ...STOPPED, ...status });

  expect(onInterrupt).not.toHaveBeenCalled();
});

it('does not report the late status of its own pause as an interruption', () => {
  const { track, player, onInterrupt } = startTrack();
  track.pause();
  track.play();

  player.emitStatus(STOPPED);

  expect(onInterrupt).not.toHaveBeenCalled();
});

it('stays paused when the native module resumes the player', () => {
  const { track, player } = startTrack();
  track.pause();

  player.emitStatus({ playing: true, paused: false });

  expect(player.playing).toBe(false);
});

it('reports an audio session that cannot be activated', () => {
  const { track, player, onError } = createTrack();
  player.play = () => {
    throw new Error('Session activation failed');
  };

  track.play();

  expect(onError).toHaveBeenCalledTimes(1);
});

it('does not seek before the file is loaded', () => {
  const { track, player } = createTrack();

  track.seekTo(5);

  expect(player.currentTime).toBe(0);
});

it('ignores a status that arrives after release', () => {
  const { track, player, onEnd } = startTrack();
  track.release();

  player.emitStatus({ didJustFinish: true });

  expect(onEnd).not.toHaveBeenCalled();
});
