import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import fileStore, { getStoreDirectory } from './fileStore';

const shareSheet = {
  /** Offers `json` as a file, and resolves when the share sheet closes. */
  async shareJsonFile({ fileName, json }) {
    // If the app is killed meanwhile, the media cache removes the file at the next start.
    const file = new File(getStoreDirectory(), fileName);
    try {
      file.create({ overwrite: true });
      file.write(json);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } finally {
      await fileStore.deleteFile(fileName);
    }
  },
};

export default shareSheet;
