import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export const VOICE_LIST_TIMEOUT_MS = 5000;
const DEFAULT_LANGUAGE_TAGS = ['el-GR', 'en-GB', 'en-US'];

/** Rejects after VOICE_LIST_TIMEOUT_MS: an engine that never initialises never lists its voices. */
export function listVoices(speechEngine) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`getAvailableVoicesAsync exceeded ${VOICE_LIST_TIMEOUT_MS} ms`)),
      VOICE_LIST_TIMEOUT_MS,
    );
    speechEngine
      .getAvailableVoicesAsync()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Returns the engine's `language` option for 'el' or 'en', or null if no voice speaks it. */
export function findLanguageTag(voices, language) {
  const installedTags = voices
    .map((voice) => voice.language)
    .filter((tag) => tag.split(/[-_]/)[0] === language);
  if (installedTags.length === 0) return null;
  // expo-speech passes the option to Android's Locale(language), which does not parse a region.
  if (Platform.OS === 'android') return language;
  const preferredTags = [
    ...getLocales().map((locale) => locale.languageTag),
    ...DEFAULT_LANGUAGE_TAGS,
  ];
  return preferredTags.find((tag) => installedTags.includes(tag)) ?? installedTags[0];
}
