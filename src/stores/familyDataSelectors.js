import {
  doRangesOverlap,
  getPartitionCollection,
  getPartitionKey,
  getPartitionRange,
  getTimeField,
  isInRange,
  listPartitionKeys,
} from '../utils/partitions';
import { compareDates } from '../utils/compareDates';

const NO_RECORDS = [];

/** Returns all records of a collection that is not a time series. */
export function selectRecords(state, collection) {
  return state.partitions[getPartitionKey(collection)] ?? NO_RECORDS;
}

/** Returns a record from the loaded partitions, or undefined. */
export function selectRecord(state, collection, id) {
  for (const [key, records] of Object.entries(state.partitions)) {
    const record =
      getPartitionCollection(key) === collection && records.find((item) => item.id === id);
    if (record) {
      return record;
    }
  }
  return undefined;
}

/** Returns the loaded records of a time series whose time is in `range`, newest first. */
export function selectRecordsInRange(state, collection, range, predicate = () => true) {
  const timeField = getTimeField(collection);
  return listPartitionKeys(collection, range)
    .flatMap((key) => state.partitions[key] ?? NO_RECORDS)
    .filter((record) => isInRange(record[timeField], range) && predicate(record))
    .sort((a, b) => b[timeField] - a[timeField] || (a.id < b.id ? -1 : 1));
}

/** Returns the newest matching record of `range`. It stops at the first month that has one. */
export function selectLatestRecord(state, collection, range, predicate) {
  const timeField = getTimeField(collection);
  for (const key of listPartitionKeys(collection, range).reverse()) {
    const matches = (state.partitions[key] ?? NO_RECORDS).filter(
      (record) => predicate(record) && isInRange(record[timeField], range),
    );
    if (matches.length > 0) {
      return matches.reduce((a, b) => (b[timeField] > a[timeField] ? b : a));
    }
  }
  return undefined;
}

export function selectIsRangeLoaded(state, collection, range) {
  return listPartitionKeys(collection, range).every((key) => key in state.partitions);
}

/** Returns whether every record of `range` has reached this phone. */
export function selectIsRangeComplete(state, collection, range) {
  const hasGap = (key) =>
    getPartitionCollection(key) === collection && doRangesOverlap(getPartitionRange(key), range);
  return state.historyStarts[collection] <= range.from && !state.incompleteKeys.some(hasGap);
}

export function selectFamily(state) {
  return selectRecords(state, 'families')[0];
}

/** Returns the current members' profiles in the order in which they joined. */
export function selectMembers(state) {
  const users = selectRecords(state, 'users');
  const memberIds = selectFamily(state)?.memberIds ?? [];
  return memberIds.flatMap((uid) => users.find((user) => user.id === uid) ?? []);
}

/** Returns the children, youngest first. */
export function selectChildren(state) {
  return [...selectRecords(state, 'children')].sort(
    (a, b) => compareDates(b.birthDate, a.birthDate) || (a.id < b.id ? -1 : 1),
  );
}

/** Returns the number of records that have not reached the server. */
export function selectUnsentCount({ operations, unreadableOperationCount }) {
  const recordOperations = operations.filter(({ collection }) => collection !== 'photos');
  const documentIds = new Set(recordOperations.map(({ documentId }) => documentId));
  return documentIds.size + unreadableOperationCount;
}
