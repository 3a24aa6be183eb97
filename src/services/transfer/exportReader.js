import { PHOTOS_PER_EXPORT_FILE } from '../../constants/transfer';
import { selectIsRangeComplete, selectRecords } from '../../stores/familyDataSelectors';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import { getPhotoId, sortMemories } from '../../utils/memories';
import { getTimeField } from '../../utils/partitions';
import { logError } from '../errorService';
import { getPhotoPath } from '../photos/photoFiles';
import { getServices } from '../serviceRegistry';
import { getSyncEngine } from '../session/familySession';
import { TIME_SERIES_COLLECTIONS } from '../sync/syncedCollections';
import { yieldToEventLoop } from './yieldToEventLoop';

// An export is a list of steps `{ collection, read }`. `read` resolves to `{ records, isComplete }`.

const ALL_TIME = { from: 0, to: Infinity };

/** Returns whether this phone has every record of the family, apart from photos. */
export function selectHasAllRecords(state) {
  return (
    state.incompleteKeys.length === 0 &&
    TIME_SERIES_COLLECTIONS.every((name) => selectIsRangeComplete(state, name, ALL_TIME))
  );
}

/** Returns the memories that have a photo, oldest first, so that a part keeps its photos. */
function selectPhotoMemories(state) {
  return sortMemories(selectRecords(state, 'memories').filter(getPhotoId));
}

export const selectPhotoCount = (state) => selectPhotoMemories(state).length;

export function getPartCount(photoCount) {
  return Math.max(1, Math.ceil(photoCount / PHOTOS_PER_EXPORT_FILE));
}

async function readMonth(collection, range) {
  const timeField = getTimeField(collection);
  const { records, isComplete } = await getSyncEngine().readRange(collection, range);
  return { records: records.sort((a, b) => a[timeField] - b[timeField]), isComplete };
}

/** Returns a step for each month of a time series, or one step for any other collection. */
export function listCollectionSteps(collection) {
  if (!getTimeField(collection)) {
    const records = selectRecords(useFamilyDataStore.getState(), collection);
    return [{ collection, read: () => ({ records, isComplete: true }) }];
  }
  return getSyncEngine()
    .listMonthRanges(collection)
    .map((range) => ({ collection, read: () => readMonth(collection, range) }));
}

async function readPhotoBase64(id) {
  const { files } = getServices();
  const localBase64 =
    (await files.readBase64(getPhotoPath('cache', id))) ??
    (await files.readBase64(getPhotoPath('queue', id)));
  if (localBase64 || useFamilyDataStore.getState().connection === 'offline') {
    return localBase64;
  }
  const photo = await getSyncEngine().fetchDocument('photos', id).catch(logError);
  return photo?.jpegBase64 ?? null;
}

async function readPhoto(memory) {
  const id = getPhotoId(memory);
  const jpegBase64 = await readPhotoBase64(id);
  const records = jpegBase64 ? [{ id, createdBy: memory.createdBy, jpegBase64 }] : [];
  return { records, isComplete: records.length > 0 };
}

/** Returns a step for each photo of a part. Parts count from 1. */
export function listPhotoSteps(part) {
  return selectPhotoMemories(useFamilyDataStore.getState())
    .slice((part - 1) * PHOTOS_PER_EXPORT_FILE, part * PHOTOS_PER_EXPORT_FILE)
    .map((memory) => ({ collection: 'photos', read: () => readPhoto(memory) }));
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
