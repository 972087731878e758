import { SUPERSCRIPT_DIGITS } from './characterClasses';

const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';
const ENTITIES = {
  '&lt;': '<',
  '&gt;': '>',
  '&le;': '≤',
  '&ge;': '≥',
  '&amp;': '&',
  '&nbsp;': ' ',
};

function convertDigits(digits, alphabet) {
  return [...digits].map((digit) => alphabet[digit]).join('');
}

/**
 * Replaces the HTML that stands for a plain character, such as "10<sup>9</sup>", with that
 * character. All other HTML stays visible as text.
 */
export function replaceTypographicHtml(text) {
  return text
    .replace(/<br ?\/?>/g, '\n')
    .replace(/<sup>(\d+)<\/sup>/g, (match, digits) => convertDigits(digits, SUPERSCRIPT_DIGITS))
    .replace(/<sub>(\d+)<\/sub>/g, (match, digits) => convertDigits(digits, SUBSCRIPT_DIGITS))
    .replace(/&[a-z]+;/g, (entity) => ENTITIES[entity] ?? entity);
}
