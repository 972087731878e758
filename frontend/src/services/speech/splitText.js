import { LETTER, LOWERCASE_LETTER } from '../markdown/characterClasses';
import { compilePattern, joinAlternatives } from './patterns';

const ABBREVIATIONS = [
  ...['Dr', 'Mr', 'Mrs', 'Ms', 'Prof', 'St', 'Fig', 'fig', 'approx', 'max', 'Max', 'vs', 'p', 'pp'],
  ...['Δρ', 'βλ', 'Βλ', 'δηλ', 'εικ', 'κεφ', 'περ', 'σελ', 'κ'],
];
// The second alternative covers "e.g.", "i.v." and «π.χ.».
const ABBREVIATION = String.raw`(?<!${LETTER})(?:${joinAlternatives(ABBREVIATIONS)}|${LETTER}\.${LETTER})\.`;
const CLOSING_MARKS = '["”’»)]*';
// A full stop or a line break before a lowercase letter is inside a sentence.
const STATEMENT_END = String.raw`(?: (?<=[.…]${CLOSING_MARKS} )(?<!${ABBREVIATION} )|\n)(?!${LOWERCASE_LETTER})`;
const SENTENCE_BOUNDARIES = {
  en: compilePattern`${STATEMENT_END}|(?<=[!?]${CLOSING_MARKS})\s`,
  // NFC normalisation maps the Greek question mark, U+037E, to the semicolon.
  el: compilePattern`${STATEMENT_END}|(?<=[!?;]${CLOSING_MARKS})\s`,
};

// Each matches the longest prefix that ends at: a clause, a space away from any number, any space.
const PREFERRED_PREFIXES = [/^.*[,;:·] /, /^.*\D (?=\D)/, /^.+ /];

export function splitSentences(text, language) {
  return text
    .normalize('NFC')
    .replace(/[ \t]+/g, ' ')
    .split(SENTENCE_BOUNDARIES[language])
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}

/** Splits a single line into parts of at most `maxLength` characters. */
export function splitAtLength(text, maxLength) {
  const parts = [];
  let remainder = text;
  while (remainder.length > maxLength) {
    const candidate = remainder.slice(0, maxLength);
    const prefixes = PREFERRED_PREFIXES.map((pattern) => candidate.match(pattern)?.[0]);
    const part = prefixes.find(Boolean) ?? candidate;
    parts.push(part.trimEnd());
    remainder = remainder.slice(part.length);
  }
  return [...parts, remainder];
}
