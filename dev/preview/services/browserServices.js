import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import fileStore from './fileStore';
import PdfView from './PdfView';

/** Tokens are in localStorage under `chiron.tokens.v1`, as JSON `{accessToken, refreshToken}`. */
const secureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const shareSheet = {
  async shareJsonFile({ fileName, json }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

/** The browser's counterpart of the app's `deviceServices`. */
const browserServices = {
  // Playwright sets `chiron.apiUrl`, so that one build serves any backend.
  apiUrl: localStorage.getItem('chiron.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL,
  redirectUri: `${window.location.origin}/sign-in`,
  secureStore,
  fileStore,
  shareSheet,
  PdfView,
  speechEngine: Speech,
  audio: { createAudioPlayer, setAudioModeAsync },
};

export default browserServices;
