import httpClient from './httpClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AssessmentResponse'][]>} */
export function fetchCourseAssessments(courseId) {
  return httpClient.get(`/courses/${courseId}/assessments`);
}

/** @returns {Promise<Schemas['AssessmentResponse']>} */
export function fetchAssessment(assessmentId) {
  return httpClient.get(`/assessments/${assessmentId}`);
}

/** @returns {Promise<Schemas['AttemptResponse']>} */
export function startAttempt(assessmentId) {
  return httpClient.post(`/assessments/${assessmentId}/attempts`);
}

/** @returns {Promise<Schemas['AttemptResponse']>} */
export function fetchAttempt(attemptId) {
  return httpClient.get(`/attempts/${attemptId}`);
}

/**
 * @param {Schemas['AnswerSet']} answerSet
 * @returns {Promise<Schemas['SavedAnswersResponse']>}
 */
export function saveAnswers(attemptId, answerSet) {
  return httpClient.put(`/attempts/${attemptId}/answers`, answerSet);
}

/**
 * @param {Schemas['Submission']} submission
 * @returns {Promise<Schemas['AttemptResponse']>}
 */
export function submitAttempt(attemptId, submission) {
  return httpClient.post(`/attempts/${attemptId}/submit`, submission);
}
