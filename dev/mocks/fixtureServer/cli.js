/** `npm run dev:fixtures [-- --port N]`: serves the fixtures until Ctrl-C. */
import { parseArgs } from 'node:util';

import { runScript } from '../../stack/errors.mjs';
import { assertPortIsFree } from '../../stack/ports.mjs';
import { startFixtureServer } from './server.js';

await runScript(async () => {
  const { values: options } = parseArgs({ options: { port: { type: 'string', default: '8004' } } });
  const port = Number(options.port);
  await assertPortIsFree({ name: 'fixtures', port });
  const { url } = await startFixtureServer({ port });
  console.log(`The fixture server is at ${url}.`);
});
