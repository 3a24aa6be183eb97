import isEqual from 'fast-deep-equal';
import { getPartitionRange } from '../../utils/partitions';
import { TIME_SERIES_COLLECTIONS } from './syncedCollections';

/** Returns, for each time series, the instant from which the cache has every record. */
function getHistoryStarts(metadata) {
  return Object.fromEntries(
    TIME_SERIES_COLLECTIONS.map((collection) => {
      const position = metadata?.backfillPositions[collection];
      return [collection, position ? position.time + 1 : 0];
    }),
  );
}

/** Screens report a gap in a time series, but would show any other damaged collection as empty. */
function canShowFamily(partitions, incompleteKeys) {
  return (
    partitions['families/all']?.length > 0 &&
    partitions['users/all']?.length > 0 &&
    [...incompleteKeys].every((key) => getPartitionRange(key) !== null)
  );
}

/** Returns a function that copies the engine's state to `store`, given the changed partitions. */
export function createStorePublisher({ store, cache, queue, view, isRefused }) {
  return function publishState(changedKeys = []) {
    const state = store.getState();
    const keepIfEqual = (name, value) => (isEqual(state[name], value) ? state[name] : value);
    const partitions = { ...state.partitions };
    const incompleteKeys = new Set(state.incompleteKeys);

    for (const key of new Set([...changedKeys, ...view.refreshPendingRecords()])) {
      const partition = cache.getLoadedPartition(key);
      if (partition) {
        partitions[key] = view.getRecords(key, partition, partitions[key]);
        incompleteKeys[partition.isIncomplete ? 'add' : 'delete'](key);
      }
    }

    store.setState({
      partitions,
      incompleteKeys: keepIfEqual('incompleteKeys', [...incompleteKeys]),
      historyStarts: keepIfEqual('historyStarts', getHistoryStarts(cache.getMetadata())),
      operations: queue.getOperations(),
      refusedOperations: keepIfEqual('refusedOperations', queue.getOperations().filter(isRefused)),
      unreadableOperationCount: queue.getUnreadableCount(),
      isReady: cache.getMetadata() !== null && canShowFamily(partitions, incompleteKeys),
    });
  };
}
