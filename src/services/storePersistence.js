import { logError } from './errorService';

/** Fills a zustand `store` from `key`, then saves each change. Resolves to a stop function. */
export async function persistStore(store, storage, key) {
  store.setState({ ...(await storage.readJson(key).catch(logError)) });
  return store.subscribe((state) => storage.writeJson(key, state).catch(logError));
}
