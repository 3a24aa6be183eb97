import { MONTHS_PER_EXPORT_FILE, PHOTOS_PER_EXPORT_FILE } from '../../constants/transfer';
import { getPhotoId, sortMemories } from '../memories';
import { ALL_TIME, getUtcMonth } from '../partitions';

// A part describes one JSON file: `{ content, number, count }`, where `number` counts from 1 to
// `count` among the parts with the same `content`, 'records' or 'photos'.

function splitIntoChunks(items, size) {
  const length = Math.ceil(items.length / size);
  return Array.from({ length }, (_, index) => items.slice(index * size, (index + 1) * size));
}

/**
 * Returns at least one part, given the range of each month of each time series. The parts' `range`s
 * cover all time without a gap, so a record that arrives later also belongs to one of them.
 */
export function listRecordParts(monthRanges) {
  const monthStarts = [...new Set(monthRanges.map(({ from }) => from))].sort((a, b) => a - b);
  const chunks = splitIntoChunks(monthStarts, MONTHS_PER_EXPORT_FILE);
  if (chunks.length <= 1) {
    return [{ content: 'records', number: 1, count: 1, range: ALL_TIME }];
  }
  return chunks.map((chunk, index) => ({
    content: 'records',
    number: index + 1,
    count: chunks.length,
    range: { from: index === 0 ? 0 : chunk[0], to: chunks[index + 1]?.[0] ?? Infinity },
    firstMonth: getUtcMonth(chunk[0]),
    lastMonth: getUtcMonth(chunk.at(-1)),
  }));
}

/** Returns the parts for the photos of `memories`, oldest first, each with its `memories`. */
export function listPhotoParts(memories) {
  const chunks = splitIntoChunks(sortMemories(memories.filter(getPhotoId)), PHOTOS_PER_EXPORT_FILE);
  return chunks.map((chunk, index) => ({
    content: 'photos',
    number: index + 1,
    count: chunks.length,
    memories: chunk,
  }));
}
