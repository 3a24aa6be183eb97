import {
  ALL_TIME,
  doRangesOverlap,
  getPartitionRange,
  getTimeField,
  isInRange,
  listPartitionKeys,
} from '../../utils/partitions';

/** The engine's methods for time-series records that start-up does not load. */
export function createHistoryReader({ store, cache, view }) {
  /** Returns the keys of the partitions that can have records, oldest first. */
  function listKeys(collection) {
    const keys = [
      ...cache.listPartitionKeys(collection),
      ...view.listPendingPartitionKeys(collection),
    ];
    return [...new Set(keys)].sort();
  }

  return {
    /** Returns the range of each month that can have records of `collection`, oldest first. */
    listMonthRanges: (collection) => listKeys(collection).map(getPartitionRange),

    /** Adds the partitions of a finite range to the store, where they stay up to date. */
    loadRange: (collection, range) => cache.loadPartitions(listPartitionKeys(collection, range)),

    /**
     * Reads the records in `range`, in no particular order, without keeping them in memory.
     * `isComplete` is false while part of the range has not reached this phone.
     */
    async readRange(collection, range = ALL_TIME) {
      const { cacheVersion } = cache.getMetadata();
      const timeField = getTimeField(collection);
      const keys = listKeys(collection).filter((key) =>
        doRangesOverlap(getPartitionRange(key), range),
      );
      let isComplete = store.getState().historyStarts[collection] <= range.from;
      const recordLists = [];
      for (const key of keys) {
        const partition = await cache.readPartition(key);
        if (partition.isIncomplete) {
          isComplete = false;
          // Loading an incomplete partition starts its repair.
          await cache.loadPartitions([key]);
        }
        const records = view.getRecords(key, partition);
        recordLists.push(records.filter((record) => isInRange(record[timeField], range)));
      }
      return {
        records: recordLists.flat(),
        isComplete: isComplete && cache.getMetadata().cacheVersion === cacheVersion,
      };
    },
  };
}
