import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { startHttpServer } from '../mocks/httpServer.js';
import { assertPortIsFree, findFreePorts } from './ports.mjs';
import { runPythonModule } from './python.mjs';
import { readUserSettings } from './userSettings.mjs';

const { closedPort } = await findFreePorts(['closedPort']);

describe('preflight checks', () => {
  for (const [fault, settings, expectedMessage] of [
    ['a malformed DATABASE_URL', { DATABASE_URL: 'chiron' }, /^Set DATABASE_URL in the form .*$/],
    ['a malformed REDIS_URL', { REDIS_URL: 'localhost' }, /^Set REDIS_URL in the form .*$/],
    [
      'an unreachable PostgreSQL',
      { DATABASE_URL: `postgresql://127.0.0.1:${closedPort}/chiron` },
      /^PostgreSQL is unreachable at 127\.0\.0\.1:\d+\. .*$/,
    ],
    [
      'an unreachable Redis',
      { REDIS_URL: `redis://127.0.0.1:${closedPort}` },
      /^Redis is unreachable\. .*$/,
    ],
  ]) {
    it(`reports ${fault} in one line`, async () => {
      const environment = { ...readUserSettings(), ...settings };

      const result = runPythonModule(['dev.stack.datastores', 'check'], environment);

      await assert.rejects(result, { message: expectedMessage });
    });
  }

  it('names the process whose port is in use', async (context) => {
    const server = await startHttpServer(() => {});
    context.after(server.close);

    const result = assertPortIsFree({ name: 'api', port: Number(new URL(server.url).port) });

    await assert.rejects(result, { message: /^Port \d+ \(api\) is in use\. .*$/ });
  });
});
