/** `npm run dev`: runs the whole stack until Ctrl-C. */
import { institutions, logins } from '../../seed/demo.mjs';
import { createDevConfig } from '../config.mjs';
import { runScript } from '../errors.mjs';
import { listBundlerProcesses, listServerProcesses } from '../processes.mjs';
import { startStack } from '../stack.mjs';

function formatRow(label, value) {
  return `  ${label.padEnd(24)}${value}`;
}

function formatLogins([institutionKey, { name }]) {
  const rows = logins
    .filter(({ institution }) => institution === institutionKey)
    .map(({ email, description }) => formatRow(email, description));
  return ['', `Test logins at ${name}`, ...rows];
}

function formatSummary({ publicAddress, ports, urls }) {
  return [
    '',
    'Chiron is running. Ctrl-C stops it.',
    formatRow('Browser preview', urls.preview),
    formatRow('Metro, for a phone', `http://${publicAddress}:${ports.metro}`),
    formatRow('API', urls.api),
    ...Object.entries(institutions).flatMap(formatLogins),
    '',
  ].join('\n');
}

await runScript(async () => {
  const config = createDevConfig();
  const processGroup = await startStack({
    environment: config.environment,
    processes: [...listServerProcesses(config), ...listBundlerProcesses(config)],
    outputStream: process.stdout,
  });
  console.log(formatSummary(config));
  await processGroup.waitUntilStopped();
});
