import { QueryClient } from '@tanstack/react-query';

import { isPermanentError } from '../api/errors';

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 500;
export const RECOVERY_INTERVAL_MS = 10_000;

// A timeout is not retried at once: the student has already waited 15 s for it.
function shouldRetry(retryCount, error) {
  return retryCount === 0 && error.code !== 'timeout' && !isPermanentError(error);
}

// The end of a server outage raises no event, so a failed query polls while it is on screen.
function getRecoveryInterval({ state }) {
  return state.status === 'error' && !isPermanentError(state.error) ? RECOVERY_INTERVAL_MS : false;
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A finite value over 24.8 days overflows setTimeout and collects the query at once.
        // `persistQueries` limits age and size instead.
        gcTime: Infinity,
        retry: shouldRetry,
        retryDelay: RETRY_DELAY_MS,
        refetchInterval: getRecoveryInterval,
      },
      // Offline, a mutation fails instead of pausing. Writes that must wait use the write queue.
      mutations: { networkMode: 'always' },
    },
  });
}
