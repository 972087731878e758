import { applySlideProgress, findNextLesson, getResumeIndex } from './lessonProgress';

const EARLIER = '2027-01-10T10:00:00Z';
const LATER = '2027-01-12T10:00:00Z';

describe('applySlideProgress', () => {
  it.each([
    ['stays on an unfinished slide', null, 2, false, { lastSlideIndex: 2, completedAt: null }],
    ['moves past a finished slide', null, 1, true, { lastSlideIndex: 2, completedAt: null }],
    ['completes at the last slide', null, 2, true, { lastSlideIndex: 2, completedAt: LATER }],
    ['keeps completion on going back', EARLIER, 0, false, { completedAt: EARLIER }],
    ['keeps the first completion time', EARLIER, 2, true, { completedAt: EARLIER }],
  ])('%s', (description, completedAt, slideIndex, isFinished, expectedFields) => {
    const progress = { slideIndex, isFinished, occurredAt: LATER };

    const lesson = applySlideProgress({ slideCount: 3, completedAt }, progress);

    expect(lesson).toMatchObject(expectedFields);
  });
});

describe('getResumeIndex', () => {
  it.each([
    ['not started', null, null, 0],
    ['on its last slide', 2, null, 2],
    ['played to its end', 2, EARLIER, 0],
    ['being replayed', 1, EARLIER, 1],
    ['shorter than the saved position', 7, null, 2],
  ])('resumes a lesson that is %s', (description, lastSlideIndex, completedAt, expectedIndex) => {
    expect(getResumeIndex({ slideCount: 3, lastSlideIndex, completedAt })).toBe(expectedIndex);
  });
});

describe('findNextLesson', () => {
  it.each([
    [[], 'c'],
    [['c'], 'd'],
    [['c', 'd'], 'a'],
    [['a', 'c', 'd'], undefined],
  ])('with %j completed, follows b with %s', (completedIds, expectedId) => {
    const lessons = ['a', 'b', 'c', 'd'].map((id) => ({
      id,
      completedAt: completedIds.includes(id) ? EARLIER : null,
    }));

    expect(findNextLesson(lessons, 'b')?.id).toBe(expectedId);
  });
});
