import { isStoredOnServer } from '../services/tutor/turns';
import { useUnsentDraftCount } from './attempts';
import { useOutboxQuestions } from './questionOutbox';
import { usePendingWrites } from './writeQueue';

/** Counts the queued writes, attempts and questions that a sign-out would discard. */
export function useUnsentChangeCount() {
  const writes = usePendingWrites();
  const attemptCount = useUnsentDraftCount();
  const questions = useOutboxQuestions().filter((question) => !isStoredOnServer(question));
  return writes.length + attemptCount + questions.length;
}
