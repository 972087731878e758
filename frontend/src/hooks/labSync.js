import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { selectLabsToPrefetch } from '../services/labs/briefingPrefetch';
import { getBriefingQueryOptions, labKeys, useLabs } from './labs';
import { usePrefetchMedia } from './media';
import { invalidateProgress } from './progress';
import { useServerEvent } from './useServerEvent';

export const MAX_REFETCH_DELAY_MS = 2000;

/** Resolves to the cached briefing, which is fetched first unless it has the version of `lab`. */
async function prefetchBriefing(queryClient, lab) {
  const options = getBriefingQueryOptions(lab.id);
  if (queryClient.getQueryData(options.queryKey)?.version !== lab.briefingVersion) {
    await queryClient.prefetchQuery({ ...options, staleTime: 0 });
  }
  return queryClient.getQueryData(options.queryKey);
}

/** Fetches one briefing at a time, so that the open screen's requests are not delayed. */
async function prefetchLabs({ labs, queryClient, prefetchMedia, signal }) {
  for (const lab of selectLabsToPrefetch(labs, new Date())) {
    const briefing = await prefetchBriefing(queryClient, lab);
    if (signal.aborted) return;
    prefetchMedia(briefing?.items.map((item) => item.imageKey).filter(Boolean) ?? []);
  }
}

/** Keeps the briefings and images of upcoming labs on the phone, so that they open offline. */
export function useBriefingPrefetch() {
  const queryClient = useQueryClient();
  const prefetchMedia = usePrefetchMedia();
  const { data: labs, dataUpdatedAt } = useLabs();

  // `dataUpdatedAt` makes every refetch of the list retry the downloads that failed.
  useEffect(() => {
    if (!labs) return undefined;
    const controller = new AbortController();
    prefetchLabs({ labs, queryClient, prefetchMedia, signal: controller.signal });
    return () => controller.abort();
  }, [labs, dataUpdatedAt, queryClient, prefetchMedia]);
}

/** Refetches labs, and the progress that counts them, when the server reports a change. */
export function useLiveLabUpdates() {
  const queryClient = useQueryClient();
  const timerRef = useRef(null);

  function refetchChangedData() {
    timerRef.current = null;
    queryClient.invalidateQueries({ queryKey: labKeys.all });
    invalidateProgress(queryClient);
  }

  // Every student of the institution receives the event at once, often in a burst. The random
  // delay spreads their requests, and merges the burst into one refetch.
  useServerEvent('labs.changed', () => {
    timerRef.current ??= setTimeout(refetchChangedData, Math.random() * MAX_REFETCH_DELAY_MS);
  });
  useServerEvent('ready', () => {
    queryClient.invalidateQueries({ queryKey: labKeys.all }, { cancelRefetch: false });
  });
  useEffect(() => () => clearTimeout(timerRef.current), []);
}
