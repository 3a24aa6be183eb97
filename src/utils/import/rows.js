import { isTextList } from '../../../functions/src/domain/importRecords';
import { MAX_LENGTHS } from '../../../functions/src/domain/limits';
import { createCareEventFields } from '../careEvents';
import { appendListItems } from '../textLists';

// Both formats are read into rows with a `line`, their original `text` and a `role`:
// - 'record': `{ collection, fields, at, sourceKey }`
// - 'sleepStart': `{ at, note, sourceKey }`, which belongs to the sleep that covers it
// - 'skip': `{ reason }`
// - 'child': `{ name, date, age }`, from the heading of a day
// - 'notice': `{ notice, value }`, a date or a column title that the preview mentions
// - 'progress': no content; it lets the caller pause during a first pass over the file
// A reader that makes two passes gives each row a `progress` from 0 to 1.

/** A line with a sentence is a comment, and can name a food that the child has not eaten. */
const SENTENCE_END_PATTERN = /[。！？!?]/;

const createRecordRow = (collection, fields) => ({ role: 'record', collection, fields });

export const createSkipRow = (reason) => ({ role: 'skip', reason });

export const createNoticeRow = (notice, value) => ({ role: 'notice', notice, value });

export const createCareRow = (values) =>
  createRecordRow('careEvents', createCareEventFields(values));

export const createGrowthRow = (values) =>
  createRecordRow('growthEntries', { heightCm: null, weightKg: null, headCm: null, ...values });

export const createIllnessRow = (values) =>
  createRecordRow('illnessEntries', { tempC: null, symptoms: [], ...values });

export const createMemoryRow = (values) =>
  createRecordRow('memories', { kind: 'achievement', photoUri: null, ...values });

export function joinLines(...texts) {
  return texts.filter(Boolean).join('\n');
}

/** Returns `{ foods, note }`. The note keeps `text` when the list cannot hold all of it. */
export function splitFoods(text) {
  if (text.length > MAX_LENGTHS.note) {
    return { foods: [], note: text };
  }
  const listLines = text.split('\n').filter((line) => !SENTENCE_END_PATTERN.test(line));
  const foods = appendListItems([], listLines.join('\n'));
  const countLetters = (value) => value.replace(/[\s,，、;；]/g, '').length;
  if (!isTextList(foods)) {
    return { foods: [], note: text };
  }
  return { foods, note: countLetters(foods.join('')) === countLetters(text) ? '' : text };
}

/**
 * Returns `side`, `leftMin` and `rightMin`. Minutes are undefined for an unused side and null for an
 * untimed one. As on a timed feed, `side` is `lastSide` when both sides have minutes.
 */
export function getNursingFields(leftMin, rightMin, lastSide) {
  const [hasLeft, hasRight] = [leftMin, rightMin].map((minutes) => minutes === null || minutes > 0);
  const singleSide = (hasLeft && 'l') || (hasRight && 'r') || null;
  const bothSides = (leftMin && rightMin && lastSide) || 'both';
  return {
    side: hasLeft && hasRight ? bothSides : singleSide,
    leftMin: leftMin || null,
    rightMin: rightMin || null,
  };
}

/**
 * Returns a function that gives each row its identity: its kind, its printed time and its index
 * among such rows. Values and the time zone are left out, so that a row keeps its key when it is
 * edited in the other app, or imported on a phone abroad.
 */
export function createSourceKeyGenerator() {
  const counts = new Map();
  return function getSourceKey(kind, localTime) {
    const prefix = `${localTime}/${kind.slice(0, MAX_LENGTHS.title)}`;
    const index = counts.get(prefix) ?? 0;
    counts.set(prefix, index + 1);
    return `${prefix}/${index}`;
  };
}
