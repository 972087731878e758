import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen awake while it is mounted. Each instance holds a lock of its own. */
export default function WakeLock() {
  // Android rejects the deactivation once the activity has been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
