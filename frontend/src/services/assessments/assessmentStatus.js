export function findAttemptInProgress(assessment) {
  return assessment.attempts.find((attempt) => attempt.state === 'in_progress');
}

export function listSubmittedAttempts(assessment) {
  return assessment.attempts.filter((attempt) => attempt.state !== 'in_progress');
}

export function findBestAttempt(assessment) {
  return listSubmittedAttempts(assessment).sort((a, b) => b.score - a.score)[0];
}

export function countAttemptsLeft(assessment) {
  return Math.max(0, assessment.maxAttempts - assessment.attempts.length);
}

/** @returns {'inProgress' | 'notOpen' | 'closed' | 'noAttemptsLeft' | 'open'} */
export function getAssessmentStatus(assessment) {
  if (findAttemptInProgress(assessment)) return 'inProgress';
  if (assessment.availability === 'not_open') return 'notOpen';
  if (assessment.availability === 'closed') return 'closed';
  return countAttemptsLeft(assessment) === 0 ? 'noAttemptsLeft' : 'open';
}
