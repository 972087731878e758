import path from 'node:path';

import { Marked } from 'marked';

import { captureIllustration, loadHtml } from './browser.mjs';
import { DEMO_NOTICES, INSTITUTION_NAME } from './labels.mjs';
import { prepareOutputPath, readJson, readText } from './sources.mjs';

const PAGE_BOUNDARY = /^(?=## )/m;
const QUANTITY = /\d[\d.,/]* (?:mmHg|°C|[mk]?g|m?L|mmol|[cm]m)(?:\/\w+)?\b/g;

/** Figures are rasterised so that their labels stay out of the text that the tutor quotes. */
async function convertMarkdown(page, markdown) {
  const marked = new Marked();
  const figureUrls = new Map();
  const imageTokens = [];
  marked.walkTokens(marked.lexer(markdown), (token) => {
    if (token.type === 'image') imageTokens.push(token);
  });
  for (const { href } of imageTokens) {
    const png = await captureIllustration(page, path.parse(href).name, 'white');
    figureUrls.set(href, `data:image/png;base64,${png.toString('base64')}`);
  }
  const renderFigure = ({ href, text }) =>
    `<img src="${figureUrls.get(href)}" alt=""><small>${text}</small>`;
  marked.use({ renderer: { image: renderFigure } });
  return marked.parse(markdown).replace(QUANTITY, '<span class="quantity">$&</span>');
}

async function assertPagesFit(page, file) {
  const overflowHeights = await page
    .locator('article')
    .evaluateAll((articles) =>
      articles.map((article) => article.scrollHeight - article.clientHeight),
    );
  const overflows = overflowHeights.flatMap((height, index) =>
    height > 0 ? [`page ${index + 1} by ${height} px`] : [],
  );
  if (overflows.length > 0) {
    throw new Error(`${file} overflows: ${overflows.join(', ')}`);
  }
}

/** Renders each document of course.json from the Markdown file with the same base name. */
export async function renderDocuments(page, courseDirectory) {
  const course = readJson(courseDirectory, 'course.json');
  const { language } = course;
  const demoNotice = DEMO_NOTICES[language];

  for (const { title, file } of course.documents) {
    const markdown = readText(courseDirectory, `${path.parse(file).name}.md`);
    const titleBlock = `<hgroup><h1>${title}</h1>${INSTITUTION_NAME} · ${course.term}</hgroup>`;
    let body = '';
    for (const [index, pageMarkdown] of markdown.split(PAGE_BOUNDARY).entries()) {
      body += `<section>
        <header><b>${title}</b><span>${course.title}</span></header>
        <article>${index === 0 ? titleBlock : ''}${await convertMarkdown(page, pageMarkdown)}</article>
        <footer><span>${INSTITUTION_NAME} · ${demoNotice}</span><b>${index + 1}</b></footer>
      </section>`;
    }
    await loadHtml(page, { body, stylesheet: 'document.css', language, title });
    await assertPagesFit(page, file);
    await page.pdf({
      path: prepareOutputPath(file),
      preferCSSPageSize: true,
      printBackground: true,
    });
  }
}
