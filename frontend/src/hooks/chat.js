import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';

import { removeConversation, stopAnswer } from '../api/conversations';
import { updatePages } from '../services/tutor/pages';
import { buildTurns, STOPPED_FAILURE } from '../services/tutor/turns';
import { conversationKeys, useConversation, useMessages } from './conversations';
import { useDraftStore } from './drafts';
import { useProfile } from './profile';
import { useOutboxQuestions, useQuestionOutbox } from './questionOutbox';
import { searchKeys } from './search';
import { defineWrite, useQueuedWrite } from './writeQueue';

export const POLL_INTERVAL_MS = 1500;
const STOP_RETRY_COUNT = 5;
const STOP_RETRY_DELAY_MS = 400;

const deletionWrite = defineWrite({
  type: 'conversation.delete',
  send: ({ payload }) => removeConversation(payload.conversationId),
  getOptimisticUpdates: ({ payload }) => [
    {
      queryKey: conversationKeys.list,
      update: (data) =>
        updatePages(data, (items) => items.filter(({ id }) => id !== payload.conversationId)),
    },
  ],
  getInvalidatedKeys: () => [searchKeys.all],
});

function usePolling(refetch, isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const timer = setInterval(() => refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refetch, isEnabled]);
}

/** Removes the failed questions that the server did answer: only the response was lost. */
function useOutboxCleanup(turns, outboxQuestions) {
  const outbox = useQuestionOutbox();
  useEffect(() => {
    const isObsolete = ({ id, failure }) =>
      failure && turns.some(({ question, status }) => question.id === id && status === 'done');
    if (outboxQuestions.some(isObsolete)) outbox.removeQuestions(isObsolete);
  }, [outbox, turns, outboxQuestions]);
}

/**
 * A conversation as the student sees it: the server's messages merged with the outbox. `turns` are
 * newest first. `isLocal` is true while its questions exist only in the outbox.
 */
export function useThread(conversationId) {
  const allOutboxQuestions = useOutboxQuestions();
  const outboxQuestions = useMemo(
    () => allOutboxQuestions.filter(({ conversation }) => conversation.id === conversationId),
    [allOutboxQuestions, conversationId],
  );
  const isStarting = outboxQuestions.some(({ startsConversation }) => startsConversation);
  // The server responds with 404 until the outbox has created the conversation.
  const enabled = (query) => !isStarting || query.state.data !== undefined;
  const conversationQuery = useConversation(conversationId, { enabled });
  const messagesQuery = useMessages(conversationId, { enabled });
  const messages = messagesQuery.data;
  const turns = useMemo(
    () => buildTurns(messages ?? [], outboxQuestions),
    [messages, outboxQuestions],
  );

  const pendingTurn = turns.find(({ status }) => status === 'sending');
  const isRequestWaiting = outboxQuestions.some(({ failure }) => !failure);
  const isNotFound = messagesQuery.error?.code === 'not_found';
  usePolling(messagesQuery.refetch, pendingTurn !== undefined && !isRequestWaiting && !isNotFound);
  useOutboxCleanup(turns, outboxQuestions);

  return {
    conversation: conversationQuery.data ?? outboxQuestions[0]?.conversation,
    isLocal: isStarting && messages === undefined,
    isNotFound,
    messagesQuery,
    turns,
    pendingTurn,
  };
}

/** Returns a function that sends a new question in the student's saved style. */
export function useAskQuestion() {
  const outbox = useQuestionOutbox();
  const style = useProfile().data?.explainStyle;
  return ({ conversation, startsConversation, text, context = null }) =>
    outbox.sendQuestion({
      id: randomUUID(),
      conversation,
      startsConversation,
      text,
      style,
      context,
    });
}

/** A mutation that takes a question's id. The waiting request then returns the partial answer. */
export function useStopAnswer() {
  const outbox = useQuestionOutbox();
  return useMutation({
    mutationFn: stopAnswer,
    // The stop request can reach the server before the question does.
    retry: (retryCount, error) => error.code === 'not_found' && retryCount < STOP_RETRY_COUNT,
    retryDelay: STOP_RETRY_DELAY_MS,
    onError: (error, questionId) => outbox.failQuestion(questionId, STOPPED_FAILURE),
  });
}

/** Returns a function that deletes a conversation and all that the phone holds of it, offline too. */
export function useDeleteConversation() {
  const queryClient = useQueryClient();
  const outbox = useQuestionOutbox();
  const drafts = useDraftStore();
  const enqueueDeletion = useQueuedWrite(deletionWrite);

  return (conversationId) => {
    outbox.removeQuestions(({ conversation }) => conversation.id === conversationId);
    drafts.writeDraft(conversationId, '');
    queryClient.removeQueries({ queryKey: conversationKeys.detail(conversationId) });
    enqueueDeletion({ conversationId });
  };
}
