import { act } from '@testing-library/react-native';

import { renderHookWithProviders, server } from '../../testing';
import { useMediaFile } from './media';

it.each([
  [200, 0.25],
  [-1, 0],
])('reports 50 of %i bytes as progress %d, without a URI', async (totalBytes, progress) => {
  server.stubPending('GET /media/a.pdf');
  const { result } = await renderHookWithProviders(() => useMediaFile('a.pdf'));
  const [{ onProgress }] = server.getRequests('GET /media/a.pdf');

  act(() => onProgress({ bytesWritten: 50, totalBytes }));

  expect(result.current).toMatchObject({ uri: null, progress });
});

it('loads nothing for a null key', async () => {
  const { result, services } = await renderHookWithProviders(() => useMediaFile(null));

  expect(result.current).toMatchObject({ uri: null, error: null });
  expect(await services.fileStore.listFileNames()).toEqual([]);
});
