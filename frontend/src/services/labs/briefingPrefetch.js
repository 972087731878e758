import { isBefore } from 'date-fns/isBefore';
import { startOfDay } from 'date-fns/startOfDay';

// Keeps a student with hundreds of labs within the phone's cache limits and data allowance.
export const MAX_PREFETCHED_LAB_COUNT = 30;

/**
 * Returns the uncompleted labs whose briefings should be on the phone: those due from today on,
 * then the undated, then the most recently overdue. `labs` must be ordered by due date.
 */
export function selectLabsToPrefetch(labs, now) {
  const isPastLab = (lab) => lab.dueAt !== null && isBefore(lab.dueAt, startOfDay(now));
  const candidates = labs.filter((lab) => lab.briefingItemCount > 0 && !lab.completedAt);
  const upcomingLabs = candidates.filter((lab) => !isPastLab(lab));
  const pastLabs = candidates.filter(isPastLab).reverse();
  return [...upcomingLabs, ...pastLabs].slice(0, MAX_PREFETCHED_LAB_COUNT);
}
