import { MAX_EVENT_DURATION_MS } from '../../functions/src/domain/limits';

/** Returns a sleep's end. A running sleep lasts until `now`, up to the longest possible event. */
export function getSleepEnd({ startAt, endAt }, now) {
  return endAt ?? Math.min(Math.max(now, startAt), startAt + MAX_EVENT_DURATION_MS);
}

/** Returns the ids of the sleeps that overlap another one. Two running sleeps always overlap. */
export function findOverlappingSleepIds(sleeps) {
  const getEnd = (sleep) => getSleepEnd(sleep, Infinity);
  const overlaps = (a, b) => a !== b && a.startAt < getEnd(b) && b.startAt < getEnd(a);
  return sleeps.filter((a) => sleeps.some((b) => overlaps(a, b))).map((sleep) => sleep.id);
}
