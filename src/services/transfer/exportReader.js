import { selectIsRangeComplete, selectRecords } from '../../stores/familyDataSelectors';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import { listPhotoParts, listRecordParts } from '../../utils/export/archiveParts';
import { getPhotoId } from '../../utils/memories';
import { ALL_TIME, doRangesOverlap, getTimeField } from '../../utils/partitions';
import { readPhotoBase64 } from '../photos/photoFiles';
import { getSyncEngine } from '../session/familySession';
import { TIME_SERIES_COLLECTIONS } from '../sync/syncedCollections';
import { yieldToEventLoop } from '../yieldToEventLoop';

// An export is a list of steps `{ collection, read }`. `read` resolves to `{ records, isComplete }`.

/** Returns whether this phone has every record of the family, apart from photos. */
export function selectHasAllRecords(state) {
  return (
    state.incompleteKeys.length === 0 &&
    TIME_SERIES_COLLECTIONS.every((name) => selectIsRangeComplete(state, name, ALL_TIME))
  );
}

/** Returns the parts of the JSON export, which archiveParts describes. */
export function listArchiveParts(memories) {
  const monthRanges = TIME_SERIES_COLLECTIONS.flatMap(
    (collection) => getSyncEngine()?.listMonthRanges(collection) ?? [],
  );
  return [...listRecordParts(monthRanges), ...listPhotoParts(memories)];
}

async function readMonth(collection, range) {
  const timeField = getTimeField(collection);
  const { records, isComplete } = await getSyncEngine().readRange(collection, range);
  return { records: records.sort((a, b) => a[timeField] - b[timeField]), isComplete };
}

/** Returns a step for each month of a time series in `range`, or one step for any other collection. */
export function listCollectionSteps(collection, range = ALL_TIME) {
  if (!getTimeField(collection)) {
    const records = selectRecords(useFamilyDataStore.getState(), collection);
    return [{ collection, read: () => ({ records, isComplete: true }) }];
  }
  return getSyncEngine()
    .listMonthRanges(collection)
    .filter((monthRange) => doRangesOverlap(monthRange, range))
    .map((monthRange) => ({ collection, read: () => readMonth(collection, monthRange) }));
}

async function readPhoto(memory) {
  const id = getPhotoId(memory);
  const jpegBase64 = await readPhotoBase64(id);
  const records = jpegBase64 ? [{ id, createdBy: memory.createdBy, jpegBase64 }] : [];
  return { records, isComplete: records.length > 0 };
}

export function listPhotoSteps(memories) {
  return memories.map((memory) => ({ collection: 'photos', read: () => readPhoto(memory) }));
}

/**
 * Runs `steps` until `signal` is aborted. Resolves to `{ sections, isComplete }`, where each section
 * is `{ collection, text }` with the text that `formatRecords` gives.
 */
export async function runSteps(steps, formatRecords, { signal, onProgress }) {
  const sections = [];
  let isComplete = true;
  for (const [index, { collection, read }] of steps.entries()) {
    await yieldToEventLoop();
    if (signal.aborted) {
      break;
    }
    const result = await read();
    sections.push({ collection, text: formatRecords(result.records) });
    isComplete &&= result.isComplete;
    onProgress((index + 1) / steps.length);
  }
  return { sections, isComplete };
}
