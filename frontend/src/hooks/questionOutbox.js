import { useEffect, useSyncExternalStore } from 'react';

import { postQuestion, startConversation } from '../api/conversations';
import { useStudentSession } from '../context/SessionProvider';
import { subscribeToDeviceState } from '../services/deviceState';
import { upsertItems } from '../services/tutor/pages';
import { createQuestionOutbox } from '../services/tutor/questionOutbox';
import { conversationKeys } from './conversations';
import { invalidateProgress } from './progress';

const outboxesBySession = new WeakMap();

/** Writes the turn into the cache, so that it stays on screen when it leaves the outbox. */
async function cacheTurn(queryClient, { conversation, id, text, style, context }, answer) {
  const question = { id, role: 'user', replyToId: null, status: 'done', text, style, context };
  const summary = { ...conversation, updatedAt: answer.createdAt };
  const queryKeys = [conversationKeys.list, conversationKeys.detail(conversation.id)];

  // A response that is still in flight may predate the answer.
  await Promise.all(queryKeys.map((queryKey) => queryClient.cancelQueries({ queryKey })));
  queryClient.setQueryData(conversationKeys.list, (data) => data && upsertItems(data, [summary]));
  queryClient.setQueryData(conversationKeys.summary(conversation.id), (data) => data ?? summary);
  queryClient.setQueryData(conversationKeys.messages(conversation.id), (data) =>
    upsertItems(data, [answer, question]),
  );
  queryKeys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
  invalidateProgress(queryClient);
}

function createSessionOutbox({ queryClient, storage, signal }) {
  async function deliverQuestion(question, requestOptions) {
    if (question.startsConversation) await startConversation(question.conversation, requestOptions);
    const answer = await postQuestion(question.conversation.id, question, requestOptions);
    if (signal.aborted || requestOptions.signal.aborted) return;
    await cacheTurn(queryClient, question, answer);
  }
  return createQuestionOutbox({ storage, signal, deliverQuestion });
}

/** The student's one outbox, which outlives every screen. */
export function useQuestionOutbox() {
  const session = useStudentSession();
  if (!outboxesBySession.has(session)) outboxesBySession.set(session, createSessionOutbox(session));
  return outboxesBySession.get(session);
}

export function useOutboxQuestions() {
  const outbox = useQuestionOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getQuestions);
}

/** Resends interrupted questions at start-up, on reconnect and on return to the foreground. */
export function useQuestionResend() {
  const { resumeDeliveries } = useQuestionOutbox();
  useEffect(() => {
    const controller = new AbortController();
    subscribeToDeviceState(resumeDeliveries, controller.signal);
    resumeDeliveries();
    return () => controller.abort();
  }, [resumeDeliveries]);
}
