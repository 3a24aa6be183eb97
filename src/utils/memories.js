import { FIRST_SUGGESTION_AGES } from '../constants/memories';
import { toMonth } from './memoryMonths';

const PHOTO_URI_PREFIX = 'photos/';
const SUGGESTION_COUNT = 6;

export function toPhotoUri(photoId) {
  return PHOTO_URI_PREFIX + photoId;
}

/** Returns the id of a memory's photo document, or null. */
export function getPhotoId({ photoUri }) {
  return photoUri ? photoUri.slice(PHOTO_URI_PREFIX.length) : null;
}

/** Returns a copy of `memories`, oldest first. The id keeps a day's order stable across edits. */
export function sortMemories(memories) {
  const getSortKey = ({ date, id }) => date + id;
  return [...memories].sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
}

/** Returns the timeline, newest first: a `{ key, month }` row before a month's `{ key, memory }`s. */
export function listTimelineRows(memories) {
  return sortMemories(memories)
    .reverse()
    .flatMap((memory, index, sorted) => {
      const month = toMonth(memory.date);
      const row = { key: memory.id, memory };
      const isFirstOfMonth = index === 0 || toMonth(sorted[index - 1].date) !== month;
      return isFirstOfMonth ? [{ key: month, month }, row] : [row];
    });
}

/**
 * Returns the keys of the firsts nearest to `ageMonths` that no memory mentions.
 * `getLabels(key)` returns a first's text in every language, since parents may use different ones.
 */
export function listSuggestedFirsts({ ageMonths, memories, getLabels }) {
  const texts = memories.map(({ text }) => text.toLowerCase());
  const isRecorded = (key) =>
    getLabels(key).some((label) => texts.some((text) => text.includes(label.toLowerCase())));
  const getDistance = (key) => Math.abs(FIRST_SUGGESTION_AGES[key] - ageMonths);

  return Object.keys(FIRST_SUGGESTION_AGES)
    .filter((key) => FIRST_SUGGESTION_AGES[key] <= ageMonths + 1)
    .sort((a, b) => getDistance(a) - getDistance(b))
    .slice(0, SUGGESTION_COUNT)
    .filter((key) => !isRecorded(key));
}
