import express from 'express';

import { startHttpServer } from './httpServer.js';

/** Stands in for Metro: serves the single-page web export in `directory`. */
export function startStaticServer(directory) {
  const app = express();
  app.use(express.static(directory));
  app.use((request, response) => response.sendFile('index.html', { root: directory }));
  return startHttpServer(app);
}
