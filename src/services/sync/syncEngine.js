import { MAX_LISTENER_AGE_MS, RECENT_HISTORY_MS } from '../../constants/sync';
import { DAY_MS } from '../../constants/time';
import { getPartitionKey, getTimeField, listPartitionKeys } from '../../utils/partitions';
import { createDocumentCache } from './documentCache';
import { createDownloader } from './downloader';
import { createHistoryReader } from './historyReader';
import { createOperationQueue } from './operationQueue';
import { getDocumentKey } from './operations';
import { createRecordCommands } from './recordCommands';
import { createRecordView } from './recordView';
import { createStorePublisher } from './storePublisher';
import { CACHED_COLLECTIONS } from './syncedCollections';
import { createUploader } from './uploader';

function listStartupPartitionKeys(now) {
  const recentRange = { from: now - RECENT_HISTORY_MS, to: now + DAY_MS };
  return CACHED_COLLECTIONS.flatMap((collection) =>
    getTimeField(collection)
      ? listPartitionKeys(collection, recentRange)
      : [getPartitionKey(collection)],
  );
}

/**
 * Synchronizes one family between `remote` (see firebaseBackend), `storage` (see scopedStorage)
 * and `store` (see familyDataStore). Call `open()`, then `setNetworkConnected()`.
 */
export function createSyncEngine({ familyId, remote, storage, files, store, createId, getNow }) {
  let isOpen = false;
  let isNetworkConnected = null;
  let connectedAt = null;

  const isRefused = (operation) => uploader.isRefused(operation);
  const queue = createOperationQueue({ storage, onChange: handleChange, onStorageError });
  const cache = createDocumentCache({ storage, onChange: handleChange, onStorageError });
  const view = createRecordView({ cache, queue, isRefused });
  const publishState = createStorePublisher({ store, cache, queue, view, isRefused });
  const uploader = createUploader({ queue, send: sendOperation, onRefusalChange: handleChange });
  const downloader = createDownloader({
    remote,
    cache,
    getNow,
    onListening: repairPartitions,
    onReachabilityChange,
  });

  function onReachabilityChange(isReachable) {
    const hasRecovered = isReachable && store.getState().connection === 'offline';
    store.setState({ connection: isReachable ? 'online' : 'offline' });
    if (hasRecovered) {
      uploader.resume();
    }
  }

  function handleChange(changedKeys) {
    if (isOpen) {
      publishState(changedKeys);
      repairPartitions();
    }
  }

  function repairPartitions() {
    store.getState().incompleteKeys.forEach(downloader.repairPartition);
  }

  function onStorageError() {
    if (isOpen) {
      store.setState({ hasStorageError: true });
    }
  }

  async function resolveAttachment({ attachment, ...operation }) {
    if (!attachment) {
      return operation;
    }
    const base64 = await files.readBase64(attachment.path);
    if (base64 === null) {
      const error = new Error(`The attachment ${attachment.path} does not exist.`);
      throw Object.assign(error, { code: 'missing-attachment' });
    }
    return { ...operation, fields: { ...operation.fields, [attachment.field]: base64 } };
  }

  async function removeOperations(operations) {
    await queue.remove(operations);
    const attachments = operations.flatMap(({ attachment }) => attachment ?? []);
    await Promise.all(attachments.map(({ path }) => files.remove(path)));
  }

  async function sendOperation(operation) {
    const document = await remote.sendOperation(await resolveAttachment(operation));
    if (document && CACHED_COLLECTIONS.includes(operation.collection)) {
      await cache.putDocuments(operation.collection, [document]);
    }
    await removeOperations([operation]);
  }

  function enqueue(operation) {
    queue.add(operation);
    cache.loadPartitions(operation.partitionKeys);
    uploader.uploadNext();
  }

  function connect() {
    connectedAt = getNow();
    downloader.connect();
    uploader.resume();
  }

  /** Resets the SDK's connection, because its own backoff delays recovery by up to a minute. */
  async function reconnect() {
    downloader.disconnect();
    await remote.resetConnection();
    if (isOpen && isNetworkConnected) {
      connect();
    }
  }

  return {
    ...createRecordCommands({ familyId, createId, getNow, findRecord: view.findRecord, enqueue }),
    ...createHistoryReader({ store, cache, view }),
    fetchDocument: remote.fetchDocument,
    retryOperation: uploader.retryRefused,
    discardUnreadableOperations: queue.removeUnreadable,

    /** Fills the store from the cache and the queue, without the network. */
    async open() {
      const storedKeys = await storage.listKeys();
      await Promise.all([queue.open(storedKeys), cache.open(storedKeys)]);
      const pendingKeys = queue.getOperations().flatMap((operation) => operation.partitionKeys);
      const keys = [...new Set([...listStartupPartitionKeys(getNow()), ...pendingKeys])];
      await cache.loadPartitions(keys);
      isOpen = true;
      handleChange(keys);
    },

    setNetworkConnected(isConnected) {
      const wasConnected = isNetworkConnected;
      isNetworkConnected = isConnected;
      if (!isConnected) {
        uploader.pause();
        downloader.disconnect();
        store.setState({ connection: 'offline' });
      } else if (wasConnected === null) {
        connect();
      } else if (!wasConnected) {
        reconnect();
      }
    },

    /** Reconnects at once if the server is unreachable or the listeners are old. */
    reconnectIfStale() {
      const isStale =
        store.getState().connection === 'offline' || getNow() - connectedAt > MAX_LISTENER_AGE_MS;
      if (isNetworkConnected && isStale) {
        reconnect();
      }
    },

    /** Discarding a create also discards the later operations on its document. */
    async discardOperation(operation) {
      const isDependent = (other) =>
        operation.kind === 'create' && getDocumentKey(other) === getDocumentKey(operation);
      await removeOperations(
        queue.getOperations().filter((other) => other.id === operation.id || isDependent(other)),
      );
      uploader.uploadNext();
    },

    close() {
      isOpen = false;
      uploader.pause();
      downloader.disconnect();
      queue.close();
      storage.close();
    },
  };
}
