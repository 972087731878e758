import { PROGRESS_INTERVAL_MS } from './createNarrationTrack';

const TICK_SEC = PROGRESS_INTERVAL_MS / 1000;

/**
 * Times a slide that has no playable narration.
 *
 * @returns {import('./createNarrationTrack').Track}
 */
export function createTimerTrack({ durationSec, onProgress, onEnd }) {
  let positionSec = 0;
  let speed = 1;
  let timer;

  function pause() {
    clearInterval(timer);
  }

  function seekTo(newPositionSec) {
    positionSec = Math.min(newPositionSec, durationSec);
    onProgress({ positionSec, durationSec });
  }

  function handleTick() {
    seekTo(positionSec + TICK_SEC * speed);
    if (positionSec === durationSec) {
      pause();
      onEnd();
    }
  }

  return {
    play() {
      pause();
      timer = setInterval(handleTick, PROGRESS_INTERVAL_MS);
    },
    pause,
    seekTo,
    setSpeed(newSpeed) {
      speed = newSpeed;
    },
    release: pause,
  };
}
