import { act, waitFor } from '@testing-library/react-native';

import { renderHookWithProviders, server, setOnline } from '../../testing';
import { buildLesson, PROGRESS_ROUTE, stubLesson } from '../../testing/lessons';
import { useCourseLessons, useSaveSlideProgress } from './lessons';

async function finishLessonOffline() {
  const { result } = await renderHookWithProviders(() => ({
    lessons: useCourseLessons('course-1').data,
    saveProgress: useSaveSlideProgress(buildLesson()),
  }));
  await waitFor(() => expect(result.current.lessons).toBeDefined());
  await setOnline(false);
  jest.setSystemTime(new Date('2027-01-10T10:01:00Z'));
  await act(() => result.current.saveProgress({ slideIndex: 2, isFinished: true }));
  return result;
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T10:00:00Z') });
  stubLesson();
});
afterEach(() => jest.useRealTimers());

it('lists only the lesson finished offline as completed', async () => {
  server.stub('GET /courses/course-1/lessons', [buildLesson(), buildLesson({ id: 'lesson-2' })]);

  const result = await finishLessonOffline();

  expect(result.current.lessons.map((lesson) => lesson.completedAt)).toEqual([
    '2027-01-10T10:01:00.000Z',
    null,
  ]);
});

it('sends offline progress with the time it was made', async () => {
  await finishLessonOffline();
  jest.setSystemTime(new Date('2027-01-10T10:05:00Z'));

  await setOnline(true);

  await waitFor(() =>
    expect(server.getRequests(PROGRESS_ROUTE)).toMatchObject([
      { body: { occurredAt: '2027-01-10T10:01:00.000Z' } },
    ]),
  );
});
