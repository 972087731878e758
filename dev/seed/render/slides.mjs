import { loadHtml, writeIndexedPng } from './browser.mjs';
import { DEMO_NOTICES } from './labels.mjs';
import { readIllustration, readJson } from './sources.mjs';

function buildSlideHtml({ heading, illustration, facts }, course) {
  const factItems = facts.map(({ value, label }) => `<li><b>${value}</b>${label}</li>`);
  return `<main>
    <h1>${heading}</h1>
    ${readIllustration(illustration)}
    <ul>${factItems.join('')}</ul>
    <footer><span>${course.title}</span><span>${DEMO_NOTICES[course.language]}</span></footer>
  </main>`;
}

export async function renderSlides(page, courseDirectory) {
  const course = readJson(courseDirectory, 'course.json');
  const slides = readJson(courseDirectory, 'lessons.json').flatMap((lesson) => lesson.slides);
  for (const { design, image } of slides) {
    const body = buildSlideHtml(design, course);
    await loadHtml(page, { body, stylesheet: 'slide.css', language: course.language });
    const hasOverflow = await page
      .locator('h1, li')
      .evaluateAll((boxes) => boxes.some((box) => box.scrollWidth > box.clientWidth));
    if (hasOverflow) {
      throw new Error(`${image} overflows: design.heading and each fact must fit on one line`);
    }
    writeIndexedPng(await page.locator('main').screenshot(), image);
  }
}
