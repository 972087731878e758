import path from 'node:path';

import { captureIllustration, writeIndexedPng } from './browser.mjs';
import { readJson } from './sources.mjs';

/** Renders each image of labs.json from the illustration with the same base name. */
export async function renderBriefings(page, courseDirectory) {
  const items = readJson(courseDirectory, 'labs.json').flatMap((lab) => lab.briefingItems);
  const assetPaths = new Set(items.map((item) => item.image).filter(Boolean));
  for (const assetPath of assetPaths) {
    const png = await captureIllustration(page, path.parse(assetPath).name, 'var(--tint)');
    writeIndexedPng(png, assetPath);
  }
}
