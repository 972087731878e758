import { createHttpError, flushUpdates, NOW, server, setOnline, STUDENT_ID } from '../../testing';
import { expireSignIn, restartApp, signInStudent, startSignedIn } from '../../testing/session';
import httpClient from '../api/httpClient';
import { MAX_BACKOFF_DELAY_MS } from './backoff';
import { defineWrite } from './writeDefinitions';

const ROUTE = 'PUT /notes';
const { type } = defineWrite({
  type: 'note.save',
  send: ({ payload, createdAt }) => httpClient.put('/notes', { text: payload, createdAt }),
});

function getSentTexts() {
  return server.getRequests(ROUTE).map(({ body }) => body.text);
}

async function enqueueOffline(...texts) {
  const session = await startSignedIn();
  await setOnline(false);
  await Promise.all(texts.map((text) => session.writeQueue.enqueueWrite(type, text)));
  return session;
}

async function reconnectDevice() {
  await setOnline(true);
  await flushUpdates();
}

beforeEach(() => {
  server.stub(ROUTE, {});
});

it('sends an offline write on reconnect, with the time it was made', async () => {
  await enqueueOffline('first');
  jest.advanceTimersByTime(60_000);

  await reconnectDevice();

  expect(server.getRequests(ROUTE)).toMatchObject([
    { body: { text: 'first', createdAt: NOW.toISOString() } },
  ]);
});

it('sends stored writes in order at the next start', async () => {
  const texts = Array.from({ length: 12 }, (_, index) => `note ${index}`);
  const session = await enqueueOffline(...texts);
  session.store.closeSession();
  await reconnectDevice();

  await restartApp(session);
  await flushUpdates();

  expect(getSentTexts()).toEqual(texts);
});

it('sends one write at a time', async () => {
  server.stubPending(ROUTE);
  const { writeQueue } = await startSignedIn();

  await writeQueue.enqueueWrite(type, 'first');
  await writeQueue.enqueueWrite(type, 'second');
  await flushUpdates();

  expect(getSentTexts()).toEqual(['first']);
});

it('does not send an accepted write again after a restart', async () => {
  const session = await enqueueOffline('first');
  await reconnectDevice();

  await restartApp(session);
  await flushUpdates();

  expect(getSentTexts()).toEqual(['first']);
});

it.each([
  [401, { code: 'unauthorized' }],
  [404, "A reverse proxy's error page"],
  [408, {}],
  [429, { code: 'rate_limited' }],
  [500, { code: 'internal_error' }],
  [503, { code: 'service_unavailable' }],
])('retries %i %j before sending later writes', async (status, errorBody) => {
  server.stubError(ROUTE, status, errorBody);
  await enqueueOffline('first', 'second');
  await reconnectDevice();
  const acceptedTexts = [];
  server.stub(ROUTE, ({ body }) => acceptedTexts.push(body.text));

  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect(acceptedTexts).toEqual(['first', 'second']);
});

it('backs off while the server is unreachable', async () => {
  server.stubNetworkError(ROUTE);
  await enqueueOffline('first');
  await reconnectDevice();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(getSentTexts().length).toBeGreaterThanOrEqual(6);
  expect(getSentTexts().length).toBeLessThanOrEqual(8);
});

it.each([400, 403, 404, 409, 422])(
  'drops a write refused with %i and continues',
  async (status) => {
    server.stub(ROUTE, ({ body }) =>
      body.text === 'first' ? Promise.reject(createHttpError(status, { code: 'refused' })) : {},
    );
    const { writeQueue } = await enqueueOffline('first', 'second');

    await reconnectDevice();

    expect(getSentTexts()).toEqual(['first', 'second']);
    expect(writeQueue.getPendingWrites()).toEqual([]);
  },
);

it('keeps a refusal for a screen that mounts afterwards', async () => {
  server.stubError(ROUTE, 404, { code: 'not_found' });
  const { writeQueue } = await enqueueOffline('first');

  await reconnectDevice();

  expect(writeQueue.getLastRefusal()).toEqual({ messageKey: 'errors.writeRefused' });
});

it.each([
  [STUDENT_ID, ['first']],
  ['student-b', []],
])('after an expired sign-in, sends for %s the writes %j', async (studentId, expectedTexts) => {
  server.stubError(ROUTE, 503);
  const session = await enqueueOffline('first');
  await reconnectDevice();
  await expireSignIn(session);
  const acceptedTexts = [];
  server.stub(ROUTE, ({ body }) => acceptedTexts.push(body.text));

  await signInStudent(session, studentId);
  await jest.advanceTimersByTimeAsync(MAX_BACKOFF_DELAY_MS);

  expect(acceptedTexts).toEqual(expectedTexts);
});
