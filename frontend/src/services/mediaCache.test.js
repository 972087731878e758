import { waitFor } from '@testing-library/react-native';

import { buildTokens, createHttpError, server, setOnline } from '../../testing';
import { restartApp, startSignedIn } from '../../testing/session';
import { deleteFiles, MAX_MEDIA_BYTES, PREFETCH_CONCURRENCY } from './mediaCache';

const ROUTE = 'GET /media/a.pdf';
const IMAGE_KEYS = ['1.png', '2.png', '3.png', '4.png', '5.png', '6.png'];

beforeEach(() => {
  server.stub(ROUTE, {});
});

it('shares one download between concurrent and later requests', async () => {
  const { mediaCache } = await startSignedIn();

  await Promise.all([mediaCache.getFileUri('a.pdf'), mediaCache.getFileUri('a.pdf')]);
  await mediaCache.getFileUri('a.pdf');

  expect(server.getRequests(ROUTE)).toHaveLength(1);
});

it('keeps the file extension', async () => {
  const { mediaCache } = await startSignedIn();

  expect(await mediaCache.getFileUri('a.pdf')).toMatch(/^file:.+\.pdf$/);
});

it('opens a downloaded file offline after a restart', async () => {
  const session = await startSignedIn();
  const uri = await session.mediaCache.getFileUri('a.pdf');
  await setOnline(false);

  const { mediaCache } = await restartApp(session);

  expect(await mediaCache.getFileUri('a.pdf')).toBe(uri);
});

it('repeats a download with a new token after a 401', async () => {
  const tokens = buildTokens();
  server.stub(ROUTE, ({ headers }) =>
    headers.Authorization.includes(tokens.accessToken) ? Promise.reject(createHttpError(401)) : {},
  );
  const { mediaCache } = await startSignedIn(tokens);

  await mediaCache.getFileUri('a.pdf');

  const routes = server.getRequests().map(({ route }) => route);
  expect(routes).toEqual([ROUTE, 'POST /auth/refresh', ROUTE]);
});

it.each([
  ['not_found', () => server.stubError(ROUTE, 404)],
  ['network', () => server.stubNetworkError(ROUTE)],
])('fails with the code %s and leaves no file', async (code, stubFailure) => {
  stubFailure();
  const { mediaCache, services } = await startSignedIn();

  await expect(mediaCache.getFileUri('a.pdf')).rejects.toMatchObject({ code });

  expect(await services.fileStore.listFileNames()).toEqual([]);
});

it('removes the partial file of a download that a restart interrupted', async () => {
  server.stubPending(ROUTE);
  const session = await startSignedIn();
  const { fileStore } = session.services;
  session.mediaCache.getFileUri('a.pdf');
  await waitFor(async () => expect(await fileStore.listFileNames()).toHaveLength(1));

  await restartApp(session);

  expect(await fileStore.listFileNames()).toEqual([]);
});

it('downloads a file again after the system deleted it', async () => {
  const { mediaCache, services } = await startSignedIn();
  await mediaCache.getFileUri('a.pdf');
  await deleteFiles(services.fileStore);

  await mediaCache.getFileUri('a.pdf');

  expect(server.getRequests(ROUTE)).toHaveLength(2);
});

it('evicts the least recently used file at the size limit', async () => {
  IMAGE_KEYS.forEach((key) => server.stub(`GET /media/${key}`, { byteCount: MAX_MEDIA_BYTES / 2 }));
  const { mediaCache, services } = await startSignedIn();
  await mediaCache.getFileUri('1.png');
  await mediaCache.getFileUri('2.png');
  jest.advanceTimersByTime(1000);
  const reusedUri = await mediaCache.getFileUri('1.png');

  const newUri = await mediaCache.getFileUri('3.png');

  const { listFileNames, getFileUri } = services.fileStore;
  expect(await Promise.all((await listFileNames()).map(getFileUri))).toEqual([reusedUri, newUri]);
});

it('limits the number of concurrent prefetches', async () => {
  IMAGE_KEYS.forEach((key) => server.stubPending(`GET /media/${key}`));
  const { mediaCache } = await startSignedIn();

  mediaCache.prefetchFiles(IMAGE_KEYS.slice(0, 2));
  mediaCache.prefetchFiles(IMAGE_KEYS.slice(2));
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests()).toHaveLength(PREFETCH_CONCURRENCY);
});

it('continues a prefetch past missing files', async () => {
  const { mediaCache } = await startSignedIn();

  mediaCache.prefetchFiles([...IMAGE_KEYS, 'a.pdf']);

  await waitFor(() => expect(server.getRequests(ROUTE)).toHaveLength(1));
});

it('starts an offline prefetch when the connection returns', async () => {
  const { mediaCache } = await startSignedIn();
  await setOnline(false);
  mediaCache.prefetchFiles(['a.pdf']);

  await setOnline(true);

  await waitFor(() => expect(server.getRequests(ROUTE)).toHaveLength(1));
});
