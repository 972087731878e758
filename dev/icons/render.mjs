// Renders mark.svg into the PNG files that frontend/app.json names: node dev/icons/render.mjs
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../stack/chromium.mjs';

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../frontend/assets');
const IMAGES = [
  { name: 'icon', color: '#FFFFFF', background: '#0064D2', markWidth: '64%', radius: 0 },
  // Android masks an adaptive icon, and guarantees only a central circle of 61% of its width.
  { name: 'adaptive-icon', color: '#FFFFFF', background: 'none', markWidth: '44%', radius: 0 },
  {
    name: 'splash-light',
    color: '#FFFFFF',
    background: '#0064D2',
    markWidth: '60%',
    radius: '27%',
  },
  { name: 'splash-dark', color: '#06213F', background: '#6CB2FF', markWidth: '60%', radius: '27%' },
];

const markSvg = await readFile(path.join(import.meta.dirname, 'mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromiumPath() });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });

for (const { name, color, background, markWidth, radius } of IMAGES) {
  await page.setContent(`
    <style>
      body { margin: 0; }
      main { display: grid; place-items: center; height: 100vh; }
      main { color: ${color}; background: ${background}; border-radius: ${radius}; }
      svg { width: ${markWidth}; }
    </style>
    <main>${markSvg}</main>`);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
}

await browser.close();
