import AsyncStorage from '@react-native-async-storage/async-storage';

// Keys are `student:<studentId>:<namespace>:v<version>:<key>`, and values are JSON.
const KEY_PATTERN = /^student:([^:]+):([^:]+):v(\d+):/;

/** Increase a version when its format changes; entries of other versions are then discarded. */
const FORMAT_VERSIONS = { queries: 1, media: 1, writes: 1, values: 1 };
const CACHE_NAMESPACES = ['queries', 'media'];

// A full disk costs durability only: every namespace's owner also holds its entries in memory.
function logStorageError(error) {
  console.warn('AsyncStorage operation failed:', error);
}

async function removeMatchingEntries(predicate) {
  const storageKeys = (await AsyncStorage.getAllKeys()).filter((storageKey) => {
    const [, studentId, namespace, version] = KEY_PATTERN.exec(storageKey) ?? [];
    return studentId && predicate({ studentId, namespace, version: Number(version) });
  });
  if (storageKeys.length > 0) {
    await AsyncStorage.multiRemove(storageKeys);
  }
}

export function removeAllEntries() {
  return removeMatchingEntries(() => true);
}

/** Removes what the server can send again, and keeps the student's unsent work. */
export function removeCachedEntries() {
  return removeMatchingEntries(({ namespace }) => CACHE_NAMESPACES.includes(namespace));
}

/** Removes the entries of other students and of other format versions. */
export function removeObsoleteEntries(currentStudentId) {
  return removeMatchingEntries(
    ({ studentId, namespace, version }) =>
      studentId !== currentStudentId || version !== FORMAT_VERSIONS[namespace],
  );
}

/**
 * One student's entries of one kind in AsyncStorage. After `signal` aborts, writes are ignored, so
 * work that finishes after a sign-out leaves nothing behind.
 */
export function createNamespace({ studentId, name, signal }) {
  const prefix = `student:${studentId}:${name}:v${FORMAT_VERSIONS[name]}:`;

  async function writeEntry(key, value) {
    if (!signal.aborted) {
      await AsyncStorage.setItem(prefix + key, JSON.stringify(value)).catch(logStorageError);
    }
  }

  async function removeEntry(key) {
    if (!signal.aborted) {
      await AsyncStorage.removeItem(prefix + key).catch(logStorageError);
    }
  }

  /** Resolves to a Map of every entry. An entry that is not valid JSON is removed. */
  async function readEntries() {
    const storageKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const entries = new Map();
    for (const [storageKey, json] of await AsyncStorage.multiGet(storageKeys)) {
      const key = storageKey.slice(prefix.length);
      try {
        entries.set(key, JSON.parse(json));
      } catch {
        await removeEntry(key);
      }
    }
    return entries;
  }

  return { readEntries, writeEntry, removeEntry };
}
