/**
 * Stand-in for the labs content provider: `node dev/mocks/labProvider.js --port N`.
 *
 * `GET /feed` serves the demo labs in the format of docs/labs.md. `PUT /labs/ID` adds or replaces a
 * lab and `DELETE /labs/ID` withdraws one, until the process exits.
 */
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import express from 'express';

import { courseIds } from '../seed/demo.mjs';
import { resolveProjectPath } from '../stack/paths.mjs';
import { startHttpServer } from './httpServer.js';

const PAGE_SIZE = 5;

function readCourseLabs(courseSlug) {
  const path = resolveProjectPath(`dev/seed/content/${courseSlug}/labs.json`);
  return JSON.parse(readFileSync(path, 'utf8')).map(({ slug, title, briefingItems }) => ({
    id: slug,
    title,
    briefingItems: briefingItems.map(({ heading, body, image }) => ({
      heading,
      body,
      imageUrl: image && `/assets/${image}`,
    })),
  }));
}

function createProviderApp(initialLabs) {
  const labsById = new Map(initialLabs.map((lab) => [lab.id, lab]));
  const app = express();

  app.use('/assets', express.static(resolveProjectPath('dev/seed/assets')));

  app.get('/feed', ({ query }, response) => {
    const startIndex = Number(query.offset ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    response.json({
      labs: [...labsById.values()].slice(startIndex, endIndex),
      next: endIndex < labsById.size ? `/feed?offset=${endIndex}` : null,
    });
  });

  app.put('/labs/:id', express.json(), ({ params, body }, response) => {
    labsById.set(params.id, { ...body, id: params.id });
    response.sendStatus(204);
  });

  app.delete('/labs/:id', ({ params }, response) => {
    labsById.delete(params.id);
    response.sendStatus(204);
  });

  return app;
}

const { values: options } = parseArgs({ options: { port: { type: 'string' } } });
const demoLabs = Object.keys(courseIds).flatMap(readCourseLabs);

await startHttpServer(createProviderApp(demoLabs), { port: Number(options.port) });
