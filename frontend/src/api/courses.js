import httpClient from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CourseResponse'][]>} */
export function fetchCourses() {
  return httpClient.get('/courses');
}
