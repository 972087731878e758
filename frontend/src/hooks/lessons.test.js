import { act, waitFor } from '@testing-library/react-native';

import {
  advanceTime,
  getJanuaryTime,
  renderHookWithProviders,
  server,
  setOnline,
} from '../../testing';
import { buildLesson, PROGRESS_ROUTE, stubLesson } from '../../testing/lessons';
import { useCourseLessons, useSaveSlideProgress } from './lessons';

const FINISHED_AT = getJanuaryTime(13, 10);

async function finishLessonOffline() {
  const { result } = await renderHookWithProviders(() => ({
    lessons: useCourseLessons('course-1').data,
    saveProgress: useSaveSlideProgress(buildLesson()),
  }));
  await waitFor(() => expect(result.current.lessons).toBeDefined());
  await setOnline(false);
  jest.setSystemTime(new Date(FINISHED_AT));
  await act(() => result.current.saveProgress({ slideIndex: 2, isFinished: true }));
  return result;
}

beforeEach(() => {
  stubLesson();
});

it('lists only the lesson finished offline as completed', async () => {
  server.stub('GET /courses/course-1/lessons', [buildLesson(), buildLesson({ id: 'lesson-2' })]);

  const result = await finishLessonOffline();

  expect(result.current.lessons.map((lesson) => lesson.completedAt)).toEqual([FINISHED_AT, null]);
});

it('sends offline progress with the time it was made', async () => {
  await finishLessonOffline();
  await advanceTime(60_000);

  await setOnline(true);

  await waitFor(() =>
    expect(server.getRequests(PROGRESS_ROUTE)).toMatchObject([
      { body: { occurredAt: FINISHED_AT } },
    ]),
  );
});
