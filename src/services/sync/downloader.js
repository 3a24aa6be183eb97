import { BACKFILL_PAGE_SIZE, CURSOR_OVERLAP_MS, RECENT_HISTORY_MS } from '../../constants/sync';
import { getPartitionCollection, getPartitionRange, getTimeField } from '../../utils/partitions';
import { createRetryTimer } from './retryTimer';
import { LISTENED_COLLECTIONS, TIME_SERIES_COLLECTIONS } from './syncedCollections';

function setMetadataEntry(metadata, group, collection, value) {
  return metadata[group][collection] === value
    ? metadata
    : { ...metadata, [group]: { ...metadata[group], [collection]: value } };
}

/** A run is the downloads of one connection and one `cacheVersion`. */
function createRun(cacheVersion) {
  return { cacheVersion, isListening: false, unsubscribers: [], repairingKeys: new Set() };
}

/** Keeps the cache equal to the server: first download, listeners, backfill and repair. */
export function createDownloader({ remote, cache, getNow, onReachabilityChange, onListening }) {
  const retryTimer = createRetryTimer(connect);
  let unsubscribeFromFamily = null;
  let latestFamily = null;
  let currentRun = null;

  function cancelRun() {
    currentRun?.unsubscribers.forEach((unsubscribe) => unsubscribe());
    currentRun = null;
  }

  function handleError(run) {
    if (run === currentRun) {
      retryTimer.schedule();
    }
  }

  async function rebuildCache(run) {
    const recentRange = { from: getNow() - RECENT_HISTORY_MS, to: Number.MAX_SAFE_INTEGER };
    const documents = {};
    const metadata = { cacheVersion: run.cacheVersion, cursors: {}, backfillPositions: {} };
    const downloadCollection = async (collection) => {
      // The cursor is read first, so the listener covers every write during the download.
      metadata.cursors[collection] = await remote.fetchCursor(collection);
      const range = getTimeField(collection) ? recentRange : null;
      documents[collection] = await remote.fetchDocuments(collection, range);
      metadata.backfillPositions[collection] = range && { time: range.from, id: null };
    };
    const [users] = await Promise.all([
      remote.fetchMembers(),
      ...LISTENED_COLLECTIONS.map(downloadCollection),
    ]);
    if (run === currentRun) {
      await cache.replaceAll({ ...documents, users, families: [latestFamily] }, metadata);
    }
  }

  function listen(run, collection) {
    const from = Math.max(0, (cache.getMetadata().cursors[collection] ?? 0) - CURSOR_OVERLAP_MS);
    const handleChanges = ({ documents, cursor }) =>
      cache.putDocuments(collection, documents, (metadata) => {
        const nextCursor = Math.max(cursor, metadata.cursors[collection] ?? 0);
        return setMetadataEntry(metadata, 'cursors', collection, nextCursor);
      });
    return remote.subscribeToChanges(collection, from, handleChanges, () => handleError(run));
  }

  async function backfill(run, collection) {
    let position = cache.getMetadata().backfillPositions[collection];
    let isStorageWritable = true;
    while (position && isStorageWritable) {
      const page = await remote.fetchOlderPage(collection, position, BACKFILL_PAGE_SIZE);
      if (run !== currentRun) {
        return;
      }
      position = page.nextPosition;
      isStorageWritable = await cache.putDocuments(collection, page.documents, (metadata) =>
        setMetadataEntry(metadata, 'backfillPositions', collection, position),
      );
    }
  }

  async function startRun(run) {
    if (cache.getMetadata()?.cacheVersion !== run.cacheVersion) {
      await rebuildCache(run);
    }
    if (run !== currentRun) {
      return;
    }
    run.isListening = true;
    run.unsubscribers = [
      remote.subscribeToMembers(
        (users) => cache.putDocuments('users', users),
        () => handleError(run),
      ),
      ...LISTENED_COLLECTIONS.map((collection) => listen(run, collection)),
    ];
    cache.putDocuments('families', [latestFamily]);
    onListening();
    await Promise.all(TIME_SERIES_COLLECTIONS.map((collection) => backfill(run, collection)));
  }

  /** `family` is null while the server is unreachable. */
  function handleFamily(family) {
    onReachabilityChange(family !== null);
    if (family === null) {
      return;
    }
    latestFamily = family;
    if (currentRun?.cacheVersion !== family.cacheVersion) {
      cancelRun();
      const run = createRun(family.cacheVersion);
      currentRun = run;
      startRun(run).catch(() => handleError(run));
    } else if (currentRun.isListening) {
      cache.putDocuments('families', [family]);
    }
  }

  function unsubscribeAll() {
    unsubscribeFromFamily?.();
    unsubscribeFromFamily = null;
    cancelRun();
  }

  function connect() {
    unsubscribeAll();
    unsubscribeFromFamily = remote.subscribeToFamily(handleFamily, () => {
      onReachabilityChange(false);
      retryTimer.schedule();
    });
  }

  return {
    connect,

    disconnect() {
      retryTimer.reset();
      unsubscribeAll();
    },

    /** Downloads a partition again whose stored value was unreadable. */
    async repairPartition(key) {
      const run = currentRun;
      if (!run?.isListening || run.repairingKeys.has(key)) {
        return;
      }
      run.repairingKeys.add(key);
      try {
        const collection = getPartitionCollection(key);
        const documents = await remote.fetchDocuments(collection, getPartitionRange(key));
        if (run === currentRun) {
          await cache.completePartition(key, documents);
        }
      } catch {
        handleError(run);
      } finally {
        run.repairingKeys.delete(key);
      }
    },
  };
}
