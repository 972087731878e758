import AsyncStorage from '@react-native-async-storage/async-storage';

export const READING_SPEEDS = [0.75, 1, 1.25, 1.5];
const STORAGE_KEY = 'readingSpeed';

/** Resolves to null if no valid speed is stored, or the storage cannot be read. */
export async function loadReadingSpeed() {
  const speed = Number(await AsyncStorage.getItem(STORAGE_KEY).catch(() => null));
  return READING_SPEEDS.includes(speed) ? speed : null;
}

export function saveReadingSpeed(speed) {
  return AsyncStorage.setItem(STORAGE_KEY, String(speed));
}
