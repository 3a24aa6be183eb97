/** Inclusive ranges of numeric fields. The rules tests hold firestore.rules to the same values. */
export const RANGES = {
  amountMl: { min: 1, max: 1000 },
  settleMin: { min: 0, max: 240 },
  nursingMin: { min: 0, max: 240 },
  wakingCount: { min: 0, max: 30 },
  choreMinutes: { min: 1, max: 600 },
  rewardCost: { min: 1, max: 1_000_000 },
  hourlyRateJpy: { min: 1, max: 100_000 },
  heightCm: { min: 30, max: 130 },
  weightKg: { min: 1, max: 35 },
  headCm: { min: 20, max: 60 },
  tempC: { min: 34, max: 43 },
};

/** Maximum character counts of text fields. */
export const MAX_LENGTHS = {
  name: 40,
  title: 60,
  listItem: 60,
  thankYouNote: 200,
  note: 1000,
  memoryText: 1000,
  photoBase64: 700_000,
};

export const MAX_LIST_SIZE = 50;
export const MAX_MEMBER_COUNT = 2;
export const MAX_EVENT_DURATION_MS = 24 * 60 * 60 * 1000;
export const MAX_FAILED_JOINS_PER_HOUR = 10;
export const DEFAULT_HOURLY_RATE_JPY = 1000;
