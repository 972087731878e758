import { readFileSync } from 'node:fs';

import { createInstance } from 'i18next';

import { resolveProjectPath } from '../../stack/paths.mjs';

function readTranslations(language) {
  const path = resolveProjectPath(`frontend/src/locales/${language}.json`);
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** Resolves to i18next's `t` function over the app's own strings. */
export function createTranslator(language) {
  return createInstance().init({
    lng: language,
    resources: { [language]: { translation: readTranslations(language) } },
    nsSeparator: false,
    interpolation: { escapeValue: false },
  });
}
