import { PassThrough } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { concurrently } from 'concurrently';

import { CommandError } from './errors.mjs';
import { ROOT_DIRECTORY } from './paths.mjs';
import { isPortListening } from './ports.mjs';

const STARTUP_TIMEOUT_MS = 180_000;
const SHUTDOWN_TIMEOUT_MS = 5_000;
const POLL_INTERVAL_MS = 100;

/** Starts `processes` as a group: when one exits or a signal arrives, all of them stop. */
export function startProcesses(processes, { environment, outputStream }) {
  const logStream = new PassThrough();
  logStream.pipe(outputStream);
  // A process that is stopping gets the signal again whenever another exits, and logs each one.
  const muteLogs = () => logStream.unpipe().resume();
  process.once('SIGINT', muteLogs);

  const { commands, result } = concurrently(
    processes.map(({ name, command }) => ({ name, command: `exec ${command}`, env: environment })),
    {
      cwd: ROOT_DIRECTORY,
      outputStream: logStream,
      prefixColors: ['auto'],
      padPrefix: true,
      killOthersOn: ['failure', 'success'],
      killTimeout: SHUTDOWN_TIMEOUT_MS,
    },
  );
  // Covers an exit that skips `stopProcesses`, such as a timeout of Playwright's global setup.
  process.once('exit', () => commands.forEach((command) => command.process?.kill('SIGKILL')));
  // Close events are in exit order, so the first one names the cause.
  const failedProcessName = result.then(
    () => null,
    ([firstCloseEvent]) => firstCloseEvent.command.name,
  );

  async function waitUntilStopped() {
    const name = await failedProcessName;
    if (name) throw new CommandError(`The ${name} process exited, so the others were stopped.`);
  }

  async function waitUntilListening(endpoint) {
    const deadline = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await isPortListening(endpoint))) {
      if (commands.some(({ state }) => state === 'exited')) {
        await waitUntilStopped();
        throw new CommandError('Start-up was interrupted.');
      }
      if (Date.now() > deadline) {
        throw new CommandError(`The ${endpoint.name} process never opened port ${endpoint.port}.`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  return {
    waitUntilStopped,
    async waitUntilReady() {
      await Promise.all(processes.filter(({ port }) => port).map(waitUntilListening));
    },
    async stopProcesses(signal = 'SIGTERM') {
      muteLogs();
      commands.forEach((command) => command.kill(signal));
      await failedProcessName;
    },
  };
}
