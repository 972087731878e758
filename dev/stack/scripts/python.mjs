/** Runs the virtual environment's Python with this script's arguments and the server addresses. */
import { spawnSync } from 'node:child_process';

import { runScript } from '../errors.mjs';
import { findPythonPath, PYTHON_ENVIRONMENT } from '../python.mjs';
import { readUserSettings } from '../userSettings.mjs';

await runScript(() => {
  const { DATABASE_URL, REDIS_URL } = readUserSettings();
  const { status } = spawnSync(findPythonPath(), process.argv.slice(2), {
    env: { ...process.env, ...PYTHON_ENVIRONMENT, DATABASE_URL, REDIS_URL },
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
});
