import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { getStoreDirectory } from './fileStore';

const shareSheet = {
  /**
   * Offers `json` as a file, and resolves when the share sheet closes. On Android the receiving app
   * may read the file after that, so it stays until the next app start or sign-out removes it.
   */
  async shareJsonFile({ fileName, json }) {
    const file = new File(getStoreDirectory(), fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};

export default shareSheet;
