import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { CommandError } from './errors.mjs';
import { resolveProjectPath, ROOT_DIRECTORY } from './paths.mjs';

export const PYTHON_EXECUTABLE = 'backend/.venv/bin/python';
export const PYTHON_ENVIRONMENT = {
  PYTHONPATH: [resolveProjectPath('backend'), ROOT_DIRECTORY].join(path.delimiter),
  PYTHONUNBUFFERED: '1',
};

/** Returns the absolute path of the interpreter in the server's virtual environment. */
export function findPythonPath() {
  const pythonPath = resolveProjectPath(PYTHON_EXECUTABLE);
  // The interpreter also exists after an interrupted pip install; a package's script does not.
  if (!existsSync(path.join(path.dirname(pythonPath), 'uvicorn'))) {
    throw new CommandError(
      "The server's packages are missing. Run: python3 -m venv backend/.venv && " +
        'backend/.venv/bin/pip install --retries 1 --no-deps -r backend/requirements-dev.lock',
    );
  }
  return pythonPath;
}

/** Runs `python -m ...moduleArguments` and returns its stdout. A failure throws its stderr. */
export async function runPythonModule(moduleArguments, environment = process.env) {
  const child = spawn(findPythonPath(), ['-m', ...moduleArguments], {
    cwd: ROOT_DIRECTORY,
    env: { ...environment, ...PYTHON_ENVIRONMENT },
  });
  const [stdout, stderr, [exitCode, signal]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  if (signal) throw new CommandError(`${moduleArguments[0]} was interrupted by ${signal}.`);
  if (exitCode !== 0) throw new CommandError(stderr.trim());
  return stdout;
}
