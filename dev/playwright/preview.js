import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { startStaticServer } from '../mocks/staticServer.js';
import { EXPO_OFFLINE_ENVIRONMENT } from '../stack/config.mjs';
import { resolveProjectPath } from '../stack/paths.mjs';
import { RUN_DIRECTORY } from './run.js';

const EXPORT_DIRECTORY = path.join(RUN_DIRECTORY, 'preview');

async function exportPreview() {
  const expoArguments = [
    'export',
    '--platform',
    'web',
    '--no-minify',
    '--output-dir',
    EXPORT_DIRECTORY,
  ];
  await promisify(execFile)(resolveProjectPath('node_modules/.bin/expo'), expoArguments, {
    cwd: resolveProjectPath('dev/preview'),
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT },
  });
}

/**
 * Returns the preview of this run, whose `url` works once `build()` resolves. It is the running
 * Metro that PREVIEW_URL names, or else a fresh web export.
 */
export async function openPreview() {
  if (process.env.PREVIEW_URL) {
    return { url: new URL(process.env.PREVIEW_URL).origin, async build() {}, async close() {} };
  }
  const server = await startStaticServer(EXPORT_DIRECTORY);
  // Playwright's workers read the address from here.
  process.env.PREVIEW_URL = server.url;
  return {
    url: server.url,
    build: exportPreview,
    async close() {
      await server.close();
      await rm(EXPORT_DIRECTORY, { recursive: true, force: true });
    },
  };
}
