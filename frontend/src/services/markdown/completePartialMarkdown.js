// A last line such as "##", "-", "2." or "|--": markup whose content has not arrived.
const MARKUP_ONLY_LINE = /(?:^|\n)(?:[ #>*+=|:`-]*| *\d+[.)]? ?)$/;
// Complete markers are hidden too: the server renumbers or removes them when the answer ends.
const CITATION_MARKER = / ?\[(?:[\d, ]*$|\d\d?(?:, ?\d\d?)*\])/g;
const PARTIAL_LINK = /!?\[([^\]\n]*)\]\(http[^)\s]*$/;
const TRAILING_DELIMITERS = /[\s*`]+$/;
const DELIMITER = /\*\*|\*|`/g;

function closeDelimiters(line) {
  const openDelimiters = [];
  for (const match of line.matchAll(DELIMITER)) {
    const [delimiter] = match;
    const previousCharacter = line[match.index - 1] ?? ' ';
    const nextCharacter = line[match.index + delimiter.length] ?? ' ';
    if (openDelimiters.includes(delimiter)) {
      openDelimiters.splice(openDelimiters.indexOf(delimiter), 1);
    } else if (/[\s(*]/.test(previousCharacter) && nextCharacter !== ' ') {
      openDelimiters.unshift(delimiter);
    }
  }
  return line + openDelimiters.join('');
}

function isTableRow(line = '') {
  return line.trimStart().startsWith('|');
}

function createDelimiterRow(headerRow) {
  const columnCount = headerRow
    .trim()
    .replace(/^\||\|$/g, '')
    .split('|').length;
  return `${'|-'.repeat(columnCount)}|`;
}

/** Makes the text of an answer that is still streaming parse without visible markup. */
export function completePartialMarkdown(markdown) {
  const lines = markdown
    .replace(CITATION_MARKER, '')
    .replace(PARTIAL_LINK, '$1')
    .replace(TRAILING_DELIMITERS, '')
    .replace(MARKUP_ONLY_LINE, '')
    .split('\n');
  const lastLine = closeDelimiters(lines.pop());
  const isHeaderRow = isTableRow(lastLine) && !isTableRow(lines.at(-1));
  return [...lines, lastLine, ...(isHeaderRow ? [createDelimiterRow(lastLine)] : [])].join('\n');
}
