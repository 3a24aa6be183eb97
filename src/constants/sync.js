import { DAY_MS, MINUTE_MS } from './time';

/** The version of the cache and queue formats. A change needs a migration. */
export const SCHEMA_VERSION = 1;

/** The history that start-up reads from the cache, and that a new phone downloads first. */
export const RECENT_HISTORY_MS = 35 * DAY_MS;

/** Server timestamps are not in commit order, so listeners start this far before the cursor. */
export const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;

export const BACKFILL_PAGE_SIZE = 250;

/** Firestore bills a listener that resumes after this long as its original, older query. */
export const MAX_LISTENER_AGE_MS = 30 * MINUTE_MS;
