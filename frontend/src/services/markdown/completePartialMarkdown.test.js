import { completePartialMarkdown } from './completePartialMarkdown';
import { convertToPlainText } from './convertToPlainText';

it.each([
  ['Give **5 m', 'Give **5 m**'],
  ['Give **5 mg*', 'Give **5 mg**'],
  ['Give **5 mg**', 'Give **5 mg**'],
  ['Give **', 'Give'],
  ['Do *no', 'Do *no*'],
  ['2*3', '2*3'],
  ['* One', '* One'],
  ['Rest [3]. Wait [', 'Rest. Wait'],
  ['Steps\n-', 'Steps'],
  ['| Drug | Do', '| Drug | Do\n|-|-|'],
])('completes %j as %j', (markdown, expected) => {
  expect(completePartialMarkdown(markdown)).toBe(expected);
});

it('leaves no markup visible in any prefix of an answer', () => {
  const answer = [
    '## Dose\n',
    '1. Give **5 mg** *slowly* [1].',
    '2. ***Never*** use `IM` [2][3].\n',
    '| Drug | Dose |\n|:---|---:|\n| **Warfarin** | 5 mg |\n| Digoxin | 1 mg |\n',
    '```\nrate = 5\n```\n',
    'Done.',
  ].join('\n');
  const prefixes = [...answer].map((character, index) => answer.slice(0, index + 1));

  const texts = prefixes.map((prefix) => convertToPlainText(completePartialMarkdown(prefix)));

  expect(texts.filter((text) => /[#*`|[\]-]/.test(text))).toEqual([]);
});
