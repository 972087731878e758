import { darkTheme, lightTheme } from './themes';

const MIN_CONTRAST_RATIO = 4.5;
const ACCENTS = ['primary', 'source', 'warning', 'error', 'success'];
const COLOR_PAIRS = [
  ...['text', 'muted', ...ACCENTS].flatMap((name) => [
    [name, 'background'],
    [name, 'surface'],
  ]),
  ...ACCENTS.flatMap((name) => [
    [name, `${name}Tint`],
    ['text', `${name}Tint`],
    ['onPrimary', name],
  ]),
  ['muted', 'neutralTint'],
  ['text', 'raisedSurface'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

// The relative luminance and contrast ratio formulas of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_, { colors }) => {
  it.each(COLOR_PAIRS)(
    'gives %s on %s a contrast ratio of at least 4.5',
    (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    },
  );
});
