import { useEffect } from 'react';

let wakeLockCount = 0;

export function isScreenKeptAwake() {
  return wakeLockCount > 0;
}

/** Replaces the hook of expo-keep-awake. */
export function useKeepAwake() {
  useEffect(() => {
    wakeLockCount += 1;
    return () => {
      wakeLockCount -= 1;
    };
  }, []);
}
