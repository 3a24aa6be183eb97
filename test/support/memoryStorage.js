/** AsyncStorage's methods on a Map. Set `isFull` to make every write fail. */
export function createMemoryStorage(entries = []) {
  const storage = {
    values: new Map(entries),
    isFull: false,
    getAllKeys: async () => [...storage.values.keys()],
    getItem: async (key) => storage.values.get(key) ?? null,

    async multiSet(newEntries) {
      if (storage.isFull) {
        throw new Error('The database or disk is full.');
      }
      newEntries.forEach(([key, value]) => storage.values.set(key, value));
    },

    async multiRemove(keys) {
      keys.forEach((key) => storage.values.delete(key));
    },
  };
  return storage;
}
