import { createStore, delMany, get, keys, setMany } from 'idb-keyval';

/**
 * AsyncStorage's methods on IndexedDB, since years of records exceed localStorage. The database
 * belongs to this window and survives a reload, so each window acts as one phone.
 */
export function createBrowserStorage() {
  sessionStorage.phoneId ??= Math.random().toString(36).slice(2);
  const store = createStore(`futaba-${sessionStorage.phoneId}`, 'values');

  return {
    getAllKeys: () => keys(store),
    getItem: async (key) => (await get(key, store)) ?? null,
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
  };
}
