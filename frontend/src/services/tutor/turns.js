/**
 * @typedef {object} Turn A question and the state of its answer.
 * @property {{id: string, text: string, style?: string, context: ?object}} question
 * @property {'sending' | 'done' | 'failed'} status
 * @property {object} [answer] The server's message, when `status` is 'done'.
 * @property {?{code: string, retryAt?: number}} [failure] Set when `status` is 'failed'.
 * @property {boolean} isStored Whether the server is known to have the question.
 */

export const STOPPED_FAILURE = { code: 'stopped' };
const MODEL_FAILURE = { code: 'model_unavailable' };

/** Whether the server is known to have `outboxQuestion`: only its answer failed. */
export function isStoredOnServer(outboxQuestion) {
  return outboxQuestion.failure?.code === MODEL_FAILURE.code;
}

function buildOutboxTurn(question) {
  const { failure } = question;
  const isStored = isStoredOnServer(question);
  return { question, status: failure ? 'failed' : 'sending', failure, isStored };
}

function buildStoredTurn({ question, answer, outboxQuestion }) {
  const turn = { question, status: answer.status, isStored: true };
  if (answer.status !== 'failed') return { ...turn, answer };
  // A retry in the outbox is newer than the failure that the server reported.
  if (outboxQuestion) return { ...buildOutboxTurn(outboxQuestion), isStored: true };
  return { ...turn, failure: answer.finishReason === 'stopped' ? STOPPED_FAILURE : MODEL_FAILURE };
}

/**
 * Merges the server's `messages` (newest first) with the conversation's `outboxQuestions` (oldest
 * first). Unsent questions stay at the newest end of the thread until they are retried or edited.
 * @returns {Turn[]} Newest first.
 */
export function buildTurns(messages, outboxQuestions) {
  const answersByQuestionId = new Map(messages.map((message) => [message.replyToId, message]));
  const storedTurns = messages
    .filter(({ id }) => answersByQuestionId.has(id))
    .map((question) =>
      buildStoredTurn({
        question,
        answer: answersByQuestionId.get(question.id),
        outboxQuestion: outboxQuestions.find(({ id }) => id === question.id),
      }),
    );
  const outboxTurns = outboxQuestions
    .filter(({ id }) => !storedTurns.some(({ question }) => question.id === id))
    .map(buildOutboxTurn)
    .reverse();

  return [
    ...outboxTurns.filter(({ status }) => status === 'failed'),
    ...outboxTurns.filter(({ status }) => status === 'sending'),
    ...storedTurns,
  ];
}
