import { focusManager, onlineManager } from '@tanstack/react-query';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { getBackoffDelay } from '../backoff';
import { createEmitter } from '../emitter';

/**
 * @typedef {object} OutboxQuestion
 * @property {string} id Sent with every attempt, so the server stores and counts it once.
 * @property {{id: string, courseId: ?string, courseTitle: ?string, title: string}} conversation
 * @property {boolean} startsConversation Whether the server may not have the conversation yet.
 * @property {string} text
 * @property {string} [style]
 * @property {?object} context
 * @property {string} createdAt
 * @property {?{code: string, retryAt?: number}} failure Null while the question is being sent.
 */

const STORAGE_KEY = 'tutor.outbox';
export const MAX_RESEND_COUNT = 2;
// After these errors the server may or may not have the question. A proxy's error is 'unknown'.
const INTERRUPTION_CODES = ['network', 'timeout', 'unknown'];

function convertToFailure({ code = 'unknown', retryAfterMin }) {
  if (!retryAfterMin) return { code };
  return { code, retryAt: Date.now() + minutesToMilliseconds(retryAfterMin) };
}

function isDeviceReady() {
  return onlineManager.isOnline() && focusManager.isFocused();
}

/**
 * Keeps each question in `storage` until `deliverQuestion(question, {signal})` resolves. It is
 * separate from the write queue, where a long answer would block every later write.
 */
export function createQuestionOutbox({ storage, signal: sessionSignal, deliverQuestion }) {
  const changes = createEmitter();
  const controllersById = new Map();
  let questions = storage.getItem(STORAGE_KEY) ?? [];

  function setQuestions(nextQuestions) {
    questions = nextQuestions;
    changes.emit();
    return storage.setItem(STORAGE_KEY, questions);
  }

  function abortDelivery(questionId) {
    controllersById.get(questionId)?.abort();
    controllersById.delete(questionId);
  }

  function removeQuestions(predicate) {
    questions.filter(predicate).forEach(({ id }) => abortDelivery(id));
    setQuestions(questions.filter((question) => !predicate(question)));
  }

  function failQuestion(questionId, error) {
    const failure = convertToFailure(error);
    abortDelivery(questionId);
    setQuestions(
      questions.map((entry) => (entry.id === questionId ? { ...entry, failure } : entry)),
    );
  }

  async function attemptDelivery(questionId, resendCount = 0) {
    const question = questions.find(({ id, failure }) => id === questionId && !failure);
    if (!question || sessionSignal.aborted) return;

    abortDelivery(questionId);
    const controller = new AbortController();
    const { signal } = controller;
    controllersById.set(questionId, controller);
    try {
      await deliverQuestion(question, { signal });
      if (!signal.aborted) removeQuestions(({ id }) => id === questionId);
    } catch (error) {
      if (!signal.aborted) handleDeliveryError(questionId, { error, resendCount, signal });
    }
  }

  function handleDeliveryError(questionId, { error, resendCount, signal }) {
    const isInterruption = INTERRUPTION_CODES.includes(error.code);
    // resumeDeliveries takes over once the phone is online and the app is in the foreground.
    if (isInterruption && !isDeviceReady()) return;

    if (isInterruption && resendCount < MAX_RESEND_COUNT) {
      const resendQuestion = () => attemptDelivery(questionId, resendCount + 1);
      const timer = setTimeout(resendQuestion, getBackoffDelay(resendCount));
      signal.addEventListener('abort', () => clearTimeout(timer));
    } else {
      failQuestion(questionId, error);
    }
  }

  /** Stores `question`, replacing one with the same id, and only then sends it. */
  async function sendQuestion(question) {
    const otherQuestions = questions.filter(({ id }) => id !== question.id);
    const createdAt = new Date().toISOString();
    await setQuestions([...otherQuestions, { ...question, createdAt, failure: null }]);
    attemptDelivery(question.id);
  }

  /** Also replaces requests in flight: the system may have closed their sockets without an error. */
  function resumeDeliveries() {
    if (isDeviceReady()) questions.forEach(({ id }) => attemptDelivery(id));
  }

  return {
    getQuestions: () => questions,
    subscribe: changes.subscribe,
    sendQuestion,
    failQuestion,
    removeQuestions,
    resumeDeliveries,
  };
}
