import { Directory, File, Paths } from 'expo-file-system';

// expo-file-system gives the HTTP status only in its message: "response has status 404" on iOS,
// "response has status: 404" on Android.
const STATUS_PATTERN = /response has status:? (\d{3})/;

/** The system may remove the cache directory whenever storage is low, so each use recreates it. */
export function getStoreDirectory() {
  const directory = new Directory(Paths.cache, 'student-files');
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

const fileStore = {
  async listFileNames() {
    return getStoreDirectory()
      .list()
      .map((file) => file.name);
  },

  /** Resolves to null when the file does not exist. */
  async getFileUri(fileName) {
    const file = new File(getStoreDirectory(), fileName);
    return file.exists ? file.uri : null;
  },

  /**
   * Resolves to the file's size in bytes, and calls `onProgress({bytesWritten, totalBytes})`. A
   * failure has the HTTP `status`, or null without a response, and may leave a partial file.
   */
  async downloadFile({ url, fileName, headers, signal, onProgress }) {
    const destination = new File(getStoreDirectory(), fileName);
    try {
      const file = await File.downloadFileAsync(url, destination, { headers, signal, onProgress });
      return file.size;
    } catch (error) {
      const match = STATUS_PATTERN.exec(error.message);
      throw Object.assign(error, { status: match ? Number(match[1]) : null });
    }
  },

  async deleteFile(fileName) {
    const file = new File(getStoreDirectory(), fileName);
    if (file.exists) {
      file.delete();
    }
  },
};

export default fileStore;
