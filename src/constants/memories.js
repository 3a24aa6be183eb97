/** Each memory kind's icon and theme tone. */
export const MEMORY_KINDS = {
  first: { icon: 'star-four-points', tone: 'bottle' },
  achievement: { icon: 'flag-variant', tone: 'diaper' },
  word: { icon: 'message-text', tone: 'medicine' },
};

/**
 * Keys of `memories.firsts`, each with the age in months from which it is suggested. The ages only
 * order the suggestions; the app never shows them.
 */
export const FIRST_SUGGESTION_AGES = {
  bath: 0,
  outing: 0,
  smile: 1,
  coo: 1,
  laugh: 3,
  roll: 4,
  solids: 5,
  tooth: 6,
  sit: 6,
  crawl: 7,
  wave: 9,
  stand: 9,
  birthday: 11,
  steps: 11,
  shoes: 12,
  haircut: 14,
  drawing: 18,
  zoo: 20,
  potty: 26,
  friend: 32,
  sportsDay: 38,
  bicycle: 48,
  name: 52,
  lostTooth: 64,
};

export const MAX_PHOTO_SIDE_PIXELS = 1600;

/** 500 KB as base64. */
export const MAX_PHOTO_BASE64_LENGTH = 666_664;

/** The base64 length that a book's photos share. Android prints at most 15.4 MB of HTML. */
export const BOOK_PHOTO_BUDGET = 13_000_000;

/** With more photos than this, each one's share of the budget is visibly soft in print. */
export const RECOMMENDED_BOOK_PHOTO_COUNT = 80;
export const MAX_BOOK_PHOTO_COUNT = 400;

/** The thank-you notes a month in a book that does not print all of them. */
export const SELECTED_THANK_YOU_COUNT = 4;
