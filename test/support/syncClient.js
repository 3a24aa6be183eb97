import { randomUUID } from 'node:crypto';
import { createStorageFiles } from '../../dev/storageFiles';
import { createScopedStorage } from '../../src/services/sync/scopedStorage';
import { LISTENED_COLLECTIONS } from '../../src/services/sync/syncedCollections';
import { createSyncEngine } from '../../src/services/sync/syncEngine';
import { createFamilyDataStore } from '../../src/stores/familyDataStore';
import { createClient } from './emulatorClients';
import { createMemoryStorage } from './memoryStorage';

function observeListeners(remote, onResult) {
  function subscribeToChanges(collection, from, onChanges, onError) {
    const handleChanges = (changes) => {
      onResult(collection);
      onChanges(changes);
    };
    return remote.subscribeToChanges(collection, from, handleChanges, onError);
  }
  return { ...remote, subscribeToChanges };
}

/** Opens the real sync engine on the emulators. The caller sets the network state. */
export async function openSyncClient({
  accountId,
  familyId,
  ports,
  storage = createMemoryStorage(),
  getNow = () => Date.now(),
  wrapRemote = (remote) => remote,
}) {
  const client = await createClient(accountId, { ports });
  const store = createFamilyDataStore();
  const listenedCollections = new Set();
  const remote = observeListeners(client.backend.createRemote(familyId), (collection) =>
    listenedCollections.add(collection),
  );
  const engine = createSyncEngine({
    familyId,
    remote: wrapRemote(remote),
    storage: createScopedStorage(storage, ''),
    files: createStorageFiles(storage),
    store,
    createId: randomUUID,
    getNow,
  });
  await engine.open();

  return {
    engine,
    getState: store.getState,

    /** The emulator can miss a write that is committed while it adds a listener. */
    isListening: () => listenedCollections.size === LISTENED_COLLECTIONS.length,

    isSynced() {
      const { isReady, connection, operations, historyStarts, incompleteKeys } = store.getState();
      const hasHistory = Object.values(historyStarts).every((start) => start === 0);
      return (
        isReady &&
        connection === 'online' &&
        hasHistory &&
        operations.length + incompleteKeys.length === 0
      );
    },

    async close() {
      engine.close();
      await client.close();
    },
  };
}
