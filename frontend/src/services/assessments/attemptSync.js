import { saveAnswers, submitAttempt } from '../../api/assessments';
import { createSendLoop } from '../sendLoop';
import { applyAnswerChange, buildAnswerSet, hasUnsavedChanges, mergeResponse } from './draft';

// Several retries must fit in the server's 30 s grace period.
const MAX_RETRY_DELAY_MS = 4000;
// setTimeout overflows above 24.8 days, and an untimed attempt can last longer.
const MAX_TIMER_DELAY_MS = 60 * 60 * 1000;

/**
 * Sends one attempt's draft, one request at a time, and submits it at the deadline. Its state is
 * `{draft, isTimeUp, hasFailed}`, or null once the attempt has ended. `onEnd` then receives
 * `{result}` after a submission, `{lateAnswerCount}` after a refusal, or `{isWithdrawn}` when the
 * student may no longer see the assessment.
 */
export function createAttemptSync({ attemptId, draft, clock, signal, onChange, onEnd }) {
  let state = { draft, isTimeUp: false, hasFailed: false };
  let isRefreshRequested = false;
  let deadlineTimer;

  const isActive = () => state !== null && !signal.aborted;
  const isSubmitDue = () => state.draft.isSubmitRequested || state.isTimeUp;
  const isRequestDue = () => isSubmitDue() || hasUnsavedChanges(state.draft) || isRefreshRequested;

  function updateState(fields) {
    state = { ...state, ...fields };
    onChange(state.draft);
  }

  function clearDeadlineTimer() {
    clearTimeout(deadlineTimer);
  }

  function endAttempt(outcome) {
    clearDeadlineTimer();
    state = null;
    onEnd(outcome);
  }

  function watchDeadline() {
    const { deadlineAt } = state.draft;
    const remainingMs = deadlineAt ? Date.parse(deadlineAt) - clock.getTime() : Infinity;
    clearTimeout(deadlineTimer);
    if (remainingMs > 0) {
      deadlineTimer = setTimeout(synchronizeAttempt, Math.min(remainingMs, MAX_TIMER_DELAY_MS));
    }
    updateState({ isTimeUp: remainingMs <= 0 });
  }

  function receiveResponse(response) {
    clock.setTime(Date.parse(response.serverTime));
    updateState({ draft: mergeResponse(state.draft, response), hasFailed: false });
    watchDeadline();
  }

  async function sendDraft() {
    const answerSet = buildAnswerSet(state.draft);
    // Unsaved changes are saved first while there is time: the server would submit without them
    // if another device had reached a higher revision.
    const isSubmission =
      state.isTimeUp || (state.draft.isSubmitRequested && !hasUnsavedChanges(state.draft));
    const isAutomatic = !state.draft.isSubmitRequested;
    isRefreshRequested = false;
    const response = isSubmission
      ? await submitAttempt(attemptId, { ...answerSet, isAutomatic })
      : await saveAnswers(attemptId, answerSet);
    if (!isActive()) return;
    if (response.state === 'in_progress') receiveResponse(response);
    else if (isSubmission) endAttempt({ result: response });
    // The server closed the attempt while this save waited. A submission returns the outcome.
    else updateState({ isTimeUp: true });
  }

  /** Rethrows an `error` after which the answers stay on the phone and are sent again. */
  function handleError(error) {
    if (!isActive()) return;
    if (error.code === 'attempt_closed') {
      endAttempt({ lateAnswerCount: error.lateAnswerCount });
    } else if (error.code === 'not_found') {
      endAttempt({ isWithdrawn: true });
    } else {
      isRefreshRequested = true;
      updateState({ hasFailed: true });
      throw error;
    }
  }

  const flushDraft = createSendLoop({
    hasWork: () => isActive() && isRequestDue(),
    sendNext: () => sendDraft().catch(handleError),
    maxRetryDelayMs: MAX_RETRY_DELAY_MS,
    signal,
  });

  function synchronizeAttempt() {
    if (!isActive()) return;
    watchDeadline();
    flushDraft();
  }

  /** Takes the server's time, deadline and answers again. A save returns all three. */
  function refreshAttempt() {
    isRefreshRequested = true;
    synchronizeAttempt();
  }

  function updateDraft(update) {
    if (!isActive() || isSubmitDue()) return;
    updateState({ draft: update(state.draft) });
    synchronizeAttempt();
  }

  return {
    getState: () => state,
    refreshAttempt,
    clearDeadlineTimer,
    receiveAttempt(attempt) {
      if (!isActive()) return;
      receiveResponse(attempt);
      synchronizeAttempt();
    },
    changeAnswer: (questionId, change) =>
      updateDraft((current) => applyAnswerChange(current, questionId, change)),
    requestSubmit: () => updateDraft((current) => ({ ...current, isSubmitRequested: true })),
  };
}
