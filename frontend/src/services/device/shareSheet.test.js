import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { advanceTime } from '../../../testing';
import fileStore from './fileStore';
import shareSheet, { DELETION_DELAY_MS } from './shareSheet';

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

it('deletes the file after the delay', async () => {
  await shareSheet.shareJsonFile(EXPORT);

  await advanceTime(DELETION_DELAY_MS);

  expect(await fileStore.listFileNames()).toEqual([]);
});

it('restarts the delay when the file is shared again', async () => {
  await shareSheet.shareJsonFile(EXPORT);
  await advanceTime(DELETION_DELAY_MS / 2);

  await shareSheet.shareJsonFile(EXPORT);
  await advanceTime(DELETION_DELAY_MS / 2);

  expect(await fileStore.listFileNames()).toEqual([EXPORT.fileName]);
});

it('rejects when sharing fails', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity found'));

  await expect(shareSheet.shareJsonFile(EXPORT)).rejects.toThrow('No activity found');
});
