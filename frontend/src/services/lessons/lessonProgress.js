/** Returns `lesson` as the server reports it after accepting the progress write. */
export function applySlideProgress(lesson, { slideIndex, isFinished, occurredAt }) {
  const nextIndex = isFinished ? slideIndex + 1 : slideIndex;
  return {
    ...lesson,
    lastSlideIndex: Math.min(nextIndex, lesson.slideCount - 1),
    completedAt: lesson.completedAt ?? (nextIndex >= lesson.slideCount ? occurredAt : null),
  };
}

/** Returns the index of the slide at which `lesson` opens. One played to its end starts again. */
export function getResumeIndex({ lastSlideIndex, slideCount, completedAt }) {
  const finalIndex = slideCount - 1;
  const savedIndex = Math.min(lastSlideIndex ?? 0, finalIndex);
  return completedAt && savedIndex === finalIndex ? 0 : savedIndex;
}

/** Returns the first incomplete lesson after `lessonId`, else the first one before it. */
export function findNextLesson(lessons, lessonId) {
  const index = lessons.findIndex((lesson) => lesson.id === lessonId);
  const isCandidate = (lesson) => lesson.id !== lessonId && !lesson.completedAt;
  return lessons.slice(index + 1).find(isCandidate) ?? lessons.find(isCandidate);
}
