import { LETTER, SUPERSCRIPT_DIGITS } from './characterClasses';
import { replaceTypographicHtml } from './replaceTypographicHtml';

/**
 * @typedef {object} Span A run of text with one style, or a citation marker.
 * @property {string} text Empty for a citation marker.
 * @property {number} [citationIndex] Zero-based: the marker "[1]" has index 0.
 * @property {boolean} [isBold]
 * @property {boolean} [isItalic]
 * @property {boolean} [isCode]
 */

// A run such as "[1]", "[1, 2]" or "[1][2]", and the punctuation after it.
const CITATION_MARKERS = / ?\[\d+(?:(?:, ?|\],? ?\[)\d+)*\]([.,;:!?](?=\s|$))?/g;
const SPACE_IN_QUANTITY = new RegExp(
  String.raw`(?<=[\d${SUPERSCRIPT_DIGITS}½¼¾]) (?=${LETTER}|[%°×])|(?<=[×<>≤≥]) (?=\d)`,
  'g',
);
const WORD_START = new RegExp(String.raw`^(?:${LETTER}|\d)`);
const RANGE_DASH = /(?<=\d)–(?=\d)/g;
const WORD_JOINER = '\u2060';

export const NO_BREAK_SPACE = '\u00A0';

function splitAtCitations(text, style, citationCount) {
  const spans = [];
  let startIndex = 0;
  for (const match of text.matchAll(CITATION_MARKERS)) {
    const [markers, punctuation = ''] = match;
    const numbers = markers.match(/\d+/g).map(Number);
    if (numbers.some((number) => number < 1 || number > citationCount)) continue;
    // Punctuation moves before the badges, after which it could wrap onto a line of its own.
    spans.push({ ...style, text: text.slice(startIndex, match.index) + punctuation });
    spans.push(...numbers.map((number) => ({ text: '', citationIndex: number - 1 })));
    startIndex = match.index + markers.length;
  }
  spans.push({ ...style, text: text.slice(startIndex) });
  return spans.filter((span) => span.text !== '' || isCitation(span));
}

export function isCitation(span) {
  return span.citationIndex !== undefined;
}

/** Flattens marked's inline tokens. A link keeps its label and an image its alternative text. */
export function createSpans(tokens, citationCount, style = {}) {
  return tokens.flatMap((token) => {
    switch (token.type) {
      case 'strong':
        return createSpans(token.tokens, citationCount, { ...style, isBold: true });
      case 'em':
        return createSpans(token.tokens, citationCount, { ...style, isItalic: true });
      case 'link':
      case 'image':
        return createSpans(token.tokens, citationCount, style);
      case 'codespan':
        return { text: token.text, isCode: true };
      case 'br':
        return { text: '\n' };
      case 'checkbox':
        return [];
      default:
        return splitAtCitations(replaceTypographicHtml(token.text), style, citationCount);
    }
  });
}

/** Returns the text without citation markers. "5[1]0" becomes "5 0", never "50". */
export function joinSpans(spans) {
  return spans
    .map((span, index) => {
      const isBeforeWord = WORD_START.test(spans[index + 1]?.text ?? '');
      return isCitation(span) && isBeforeWord ? ' ' : span.text;
    })
    .join('');
}

/** Prevents a line break inside a range, or before a number's unit, which may be in the next span. */
export function bindNumbersToUnits(spans) {
  const boundText = spans
    .map((span) => span.text)
    .join('')
    .replace(SPACE_IN_QUANTITY, NO_BREAK_SPACE);
  let endIndex = 0;
  return spans.map((span) => {
    const startIndex = endIndex;
    endIndex += span.text.length;
    const text = boundText.slice(startIndex, endIndex).replace(RANGE_DASH, `–${WORD_JOINER}`);
    return { ...span, text };
  });
}
