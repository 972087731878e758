import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import fileStore, { getStoreDirectory } from './fileStore';

// On Android the receiving app may read the file after the share sheet has closed.
export const DELETION_DELAY_MS = 5 * 60 * 1000;

const deletionTimersByFileName = new Map();

const shareSheet = {
  /**
   * Offers `json` as a temporary file, and resolves when the share sheet closes. If the app exits
   * before the file is deleted, the media cache removes it at the next start.
   */
  async shareJsonFile({ fileName, json }) {
    clearTimeout(deletionTimersByFileName.get(fileName));
    const file = new File(getStoreDirectory(), fileName);
    try {
      file.create({ overwrite: true });
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } finally {
      const timer = setTimeout(() => fileStore.deleteFile(fileName), DELETION_DELAY_MS);
      deletionTimersByFileName.set(fileName, timer);
    }
  },
};

export default shareSheet;
