import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { fetchAttempt, startAttempt } from '../api/assessments';
import { useStudentSession } from '../context/SessionProvider';
import { listSubmittedAttempts } from '../services/assessments/assessmentStatus';
import { hasUnsavedChanges } from '../services/assessments/draft';
import { flattenPages } from '../services/tutor/pages';
import { assessmentKeys } from './assessments';
import { conversationKeys } from './conversations';
import { invalidateProgress } from './progress';
import { useIsOnline } from './useIsOnline';

const attemptKeys = {
  questions: (attemptId) => ['attempts', 'questions', attemptId],
  results: ['attempts', 'result'],
  result: (attemptId) => ['attempts', 'result', attemptId],
};

function useAttemptStoreValue(selectValue) {
  const { attemptStore } = useStudentSession();
  return useSyncExternalStore(attemptStore.subscribeToChanges, () => selectValue(attemptStore));
}

/** Removes the cached copies of `attempts`, and the tutor's answers about their questions. */
function removeCachedAnswerKeys(queryClient, attempts) {
  for (const { id } of attempts) {
    queryClient.removeQueries({ queryKey: attemptKeys.result(id) });
    queryClient.removeQueries({ queryKey: attemptKeys.questions(id) });
    queryClient.removeQueries({
      queryKey: conversationKeys.all,
      predicate: ({ queryKey, state }) =>
        queryKey.includes('messages') &&
        flattenPages(state.data).some(({ context }) => context?.parentId === id),
    });
  }
}

export function useStartAttempt(assessment) {
  const { attemptStore } = useStudentSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => startAttempt(assessment.id),
    onSuccess(attempt) {
      const earlierAttempts = listSubmittedAttempts(assessment);
      removeCachedAnswerKeys(queryClient, earlierAttempts);
      attemptStore.receiveAttempt(attempt);
      queryClient.setQueryData(attemptKeys.questions(attempt.id), attempt);
      // The intro has to offer Resume even if the connection drops before its refetch.
      queryClient.setQueryData(assessmentKeys.detail(assessment.id), {
        ...assessment,
        attempts: [...earlierAttempts, attempt],
      });
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: assessmentKeys.all });
    },
  });
}

/** An attempt with its questions, for answering. `useAttemptDraft` has the current answers. */
export function useAttempt(attemptId) {
  const { attemptStore } = useStudentSession();
  return useQuery({
    queryKey: attemptKeys.questions(attemptId),
    async queryFn() {
      const attempt = await fetchAttempt(attemptId);
      attemptStore.receiveAttempt(attempt);
      return attempt;
    },
  });
}

/** The phone's answers to an attempt, or null if it has ended or has not been loaded. */
export function useAttemptDraft(attemptId) {
  const sync = useAttemptStoreValue((store) => store.getSync(attemptId));
  const state = useAttemptStoreValue(() => sync?.getState());
  const isOnline = useIsOnline();

  if (!state) return null;
  return {
    answers: state.draft.answers,
    deadlineAt: state.draft.deadlineAt,
    isSaved: !hasUnsavedChanges(state.draft),
    isConnected: isOnline && !state.hasFailed,
    isTimeUp: state.isTimeUp,
    isSubmitting: state.draft.isSubmitRequested || state.isTimeUp,
    changeAnswer: sync.changeAnswer,
    requestSubmit: sync.requestSubmit,
  };
}

export function useAttemptResult(attemptId) {
  return useQuery({
    queryKey: attemptKeys.result(attemptId),
    queryFn: () => fetchAttempt(attemptId),
  });
}

/** The id of the last attempt that is still in progress on this phone, or undefined. */
export function useLatestAttemptId() {
  return useAttemptStoreValue((store) => store.findLatestAttemptId());
}

export function useLateAnswerCount(attemptId) {
  return useAttemptStoreValue((store) => store.getLateAnswerCount(attemptId));
}

export function useUnsentDraftCount() {
  return useAttemptStoreValue((store) => store.countUnsentDrafts());
}

/** Updates the cache when an attempt ends, which can happen on any screen. */
export function useAttemptOutcomes() {
  const { attemptStore } = useStudentSession();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      attemptStore.subscribeToOutcomes(({ attemptId, result, isWithdrawn }) => {
        // Cached questions without a draft would read as an attempt that has a result.
        if (isWithdrawn) queryClient.removeQueries({ queryKey: attemptKeys.questions(attemptId) });
        // Results and conversations that were read during this attempt lack the correct answers.
        queryClient.invalidateQueries({ queryKey: conversationKeys.all });
        queryClient.invalidateQueries({ queryKey: attemptKeys.results });
        if (result) queryClient.setQueryData(attemptKeys.result(attemptId), result);
        queryClient.invalidateQueries({ queryKey: assessmentKeys.all });
        invalidateProgress(queryClient);
      }),
    [attemptStore, queryClient],
  );
}
