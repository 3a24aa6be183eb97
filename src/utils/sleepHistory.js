import { mergeIntervals } from '../../functions/src/domain/intervals';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';

const HISTORY_MS = 7 * DAY_MS;
const CLOCK_SKEW_TOLERANCE_MS = 5 * MINUTE_MS;

/** A shorter sleep is an accidental start and stop. */
const MIN_SLEEP_MS = MINUTE_MS;

/** A longer sleep is a timer that was not stopped. */
const MAX_PLAUSIBLE_SLEEP_MS = 14 * HOUR_MS;

export function getDurationMs({ startAt, endAt }) {
  return endAt - startAt;
}

export function isOverlongSleep({ startAt, endAt }, now) {
  return (endAt ?? now) - startAt > MAX_PLAUSIBLE_SLEEP_MS;
}

/**
 * Returns the input of a prediction at `now`:
 * - `recentSleeps`: the plausible sleeps that ended in the last 7 days, merged, oldest first
 * - `asleepSince`: the start of the running sleep, or null
 * - `lastWakeAt`: the latest end of a sleep, or -Infinity
 */
export function getSleepHistory(sleeps, now) {
  const intervals = sleeps
    .filter(({ startAt, endAt }) => (endAt ?? startAt) <= now + CLOCK_SKEW_TOLERANCE_MS)
    .filter((sleep) => (sleep.endAt ?? Infinity) - sleep.startAt >= MIN_SLEEP_MS);
  // Overlong sleeps are removed before the merge, where they would absorb valid ones.
  const merged = mergeIntervals(
    intervals
      .filter((sleep) => !isOverlongSleep(sleep, now))
      .map(({ startAt, endAt }) => ({ startAt, endAt: endAt ?? Infinity })),
  );
  const runningSleep = merged.find(({ endAt }) => endAt === Infinity);

  return {
    recentSleeps: merged.filter(
      (sleep) =>
        sleep !== runningSleep && sleep.endAt > now - HISTORY_MS && !isOverlongSleep(sleep, now),
    ),
    asleepSince: runningSleep?.startAt ?? null,
    lastWakeAt: intervals.reduce((max, { endAt }) => Math.max(max, endAt ?? max), -Infinity),
  };
}
