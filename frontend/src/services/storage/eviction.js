/**
 * Returns the keys to evict, least recently used first, so that the rest fit in `maxTotalBytes`.
 * @param {Map<string, {byteCount: number, lastUsedAt: number}>} entries
 */
export function selectKeysToEvict(entries, maxTotalBytes) {
  const oldestFirst = [...entries].sort(([, a], [, b]) => a.lastUsedAt - b.lastUsedAt);
  let totalBytes = oldestFirst.reduce((sum, [, { byteCount }]) => sum + byteCount, 0);
  const keys = [];
  for (const [key, { byteCount }] of oldestFirst) {
    if (totalBytes <= maxTotalBytes) {
      break;
    }
    keys.push(key);
    totalBytes -= byteCount;
  }
  return keys;
}
