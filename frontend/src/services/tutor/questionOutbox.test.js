import { onlineManager } from '@tanstack/react-query';

import { ApiError } from '../../api/errors';
import { createQuestionOutbox, MAX_RESEND_COUNT } from './questionOutbox';

const QUESTION = { id: 'question-1', text: 'Why?' };

function createOutbox(deliverQuestion, setItem = async () => {}) {
  const sessionController = new AbortController();
  const storage = { getItem: () => null, setItem };
  const { signal } = sessionController;
  return { outbox: createQuestionOutbox({ storage, signal, deliverQuestion }), sessionController };
}

describe('createQuestionOutbox', () => {
  it('sends nothing until the question is stored', async () => {
    const deliverQuestion = jest.fn();
    const { outbox } = createOutbox(deliverQuestion, () => new Promise(() => {}));

    outbox.sendQuestion(QUESTION);
    await jest.runAllTimersAsync();

    expect(deliverQuestion).not.toHaveBeenCalled();
  });

  it('removes a delivered question', async () => {
    const { outbox } = createOutbox(jest.fn());

    await outbox.sendQuestion(QUESTION);
    await jest.runAllTimersAsync();

    expect(outbox.getQuestions()).toEqual([]);
  });

  it.each(['network', 'timeout'])('resends the same id after a %s error', async (code) => {
    const deliverQuestion = jest.fn().mockRejectedValueOnce(new ApiError({ code }));
    const { outbox } = createOutbox(deliverQuestion);

    await outbox.sendQuestion(QUESTION);
    await jest.runAllTimersAsync();

    expect(deliverQuestion.mock.calls.map(([{ id }]) => id)).toEqual([QUESTION.id, QUESTION.id]);
  });

  it.each([
    { code: 'network', attemptCount: 1 + MAX_RESEND_COUNT },
    { code: 'model_unavailable', attemptCount: 1 },
    { code: 'attempt_in_progress', attemptCount: 1 },
  ])('keeps the question as failed after $attemptCount × $code', async ({ code, attemptCount }) => {
    const deliverQuestion = jest.fn().mockRejectedValue(new ApiError({ code }));
    const { outbox } = createOutbox(deliverQuestion);

    await outbox.sendQuestion(QUESTION);
    await jest.runAllTimersAsync();

    expect(deliverQuestion).toHaveBeenCalledTimes(attemptCount);
    expect(outbox.getQuestions()).toMatchObject([{ ...QUESTION, failure: { code } }]);
  });

  it('keeps an interrupted question pending while offline', async () => {
    const { outbox } = createOutbox(jest.fn().mockRejectedValue(new ApiError({ code: 'network' })));
    onlineManager.setOnline(false);

    await outbox.sendQuestion(QUESTION);
    await jest.runAllTimersAsync();

    expect(outbox.getQuestions()).toMatchObject([{ failure: null }]);
  });

  it('does not resume a question that is shown as failed', async () => {
    const deliverQuestion = jest.fn().mockRejectedValue(new ApiError({ code: 'rate_limited' }));
    const { outbox } = createOutbox(deliverQuestion);
    await outbox.sendQuestion(QUESTION);
    await jest.runAllTimersAsync();

    outbox.resumeDeliveries();

    expect(deliverQuestion).toHaveBeenCalledTimes(1);
  });

  it('ignores the error of a request that a resend replaced', async () => {
    const rejectOnAbort = (question, { signal }) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(new ApiError({ code: 'cancelled' })));
      });
    const { outbox } = createOutbox(rejectOnAbort);
    await outbox.sendQuestion(QUESTION);

    outbox.resumeDeliveries();
    await jest.runAllTimersAsync();

    expect(outbox.getQuestions()).toMatchObject([{ failure: null }]);
  });

  it('stops resending when the session ends', async () => {
    const deliverQuestion = jest.fn().mockRejectedValue(new ApiError({ code: 'network' }));
    const { outbox, sessionController } = createOutbox(deliverQuestion);
    await outbox.sendQuestion(QUESTION);

    sessionController.abort();
    await jest.runAllTimersAsync();

    expect(deliverQuestion).toHaveBeenCalledTimes(1);
  });
});
