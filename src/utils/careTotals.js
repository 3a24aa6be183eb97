import { mergeIntervals } from '../../functions/src/domain/intervals';
import { MAX_EVENT_DURATION_MS } from '../../functions/src/domain/limits';
import { CARE_TYPES } from '../constants/careTypes';
import { MINUTE_MS } from '../constants/time';
import { isRunningSleep } from './careEvents';
import { isInRange } from './partitions';
import { isOverlongSleep } from './sleepHistory';
import { getSleepEnd } from './sleepIntervals';

/** Returns the range of start times that includes every sleep reaching into `range`. */
export function getCareQueryRange({ from, to }) {
  return { from: from - MAX_EVENT_DURATION_MS, to };
}

/** An event belongs to the range in which it starts; a sleep also to each that it reaches into. */
export function isEventInRange(event, range, now) {
  return (
    isInRange(event.startAt, range) ||
    (event.type === 'sleep' && event.startAt < range.from && getSleepEnd(event, now) > range.from)
  );
}

/**
 * Returns the time asleep within `range` as disjoint `{ startAt, endAt }` intervals. An overlong
 * running sleep is excluded, because its real end is unknown.
 */
export function getSleepIntervals(events, range, now) {
  const clipped = events
    .filter((event) => event.type === 'sleep' && isEventInRange(event, range, now))
    .filter((sleep) => !(isRunningSleep(sleep) && isOverlongSleep(sleep, now)))
    .map((sleep) => ({
      startAt: Math.max(sleep.startAt, range.from),
      endAt: Math.min(getSleepEnd(sleep, now), range.to),
    }));
  return mergeIntervals(clipped);
}

/**
 * Returns one child's totals for `range`. Every screen and PDF gets its totals here.
 * `events` must cover `getCareQueryRange(range)`.
 */
export function getCareTotals(events, range, now) {
  const counts = Object.fromEntries(Object.keys(CARE_TYPES).map((type) => [type, 0]));
  let bottleMl = 0;
  for (const event of events.filter(({ startAt }) => isInRange(startAt, range))) {
    counts[event.type] += 1;
    bottleMl += event.type === 'bottle' ? (event.amountMl ?? 0) : 0;
  }
  const sleepMs = getSleepIntervals(events, range, now).reduce(
    (total, { startAt, endAt }) => total + endAt - startAt,
    0,
  );
  return {
    counts,
    feedCount: counts.breast + counts.bottle,
    bottleMl,
    sleepMinutes: Math.round(sleepMs / MINUTE_MS),
  };
}
