import { existsSync } from 'node:fs';
import path from 'node:path';

import { CommandError } from './errors.mjs';
import { readUserSettings } from './userSettings.mjs';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the path of the first Chromium executable on `PATH`. */
export function findChromiumPath() {
  const { CHROMIUM_PATH, PATH = '' } = readUserSettings();
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap((directory) =>
        EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
      );
  const chromiumPath = candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!chromiumPath) {
    throw new CommandError(
      'Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromiumPath;
}
