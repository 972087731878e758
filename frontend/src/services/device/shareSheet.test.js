import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import fileStore from './fileStore';
import shareSheet from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT = { fileName: 'data.json', json: '{"name": "Ελένη"}' };

it('shares a file that holds the JSON', async () => {
  let sharedText;
  shareAsync.mockImplementationOnce(async (uri) => {
    sharedText = await new File(uri).text();
  });

  await shareSheet.shareJsonFile(EXPORT);

  expect(sharedText).toBe(EXPORT.json);
});

it('keeps the file for the receiving app after the share sheet closes', async () => {
  await shareSheet.shareJsonFile(EXPORT);

  expect(await fileStore.listFileNames()).toEqual([EXPORT.fileName]);
});

it('rejects when sharing fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity found'));

  await expect(shareSheet.shareJsonFile(EXPORT)).rejects.toThrow('No activity found');
});
