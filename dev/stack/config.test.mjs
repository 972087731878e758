import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { createDevConfig, createTestConfig } from './config.mjs';

const MODEL_URL = 'http://localhost:8080/v1';

describe('createDevConfig', () => {
  it('binds to loopback by default', () => {
    assert.equal(createDevConfig({}).publicAddress, '127.0.0.1');
  });

  it('gives the app an API address on DEV_HOST', () => {
    const { environment } = createDevConfig({ DEV_HOST: '127.0.0.2' });

    assert.equal(environment.EXPO_PUBLIC_API_URL, 'http://127.0.0.2:8000');
  });

  it("does not give a real embedding model the stand-in's prefixes", () => {
    const { environment } = createDevConfig({ EMBEDDING_MODEL_URL: MODEL_URL });

    assert.equal(environment.EMBEDDING_QUERY_PREFIX, undefined);
  });

  it('keeps the embedding stand-in when only the chat model is replaced', () => {
    const { environment, urls } = createDevConfig({ CHAT_MODEL_URL: MODEL_URL });

    assert.deepEqual(
      [environment.CHAT_MODEL_URL, environment.EMBEDDING_MODEL_URL],
      [MODEL_URL, urls.model],
    );
  });
});

describe('createTestConfig', () => {
  it('names the database after the run', async () => {
    const options = { runId: 'abc', runtimeDirectory: 'var', previewUrl: 'http://localhost:8082' };

    const { environment } = await createTestConfig(options);

    assert.equal(new URL(environment.DATABASE_URL).pathname, '/chiron_e2e_abc');
  });
});
