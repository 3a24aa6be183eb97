import { RANGES } from '../../functions/src/domain/limits';
import { MINUTE_MS } from '../constants/time';

// A timer is `{ eventId, side, isRunning, changedAt, elapsedMs: { l, r } }`. `side` is the running
// or latest side, and `elapsedMs` is the time up to `changedAt`, the instant of the latest press.

export const TIMED_SIDES = ['l', 'r'];

/** A side that runs this long without a press counts as forgotten. */
export const MAX_RUN_MS = 90 * MINUTE_MS;

/** A pause this long ends the timer. Its minutes were saved when the pause began. */
const MAX_PAUSE_MS = 30 * MINUTE_MS;

/** Returns a timer that has not started, with the minutes that `feed` already has. */
export function createNursingTimer(feed) {
  const elapsedMs = { l: (feed?.leftMin ?? 0) * MINUTE_MS, r: (feed?.rightMin ?? 0) * MINUTE_MS };
  return { eventId: feed?.id, side: null, isRunning: false, changedAt: 0, elapsedMs };
}

/** Returns 'running', 'paused', 'forgotten' or 'expired'. */
export function getTimerStatus({ isRunning, changedAt }, now) {
  if (isRunning) {
    return now - changedAt < MAX_RUN_MS ? 'running' : 'forgotten';
  }
  return now - changedAt < MAX_PAUSE_MS ? 'paused' : 'expired';
}

/** The run of a forgotten timer does not count, because its real end is unknown. */
export function getElapsedMs(timer, side, now) {
  const isCounting = timer.side === side && getTimerStatus(timer, now) === 'running';
  return timer.elapsedMs[side] + (isCounting ? Math.max(0, now - timer.changedAt) : 0);
}

export function pauseTimer(timer, now) {
  const elapsedMs = { l: getElapsedMs(timer, 'l', now), r: getElapsedMs(timer, 'r', now) };
  return { ...timer, isRunning: false, changedAt: now, elapsedMs };
}

/** Pauses `side` if it is running. Otherwise it runs `side` and pauses the other one. */
export function toggleTimerSide(timer, side, now) {
  return { ...pauseTimer(timer, now), side, isRunning: !(timer.isRunning && timer.side === side) };
}

/** Returns the care event fields for the time up to the timer's latest press. */
export function getTimedFields({ side, elapsedMs }) {
  const toMinutes = (durationMs) =>
    Math.min(RANGES.nursingMin.max, Math.round(durationMs / MINUTE_MS)) || null;
  return { side, leftMin: toMinutes(elapsedMs.l), rightMin: toMinutes(elapsedMs.r) };
}

/** Returns whether the minutes of `feed` differ from those that `timer` last saved. */
export function hasEditedMinutes(feed, timer) {
  const { leftMin, rightMin } = getTimedFields(timer);
  return feed.leftMin !== leftMin || feed.rightMin !== rightMin;
}

/** Returns the chosen `side`, or without one the side that the typed minutes imply. */
export function inferSide({ side, leftMin, rightMin }) {
  if (side || (!leftMin && !rightMin)) {
    return side;
  }
  if (leftMin && rightMin) {
    return 'both';
  }
  return leftMin ? 'l' : 'r';
}
