/**
 * Wraps AsyncStorage so that every key has `prefix`. After `close()` every write rejects, so work
 * that is still in flight cannot restore data that a sign-out has removed.
 */
export function createScopedStorage(storage, prefix) {
  let isClosed = false;
  const addPrefix = (key) => prefix + key;

  function assertOpen() {
    if (isClosed) {
      throw new Error(`The storage scope ${prefix} is closed.`);
    }
  }

  return {
    async listKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },

    /** Resolves to null for a missing key, and rejects for an unreadable value. */
    async readJson(key) {
      return JSON.parse(await storage.getItem(addPrefix(key)));
    },

    /** `entries` are `[key, JSON text]` pairs. */
    async writeEntries(entries) {
      assertOpen();
      await storage.multiSet(entries.map(([key, text]) => [addPrefix(key), text]));
    },

    writeJson(key, value) {
      return this.writeEntries([[key, JSON.stringify(value)]]);
    },

    async removeKeys(keys) {
      assertOpen();
      if (keys.length > 0) {
        await storage.multiRemove(keys.map(addPrefix));
      }
    },

    close() {
      isClosed = true;
    },
  };
}
