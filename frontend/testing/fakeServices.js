import { View } from 'react-native';

import { createFakeAudio } from './fakeAudio';
import { server } from './fakeServer';

const API_URL = 'https://api.chiron.invalid';

function createFakeSecureStore() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

/** Downloads from `server`: stub 'GET /media/KEY' with `{}`, or with `{byteCount}`. */
function createFakeFileStore() {
  const fileNames = new Set();
  return {
    listFileNames: async () => [...fileNames],
    getFileUri: async (fileName) => (fileNames.has(fileName) ? `file:///${fileName}` : null),
    deleteFile: async (fileName) => fileNames.delete(fileName),
    async downloadFile({ url, fileName, headers, onProgress }) {
      const route = `GET ${url.slice(API_URL.length)}`;
      // Android creates the file when the download starts, and iOS when it ends.
      fileNames.add(fileName);
      const { byteCount = 1 } = await server.handleRequest({ route, headers, onProgress });
      fileNames.add(fileName);
      return byteCount;
    },
  };
}

/** Find it by the test id 'pdf-view', and fire its `load`, `pageChange` and `error` events. */
function FakePdfView(props) {
  return <View testID="pdf-view" {...props} />;
}

/** In-memory counterparts of `deviceServices`. */
export function createFakeServices(overrides) {
  return {
    apiUrl: API_URL,
    redirectUri: 'chiron://sign-in',
    secureStore: createFakeSecureStore(),
    fileStore: createFakeFileStore(),
    shareSheet: { shareJsonFile: jest.fn(async () => {}) },
    PdfView: FakePdfView,
    speechEngine: {
      maxSpeechInputLength: 4000,
      speak: jest.fn(),
      stop: jest.fn(async () => {}),
      getAvailableVoicesAsync: jest.fn(async () => [
        { identifier: 'english', language: 'en-US' },
        { identifier: 'greek', language: 'el-GR' },
      ]),
    },
    audio: createFakeAudio(),
    ...overrides,
  };
}
