import { getJanuaryTime, NOW } from '../../../testing';
import { buildLab } from '../../../testing/labs';
import { filterLabs, getLabGroup, groupLabs } from './labGroups';

it.each([
  ['a minute ago', { dueAt: getJanuaryTime(13, 9, 40) }, 'overdue'],
  ['in a minute', { dueAt: getJanuaryTime(13, 9, 42) }, 'thisWeek'],
  ['on Sunday night', { dueAt: getJanuaryTime(17, 23, 59) }, 'thisWeek'],
  ['at the start of Monday', { dueAt: getJanuaryTime(18, 0) }, 'later'],
  ['on no date', { dueAt: null }, 'noDueDate'],
  ['last week and done', { dueAt: getJanuaryTime(6), completedAt: getJanuaryTime(7) }, 'completed'],
])('groups a lab that is due %s', (_, fields, expectedGroup) => {
  expect(getLabGroup(buildLab(fields), NOW)).toBe(expectedGroup);
});

it('lists the latest completion first', () => {
  const labs = [5, 9, 7].map((day) => buildLab({ id: day, completedAt: getJanuaryTime(day) }));

  const { data } = groupLabs(labs, NOW).find((group) => group.key === 'completed');

  expect(data.map((lab) => lab.id)).toEqual([9, 7, 5]);
});

it.each([
  [{ status: 'all', courseId: null }, ['a', 'b', 'c']],
  [{ status: 'toDo', courseId: null }, ['a', 'c']],
  [{ status: 'completed', courseId: null }, ['b']],
  [{ status: 'toDo', courseId: 'course-1' }, ['a']],
])('filters by %j', (filter, expectedIds) => {
  const labs = [
    buildLab({ id: 'a' }),
    buildLab({ id: 'b', completedAt: getJanuaryTime(5) }),
    buildLab({ id: 'c', courseId: 'course-2' }),
  ];

  expect(filterLabs(labs, filter).map((lab) => lab.id)).toEqual(expectedIds);
});
