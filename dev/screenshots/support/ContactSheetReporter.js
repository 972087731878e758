import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../../stack/chromium.mjs';
import { getArea, getScreenshotPath, SHEETS_DIRECTORY } from './outputPaths.js';

const SCREENSHOTS_PER_SHEET = 5;
const STYLESHEET = `
  body { margin: 0; }
  main { display: inline-flex; gap: 16px; padding: 12px 16px 16px; background: #dde3eb; }
  figure { margin: 0; }
  figcaption { padding-bottom: 8px; font: 600 16px sans-serif; text-align: center; }
  img { display: block; border-radius: 12px; }`;

function renderFigure(capture) {
  const base64 = readFileSync(getScreenshotPath(capture), 'base64');
  return `<figure>
    <figcaption>${capture.state}</figcaption><img srcset="data:image/png;base64,${base64} 2x">
  </figure>`;
}

function listCaptures(fileSuite) {
  const area = getArea(fileSuite.title);
  const variant = fileSuite.project().name;
  return fileSuite
    .allTests()
    .flatMap(({ annotations }) => annotations)
    .filter(({ type }) => type === 'capture')
    .map(({ description }) => ({ variant, area, state: description }));
}

async function replaceSheets(page, captures) {
  const fileNamePrefix = `${captures[0].area}-${captures[0].variant}-`;
  for (const fileName of readdirSync(SHEETS_DIRECTORY)) {
    if (fileName.startsWith(fileNamePrefix)) rmSync(path.join(SHEETS_DIRECTORY, fileName));
  }
  const figures = captures.map(renderFigure);
  for (let sheetNumber = 1; figures.length > 0; sheetNumber += 1) {
    const content = figures.splice(0, SCREENSHOTS_PER_SHEET).join('');
    const sheetPath = path.join(SHEETS_DIRECTORY, `${fileNamePrefix}${sheetNumber}.png`);
    await page.setContent(`<style>${STYLESHEET}</style><main>${content}</main>`);
    await page.locator('main').screenshot({ path: sheetPath });
    console.log(sheetPath);
  }
}

/** Lays out this run's screenshots side by side, per area and variant, in scenario order. */
export default class ContactSheetReporter {
  onBegin(config, rootSuite) {
    this.fileSuites = rootSuite.suites.flatMap((projectSuite) => projectSuite.suites);
  }

  async onEnd() {
    mkdirSync(SHEETS_DIRECTORY, { recursive: true });
    const browser = await chromium.launch({ executablePath: findChromiumPath() });
    const page = await browser.newPage();
    for (const captures of this.fileSuites.map(listCaptures)) {
      if (captures.length > 0) await replaceSheets(page, captures);
    }
    await browser.close();
  }
}
