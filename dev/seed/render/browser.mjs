import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { prepareOutputPath, readIllustration, readText } from './sources.mjs';

const INTER_VARIANTS = { 400: '400Regular', 600: '600SemiBold', 700: '700Bold' };
const FONT_FACES = Object.entries(INTER_VARIANTS).map(buildFontFace).join('');
const PALETTE_FILTER = 'split[a][b];[a]palettegen[palette];[b][palette]paletteuse=dither=none';

function buildFontFace([weight, variant]) {
  const fontUrl = import.meta.resolve(`@expo-google-fonts/inter/${variant}/Inter_${variant}.ttf`);
  const fontData = readFileSync(new URL(fontUrl), 'base64');
  return `@font-face {
    font-family: Inter;
    font-weight: ${weight};
    src: url(data:font/ttf;base64,${fontData});
  }`;
}

export async function loadHtml(page, { body, stylesheet, language = 'en', title = '' }) {
  const styles = ['base.css', stylesheet].map((fileName) =>
    readText(import.meta.dirname, 'styles', fileName),
  );
  await page.setContent(`<!doctype html>
    <html lang="${language}">
      <title>${title}</title>
      <style>${FONT_FACES}${styles.join('')}</style>
      <body>${body}</body>
    </html>`);
  await page.evaluate('document.fonts.ready');
}

/** Returns the illustration `name` as a PNG buffer, on the CSS colour `background`. */
export async function captureIllustration(page, name, background) {
  const body = `<main style="background: ${background}">${readIllustration(name)}</main>`;
  await loadHtml(page, { body, stylesheet: 'illustration.css' });
  return page.locator('main').screenshot();
}

/** Writes `png` with a 256-colour palette, which is enough for flat artwork. */
export function writeIndexedPng(png, assetPath) {
  const outputPath = prepareOutputPath(assetPath);
  execFileSync('ffmpeg', ['-v', 'error', '-y', '-i', '-', '-vf', PALETTE_FILTER, outputPath], {
    input: png,
  });
}
