import * as fc from 'fast-check';

import { createUtterances, MAX_UTTERANCE_LENGTH } from './createUtterances';

function getTexts(markdown, language = 'en', content = {}) {
  return createUtterances({ markdown, citationCount: 2, ...content }, language).map(
    ({ text }) => text,
  );
}

describe('Markdown', () => {
  it('drops the markup and no word', () => {
    expect(getTexts('## Dose\nDo *not* exceed **5 mg** if SpO2 < 90% [1].')).toEqual([
      'Dose.',
      'Do not exceed 5 milligrams if S P O 2 less than 90 percent.',
    ]);
  });

  it.each([
    ['Check it. [1][2]', 'Check it.'],
    ['Check it [1, 2].', 'Check it.'],
    ['Check it [1], [2].', 'Check it.'],
    ['Read [the guide](https://example.org/5mg).', 'Read the guide.'],
    ['Read the guide (https://example.org/a_(b)).', 'Read the guide.'],
    ['Read www.example.org, then rest.', 'Read, then rest.'],
    ['Read <https://example.org>.', 'Read.'],
    ['> Never recap.\n\n---', 'Never recap.'],
    ['**Warning:**never recap', 'Warning: never recap.'],
  ])('speaks no marker, URL or delimiter in %j', (markdown, expected) => {
    expect(getTexts(markdown)).toEqual([expected]);
  });

  it('keeps the numbers of steps', () => {
    expect(getTexts('3. Inflate\n4. Deflate\n   - slowly')).toEqual([
      '3. Inflate.',
      '4. Deflate.',
      'slowly.',
    ]);
  });

  it('separates a step number from a dose that follows it', () => {
    expect(getTexts('1. 5 mg at night')).toEqual(['1.', '5 milligrams at night.']);
  });

  it('reads a table row by row with its headings', () => {
    const markdown = '| Drug | Dose |\n|---|---|\n| Warfarin | 5 mg |\n| Digoxin | 125 mcg |';

    expect(getTexts(markdown).join(' ')).toBe(
      'Drug: Warfarin. Dose: 5 milligrams. Drug: Digoxin. Dose: 125 micrograms.',
    );
  });

  it('gives each sentence the index of its block', () => {
    const content = { title: 'Cuff', markdown: 'One. Two.\n\n- Three', notes: ['Note'] };

    const blockIndexes = createUtterances(content, 'en').map(({ blockIndex }) => blockIndex);

    expect(blockIndexes).toEqual([null, 0, 0, 1, null]);
  });

  it('speaks the title first and the notes last', () => {
    const notes = ['No course sources used', '300 mg is not on the cited page.'];

    expect(getTexts('Rest.', 'en', { title: 'Fit the cuff', notes })).toEqual([
      'Fit the cuff.',
      'Rest.',
      'No course sources used.',
      '300 milligrams is not on the cited page.',
    ]);
  });
});

describe('sentences', () => {
  it.each([
    ['en', 'Give 0.5 mg now.'],
    ['en', 'Use an opioid, e.g. Morphine.'],
    ['en', 'See p. 12 for approx. 5 examples of E. coli.'],
    ['en', 'Stop; Call for help.'],
    ['en', 'Give 5\nmg now.'],
    ['el', 'Δώσε 0,5 mg τώρα.'],
    ['el', 'Δώσε οπιοειδές, π.χ. 5 mg μορφίνης (βλ. σελ. 7).'],
  ])('does not split %s %j', (language, markdown) => {
    expect(getTexts(markdown, language)).toHaveLength(1);
  });

  it.each([
    ['en', 'Give 5 mg. 10 mg is too much.'],
    ['en', 'Give vitamin K. Check the INR.'],
    ['en', 'Why? It bleeds.'],
    ['en', 'Say “stop.” Then wait.'],
    ['en', 'Pulse 60\n100 is the limit'],
    ['el', 'Πού βρίσκεται; Στην καρδιά.'],
    ['el', 'Πού βρίσκεται\u037E Στην καρδιά.'],
  ])('splits %s %j in two', (language, markdown) => {
    expect(getTexts(markdown, language)).toHaveLength(2);
  });
});

