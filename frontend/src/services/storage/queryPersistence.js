import { selectKeysToEvict } from './eviction';

const MAX_QUERY_AGE_MS = 90 * 24 * 60 * 60 * 1000;
// AsyncStorage on Android holds about 2 MB in a value and 6 MB in all. The rest of the total is
// reserved for the write queue, drafts, attempt answers and the media index.
export const MAX_QUERY_BYTES = 1_500_000;
export const MAX_TOTAL_QUERY_BYTES = 3_500_000;

function measureEntry(queryHash, entry) {
  const byteCount = new TextEncoder().encode(queryHash + JSON.stringify(entry)).length;
  return { byteCount, lastUsedAt: entry.updatedAt };
}

/**
 * Loads the stored queries into `queryClient`, then stores each later result under its own key,
 * except those of queries with `meta: {persist: false}`.
 */
export async function persistQueries(queryClient, namespace) {
  const index = new Map();

  function removeQuery(queryHash) {
    index.delete(queryHash);
    namespace.removeEntry(queryHash);
  }

  function storeQuery({ queryHash, queryKey, state }) {
    const entry = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
    const usage = measureEntry(queryHash, entry);
    if (usage.byteCount > MAX_QUERY_BYTES) {
      removeQuery(queryHash);
      return;
    }
    index.delete(queryHash);
    selectKeysToEvict(index, MAX_TOTAL_QUERY_BYTES - usage.byteCount).forEach(removeQuery);
    index.set(queryHash, usage);
    namespace.writeEntry(queryHash, entry);
  }

  for (const [queryHash, entry] of await namespace.readEntries()) {
    if (Date.now() - entry.updatedAt > MAX_QUERY_AGE_MS) {
      removeQuery(queryHash);
    } else {
      index.set(queryHash, measureEntry(queryHash, entry));
      queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
    }
  }
  // Invalidations are not stored, so every restored query refetches on its first use.
  await queryClient.invalidateQueries();

  queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (query.meta?.persist === false) {
      return;
    }
    // A record that the student may no longer see must not return after a restart.
    if (type === 'removed' || action?.error?.code === 'not_found') {
      removeQuery(query.queryHash);
    } else if (action?.type === 'success') {
      storeQuery(query);
    }
  });
}
