import i18n, { LANGUAGES } from '../config/i18n';

function flattenStrings(node, keyPath = []) {
  if (typeof node === 'string') return [[keyPath.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => flattenStrings(child, [...keyPath, key]));
}

function getStrings(language) {
  return flattenStrings(i18n.getResourceBundle(language, 'translation'));
}

function getKeys(language) {
  return getStrings(language)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    getStrings(language).map(([key, text]) => [key, new Set(text.match(/{{.+?}}|<\w+>/g))]),
  );
}

describe('locale files', () => {
  it('have the same keys in Greek and English', () => {
    expect(getKeys('el')).toEqual(getKeys('en'));
  });

  it('have the same placeholders in Greek and English', () => {
    expect(getPlaceholdersByKey('el')).toEqual(getPlaceholdersByKey('en'));
  });

  it.each(LANGUAGES)('have no empty string in %s', (language) => {
    expect(getStrings(language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
