import httpClient from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WeekResponse']>} */
export function fetchWeek() {
  return httpClient.get('/home/week');
}

/** @returns {Promise<Schemas['CourseProgressResponse']>} */
export function fetchCourseProgress(courseId) {
  return httpClient.get(`/courses/${courseId}/progress`);
}
