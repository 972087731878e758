import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import fileStore from './device/fileStore';
import PdfView from './device/PdfView';
import secureStore from './device/secureStore';
import shareSheet from './device/shareSheet';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL is not set. Set it to the backend's URL before bundling.");
}

/** What the app needs from the phone and the build. Components read it with `useServices()`. */
const deviceServices = {
  apiUrl,
  redirectUri: 'chiron://sign-in',
  secureStore,
  fileStore,
  shareSheet,
  PdfView,
  speechEngine: Speech,
  audio: { createAudioPlayer, setAudioModeAsync },
};

export default deviceServices;
