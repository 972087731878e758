import * as fc from 'fast-check';

import { parseMarkdown } from './parseMarkdown';
import { joinSpans } from './spans';

function getTexts(markdown) {
  return parseMarkdown(markdown).map((block) => joinSpans(block.spans));
}

it.each([
  '2*3*4',
  '2**3**4',
  '15 mg*20 kg*4 doses',
  '(a+b)*(c+d)*(e)',
  'δόση*βάρος*ημέρες',
  '5~10 mg every 4~6 h',
  'Na <135 and K >5',
  'Na <a and K >5',
  '>5 mmol/L is high',
  '> 38 °C is a fever',
  '>=90%',
  '[Na+](mmol/L)',
  '[1]: 5mg',
  '<img src="https://example.org/a.png">',
  '<script>alert(1)</script>',
  'dose_per_kg',
])('keeps %j exactly as written', (markdown) => {
  expect(getTexts(markdown)).toEqual([markdown]);
});

it.each([
  ['a list item', '- >5 mmol/L'],
  ['the line after a paragraph', 'High:\n>5 mmol/L'],
  ['the line after a quote', '> High:\n>5 mmol/L'],
])('keeps a comparison that starts %s', (position, markdown) => {
  expect(getTexts(markdown).at(-1)).toBe('>5 mmol/L');
});

it('keeps a multiplication inside emphasis', () => {
  expect(parseMarkdown('*give 2*3 mg*')[0].spans).toEqual([
    { text: 'give 2*3 mg', isItalic: true },
  ]);
});

it('marks a quoted paragraph', () => {
  expect(parseMarkdown('> Never recap')).toMatchObject([
    { isQuoted: true, spans: [{ text: 'Never recap' }] },
  ]);
});

it('flattens a nested list in reading order', () => {
  expect(parseMarkdown('1. One\n   - Inner\n2. Two')).toMatchObject([
    { index: 0, listDepth: 1, listMarker: '1.' },
    { index: 1, listDepth: 2, listMarker: '•' },
    { index: 2, listDepth: 1, listMarker: '2.' },
  ]);
});

it.each([
  ['3. a\n7. b\n10. c', ['3.', '7.', '10.']],
  ['1. a\n1. b', ['1.', '2.']],
  ['- 2. a', ['•', '2.']],
])('numbers the list %j as %j', (markdown, expected) => {
  expect(parseMarkdown(markdown).map((block) => block.listMarker)).toEqual(expected);
});

it('treats a bracketed number above citationCount as text', () => {
  expect(parseMarkdown('a [2] b [3]', 2)[0].spans).toEqual([
    { text: 'a' },
    { text: '', citationIndex: 1 },
    { text: ' b [3]' },
  ]);
});

it('moves punctuation before the citation markers that it follows', () => {
  expect(parseMarkdown('Rest [1][2].', 2)[0].spans).toEqual([
    { text: 'Rest.' },
    { text: '', citationIndex: 0 },
    { text: '', citationIndex: 1 },
  ]);
});

it('gives every block and table row of any input a distinct index', () => {
  const fragment = fc.constantFrom(
    '\n',
    '\n\n',
    '  ',
    '- ',
    '1. ',
    '> ',
    '>5',
    '# ',
    '*',
    '**',
    '```',
    'a',
    '[1]',
    '|a|\n|-|\n|b|',
  );
  const property = fc.property(fc.array(fragment, { maxLength: 30, size: 'max' }), (fragments) => {
    const indexes = parseMarkdown(fragments.join(''), 1)
      .flatMap((block) => [block, ...(block.rows ?? [])])
      .map(({ index }) => index);

    expect(new Set(indexes).size).toBe(indexes.length);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
