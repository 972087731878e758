import { onlineManager } from '@tanstack/react-query';

import { getBackoffDelay } from './backoff';

/**
 * Returns a function that calls `sendNext`, one call at a time, while `hasWork()` is true and the
 * phone is online. After a rejection it runs again with a backoff, until `signal` aborts.
 */
export function createSendLoop({ hasWork, sendNext, maxRetryDelayMs, signal }) {
  let isRunning = false;
  let retryCount = 0;
  let retryTimer;

  async function runLoop() {
    if (isRunning) return;
    isRunning = true;
    clearTimeout(retryTimer);
    try {
      while (!signal.aborted && onlineManager.isOnline() && hasWork()) {
        await sendNext();
        retryCount = 0;
      }
    } catch {
      retryTimer = setTimeout(runLoop, getBackoffDelay(retryCount, maxRetryDelayMs));
      retryCount += 1;
    } finally {
      isRunning = false;
    }
  }

  return runLoop;
}
