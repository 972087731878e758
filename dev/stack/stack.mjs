import { assertPortIsFree } from './ports.mjs';
import { runPythonModule } from './python.mjs';
import { startProcesses } from './supervisor.mjs';

export async function assertPortsAreFree(processes) {
  await Promise.all(processes.filter(({ port }) => port).map(assertPortIsFree));
}

/**
 * Creates and migrates the database, starts `processes`, and loads the demo content unless it is
 * there already. Returns the running process group.
 */
export async function startStack({ environment, processes, outputStream }) {
  await assertPortsAreFree(processes);
  outputStream.write('Preparing the database…\n');
  await runPythonModule(['dev.stack.datastores', 'create'], environment);
  await runPythonModule(['alembic', '-c', 'backend/alembic.ini', 'upgrade', 'head'], environment);

  const processGroup = startProcesses(processes, { environment, outputStream });
  try {
    await processGroup.waitUntilReady();
    outputStream.write(await runPythonModule(['dev.seed'], environment));
  } catch (error) {
    await processGroup.stopProcesses();
    throw error;
  }
  return processGroup;
}

/** Drops the stack's database and deletes its Redis keys. */
export async function deleteStackData(environment) {
  await runPythonModule(['dev.stack.datastores', 'delete'], environment);
}
