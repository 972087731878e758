import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SEED_DIRECTORY = path.dirname(import.meta.dirname);
const CONTENT_DIRECTORY = path.join(SEED_DIRECTORY, 'content');

export function listCourseDirectories() {
  return readdirSync(CONTENT_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => path.join(CONTENT_DIRECTORY, entry.name));
}

export function readText(...pathSegments) {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

export function readJson(...pathSegments) {
  return JSON.parse(readText(...pathSegments));
}

export function readIllustration(name) {
  return readText(import.meta.dirname, 'illustrations', `${name}.svg`);
}

/** Returns the absolute path of `assetPath` after creating its parent directory. */
export function prepareOutputPath(assetPath) {
  const outputPath = path.join(SEED_DIRECTORY, 'assets', assetPath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  return outputPath;
}
