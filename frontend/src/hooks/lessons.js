import { fetchCourseLessons, fetchLesson, saveLessonProgress } from '../api/lessons';
import { applySlideProgress } from '../services/lessons/lessonProgress';
import { PROGRESS_QUERY_KEYS } from './progress';
import { defineWrite, useOptimisticQuery, useQueuedWrite } from './writeQueue';

const lessonKeys = {
  list: (courseId) => ['lessons', 'list', courseId],
  detail: (lessonId) => ['lessons', 'detail', lessonId],
};

const progressWrite = defineWrite({
  type: 'lesson.saveProgress',
  send: ({ payload: { lessonId, slideId, isFinished }, createdAt }) =>
    saveLessonProgress(lessonId, { slideId, isFinished, occurredAt: createdAt }),
  getOptimisticUpdates({ payload, createdAt }) {
    const updateLesson = (lesson) =>
      lesson.id === payload.lessonId
        ? applySlideProgress(lesson, { ...payload, occurredAt: createdAt })
        : lesson;
    return [
      { queryKey: lessonKeys.detail(payload.lessonId), update: updateLesson },
      { queryKey: lessonKeys.list(payload.courseId), update: (list) => list.map(updateLesson) },
    ];
  },
  getInvalidatedKeys: () => PROGRESS_QUERY_KEYS,
  // A refusal means that the slide or lesson was withdrawn, which the student cannot act on.
  refusalMessageKey: null,
});

/** The course's lessons in the instructor's order, without their slides. */
export function useCourseLessons(courseId) {
  return useOptimisticQuery({
    queryKey: lessonKeys.list(courseId),
    queryFn: () => fetchCourseLessons(courseId),
  });
}

export function useLesson(lessonId) {
  return useOptimisticQuery({
    queryKey: lessonKeys.detail(lessonId),
    queryFn: () => fetchLesson(lessonId),
  });
}

/** Returns a function that takes `{slideIndex, isFinished}`, offline too. */
export function useSaveSlideProgress(lesson) {
  const enqueueWrite = useQueuedWrite(progressWrite);
  return ({ slideIndex, isFinished }) =>
    enqueueWrite({
      lessonId: lesson.id,
      courseId: lesson.courseId,
      slideId: lesson.slides[slideIndex].id,
      slideIndex,
      isFinished,
    });
}
