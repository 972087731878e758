const INITIAL_DELAY_MS = 1000;
export const MAX_BACKOFF_DELAY_MS = 30_000;

/** Exponential backoff. The jitter keeps phones from all returning at once after an outage. */
export function getBackoffDelay(retryCount, maxDelayMs = MAX_BACKOFF_DELAY_MS) {
  const delay = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, maxDelayMs);
  return delay * (0.5 + Math.random() / 2);
}
