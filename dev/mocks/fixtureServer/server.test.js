import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it } from 'node:test';

import { startFixtureServer } from './server.js';
import { COURSES, getMediaKey } from './values.js';

describe('fixture server', () => {
  let server;

  beforeEach(async () => {
    server = await startFixtureServer();
  });
  afterEach(() => server.close());

  async function fetchJson(path, options) {
    const response = await fetch(server.url + path, options);
    return { status: response.status, body: await response.json() };
  }

  it('answers in the language of Accept-Language', async () => {
    const { body } = await fetchJson('/courses', { headers: { 'Accept-Language': 'el' } });

    assert.equal(body[0].title, COURSES.nursing.title.el);
  });

  for (const [status, code] of [
    [401, 'unauthorized'],
    [403, 'institution_unknown'],
    [409, 'conflict'],
    [429, 'rate_limited'],
  ]) {
    it(`answers ${status} with the code ${code} under the status switch`, async () => {
      server.setSwitch('GET /courses', { status });

      const result = await fetchJson('/courses');

      assert.deepEqual([result.status, result.body.code], [status, code]);
    });
  }

  it("prefers a route's switch to the switch of all routes", async () => {
    server.setSwitch('*', { status: 503 });
    server.setSwitch('GET /courses', { isEmpty: true });

    assert.deepEqual(await fetchJson('/courses'), { status: 200, body: [] });
  });

  it('drops the connection under the isUnreachable switch', async () => {
    server.setSwitch('*', { isUnreachable: true });

    await assert.rejects(fetchJson('/me'), { message: 'fetch failed' });
  });

  it('takes a switch over HTTP', async () => {
    await fetch(`${server.url}/switches`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ route: 'GET /me', status: 403 }),
    });

    assert.equal((await fetchJson('/me')).status, 403);
  });

  it('refuses a switch for a route that has no fixture', () => {
    assert.throws(() => server.setSwitch('GET /course', {}), /GET \/course/);
  });

  it('serves a byte range of a demo asset as media', async () => {
    const url = `${server.url}/media/${getMediaKey('documents/vital-signs.pdf')}`;

    const response = await fetch(url, { headers: { Range: 'bytes=0-3' } });

    assert.equal(await response.text(), '%PDF');
  });
});
