export const PROGRESS_INTERVAL_MS = 250;
// iOS can report the stop at the end of a file before it reports `didJustFinish`.
const END_TOLERANCE_SEC = 0.5;

/**
 * @typedef {object} Track The timeline of one slide. No method may be called after `release`.
 * @property {() => void} play
 * @property {() => void} pause
 * @property {(positionSec: number) => void} seekTo
 * @property {(speed: number) => void} setSpeed
 * @property {() => void} release
 */

/**
 * Plays the local file at `uri` with expo-audio. `onInterrupt` reports a pause by the system, such
 * as a phone call. `onEnd` is called at most once.
 *
 * @returns {Track}
 */
export function createNarrationTrack({ audio, uri, onProgress, onEnd, onInterrupt, onError }) {
  const player = audio.createAudioPlayer(
    { uri },
    { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  /** @type {'paused' | 'starting' | 'playing' | 'ended'} */
  let state = 'paused';

  function handleStatus({ error, didJustFinish, playing, isBuffering, currentTime, duration }) {
    if (state === 'ended') return;
    if (duration > 0) onProgress({ positionSec: currentTime, durationSec: duration });

    if (error) {
      onError();
    } else if (didJustFinish) {
      state = 'ended';
      onEnd();
    } else if (playing && state === 'paused') {
      // expo-audio resumes a player that it paused itself, after a call or in the foreground.
      player.pause();
    } else if (playing) {
      state = 'playing';
    } else if (state === 'playing' && !isBuffering && player.paused) {
      if (currentTime < duration - END_TOLERANCE_SEC) onInterrupt();
    }
  }

  const subscription = player.addListener('playbackStatusUpdate', handleStatus);

  return {
    play() {
      state = 'starting';
      try {
        player.play();
      } catch {
        // iOS throws when it cannot activate the audio session, as during a phone call.
        onError();
      }
    },
    pause() {
      state = 'paused';
      player.pause();
    },
    seekTo(positionSec) {
      // The duration is 0 until the file is loaded. iOS seeks exactly only with zero tolerances.
      if (player.duration > 0) player.seekTo(positionSec, 0, 0).catch(onError);
    },
    setSpeed: (speed) => player.setPlaybackRate(speed, 'high'),
    release() {
      subscription.remove();
      // On Android, pause() gives up the audio focus, remove() only unregisters the player, and
      // release() frees its decoder.
      player.pause();
      player.remove();
      player.release();
    },
  };
}
