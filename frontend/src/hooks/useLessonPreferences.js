import { useState } from 'react';

import { useStudentStorage } from './useStudentStorage';

const STORAGE_KEY = 'lessonPreferences';
const DEFAULT_PREFERENCES = { speed: 1, areCaptionsEnabled: true };

/** Returns the player's preferences, stored on the phone, and a function that takes a patch. */
export function useLessonPreferences() {
  const storage = useStudentStorage();
  const [preferences, setPreferences] = useState(() => ({
    ...DEFAULT_PREFERENCES,
    ...storage.getItem(STORAGE_KEY),
  }));

  function updatePreferences(patch) {
    const newPreferences = { ...preferences, ...patch };
    setPreferences(newPreferences);
    storage.setItem(STORAGE_KEY, newPreferences);
  }

  return [preferences, updatePreferences];
}
