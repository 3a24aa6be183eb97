import { MAX_EVENT_DURATION_MS, MAX_LENGTHS, MAX_LIST_SIZE, RANGES } from './limits.js';

export const IMPORT_SOURCES = ['piyolog', 'huckleberry'];
export const MAX_IMPORT_CHUNK_SIZE = 400;
export const UNDO_TIMEOUT_SECONDS = 540;

/**
 * A listener keeps its documents in memory, and downloads its last minutes again on each start. So
 * an import of more records than this bypasses the listeners, and ends by raising `cacheVersion`,
 * which makes each phone download its history in pages.
 */
export const MAX_LIVE_IMPORT_SIZE = 2000;

const INSTANT_RANGE = { min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) };
const UTC_OFFSET_RANGE = { min: -720, max: 840 };
const DATE_PATTERN = /^20\d{2}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const CARE_TYPE_NAMES = [
  ...['breast', 'bottle', 'diaper', 'sleep', 'food', 'bath', 'play'],
  ...['pumping', 'medicine', 'potty', 'note'],
];

const isNumberIn = (value, { min, max }) => Number.isFinite(value) && value >= min && value <= max;
const isIntegerIn = (value, range) => Number.isInteger(value) && isNumberIn(value, range);
const isText = (value, maxLength) => typeof value === 'string' && value.length <= maxLength;
const isInstant = (value) => isIntegerIn(value, INSTANT_RANGE);

export const isDateString = (value) => typeof value === 'string' && DATE_PATTERN.test(value);

export const isTextList = (value) =>
  Array.isArray(value) &&
  value.length <= MAX_LIST_SIZE &&
  value.every((item) => isText(item, MAX_LENGTHS.listItem));

/** Only a sleep needs an end: without one it would be a running timer. */
const isEnd = (endAt, { type, startAt }) =>
  endAt === null
    ? type !== 'sleep'
    : isIntegerIn(endAt, { min: startAt, max: startAt + MAX_EVENT_DURATION_MS });

const allowValues = (values) => (value) => values.includes(value);
const allowText = (maxLength) => (value) => isText(value, maxLength);
const allowNumber = (range) => (value) => value === null || isNumberIn(value, range);
const allowInteger = (range) => (value) => value === null || isIntegerIn(value, range);

/**
 * The fields that an import supplies, each at least as strict as in firestore.rules. The server
 * adds the child, the owner and `importId`.
 */
const FIELD_VALIDATORS = {
  careEvents: {
    type: allowValues(CARE_TYPE_NAMES),
    startAt: isInstant,
    endAt: isEnd,
    utcOffsetMinutes: (value) => isIntegerIn(value, UTC_OFFSET_RANGE),
    amountMl: allowInteger(RANGES.amountMl),
    side: allowValues([null, 'l', 'r', 'both']),
    leftMin: allowInteger(RANGES.nursingMin),
    rightMin: allowInteger(RANGES.nursingMin),
    diaper: allowValues([null, 'wet', 'dirty', 'both']),
    foods: isTextList,
    settleMin: allowValues([null]),
    difficulty: allowValues([null]),
    isTraining: allowValues([false]),
    wakingCount: allowValues([null]),
    medicineName: allowText(MAX_LENGTHS.title),
    medicineAmount: allowText(MAX_LENGTHS.title),
    note: allowText(MAX_LENGTHS.note),
  },
  growthEntries: {
    date: isDateString,
    heightCm: allowNumber(RANGES.heightCm),
    headCm: allowNumber(RANGES.headCm),
    weightKg: (value, { heightCm, headCm }) =>
      value === null ? heightCm !== null || headCm !== null : isNumberIn(value, RANGES.weightKg),
  },
  illnessEntries: {
    at: isInstant,
    tempC: allowNumber(RANGES.tempC),
    symptoms: isTextList,
    note: allowText(MAX_LENGTHS.note),
  },
  memories: {
    kind: allowValues(['first', 'achievement', 'word']),
    date: isDateString,
    text: (value) => isText(value, MAX_LENGTHS.memoryText) && value !== '',
    photoUri: allowValues([null]),
  },
};

export const IMPORT_COLLECTIONS = Object.keys(FIELD_VALIDATORS);

/** Returns the name of the first missing or invalid field of `record`, or undefined. */
export function findInvalidField(collection, record) {
  const validators = FIELD_VALIDATORS[collection];
  return Object.keys(validators).find((name) => !validators[name](record[name], record));
}

/** Returns the fields of `record` that an import may write. */
export function pickImportFields(collection, record) {
  const names = Object.keys(FIELD_VALIDATORS[collection]);
  return Object.fromEntries(names.map((name) => [name, record[name]]));
}

export function isBulkImport({ recordCount }) {
  return recordCount > MAX_LIVE_IMPORT_SIZE;
}

export function canUndoImport({ createdBy }, { uid, memberIds }) {
  return createdBy === uid || !memberIds.includes(createdBy);
}
