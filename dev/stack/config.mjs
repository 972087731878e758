/** The addresses and environment variables of a stack: the dev one, or one end-to-end run's. */
import path from 'node:path';

import { resolveProjectPath } from './paths.mjs';
import { findFreePorts, LOOPBACK_ADDRESS } from './ports.mjs';
import { PYTHON_ENVIRONMENT } from './python.mjs';
import { readUserSettings } from './userSettings.mjs';

const SERVER_PORTS = { api: 8000, identity: 8001, model: 8002, labProvider: 8003, mail: 8025 };
const BUNDLER_PORTS = { metro: 8081, preview: 8082 };

export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without it, Expo tries to download React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
};

function createModelSettings(modelUrl, overrides) {
  const chatSettings = { CHAT_MODEL_URL: modelUrl, CHAT_MODEL_NAME: 'stand-in' };
  const embeddingSettings = {
    EMBEDDING_MODEL_URL: modelUrl,
    EMBEDDING_MODEL_NAME: 'stand-in',
    EMBEDDING_QUERY_PREFIX: 'query: ',
    EMBEDDING_PASSAGE_PREFIX: 'passage: ',
  };
  // A real model must inherit neither the stand-in's name nor its prefixes.
  return {
    ...(overrides.CHAT_MODEL_URL ? {} : chatSettings),
    ...(overrides.EMBEDDING_MODEL_URL ? {} : embeddingSettings),
  };
}

function createConfig({ lanAddress, ports, previewUrl, runtimeDirectory, overrides }) {
  const publicHost = lanAddress || 'localhost';
  const urls = {
    api: `http://${publicHost}:${ports.api}`,
    identity: `http://${publicHost}:${ports.identity}`,
    model: `http://${LOOPBACK_ADDRESS}:${ports.model}/v1`,
    labProvider: `http://${LOOPBACK_ADDRESS}:${ports.labProvider}`,
    preview: previewUrl,
  };
  const environment = {
    ...process.env,
    SECRET_KEY: 'development-only-secret-key-0123456789',
    PUBLIC_URL: urls.api,
    ALLOWED_REDIRECT_URIS: JSON.stringify(['chiron://sign-in', `${previewUrl}/sign-in`]),
    CORS_ORIGINS: JSON.stringify([previewUrl]),
    MEDIA_ROOT: path.join(runtimeDirectory, 'media'),
    SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${ports.mail}`,
    MAIL_FROM: 'chiron@example.edu',
    ...createModelSettings(urls.model, overrides),
    SEED_IDENTITY_PROVIDER_URL: urls.identity,
    SEED_LAB_PROVIDER_URL: urls.labProvider,
    SEED_API_KEY_PATH: path.join(runtimeDirectory, 'admin-api-key'),
    EXPO_PUBLIC_API_URL: urls.api,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    ...EXPO_OFFLINE_ENVIRONMENT,
    ...overrides,
    ...PYTHON_ENVIRONMENT,
  };
  return {
    publicAddress: lanAddress || LOOPBACK_ADDRESS,
    ports,
    urls,
    runtimeDirectory,
    environment,
  };
}

export function createDevConfig(settings = readUserSettings()) {
  return createConfig({
    lanAddress: settings.DEV_HOST,
    ports: { ...SERVER_PORTS, ...BUNDLER_PORTS },
    previewUrl: `http://localhost:${BUNDLER_PORTS.preview}`,
    runtimeDirectory: resolveProjectPath('var/dev'),
    overrides: { ...settings, REDIS_KEY_PREFIX: 'chiron_dev' },
  });
}

/** Returns a config that shares only the PostgreSQL and Redis servers with any other stack. */
export async function createTestConfig({ runId, runtimeDirectory, previewUrl }) {
  const { DATABASE_URL, REDIS_URL } = readUserSettings();
  const namespace = `chiron_e2e_${runId}`;
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = namespace;
  return createConfig({
    ports: await findFreePorts(Object.keys(SERVER_PORTS)),
    previewUrl,
    runtimeDirectory,
    overrides: { DATABASE_URL: databaseUrl.href, REDIS_URL, REDIS_KEY_PREFIX: namespace },
  });
}
