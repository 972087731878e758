/** JSON values by key, such as drafts. Reads are synchronous, so a first render can use them. */
export async function openStudentStorage(namespace) {
  const values = await namespace.readEntries();
  return {
    getKeys: () => [...values.keys()],
    getItem: (key) => values.get(key) ?? null,
    setItem(key, value) {
      values.set(key, value);
      return namespace.writeEntry(key, value);
    },
    removeItem(key) {
      values.delete(key);
      return namespace.removeEntry(key);
    },
  };
}
