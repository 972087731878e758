import { buildTokenResponse, buildTokens, server, setAppState, setOnline } from '../../testing';
import FakeWebSocket from '../../testing/FakeWebSocket';
import { startSignedIn } from '../../testing/session';
import { MAX_BACKOFF_DELAY_MS } from './backoff';

function getOpenSockets() {
  return FakeWebSocket.instances.filter((socket) => !socket.isClosed);
}

/** Closes the connection from the server's side, and returns the delay until the next one. */
function dropConnection(closeCode = 1006) {
  const closedAt = Date.now();
  getOpenSockets()[0].emitClose(closeCode);
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

it('sends the token in the first message, not in the URL', async () => {
  const tokens = buildTokens();
  await startSignedIn(tokens);

  await getOpenSockets()[0].emitOpen();

  expect(getOpenSockets()).toMatchObject([
    { url: 'wss://api.chiron.invalid/ws', sentMessages: [{ token: tokens.accessToken }] },
  ]);
});

it('waits longer after each failed connection', async () => {
  await startSignedIn();

  const delays = Array.from({ length: 5 }, () => dropConnection());

  expect(delays[0]).toBeLessThanOrEqual(1000);
  expect(delays[4]).toBeGreaterThanOrEqual(8000);
});

it('resets the backoff once the server is ready', async () => {
  await startSignedIn();
  dropConnection();
  dropConnection();

  getOpenSockets()[0].emitMessage({ type: 'ready' });

  expect(dropConnection()).toBeLessThanOrEqual(1000);
});

it('reconnects with a new token after close code 4401', async () => {
  const newTokens = buildTokens();
  server.stub('POST /auth/refresh', buildTokenResponse(newTokens));
  await startSignedIn();
  await getOpenSockets()[0].emitOpen();

  dropConnection(4401);
  await getOpenSockets()[0].emitOpen();

  expect(getOpenSockets()[0].sentMessages).toEqual([{ token: newTokens.accessToken }]);
});

it('reconnects later when no token can be obtained', async () => {
  server.stubError('POST /auth/refresh', 503);
  await startSignedIn(buildTokens({ ttlSeconds: -60 }));

  await getOpenSockets()[0].emitOpen();
  jest.advanceTimersByTime(MAX_BACKOFF_DELAY_MS);

  expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

it.each([
  ['in the background', () => setAppState('background')],
  ['offline', () => setOnline(false)],
  ['after sign-out', ({ store }) => store.signOut()],
])('stays closed %s', async (_, changeState) => {
  const session = await startSignedIn();

  await changeState(session);
  jest.advanceTimersByTime(MAX_BACKOFF_DELAY_MS);

  expect(getOpenSockets()).toEqual([]);
});

it('reconnects at once in the foreground', async () => {
  await startSignedIn();
  await setAppState('background');

  await setAppState('active');

  expect(getOpenSockets()).toHaveLength(1);
});
