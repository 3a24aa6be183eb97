import { randomUUID } from 'node:crypto';
import { createListenerMonitor } from '../../dev/listenerMonitor';
import { createStorageFiles } from '../../dev/storageFiles';
import { createScopedStorage } from '../../src/services/sync/scopedStorage';
import { createSyncEngine } from '../../src/services/sync/syncEngine';
import { createFamilyDataStore } from '../../src/stores/familyDataStore';
import { createClient } from './emulatorClients';
import { createMemoryStorage } from './memoryStorage';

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
  const listenerMonitor = createListenerMonitor();
  const remote = listenerMonitor.wrapRemote(client.backend.createRemote(familyId));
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
    isListening: listenerMonitor.isListening,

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
