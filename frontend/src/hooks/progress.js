import { courseKeys } from './courses';

export const progressKeys = {
  all: ['progress'],
};

/** Prefixes of every query that activity or a completed item makes stale. */
export const PROGRESS_QUERY_KEYS = [courseKeys.list, progressKeys.all];

export function invalidateProgress(queryClient) {
  return Promise.all(
    PROGRESS_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}
