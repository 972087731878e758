import { createWriteStream } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { openPreview } from '../../dev/playwright/preview.js';
import { RUN_DIRECTORY, RUN_ID } from '../../dev/playwright/run.js';
import { createTestConfig } from '../../dev/stack/config.mjs';
import { listServerProcesses } from '../../dev/stack/processes.mjs';
import { deleteStackData, startStack } from '../../dev/stack/stack.mjs';

/** Starts this run's own stack, and returns the function that removes it. */
export default async function startTestStack() {
  await mkdir(RUN_DIRECTORY, { recursive: true });
  const preview = await openPreview();
  const config = await createTestConfig({
    runId: RUN_ID,
    runtimeDirectory: RUN_DIRECTORY,
    previewUrl: preview.url,
  });
  const { environment } = config;
  const outputStream = createWriteStream(path.join(RUN_DIRECTORY, 'server.log'));
  const [stackResult, buildResult] = await Promise.allSettled([
    startStack({ environment, processes: listServerProcesses(config), outputStream }),
    preview.build(),
  ]);

  async function removeTestStack() {
    await Promise.all([stackResult.value?.stopProcesses('SIGKILL'), preview.close()]);
    await deleteStackData(environment);
  }

  const startupError = stackResult.reason ?? buildResult.reason;
  if (startupError) {
    await removeTestStack();
    throw startupError;
  }
  // Playwright's workers read these.
  process.env.E2E_API_URL = config.urls.api;
  process.env.E2E_LAB_PROVIDER_URL = config.urls.labProvider;
  process.env.E2E_API_KEY = await readFile(environment.SEED_API_KEY_PATH, 'utf8');
  return removeTestStack;
}
