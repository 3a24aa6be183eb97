import isEqual from 'fast-deep-equal';
import { shallow } from 'zustand/vanilla/shallow';
import {
  getDocumentPartitionKey,
  getPartitionCollection,
  getPartitionRange,
  getTimeField,
  isInRange,
} from '../../utils/partitions';
import { applyOperation, getDocumentKey } from './operations';

/**
 * Combines cached documents and queued operations into the records that screens show. A record
 * with queued operations has `syncStatus` 'pending' or 'refused'. Unchanged records keep their
 * object identity, so their rows do not render again.
 */
export function createRecordView({ cache, queue, isRefused }) {
  /** Document key to `{ collection, record }`. */
  let pendingRecords = new Map();

  function computePendingRecords() {
    const results = new Map();
    for (const operation of queue.getOperations()) {
      const { collection, documentId } = operation;
      const key = getDocumentKey(operation);
      const previous = results.get(key)?.record ?? cache.findDocument(collection, documentId);
      const document = applyOperation(previous, operation);
      if (document) {
        const syncStatus = isRefused(operation) ? 'refused' : (previous?.syncStatus ?? 'pending');
        results.set(key, { collection, record: { ...document, syncStatus } });
      }
    }
    return results;
  }

  function getAffectedKeys({ collection, record }) {
    const versions = [record, cache.findDocument(collection, record.id)].filter(Boolean);
    return versions.map((version) => getDocumentPartitionKey(collection, version));
  }

  return {
    /** Applies the current queue, and returns the keys of the partitions that this changes. */
    refreshPendingRecords() {
      const previousRecords = pendingRecords;
      pendingRecords = computePendingRecords();
      const changedEntries = [];
      for (const key of new Set([...previousRecords.keys(), ...pendingRecords.keys()])) {
        const [previous, current] = [previousRecords.get(key), pendingRecords.get(key)];
        if (isEqual(previous, current)) {
          pendingRecords.set(key, previous);
        } else {
          changedEntries.push(previous, current);
        }
      }
      return changedEntries.filter(Boolean).flatMap(getAffectedKeys);
    },

    /** Returns the keys of the partitions that hold a pending record of `collection`. */
    listPendingPartitionKeys(collection) {
      return [...pendingRecords.values()]
        .filter((entry) => entry.collection === collection)
        .map(({ record }) => getDocumentPartitionKey(collection, record));
    },

    findRecord(collection, documentId) {
      const pendingEntry = pendingRecords.get(getDocumentKey({ collection, documentId }));
      return pendingEntry?.record ?? cache.findDocument(collection, documentId);
    },

    /** Returns a partition's records without tombstones, or `previousRecords` if they are equal. */
    getRecords(partitionKey, { documents }, previousRecords) {
      const collection = getPartitionCollection(partitionKey);
      const range = getPartitionRange(partitionKey);
      const timeField = getTimeField(collection);
      const recordsById = new Map(documents);
      for (const entry of pendingRecords.values()) {
        if (entry.collection === collection) {
          recordsById.set(entry.record.id, entry.record);
        }
      }
      const records = [...recordsById.values()].filter(
        (record) => !record.deleted && (!range || isInRange(record[timeField], range)),
      );
      return shallow(records, previousRecords) ? previousRecords : records;
    },
  };
}
