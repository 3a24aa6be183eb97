import { getPorts } from '../../../dev/ports';
import { QUEUE_KEY_PREFIX } from '../../../src/services/sync/operationQueue';
import { createMemoryStorage } from '../../support/memoryStorage';
import { openSyncClient } from '../../support/syncClient';
import { startTcpProxy } from '../../support/tcpProxy';

/**
 * One process's view of `disk`. After `remainingWriteCount` more keys the process counts as killed:
 * its writes never finish, so a kill can fall between any two keys, also within one multiSet.
 */
function createProcessStorage(disk, onOperationSaved) {
  const storage = { ...disk, remainingWriteCount: Infinity };

  async function writeEach(items, write) {
    for (const item of items) {
      if (storage.remainingWriteCount <= 0) {
        await new Promise(() => {});
      }
      storage.remainingWriteCount -= 1;
      await write(item);
    }
  }

  storage.multiRemove = (keys) => writeEach(keys, (key) => disk.multiRemove([key]));
  storage.multiSet = (entries) =>
    writeEach(entries, async ([key, value]) => {
      await disk.multiSet([[key, value]]);
      if (key.startsWith(QUEUE_KEY_PREFIX)) {
        onOperationSaved(JSON.parse(value));
      }
    });
  return storage;
}

/** A restart terminates the SDK, which rejects a connection reset that is in progress. */
function ignoreResetAfterKill(remote) {
  const resetConnection = () =>
    remote.resetConnection().catch((error) => {
      if (error.code !== 'failed-precondition') {
        throw error;
      }
    });
  return { ...remote, resetConnection };
}

/** A phone that runs the real sync code behind its own proxies, disk and clock. */
export async function startPhone({ name, uid, familyId, clockSkewMs, onOperationSaved }) {
  const ports = getPorts();
  const proxies = {
    firestore: await startTcpProxy(ports.firestore),
    functions: await startTcpProxy(ports.functions),
  };
  const disk = createMemoryStorage();
  let storage;
  let isNetworkConnected = true;

  const phone = {
    name,
    uid,
    disk,
    client: null,
    getNow: () => Date.now() + clockSkewMs,
    isKilled: () => storage.remainingWriteCount <= 0,

    killAfterWrites(writeCount) {
      storage.remainingWriteCount = writeCount;
    },

    /** `isNoticed` is whether the operating system reports the outage to the app. */
    setNetwork(mode, { isNoticed = false } = {}) {
      Object.values(proxies).forEach((proxy) => proxy.setMode(mode));
      isNetworkConnected = mode === 'up' || !isNoticed;
      phone.client.engine.setNetworkConnected(isNetworkConnected);
    },

    async restart() {
      if (phone.client) {
        phone.killAfterWrites(0);
        // The SDK's shutdown waits for the server, which a killed process does not.
        phone.client.close();
      }
      storage = createProcessStorage(disk, onOperationSaved);
      phone.client = await openSyncClient({
        accountId: uid,
        familyId,
        storage,
        getNow: phone.getNow,
        wrapRemote: ignoreResetAfterKill,
        ports: { ...ports, firestore: proxies.firestore.port, functions: proxies.functions.port },
      });
      phone.client.engine.setNetworkConnected(isNetworkConnected);
    },

    /** Ends every fault. */
    async recover() {
      disk.isFull = false;
      phone.setNetwork('up');
      if (storage.remainingWriteCount !== Infinity) {
        await phone.restart();
      }
    },

    async close() {
      await phone.client.close();
      Object.values(proxies).forEach((proxy) => proxy.close());
    },
  };
  await phone.restart();
  return phone;
}
