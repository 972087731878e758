import httpClient from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['LessonSummaryResponse'][]>} */
export function fetchCourseLessons(courseId) {
  return httpClient.get(`/courses/${courseId}/lessons`);
}

/** @returns {Promise<Schemas['LessonResponse']>} */
export function fetchLesson(lessonId) {
  return httpClient.get(`/lessons/${lessonId}`);
}

/** @param {Schemas['SlideProgress']} progress */
export function saveLessonProgress(lessonId, progress) {
  return httpClient.post(`/lessons/${lessonId}/progress`, progress);
}
