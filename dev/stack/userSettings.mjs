import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { resolveProjectPath } from './paths.mjs';

const DEFAULT_SETTINGS = {
  DATABASE_URL: 'postgresql://postgres:postgres@localhost:5432/chiron',
  REDIS_URL: 'redis://localhost:6379/0',
};

/** Returns the developer's settings. The environment overrides `.env`, which overrides defaults. */
export function readUserSettings() {
  const filePath = resolveProjectPath('.env');
  const fileSettings = existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
  return { ...DEFAULT_SETTINGS, ...fileSettings, ...process.env };
}
