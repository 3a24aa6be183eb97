import { create } from 'zustand';

export function createFamilyDataStore() {
  return create(() => ({
    /** True once the cache holds the family and every collection that is not a time series. */
    isReady: false,
    /** Partition key to its records: the cache with the queued operations applied. */
    partitions: {},
    /** Keys of loaded partitions that are being downloaded again. */
    incompleteKeys: [],
    /** Time-series collection to the instant from which this phone has all of its records. */
    historyStarts: {},
    /** 'connecting', 'online' or 'offline'. */
    connection: 'connecting',
    operations: [],
    refusedOperations: [],
    unreadableOperationCount: 0,
    hasStorageError: false,
  }));
}

/** The open family's data. The sync engine writes it and screens read it. */
export const useFamilyDataStore = createFamilyDataStore();
