import { createEmitter } from '../emitter';

const OFFSET_KEY = 'serverClockOffset';

/**
 * The server's time in milliseconds, advanced by a monotonic clock that the student cannot set.
 * That clock stops while the phone sleeps and restarts with the app, so those gaps are measured
 * with the phone's own clock until the next response.
 */
export function createServerClock(storage) {
  const changes = createEmitter();
  const estimateFromDeviceClock = () => Date.now() + (storage.getItem(OFFSET_KEY) ?? 0);
  let monotonicOffset = estimateFromDeviceClock() - performance.now();

  function getTime() {
    return performance.now() + monotonicOffset;
  }

  function setTime(serverTime) {
    monotonicOffset = serverTime - performance.now();
    storage.setItem(OFFSET_KEY, serverTime - Date.now());
    changes.emit();
  }

  function handleFocusChange(isFocused) {
    // Leaving the foreground stores a fresh offset, in case the phone's clock has been changed.
    setTime(isFocused ? Math.max(getTime(), estimateFromDeviceClock()) : getTime());
  }

  return { getTime, setTime, handleFocusChange, subscribe: changes.subscribe };
}
