import { focusManager } from '@tanstack/react-query';

import { subscribeToDeviceState } from '../deviceState';
import { createEmitter } from '../emitter';
import { createAttemptSync } from './attemptSync';
import { createDraft, hasUnsavedChanges } from './draft';
import { createServerClock } from './serverClock';

const DRAFT_KEY_PREFIX = 'attemptDraft:';
const LATE_COUNT_KEY_PREFIX = 'lateAnswerCount:';

/**
 * One student's attempts in progress. Each draft stays in `storage` until its attempt ends, and is
 * synchronized until `signal` aborts, whichever screen is open.
 */
export function openAttemptStore({ storage, signal }) {
  const clock = createServerClock(storage);
  const changes = createEmitter();
  const outcomes = createEmitter();
  // An ended attempt keeps its entry, so that a delayed response cannot reopen it.
  const syncsByAttemptId = new Map();

  function addSync(attemptId, draft) {
    const draftKey = DRAFT_KEY_PREFIX + attemptId;

    function handleChange(changedDraft) {
      if (changedDraft !== storage.getItem(draftKey)) storage.setItem(draftKey, changedDraft);
      changes.emit();
    }

    function handleEnd({ result, lateAnswerCount, isWithdrawn }) {
      // The attempt continues if its assessment is published again.
      if (isWithdrawn) syncsByAttemptId.delete(attemptId);
      if (lateAnswerCount > 0) storage.setItem(LATE_COUNT_KEY_PREFIX + attemptId, lateAnswerCount);
      storage.removeItem(draftKey);
      outcomes.emit({ attemptId, result, isWithdrawn });
      changes.emit();
    }

    syncsByAttemptId.set(
      attemptId,
      createAttemptSync({
        attemptId,
        draft,
        clock,
        signal,
        onChange: handleChange,
        onEnd: handleEnd,
      }),
    );
  }

  /** Takes an attempt that the server has just returned; a cached one has a stale `serverTime`. */
  function receiveAttempt(attempt) {
    if (attempt.state !== 'in_progress') {
      // The refusal of the draft says how many of its answers were late.
      syncsByAttemptId.get(attempt.id)?.refreshAttempt();
      return;
    }
    if (!syncsByAttemptId.has(attempt.id)) addSync(attempt.id, createDraft(attempt));
    syncsByAttemptId.get(attempt.id).receiveAttempt(attempt);
  }

  function refreshAttempts() {
    syncsByAttemptId.forEach((sync) => sync.refreshAttempt());
  }

  function findLatestAttemptId() {
    return [...syncsByAttemptId.keys()].findLast((id) => syncsByAttemptId.get(id).getState());
  }

  function countUnsentDrafts() {
    return [...syncsByAttemptId.values()]
      .map((sync) => sync.getState()?.draft)
      .filter((draft) => draft && (draft.isSubmitRequested || hasUnsavedChanges(draft))).length;
  }

  storage
    .getKeys()
    .filter((key) => key.startsWith(DRAFT_KEY_PREFIX))
    .forEach((key) => addSync(key.slice(DRAFT_KEY_PREFIX.length), storage.getItem(key)));
  // The clock subscribes first, so that the attempts check their deadlines against the new time.
  const unsubscribeClock = focusManager.subscribe(clock.handleFocusChange);
  subscribeToDeviceState(refreshAttempts, signal);
  signal.addEventListener('abort', () => {
    unsubscribeClock();
    syncsByAttemptId.forEach((sync) => sync.clearDeadlineTimer());
  });
  refreshAttempts();

  return {
    clock,
    receiveAttempt,
    findLatestAttemptId,
    countUnsentDrafts,
    getSync: (attemptId) => syncsByAttemptId.get(attemptId),
    getLateAnswerCount: (attemptId) => storage.getItem(LATE_COUNT_KEY_PREFIX + attemptId) ?? 0,
    subscribeToChanges: changes.subscribe,
    subscribeToOutcomes: outcomes.subscribe,
  };
}
