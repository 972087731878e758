import { File } from 'expo-file-system';

import fileStore, { getStoreDirectory } from './fileStore';

afterEach(() => getStoreDirectory().delete());

it('lists the names of its files', async () => {
  new File(getStoreDirectory(), 'a.pdf').create();

  expect(await fileStore.listFileNames()).toEqual(['a.pdf']);
});

it('has no URI for a deleted file', async () => {
  new File(getStoreDirectory(), 'a.pdf').create();

  await fileStore.deleteFile('a.pdf');

  expect(await fileStore.getFileUri('a.pdf')).toBeNull();
});

it.each([
  ['Unable to download a file: response has status 404', 404],
  ['Unable to download a file: response has status: 401', 401],
  ['Failed to connect to port 443', null],
])('gives the download error "%s" the status %s', async (message, status) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error(message));

  await expect(fileStore.downloadFile({ fileName: 'a.pdf' })).rejects.toMatchObject({ status });
});
