import { parseMarkdown } from './parseMarkdown';
import { joinSpans } from './spans';

function formatContent(block) {
  if (block.type !== 'table') return joinSpans(block.spans);
  const rows = [block.header, ...block.rows.map((row) => row.cells)];
  return rows.map((cells) => cells.map(joinSpans).join('\t')).join('\n');
}

function formatBlock(block) {
  const prefix = block.listMarker
    ? `${'  '.repeat(block.listDepth - 1)}${block.listMarker} `
    : '  '.repeat(block.listDepth);
  return prefix + formatContent(block);
}

/** Returns the text for the clipboard: no markup or citation markers, and tab-separated tables. */
export function convertToPlainText(markdown, citationCount = 0) {
  return parseMarkdown(markdown, citationCount)
    .filter((block) => block.type !== 'rule')
    .map((block, index, blocks) => {
      const isInsideList = block.listDepth > 0 && blocks[index + 1]?.listDepth > 0;
      return formatBlock(block) + (isInsideList ? '\n' : '\n\n');
    })
    .join('')
    .trimEnd();
}
