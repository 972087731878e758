// Renders dev/seed/content into dev/seed/assets. See README.md in this directory.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../../stack/chromium.mjs';
import { renderBriefings } from './briefings.mjs';
import { renderDocuments } from './documents.mjs';
import { renderNarration } from './narration.mjs';
import { renderSlides } from './slides.mjs';
import { listCourseDirectories } from './sources.mjs';

// Slides and illustrations are laid out 400 CSS pixels wide, about the width of a phone.
const DEVICE_SCALE_FACTOR = 3;
const RENDERERS = {
  documents: renderDocuments,
  briefings: renderBriefings,
  slides: renderSlides,
  narration: (_page, courseDirectory) => renderNarration(courseDirectory),
};

const { values } = parseArgs({
  options: {
    target: { type: 'string', multiple: true, default: Object.keys(RENDERERS) },
    course: { type: 'string', multiple: true, default: listCourseDirectories() },
  },
});
const unknownTarget = values.target.find((target) => !Object.hasOwn(RENDERERS, target));
if (unknownTarget !== undefined) {
  throw new Error(`--target is "${unknownTarget}"; expected ${Object.keys(RENDERERS).join(', ')}`);
}

const browser = await chromium.launch({
  executablePath: findChromiumPath(),
  // Hinting rounds glyph advances to whole pixels, which spaces small text unevenly in a PDF.
  args: ['--font-render-hinting=none'],
});
try {
  const page = await browser.newPage({ deviceScaleFactor: DEVICE_SCALE_FACTOR });
  for (const courseDirectory of values.course) {
    for (const target of values.target) {
      await RENDERERS[target](page, courseDirectory);
      console.log(`Rendered ${target} of ${path.basename(courseDirectory)}`);
    }
  }
} finally {
  await browser.close();
}
