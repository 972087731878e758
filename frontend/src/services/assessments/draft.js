/**
 * A draft is the phone's copy of an attempt in progress. `answers` and `savedAnswers` map question
 * ids to `{chosenIndex, flagged}`; the `saved` fields hold what the server last reported.
 */

const EMPTY_ANSWER = { chosenIndex: null, flagged: false };

export function getAnswer(answers, questionId) {
  return answers[questionId] ?? EMPTY_ANSWER;
}

export function indexAnswers(answerList) {
  return Object.fromEntries(answerList.map(({ questionId, ...answer }) => [questionId, answer]));
}

function isSameAnswer(a, b) {
  return a.chosenIndex === b.chosenIndex && a.flagged === b.flagged;
}

export function createDraft({ revision, answers: answerList, deadlineAt }) {
  const answers = indexAnswers(answerList);
  return {
    revision,
    answers,
    savedRevision: revision,
    savedAnswers: answers,
    deadlineAt,
    isSubmitRequested: false,
  };
}

export function hasUnsavedChanges(draft) {
  return draft.revision > draft.savedRevision;
}

export function applyAnswerChange(draft, questionId, change) {
  const answer = { ...getAnswer(draft.answers, questionId), ...change };
  return {
    ...draft,
    revision: draft.revision + 1,
    answers: { ...draft.answers, [questionId]: answer },
  };
}

export function buildAnswerSet({ revision, answers }) {
  return {
    revision,
    answers: Object.entries(answers).map(([questionId, answer]) => ({ questionId, ...answer })),
  };
}

/** Merges the server's `{revision, answers, deadlineAt}` into `draft`. */
export function mergeResponse(draft, response) {
  if (response.revision < draft.savedRevision) return draft;

  const saved = { ...createDraft(response), isSubmitRequested: draft.isSubmitRequested };
  if (draft.revision > saved.revision) {
    return { ...saved, revision: draft.revision, answers: { ...saved.answers, ...draft.answers } };
  }

  // If another device got to this revision first, the server ignored this phone's set. Its changes
  // are sent again, except to questions that the other device has also changed.
  const ignoredEntries = Object.entries(draft.answers).filter(([questionId, answer]) => {
    const baseAnswer = getAnswer(draft.savedAnswers, questionId);
    const savedAnswer = getAnswer(saved.answers, questionId);
    return !isSameAnswer(answer, baseAnswer) && isSameAnswer(savedAnswer, baseAnswer);
  });
  return ignoredEntries.reduce(
    (merged, [questionId, answer]) => applyAnswerChange(merged, questionId, answer),
    saved,
  );
}
