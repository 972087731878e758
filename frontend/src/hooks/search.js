import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { fetchSearchResults } from '../api/search';

const RESULT_CACHE_TIME_MS = 60_000;

export const searchKeys = {
  all: ['search'],
  results: (searchText) => ['search', searchText],
};

/** Each `searchText` has its own cache entry, so a slow response cannot replace a later one. */
export function useSearchResults(searchText) {
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: searchKeys.results(searchText),
    queryFn: ({ signal }) => fetchSearchResults(searchText, { signal }),
    placeholderData: keepPreviousData,
    // Refetches on the return from a result, which the student may have changed or deleted.
    enabled: isFocused,
    staleTime: 0,
    gcTime: RESULT_CACHE_TIME_MS,
    meta: { persist: false },
  });
}
