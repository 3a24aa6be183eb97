import { FAMILY_COLLECTIONS } from '../../functions/src/domain/collections';

// A partition key is `<collection>/<UTC month>` for a time series and `<collection>/all` otherwise.
// UTC keeps a record in the same partition when the phone changes time zone.

export const ALL_TIME = { from: 0, to: Infinity };

export function getTimeField(collection) {
  return FAMILY_COLLECTIONS[collection]?.timeField;
}

export function getUtcMonth(instant) {
  return new Date(instant).toISOString().slice(0, 7);
}

export function getPartitionKey(collection, month = 'all') {
  return `${collection}/${month}`;
}

export function getDocumentPartitionKey(collection, document) {
  const timeField = getTimeField(collection);
  return getPartitionKey(collection, timeField && getUtcMonth(document[timeField]));
}

export function getPartitionCollection(partitionKey) {
  return partitionKey.split('/')[0];
}

/** Returns the half-open range of instants of a time-series partition, or null for any other. */
export function getPartitionRange(partitionKey) {
  const month = partitionKey.split('/')[1];
  if (month === 'all') {
    return null;
  }
  const [year, monthNumber] = month.split('-').map(Number);
  return { from: Date.UTC(year, monthNumber - 1), to: Date.UTC(year, monthNumber) };
}

/** Returns the keys of the partitions that overlap a finite, half-open range, oldest first. */
export function listPartitionKeys(collection, { from, to }) {
  const keys = [];
  for (let instant = from; instant < to; instant = getPartitionRange(keys.at(-1)).to) {
    keys.push(getPartitionKey(collection, getUtcMonth(instant)));
  }
  return keys;
}

export function isInRange(instant, { from, to }) {
  return instant >= from && instant < to;
}

export function doRangesOverlap(first, second) {
  return first.from < second.to && second.from < first.to;
}
