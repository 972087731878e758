import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

import { resolveProjectPath } from '../../stack/paths.mjs';

function readTranslations(language) {
  const directory = resolveProjectPath('frontend/src/locales', language);
  return Object.fromEntries(
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => [
        path.basename(fileName, '.json'),
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
      ]),
  );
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
