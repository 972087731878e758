import { queryOptions, useQuery } from '@tanstack/react-query';

import { ApiError } from '../api/errors';
import { fetchBriefing, fetchLabs, saveBriefingView, saveLabCompletion } from '../api/labs';
import { PROGRESS_QUERY_KEYS } from './progress';
import { defineWrite, useOptimisticQuery, useQueuedWrite } from './writeQueue';

export const labKeys = {
  all: ['labs'],
  list: ['labs', 'list'],
  briefing: (labId) => ['labs', 'briefing', labId],
};

function createLabUpdate(labId, fields) {
  return {
    queryKey: labKeys.list,
    update: (labs) => labs.map((lab) => (lab.id === labId ? { ...lab, ...fields } : lab)),
  };
}

const briefingViewWrite = defineWrite({
  type: 'lab.viewBriefing',
  send: ({ payload, createdAt }) => saveBriefingView(payload.labId, { viewedAt: createdAt }),
  getOptimisticUpdates: ({ payload, createdAt }) => [
    createLabUpdate(payload.labId, { briefingViewedAt: createdAt }),
  ],
  getInvalidatedKeys: () => PROGRESS_QUERY_KEYS,
  // The student did not ask for this write, so its refusal would only confuse them.
  refusalMessageKey: null,
});

const completionWrite = defineWrite({
  type: 'lab.setCompletion',
  send: ({ payload: { labId, isCompleted }, createdAt }) =>
    saveLabCompletion(labId, { isCompleted, changedAt: createdAt }),
  getOptimisticUpdates: ({ payload: { labId, isCompleted }, createdAt }) => [
    createLabUpdate(labId, { completedAt: isCompleted ? createdAt : null }),
  ],
  getInvalidatedKeys: () => PROGRESS_QUERY_KEYS,
  refusalMessageKey: 'labs.completionRefused',
});

/** The labs of all courses, by due date, with undated labs last. */
export function useLabs(options) {
  return useOptimisticQuery({ queryKey: labKeys.list, queryFn: fetchLabs, ...options });
}

/** One lab of the list, so that it opens offline. A lab that the list lacks is `not_found`. */
export function useLab(labId) {
  const findLab = (labs) => labs?.find((lab) => lab.id === labId);
  const query = useLabs({
    select: findLab,
    // A search result or a deadline may name a lab that is newer than the cached list.
    refetchOnMount: ({ state }) => (findLab(state.data) ? true : 'always'),
  });
  const isMissing = query.isSuccess && query.fetchStatus === 'idle' && !query.data;
  return isMissing ? { ...query, error: new ApiError({ code: 'not_found' }) } : query;
}

export function getBriefingQueryOptions(labId) {
  return queryOptions({ queryKey: labKeys.briefing(labId), queryFn: () => fetchBriefing(labId) });
}

export function useBriefing(lab) {
  return useQuery({ ...getBriefingQueryOptions(lab.id), enabled: lab.briefingItemCount > 0 });
}

/** Returns a stable function that takes `{labId}`, offline too. */
export function useRecordBriefingView() {
  return useQueuedWrite(briefingViewWrite);
}

/** Returns a stable function that takes `{labId, isCompleted}`, offline too. */
export function useSetLabCompletion() {
  return useQueuedWrite(completionWrite);
}
