import { mergeIntervals } from './intervals.js';

// A night is named by the date of its evening. Local times come from each event's
// `utcOffsetMinutes`, so the server and both phones agree in any time zone.

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const NIGHT_START_MS = 18 * HOUR_MS;
const NIGHT_DURATION_MS = 12 * HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Bounds the events that the screen loads and the server reads for one plan. */
export const MAX_PLAN_NIGHT_COUNT = 90;

const toUtcDate = (instant) => new Date(instant).toISOString().slice(0, 10);
const sumValues = (values) => values.reduce((total, value) => total + value, 0);

/** Returns the date of the night that began most recently at `instant`. */
export function getLatestNightDate(instant, utcOffsetMinutes) {
  return toUtcDate(instant + utcOffsetMinutes * MINUTE_MS - NIGHT_START_MS);
}

function getNightEnd({ startAt, utcOffsetMinutes }) {
  const localMidnight =
    Date.parse(getLatestNightDate(startAt, utcOffsetMinutes)) - utcOffsetMinutes * MINUTE_MS;
  return localMidnight + NIGHT_START_MS + NIGHT_DURATION_MS;
}

/** Returns the night of a sleep that starts from 18:00 to 06:00, and null for any other. */
export function getNightDate(sleep) {
  return sleep.startAt < getNightEnd(sleep)
    ? getLatestNightDate(sleep.startAt, sleep.utcOffsetMinutes)
    : null;
}

export function getLastPlanDate({ startDate, endDate }) {
  const limitDate = toUtcDate(Date.parse(startDate) + (MAX_PLAN_NIGHT_COUNT - 1) * DAY_MS);
  return endDate !== null && endDate < limitDate ? endDate : limitDate;
}

/** Returns a range of start times that holds every sleep of `plan` at any UTC offset. */
export function getPlanQueryRange(plan) {
  const lastNightEnd = Date.parse(getLastPlanDate(plan)) + NIGHT_START_MS + NIGHT_DURATION_MS;
  return { from: Date.parse(plan.startDate), to: lastNightEnd + MAX_UTC_OFFSET_MS };
}

/**
 * The dates decide, not `isTraining`: only its logger can change an event, so the flag cannot
 * follow a plan that the partner starts in the past or edits.
 */
export function isPlanSleep(plan, event) {
  const date = event.type === 'sleep' && event.childId === plan.childId && getNightDate(event);
  return Boolean(date) && date >= plan.startDate && date <= getLastPlanDate(plan);
}

function measureNight(sleeps) {
  const stretches = mergeIntervals(sleeps).map(({ startAt, endAt }) => {
    const members = sleeps.filter((sleep) => sleep.startAt >= startAt && sleep.startAt <= endAt);
    return {
      minutes: (endAt - startAt) / MINUTE_MS,
      // Overlapping records describe the same wakings.
      wakingCount: Math.max(...members.map(({ wakingCount }) => wakingCount ?? 0)),
      settleMin: members.find(({ settleMin }) => settleMin !== null)?.settleMin ?? null,
    };
  });
  const durations = stretches.map(({ minutes }) => minutes);
  const enteredWakingCount = sumValues(stretches.map(({ wakingCount }) => wakingCount));

  return {
    totalMin: Math.round(sumValues(durations)),
    // An entered waking has no time, so the stretch that it splits has no known length.
    longestMin: enteredWakingCount > 0 ? null : Math.round(Math.max(...durations)),
    wakingCount: stretches.length - 1 + enteredWakingCount,
    settleMin: stretches[0].settleMin,
  };
}

/**
 * Returns the nights of `plan`, oldest first, as `{ date, sleeps, metrics }`. `metrics` is
 * `{ totalMin, longestMin, wakingCount, settleMin }`, or null while the night is in progress:
 * before 06:00, or while one of its sleeps is running.
 */
export function listTrainingNights(plan, events, now) {
  const sleepsByDate = new Map();
  const planSleeps = events
    .filter((event) => isPlanSleep(plan, event))
    .sort((a, b) => a.startAt - b.startAt || (a.id < b.id ? -1 : 1));
  for (const sleep of planSleeps) {
    const date = getNightDate(sleep);
    sleepsByDate.set(date, [...(sleepsByDate.get(date) ?? []), sleep]);
  }

  return [...sleepsByDate.keys()].sort().map((date) => {
    const sleeps = sleepsByDate.get(date);
    const isFinished = sleeps.every((sleep) => sleep.endAt !== null && getNightEnd(sleep) <= now);
    return { date, sleeps, metrics: isFinished ? measureNight(sleeps) : null };
  });
}

export function filterFinishedNights(nights) {
  return nights.filter(({ metrics }) => metrics !== null);
}
