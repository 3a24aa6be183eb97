import { LISTENED_COLLECTIONS } from '../src/services/sync/syncedCollections';

/**
 * Tells when each listener of a wrapped remote has reported its first result. Tests wait for that,
 * because the Firestore emulator can miss a write that is committed while it adds a listener.
 */
export function createListenerMonitor() {
  const listenedCollections = new Set();

  return {
    isListening: () => listenedCollections.size === LISTENED_COLLECTIONS.length,

    wrapRemote: (remote) => ({
      ...remote,
      subscribeToChanges(collection, from, onChanges, onError) {
        listenedCollections.delete(collection);
        const handleChanges = (changes) => {
          listenedCollections.add(collection);
          onChanges(changes);
        };
        return remote.subscribeToChanges(collection, from, handleChanges, onError);
      },
    }),
  };
}
