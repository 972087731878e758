import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useStudentSession } from '../context/SessionProvider';

const URI_GC_TIME_MS = 5 * 60_000;

function useDownloadProgress(key) {
  const { mediaCache } = useStudentSession();
  const [lastEvent, setLastEvent] = useState(null);
  useEffect(
    () =>
      mediaCache.subscribeToProgress((event) => {
        if (event.key === key) {
          setLastEvent(event);
        }
      }),
    [mediaCache, key],
  );
  return lastEvent && lastEvent.key === key ? lastEvent.progress : 0;
}

/**
 * The local copy of a media file, downloaded if necessary. `uri` is null until it is ready, and
 * `progress` runs from 0 to 1. A missing file has `error.code` 'not_found'; other failures are
 * retried automatically. A null `key` loads nothing.
 */
export function useMediaFile(key) {
  const { mediaCache } = useStudentSession();
  const progress = useDownloadProgress(key);
  const { data, error, isSuccess, refetch } = useQuery({
    queryKey: ['media', key],
    queryFn: () => mediaCache.getFileUri(key),
    enabled: Boolean(key),
    // Cached files open offline, and each mount checks that the file still exists.
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: 0,
    gcTime: URI_GC_TIME_MS,
    meta: { persist: false },
  });
  return {
    uri: isSuccess ? data : null,
    progress: isSuccess ? 1 : progress,
    error,
    retry: refetch,
  };
}

/** Returns a stable function that downloads an array of media keys in the background. */
export function usePrefetchMedia() {
  return useStudentSession().mediaCache.prefetchFiles;
}
