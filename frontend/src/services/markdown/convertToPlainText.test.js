import { convertToPlainText } from './convertToPlainText';

it.each([
  ['removes markup and citation markers', '## Dose\nGive **5 mg** [1].', 'Dose\n\nGive 5 mg.'],
  ['keeps list markers and nesting', '1. One\n   - Inner\n2. Two', '1. One\n  • Inner\n2. Two'],
  ['separates table cells with tabs', '| A | B |\n|-|-|\n| 1 | 2 |', 'A\tB\n1\t2'],
  ['keeps the numbers around a marker apart', 'Day 5 [1]10 mg', 'Day 5 10 mg'],
  ['converts a <br> tag to a line break', '5 mg<br>10 mg', '5 mg\n10 mg'],
  ['converts exponents and subscripts', '10<sup>9</sup> O<sub>2</sub>', '10⁹ O₂'],
  ['decodes an escaped comparison', 'K &gt;5', 'K >5'],
])('%s', (behaviour, markdown, expected) => {
  expect(convertToPlainText(markdown, 1)).toBe(expected);
});
