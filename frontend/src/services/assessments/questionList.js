import { getAnswer } from './draft';

/** Adds to each question its 1-based `number`, and the `chosenIndex` and `flagged` of its answer. */
export function attachAnswers(questions, answers) {
  return questions.map((question, index) => ({
    ...question,
    ...getAnswer(answers, question.id),
    number: index + 1,
  }));
}

export function isUnanswered(question) {
  return question.chosenIndex === null;
}

export function isFlagged(question) {
  return question.flagged;
}

/** An unanswered question counts as incorrect. */
export function isIncorrect(question) {
  return question.chosenIndex !== question.answerKey.correctIndex;
}
