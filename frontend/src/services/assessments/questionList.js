import { bindNumbersToUnits } from '../markdown/spans';
import { getAnswer } from './draft';

function formatText(text) {
  return bindNumbersToUnits([{ text }])[0].text;
}

/** Returns the questions for display, each with a 1-based `number`, `chosenIndex` and `flagged`. */
export function buildQuestionList(questions, answers) {
  return questions.map(({ id, stem, options, points, answerKey }, index) => ({
    id,
    number: index + 1,
    stem: formatText(stem),
    options: options.map(formatText),
    points,
    answerKey: answerKey && { ...answerKey, explanation: formatText(answerKey.explanation) },
    ...getAnswer(answers, id),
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
