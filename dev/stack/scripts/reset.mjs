/** `npm run dev:reset`: recreates the dev database and its media. */
import { rm } from 'node:fs/promises';

import { createDevConfig } from '../config.mjs';
import { runScript } from '../errors.mjs';
import { listServerProcesses } from '../processes.mjs';
import { assertPortsAreFree, deleteStackData, startStack } from '../stack.mjs';

await runScript(async () => {
  const config = createDevConfig();
  const { environment, runtimeDirectory } = config;
  const processes = listServerProcesses(config);
  // Fails before anything is deleted if `npm run dev` is using the database.
  await assertPortsAreFree(processes);
  await deleteStackData(environment);
  await rm(runtimeDirectory, { recursive: true, force: true });

  const processGroup = await startStack({ environment, processes, outputStream: process.stdout });
  await processGroup.stopProcesses();
  console.log('The dev database is recreated. Start Chiron with "npm run dev".');
});
