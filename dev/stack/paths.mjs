import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

/** Returns the absolute path of `segments`, which are relative to the repository root. */
export function resolveProjectPath(...segments) {
  return path.join(ROOT_DIRECTORY, ...segments);
}
