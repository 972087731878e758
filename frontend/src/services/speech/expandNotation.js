import { LETTER } from '../markdown/characterClasses';
import { INITIALISMS, NOTATIONS } from './notation';
import {
  expandBloodPressures,
  expandDashes,
  expandDecimals,
  expandDilutions,
  expandDosingIntervals,
  expandPowers,
  markDivisions,
  removeThousandsSeparators,
} from './numberRules';
import { compilePattern, joinAlternatives, TOKEN_END, TOKEN_START, UNIT_SYMBOL } from './patterns';
import { expandRates, expandUnitsAfterAmounts, expandUnitsWithoutAmounts } from './unitRules';

// [pattern, replacement]: gives each symbol the one spelling that the rules expect.
const SPELLING_VARIANTS = [
  [/\s+/g, ' '],
  [/\u00B5/g, 'μ'],
  [/[\u2010-\u2012]/g, '-'],
  [/(?<=\d)—(?=\d)/g, '–'],
  [/₂/g, '2'],
  [/-+>|=>/g, '→'],
  [/<=|⩽/g, '≤'],
  [/>=|⩾/g, '≥'],
  [/\+\/[-−]/g, '±'],
  [/(?<=^|[ (<>≤≥=~–-])\.(?=\d)/g, '0.'],
  [compilePattern`(?<=${LETTER}|[\d)%])(?:\*| \* )(?=${LETTER}|[\d(])`, '×'],
  [compilePattern`(?<=\d|${UNIT_SYMBOL}) ?x ?(?=\d)`, '×'],
];
const OPERATOR = compilePattern`${joinAlternatives(Object.keys(NOTATIONS.en.operators))}`;
const INITIALISM = compilePattern`${TOKEN_START}${joinAlternatives(INITIALISMS)}${TOKEN_END}`;

function applyReplacements(text, replacements) {
  return replacements.reduce((result, [pattern, value]) => result.replace(pattern, value), text);
}

function normalizeSpelling(text) {
  return applyReplacements(text, SPELLING_VARIANTS);
}

function expandOperators(text, { operators }) {
  return text.replace(OPERATOR, (operator) => ` ${operators[operator]} `);
}

function spellInitialisms(text) {
  return text.replace(INITIALISM, (initialism) => [...initialism.toUpperCase()].join(' '));
}

/** Removes the Markdown delimiters that had no pair, and the extra spaces that rules insert. */
function removeStrayCharacters(text) {
  return text
    .replace(/[ *`]+/g, ' ')
    .replace(/(?<=\() | (?=[.,)](?!\d))/g, '')
    .trim();
}

function inflectUnits(text, { inflections }) {
  return applyReplacements(text, inflections);
}

// Order matters: rules that recognise a number or a unit symbol precede those that rewrite it.
const RULES = [
  normalizeSpelling,
  expandDosingIntervals,
  expandDilutions,
  expandBloodPressures,
  expandDashes,
  expandRates,
  markDivisions,
  expandUnitsAfterAmounts,
  expandUnitsWithoutAmounts,
  expandPowers,
  expandDecimals,
  expandOperators,
  spellInitialisms,
  removeStrayCharacters,
  inflectUnits,
];

/**
 * Rewrites the clinical notation of one sentence as words of `language`. Digits stay digits, in
 * their order. `numberLanguage` decides whether "5,000" is an integer or a decimal.
 */
export function expandNotation(sentence, language, numberLanguage = language) {
  const text = removeThousandsSeparators(sentence, NOTATIONS[numberLanguage]);
  return RULES.reduce((result, applyRule) => applyRule(result, NOTATIONS[language]), text);
}
