import { LETTER, SUPERSCRIPT_DIGITS } from '../markdown/characterClasses';
import { AMBIGUOUS_SYMBOLS, NOTATIONS, UNIT_ALIASES } from './notation';
import {
  compilePattern,
  joinAlternatives,
  NUMBER,
  TOKEN_END,
  TOKEN_START,
  UNIT,
  UNIT_SYMBOL,
} from './patterns';

const DENOMINATOR_WORD = joinAlternatives(
  Object.values(NOTATIONS).flatMap((notation) => Object.keys(notation.denominators)),
);
const AMOUNT = `(?:${NUMBER}[⁻${SUPERSCRIPT_DIGITS}½¼¾]*|[½¼¾])`;
// The text before the slash of "12/min", "20 drops/min" or "mg/kg", but not of "night/day".
const NUMERATOR = String.raw`[\d${SUPERSCRIPT_DIGITS}]|[\d/] ?${LETTER}{2,}|${UNIT_SYMBOL}`;

const RATE_PER_WORD = compilePattern`/(?<=(?:${NUMERATOR}) ?/) ?(${DENOMINATOR_WORD})${TOKEN_END}`;
const RATE_PER_UNIT = compilePattern`/(?<=(?:${NUMERATOR}|${LETTER}{3}) ?/) ?(${UNIT})`;
// The same unit on both sides, as in "875 mg/125 mg", is a combination and not a rate.
const RATE_PER_QUANTITY = compilePattern`(${UNIT}|(?<=\d )${LETTER}+) ?/ ?(?=${NUMBER} ?(?!\1${TOKEN_END})${UNIT})`;
// "1990s" and "2 L-dopa tablets" contain no unit.
const UNIT_AFTER_AMOUNT = compilePattern`${TOKEN_START}(${AMOUNT})(?!s${TOKEN_END})([ -]?)(?!${LETTER}-${LETTER})(${UNIT})`;
// Captures the words on either side without consuming them.
const UNIT_WITHOUT_AMOUNT = compilePattern`(?<![\d'’])(?=${UNIT})(?<=(${LETTER}*) *)${UNIT}(?= *(${LETTER}*))`;

function getUnitName(symbol, isSingular, { units }) {
  const [singular, plural] = units[UNIT_ALIASES[symbol] ?? symbol];
  return isSingular ? singular : plural;
}

export function expandRates(text, notation) {
  const { words, denominators } = notation;
  return text
    .replace(RATE_PER_QUANTITY, `$1 ${words.rate} `)
    .replace(RATE_PER_WORD, (match, word) => ` ${words.rate} ${denominators[word] ?? word}`)
    .replace(
      RATE_PER_UNIT,
      (match, symbol) => ` ${words.rate} ${getUnitName(symbol, true, notation)}`,
    );
}

export function expandUnitsAfterAmounts(text, notation) {
  return text.replace(UNIT_AFTER_AMOUNT, (match, amount, separator, symbol) => {
    // A hyphen makes the quantity an adjective: "a 5-mL syringe".
    const isSingular = /^[1½¼]$/.test(amount) || separator === '-';
    return `${amount} ${getUnitName(symbol, isSingular, notation)}`;
  });
}

/** Covers "the dose in mg", "per kg" and a column heading such as "Flow (L/min)". */
export function expandUnitsWithoutAmounts(text, notation) {
  return text.replace(UNIT_WITHOUT_AMOUNT, (symbol, previousWord, nextWord) => {
    const isInRate = [previousWord, nextWord].includes(notation.words.rate);
    if (AMBIGUOUS_SYMBOLS.includes(symbol) && !isInRate) return symbol;
    return getUnitName(
      symbol,
      notation.singularDeterminers.includes(previousWord.toLowerCase()),
      notation,
    );
  });
}
