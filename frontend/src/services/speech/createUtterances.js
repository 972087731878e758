import { BULLET, parseMarkdown } from '../markdown/parseMarkdown';
import { joinSpans } from '../markdown/spans';
import { detectDocumentLanguage, detectLanguage } from './detectLanguage';
import { expandNotation } from './expandNotation';
import { splitAtLength, splitSentences } from './splitText';

/**
 * @typedef {object} Utterance
 * @property {string} text
 * @property {'el' | 'en'} language
 * @property {number | null} blockIndex The Markdown block; null for the title and the notes.
 */

// Far below Android's limit of 4,000 characters, because resuming repeats the utterance.
export const MAX_UTTERANCE_LENGTH = 500;

const URL_PATTERN = /(?:https?:\/\/|www\.)(?:\([^\s)]*\)|[^\s()])*(?<![.,;:!?»"])/gi;
const PUNCTUATION_ONLY = /^[\s.,;:!?…*`|–—-]*$/;
const FINAL_PUNCTUATION = /[.,;:!?…]["”’»)]*$/;

function removeUrls(text) {
  return text.replace(URL_PATTERN, '').replace(/\(\)/g, '');
}

function getTablePassages({ index, header, rows }) {
  const headings = header.map(joinSpans);
  if (rows.length === 0) return [{ blockIndex: index, text: headings.join('\n') }];
  return rows.map((row) => {
    const lines = row.cells.map((cell, columnIndex) =>
      [headings[columnIndex], joinSpans(cell)].filter(Boolean).join(': '),
    );
    return { blockIndex: row.index, text: lines.filter(Boolean).map(addFullStop).join('\n') };
  });
}

function getPassages(block) {
  if (block.type === 'table') return getTablePassages(block);
  const stepNumber = block.listMarker === BULLET ? undefined : block.listMarker;
  return [{ blockIndex: block.index, text: joinSpans(block.spans), stepNumber }];
}

function addFullStop(text) {
  return FINAL_PUNCTUATION.test(text) ? text : `${text}.`;
}

/** Before a digit the step number is a separate sentence: "1. 5 mg" would sound like "1.5 mg". */
function prependStepNumber(sentences, stepNumber, language) {
  const [first, ...others] = sentences;
  if (!first || /^\d/.test(first.text)) return [{ text: stepNumber, language }, ...sentences];
  return [{ ...first, text: `${stepNumber} ${first.text}` }, ...others];
}

function convertPassage({ text, blockIndex = null, stepNumber, numberLanguage }, defaultLanguage) {
  const passageLanguage = detectLanguage(text, defaultLanguage);
  const sentences = splitSentences(text, passageLanguage)
    .filter((sentence) => !PUNCTUATION_ONLY.test(sentence))
    .map((sentence) => {
      const language = detectLanguage(sentence, passageLanguage);
      return { text: addFullStop(expandNotation(sentence, language, numberLanguage)), language };
    });
  const numberedSentences = stepNumber
    ? prependStepNumber(sentences, stepNumber, passageLanguage)
    : sentences;
  return numberedSentences.flatMap((sentence) =>
    splitAtLength(sentence.text, MAX_UTTERANCE_LENGTH).map((part) => ({
      text: part,
      language: sentence.language,
      blockIndex,
    })),
  );
}

/**
 * Converts an answer or a briefing card into what the speech engine says, in order.
 *
 * @param {object} content
 * @param {string} content.markdown
 * @param {number} [content.citationCount] The same value that MarkdownText receives.
 * @param {string} [content.title] Plain text, spoken first.
 * @param {string[]} [content.notes] Plain text in `profileLanguage`, spoken last.
 * @param {'el' | 'en'} profileLanguage
 * @returns {Utterance[]}
 */
export function createUtterances({ markdown, citationCount, title, notes = [] }, profileLanguage) {
  const passages = [
    { text: title ?? '' },
    ...parseMarkdown(markdown, citationCount).flatMap(getPassages),
  ].map((passage) => ({ ...passage, text: removeUrls(passage.text) }));
  const language = detectDocumentLanguage(
    passages.map(({ text }) => text).join('\n'),
    profileLanguage,
  );
  return [
    ...passages.flatMap((passage) => convertPassage(passage, language)),
    // The dose-check note quotes values from the answer, with the answer's separators.
    ...notes.flatMap((text) => convertPassage({ text, numberLanguage: language }, profileLanguage)),
  ];
}
