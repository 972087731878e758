import { LETTER, SUPERSCRIPT_DIGITS } from '../markdown/characterClasses';
import { compilePattern, NUMBER, TOKEN_END, TOKEN_START, UNIT } from './patterns';

const QUANTITY = `${NUMBER}(?: ?${UNIT}(?:/${LETTER}+)*)?`;

// The first group cannot start with 0, so "0.125" and "0,125" are decimals in both languages.
const GROUPED_INTEGER = /(?<!\d|\d[.,])[1-9]\d{0,2}([.,\u2009\u202F])\d{3}(?:\1\d{3})*(?!\1?\d)/g;
// A chain such as the date "12.03.2027" is not a decimal.
const DECIMAL = /(?<!\d|\d[.,])(\d+)[.,](\d+)(?![.,]?\d)(?=( \d)?)/g;
const DOSING_INTERVAL = compilePattern`${TOKEN_START}[qQ](\d+(?:[-–]\d+)?) ?(?:hr?|H)${TOKEN_END}`;
const DILUTION = compilePattern`${TOKEN_START}1(?::| : )(?=\d+00(?!\d))(?!${NUMBER} ?${UNIT})`;
const SUPERSCRIPT_EXPONENT = compilePattern`(?<=\d)(⁻?)([${SUPERSCRIPT_DIGITS}]+)`;
const PRESSURE_TERM = /mm ?Hg|BP|ΑΠ|[Pp]ressure|[Ππ]ίεση|tension|[Υυ]π(?:έρ|ό)ταση/;
const PRESSURE_PAIR = compilePattern`(?<![\d/]|\d[.,])((?:[4-9]|[12]\d)\d(?: ?mmHg)?) ?/ ?([1-9]\d\d?)(?![.,/]?\d)(?= ?mm ?Hg|(?! ?${UNIT}))`;
// A dash is a subtraction only inside a calculation: "120 - 80 = 40", "(140 - 60) × 70".
const SUBTRACTION = compilePattern`${TOKEN_START}(${QUANTITY})(?:(?: – | ?- ?)(?=${QUANTITY} ?= ?\d)| [-–] (?=${QUANTITY}\) ?[×÷/]))`;
const DIVISION = compilePattern`/(?= ?${QUANTITY}\)? ?(?:= ?\d|×))`;
// A chain such as the date "2027-01-08" is not a range.
const RANGE = compilePattern`${TOKEN_START}(?<!\d-)(${QUANTITY}) ?[-–~] ?(?=[-−+]?${NUMBER}(?!-\d))`;
const NEGATIVE_SIGN = compilePattern`(?<=^|[ (:=<>≤≥≈×÷^])[-–](?=\d)`;

export function removeThousandsSeparators(text, { thousandsSeparator }) {
  return text.replace(GROUPED_INTEGER, (integer, separator) => {
    const isGrouping = separator === thousandsSeparator || /\s/.test(separator);
    return isGrouping ? integer.replace(/\D/g, '') : integer;
  });
}

export function expandDosingIntervals(text, { words }) {
  return text.replace(DOSING_INTERVAL, `${words.interval} $1 h`);
}

export function expandDilutions(text, { words }) {
  return text.replace(DILUTION, `1 ${words.dilution} `);
}

/** Needs a PRESSURE_TERM in the sentence, because "50/50" and "80/20" have the same shape. */
export function expandBloodPressures(text, { words }) {
  if (!PRESSURE_TERM.test(text)) return text;
  return text.replace(PRESSURE_PAIR, `$1 ${words.bloodPressure} $2`);
}

/** Reads a dash or tilde as a range, or rewrites it as the operator that it stands for. */
export function expandDashes(text, { words }) {
  return text
    .replace(SUBTRACTION, '$1−')
    .replace(RANGE, `$1 ${words.range} `)
    .replace(NEGATIVE_SIGN, '−')
    .replace(/~(?= ?\d)/g, '≈');
}

/** A slash is a division only inside a calculation: "500 mg / 250 mg = 2". */
export function markDivisions(text) {
  return text.replace(DIVISION, '÷');
}

export function expandPowers(text, { words }) {
  return text
    .replace(SUPERSCRIPT_EXPONENT, (match, sign, superscripts) => {
      const digits = [...superscripts].map((digit) => SUPERSCRIPT_DIGITS.indexOf(digit));
      return `^${sign && '−'}${digits.join('')}`;
    })
    .replace(/(?<=\d)\^(?=−?\d)/g, ` ${words.power} `);
}

export function expandDecimals(text, { words, fractionDigitGroups }) {
  return text.replace(DECIMAL, (match, integer, fraction, nextDigit) => {
    const parts = [integer, words.decimalSeparator, ...fraction.match(fractionDigitGroups)];
    // Without a pause, "0.5 3 times a day" would sound like "0.53 times a day".
    return parts.join(' ') + (nextDigit ? ',' : '');
  });
}
