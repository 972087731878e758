import path from 'node:path';

import { resolveProjectPath } from '../../stack/paths.mjs';

export const SHEETS_DIRECTORY = resolveProjectPath('var/screenshots/sheets');

/** Returns the area of a scenario file: `labs` for labs.spec.js. */
export function getArea(specPath) {
  return path.basename(specPath, '.spec.js');
}

export function getScreenshotPath({ variant, area, state }) {
  return resolveProjectPath('var/screenshots', variant, `${area}-${state}.png`);
}
