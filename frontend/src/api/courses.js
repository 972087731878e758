import httpClient from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CourseSummary'][]>} */
export function fetchCourses() {
  return httpClient.get('/courses');
}
