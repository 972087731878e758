import httpClient from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DocumentResponse'][]>} */
export function fetchCourseDocuments(courseId) {
  return httpClient.get(`/courses/${courseId}/documents`);
}

/** @returns {Promise<Schemas['DocumentResponse']>} */
export function fetchDocument(documentId) {
  return httpClient.get(`/documents/${documentId}`);
}
