import { getInitials } from './initials';

describe('getInitials', () => {
  it.each([
    ['Ελένη Παππά', 'ΕΠ'],
    ['Άννα Ήλιου', 'ΑΗ'],
    ['Émile Roux', 'ÉR'],
    [' mary  jane watson ', 'MW'],
    ['Alex', 'A'],
    ['', ''],
  ])('abbreviates "%s" as "%s"', (displayName, expected) => {
    expect(getInitials(displayName)).toBe(expected);
  });
});
