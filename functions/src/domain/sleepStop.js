import { MAX_EVENT_DURATION_MS } from './limits.js';

export const SETTLE_DIFFICULTIES = ['easy', 'normal', 'hard'];

/**
 * Returns the `endAt`, `settleMin` and `difficulty` of `sleep` after `stop`.
 * Of two stops the earlier one has priority, and the other only fills its null values.
 */
export function mergeSleepStop(sleep, stop) {
  const endAt = Math.min(
    Math.max(stop.endAt, sleep.startAt),
    sleep.startAt + MAX_EVENT_DURATION_MS,
  );
  const clampedStop = { ...stop, endAt };
  const hasPriority = sleep.endAt === null || endAt <= sleep.endAt;
  const [primary, secondary] = hasPriority ? [clampedStop, sleep] : [sleep, clampedStop];
  return {
    endAt: primary.endAt,
    settleMin: primary.settleMin ?? secondary.settleMin,
    difficulty: primary.difficulty ?? secondary.difficulty,
  };
}
