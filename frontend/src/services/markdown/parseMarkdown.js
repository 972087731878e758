import { MarkedLexer } from 'react-native-marked';

import ClinicalTokenizer from './ClinicalTokenizer';
import { createSpans } from './spans';

/**
 * @typedef {import('./spans').Span} Span
 *
 * @typedef {object} Block
 * @property {'paragraph' | 'heading' | 'code' | 'table' | 'rule'} type
 * @property {number} index Identifies the block to both the renderer and read-aloud.
 * @property {number} listDepth 0 outside a list.
 * @property {boolean} isQuoted
 * @property {string} [listMarker] BULLET or a number such as "2.", on an item's first block.
 * @property {Span[]} spans Empty for a table and a rule.
 * @property {Span[][]} [header] A table's column headings.
 * @property {{index: number, cells: Span[][]}[]} [rows] Each row has its own block index.
 */

export const BULLET = '•';

/** Keeps the written numbers, except in a list that repeats one number for every item. */
function getListMarkers(list) {
  if (!list.ordered) return list.items.map(() => BULLET);
  const numbers = list.items.map((item) => parseInt(item.raw, 10));
  const isRepeated = numbers.every((number) => number === list.start);
  return numbers.map((number, index) => `${isRepeated ? number + index : number}.`);
}

/**
 * Parses Markdown into a flat list of blocks in reading order. "[n]" is a citation marker only
 * for 1 <= n <= citationCount, and text otherwise.
 *
 * @returns {Block[]}
 */
export function parseMarkdown(markdown, citationCount = 0) {
  let nextIndex = 0;

  const parseInline = (token) => createSpans(token.tokens, citationCount);
  const parseRow = (row) => ({ index: nextIndex++, cells: row.map(parseInline) });
  const createBlock = (type, nesting, spans = []) => ({
    type,
    index: nextIndex++,
    ...nesting,
    spans,
  });

  function parseList(list, nesting) {
    const markers = getListMarkers(list);
    return list.items.flatMap((item, itemIndex) => {
      const blocks = parseBlocks(item.tokens, nesting);
      // An item that is empty, or starts with a nested list, needs a block for its own marker.
      if (blocks.length === 0 || blocks[0].listMarker) {
        blocks.unshift(createBlock('paragraph', nesting));
      }
      return [{ ...blocks[0], listMarker: markers[itemIndex] }, ...blocks.slice(1)];
    });
  }

  function parseBlocks(tokens, nesting) {
    return tokens.flatMap((token) => {
      switch (token.type) {
        case 'paragraph':
        case 'text':
          return createBlock('paragraph', nesting, parseInline(token));
        case 'heading':
          return createBlock('heading', nesting, parseInline(token));
        case 'code':
          return createBlock('code', nesting, [{ text: token.text, isCode: true }]);
        case 'hr':
          return createBlock('rule', nesting);
        case 'table':
          return {
            ...createBlock('table', nesting),
            header: token.header.map(parseInline),
            rows: token.rows.map(parseRow),
          };
        case 'blockquote':
          return parseBlocks(token.tokens, { ...nesting, isQuoted: true });
        case 'list':
          return parseList(token, { ...nesting, listDepth: nesting.listDepth + 1 });
        default:
          return [];
      }
    });
  }

  const tokens = MarkedLexer(markdown, { gfm: true, tokenizer: new ClinicalTokenizer() });
  return parseBlocks(tokens, { listDepth: 0, isQuoted: false });
}
