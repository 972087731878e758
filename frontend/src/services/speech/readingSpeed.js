export const READING_SPEEDS = [0.75, 1, 1.25, 1.5];
const DEFAULT_SPEED = 1;
const STORAGE_KEY = 'readingSpeed';

/** `storage` is the student's, or undefined while nobody is signed in. */
export function readReadingSpeed(storage) {
  return storage?.getItem(STORAGE_KEY) ?? DEFAULT_SPEED;
}

export function writeReadingSpeed(storage, speed) {
  storage.setItem(STORAGE_KEY, speed);
}
