import {
  BOOK_PHOTO_BUDGET,
  MAX_PHOTO_BASE64_LENGTH,
  SELECTED_THANK_YOU_COUNT,
} from '../../constants/memories';
import { selectFamily, selectMembers, selectRecords } from '../../stores/familyDataSelectors';
import { useFamilyDataStore } from '../../stores/familyDataStore';
import { getCareQueryRange } from '../../utils/careTotals';
import { getDateRange } from '../../utils/dates';
import { readJpegSize } from '../../utils/jpeg';
import { getPhotoId, sortMemories } from '../../utils/memories';
import { selectThankYouNotes, summarizeMonth } from '../../utils/memoryBookSummary';
import { getFirstDate, getLastDate, listMonths, toMonth } from '../../utils/memoryMonths';
import { logError } from '../errorService';
import { shrinkPhoto } from '../photos/photoCompression';
import { loadPhotoUri, readPhotoBase64 } from '../photos/photoFiles';
import { getSyncEngine } from '../session/familySession';
import { yieldToEventLoop } from '../yieldToEventLoop';

/** Reads one month's records and keeps only their summary, so memory use is that of one month. */
async function readChapter(month, { child, memories, shouldPrintAllNotes, now }) {
  const engine = getSyncEngine();
  const state = useFamilyDataStore.getState();
  const range = getDateRange(getFirstDate(month), getLastDate(month));
  const results = await Promise.all([
    engine.readRange('careEvents', getCareQueryRange(range)),
    engine.readRange('choreLogs', range),
    engine.readRange('thankYous', range),
  ]);
  const [careEvents, choreLogs, thankYous] = results.map(({ records }) => records);
  const summary = summarizeMonth({
    month,
    child,
    familyCreatedAt: selectFamily(state).createdAt,
    records: { careEvents, choreLogs, growthEntries: selectRecords(state, 'growthEntries') },
    now,
  });
  const maxNoteCount = shouldPrintAllNotes ? Infinity : SELECTED_THANK_YOU_COUNT;

  return {
    ...summary,
    month,
    memories: sortMemories(memories.filter(({ date }) => toMonth(date) === month)),
    thankYouCount: thankYous.length,
    thankYouNotes: selectThankYouNotes(thankYous, maxNoteCount),
    isComplete: results.every(({ isComplete }) => isComplete),
  };
}

function hasContent({ hasCare, minutesByParent, weight, height, memories, thankYouCount }) {
  const itemCount = memories.length + thankYouCount + Object.keys(minutesByParent).length;
  return hasCare || itemCount > 0 || Boolean(weight ?? height);
}

/** Resolves to `{ base64, width, height }`, or to null for a photo that is missing or unreadable. */
async function readPhoto(photoId, maxLength) {
  try {
    const uri = await loadPhotoUri(photoId);
    if (!uri) {
      return null;
    }
    const base64 = await readPhotoBase64(photoId);
    const size = readJpegSize(base64);
    return { ...size, base64: await shrinkPhoto({ uri, base64, ...size }, maxLength) };
  } catch (error) {
    logError(error);
    return null;
  }
}

/**
 * Resolves to the content of a book, or to null once `signal` is aborted. `options` are `child`,
 * `range`, the range's `memories`, `coverPhotoId` and `shouldPrintAllNotes`.
 * `onProgress` gets `{ stage, stepNumber, stepCount, fraction }` before each month and photo.
 */
export async function readBookContent(options, { signal, onProgress }) {
  const { child, range, memories, coverPhotoId } = options;
  const now = Date.now();
  const months = listMonths(range);
  const photoIds = memories.map(getPhotoId).filter(Boolean);
  let finishedCount = 0;

  async function runStage(stage, items, readItem) {
    const results = [];
    for (const [index, item] of items.entries()) {
      await yieldToEventLoop();
      if (signal.aborted) {
        break;
      }
      const fraction = finishedCount / (months.length + photoIds.length);
      onProgress({ stage, stepNumber: index + 1, stepCount: items.length, fraction });
      results.push(await readItem(item));
      finishedCount += 1;
    }
    return results;
  }

  const chapters = await runStage('months', months, (month) =>
    readChapter(month, { ...options, now }),
  );
  // The cover keeps its stored size, and the other photos share the rest of the budget.
  const maxPhotoLength = (BOOK_PHOTO_BUDGET - MAX_PHOTO_BASE64_LENGTH) / photoIds.length;
  const photos = await runStage('photos', photoIds, (id) => readPhoto(id, maxPhotoLength));
  if (signal.aborted) {
    return null;
  }
  const photosById = new Map(photoIds.map((id, index) => [id, photos[index]]));
  const state = useFamilyDataStore.getState();

  return {
    child,
    range,
    now,
    members: selectMembers(state),
    chapters: chapters.filter(hasContent),
    photosById,
    coverPhoto: photosById.get(coverPhotoId)
      ? await readPhoto(coverPhotoId, MAX_PHOTO_BASE64_LENGTH)
      : null,
    missingPhotoCount: photos.filter((photo) => !photo).length,
    isHistoryComplete: chapters.every(({ isComplete }) => isComplete),
  };
}
