import { compareDesc } from 'date-fns/compareDesc';
import { isBefore } from 'date-fns/isBefore';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';

const GROUPS = ['overdue', 'thisWeek', 'later', 'noDueDate', 'completed'];

const STATUS_PREDICATES = {
  all: () => true,
  toDo: (lab) => !lab.completedAt,
  completed: (lab) => Boolean(lab.completedAt),
};

export const STATUS_FILTERS = Object.keys(STATUS_PREDICATES);

export function getLabGroup({ dueAt, completedAt }, now) {
  if (completedAt) return 'completed';
  if (!dueAt) return 'noDueDate';
  if (isBefore(dueAt, now)) return 'overdue';
  return isSameISOWeek(dueAt, now) ? 'thisWeek' : 'later';
}

/** `status` is one of STATUS_FILTERS. A null `courseId` matches every course. */
export function filterLabs(labs, { status, courseId }) {
  return labs
    .filter(STATUS_PREDICATES[status])
    .filter((lab) => courseId === null || lab.courseId === courseId);
}

/** Returns `[{key, data}]`. Groups keep the order of `labs`, but the latest completion is first. */
export function groupLabs(labs, now) {
  const labsByGroup = Object.fromEntries(GROUPS.map((group) => [group, []]));
  for (const lab of labs) {
    labsByGroup[getLabGroup(lab, now)].push(lab);
  }
  labsByGroup.completed.sort((a, b) => compareDesc(a.completedAt, b.completedAt));
  return GROUPS.map((group) => ({ key: group, data: labsByGroup[group] }));
}
