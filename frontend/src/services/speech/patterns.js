import { LETTER, SUPERSCRIPT_DIGITS } from '../markdown/characterClasses';
import { NOTATIONS, UNIT_ALIASES } from './notation';

/** Template tag that builds a global regular expression from the fragments below. */
export function compilePattern(strings, ...fragments) {
  return new RegExp(String.raw(strings, ...fragments), 'g');
}

/** Returns a fragment that matches the longest of `words`, which contain no metacharacters. */
export function joinAlternatives(words) {
  return `(?:${[...words].sort((first, second) => second.length - first.length).join('|')})`;
}

const UNIT_SYMBOLS = [...Object.keys(NOTATIONS.en.units), ...Object.keys(UNIT_ALIASES)];

export const TOKEN_START = String.raw`(?<!${LETTER}|\d|\d[.,])`;
export const TOKEN_END = String.raw`(?!${LETTER}|[\d${SUPERSCRIPT_DIGITS}⁻])`;
export const NUMBER = String.raw`\d+(?:[.,]\d+)?(?![.,]?\d)`;
export const UNIT_SYMBOL = `(?<!${LETTER})${joinAlternatives(UNIT_SYMBOLS)}`;
export const UNIT = UNIT_SYMBOL + TOKEN_END;
