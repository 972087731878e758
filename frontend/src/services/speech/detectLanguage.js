import { GREEK_LETTER } from '../markdown/characterClasses';
import { compilePattern } from './patterns';

// A single Greek letter is a symbol: "μg", "β-blocker".
const GREEK_WORD = compilePattern`${GREEK_LETTER}{2,}`;
const LATIN_WORD = /\b[A-Za-z][a-z]{2,}\b/g;
// Greek text writes drug names in Latin letters, so only function words indicate English.
const ENGLISH_FUNCTION_WORD =
  /\b(?:the|an|and|or|of|to|is|are|be|it|if|for|with|not|no|you|your|this|that|at|on|by|from|every|before|after)\b/gi;
const MAX_LATIN_WORDS_PER_GREEK_WORD = 3;
const MIN_ENGLISH_WORD_COUNT = 4;

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

/** Returns 'el' or 'en', or `defaultLanguage` for text such as "Heparin 5.000 IU". */
export function detectLanguage(text, defaultLanguage) {
  const greekCount = countMatches(text, GREEK_WORD);
  const englishCount = countMatches(text, ENGLISH_FUNCTION_WORD);
  if (englishCount > greekCount) return 'en';
  const isGreek =
    greekCount > englishCount &&
    countMatches(text, LATIN_WORD) <= greekCount * MAX_LATIN_WORDS_PER_GREEK_WORD;
  return isGreek ? 'el' : defaultLanguage;
}

/** For a whole answer or briefing, several words without a Greek one also indicate English. */
export function detectDocumentLanguage(text, defaultLanguage) {
  const isLatinOnly =
    countMatches(text, GREEK_WORD) === 0 &&
    countMatches(text, LATIN_WORD) >= MIN_ENGLISH_WORD_COUNT;
  return isLatinOnly ? 'en' : detectLanguage(text, defaultLanguage);
}