describe('an answer of over 4,500 characters without a full stop', () => {
  const doses = Array.from({ length: 300 }, (value, index) => `then give ${index + 2} mg`);
  const markdown = doses.join(' ');

  it('is spoken whole and in order', () => {
    expect(getTexts(markdown).join(' ')).toBe(`${markdown.replaceAll('mg', 'milligrams')}.`);
  });

  it('stays within the utterance limit', () => {
    const lengths = getTexts(markdown).map((text) => text.length);

    expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_UTTERANCE_LENGTH);
  });

  it('is never split between a number and its unit', () => {
    expect(getTexts(markdown).filter((text) => /\d$/.test(text))).toEqual([]);
  });

  it('is spoken whole when it has no spaces', () => {
    expect(getTexts('a'.repeat(4600)).join('')).toBe(`${'a'.repeat(4600)}.`);
  });
});

describe('language', () => {
  it.each([
    ['en', 'Δώσε 5.000 IU.', 'el', 'Δώσε 5000 διεθνείς μονάδες.'],
    ['el', 'Give 5,000 IU of heparin.', 'en', 'Give 5000 international units of heparin.'],
    ['el', 'Wash hands, wear gloves.', 'en', 'Wash hands, wear gloves.'],
    ['el', 'Heparin 5.000 IU', 'el', 'Heparin 5000 διεθνείς μονάδες.'],
    ['en', 'β-blocker 50 μg', 'en', 'β-blocker 50 micrograms.'],
  ])('with profile %s reads %j in %s', (profileLanguage, markdown, language, text) => {
    expect(createUtterances({ markdown }, profileLanguage)).toMatchObject([{ language, text }]);
  });

  it('changes voice for a sentence quoted in the other language', () => {
    const markdown = 'This is what the page says. Η καρδιά έχει βαλβίδες.';

    expect(createUtterances({ markdown }, 'en')).toMatchObject([
      { language: 'en' },
      { language: 'el' },
    ]);
  });

  it('keeps Greek for a list item that has only Latin drug names', () => {
    const texts = getTexts(
      'Οι δόσεις είναι:\n\n- Amoxicillin clavulanic acid per os 1.000 mg',
      'el',
    );

    expect(texts[1]).toBe('Amoxicillin clavulanic acid per os 1000 χιλιοστόγραμμα.');
  });

  it('reads the values in a note with the separators of the answer', () => {
    const notes = ['5.000 IU is not on the cited page.'];

    const texts = getTexts('Δώσε 5.000 IU ηπαρίνης.', 'en', { notes });

    expect(texts[1]).toBe('5000 international units is not on the cited page.');
  });
});

describe.each([
  { language: 'en', prefix: 'The dose is', decimalSeparator: '.', decimalWord: 'point' },
  { language: 'el', prefix: 'Η δόση είναι', decimalSeparator: ',', decimalWord: 'κόμμα' },
])('numbers in $language', ({ language, prefix, decimalSeparator, decimalWord }) => {
  const quantityArbitrary = fc.record({
    connector: fc.constantFrom('–', '-', ' - ', '~', '/', ' × ', ' < ', ' ≥ ', ', ', '. ', ' [1] '),
    integer: fc.oneof(fc.nat(300), fc.nat(5_000_000)),
    isGrouped: fc.boolean(),
    fraction: fc.stringMatching(/^\d{0,3}$/),
    unit: fc.constantFrom('', 'mg', ' µg', ' IU', ' mmHg', '%', ' °C', ' mL/h', ' mg/kg/day'),
  });

  function formatQuantity({ connector, integer, isGrouped, fraction, unit }) {
    const integerText = integer.toLocaleString(language, { useGrouping: isGrouped });
    return connector + integerText + (fraction && decimalSeparator + fraction) + unit;
  }

  function parseSpokenNumbers(text) {
    const matches = text.matchAll(new RegExp(`(\\d+)(?: ${decimalWord}((?: \\d+)+))?`, 'g'));
    return [...matches].map(([, integer, fraction = '']) => ({
      integer: Number(integer),
      fraction: fraction.replaceAll(' ', ''),
    }));
  }

  it('loses and changes none', () => {
    const property = fc.property(
      fc.array(quantityArbitrary, { maxLength: 20, size: 'max' }),
      (quantities) => {
        const markdown = `${prefix} ${quantities.map(formatQuantity).join('')}`;

        const spokenNumbers = getTexts(markdown, language).flatMap(parseSpokenNumbers);

        expect(spokenNumbers).toEqual(
          quantities.map(({ integer, fraction }) => ({ integer, fraction })),
        );
      },
    );

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
