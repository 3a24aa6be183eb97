import {
  getLastPlanDate,
  getLatestNightDate,
  getNightDate,
} from '../../functions/src/domain/trainingNights';
import { addDaysToDate, countDaysBetween, getUtcOffsetMinutes, toInstant } from './dates';
import { getSleepEnd } from './sleepIntervals';
import { compareDates } from './compareDates';

const DEFAULT_BEDTIME = '20:00';
const DEFAULT_WAKE_TIME = '06:00';

/** Returns the date of the night that began most recently in the phone's time zone. */
export function getCurrentNightDate(now) {
  return getLatestNightDate(now, getUtcOffsetMinutes(now));
}

/** Returns the `endDate` of a plan that is ended at `now`. */
export function getPlanEndDate({ startDate }, now) {
  const nightDate = getCurrentNightDate(now);
  return nightDate < startDate ? startDate : nightDate;
}

/** Sorts active plans first, then by start date, newest first. */
export function sortPlans(plans) {
  return [...plans].sort(
    (a, b) =>
      b.active - a.active || compareDates(b.startDate, a.startDate) || (a.id < b.id ? -1 : 1),
  );
}

/** Returns the position of a night in its plan, from 1. */
export function getNightNumber(plan, date) {
  return countDaysBetween(plan.startDate, date) + 1;
}

/** Returns `{ startAt, endAt }` for the plan's latest past night that is not among `nights`. */
export function suggestNightTimes(plan, nights, now) {
  const getTimes = (date) => ({
    startAt: toInstant(`${date}T${DEFAULT_BEDTIME}`),
    endAt: toInstant(`${addDaysToDate(date, 1)}T${DEFAULT_WAKE_TIME}`),
  });
  for (let date = getLastPlanDate(plan); date >= plan.startDate; date = addDaysToDate(date, -1)) {
    if (getTimes(date).endAt <= now && !nights.some((night) => night.date === date)) {
      return getTimes(date);
    }
  }
  return { startAt: null, endAt: null };
}

/** Returns 'bedtimeOutsideNight', 'bedtimeOutsidePlan' or null. */
export function findBedtimeError(plan, bedtime) {
  const date = getNightDate(bedtime);
  if (date === null) {
    return 'bedtimeOutsideNight';
  }
  return date < plan.startDate || date > getLastPlanDate(plan) ? 'bedtimeOutsidePlan' : null;
}

/** Returns the first sleep among `events`, other than the one with `id`, that overlaps the interval. */
export function findOverlappingSleep(events, { id, startAt, endAt }, now) {
  return events
    .filter(({ type }) => type === 'sleep')
    .find((sleep) => sleep.id !== id && sleep.startAt < endAt && startAt < getSleepEnd(sleep, now));
}

/** Returns `{ date, metrics }` for each date from the first of `nights` on. A gap has null metrics. */
export function listChartSlots(nights, minSlotCount) {
  const firstDate = nights[0].date;
  const slotCount = Math.max(minSlotCount, countDaysBetween(firstDate, nights.at(-1).date) + 1);
  return Array.from({ length: slotCount }, (_, index) => {
    const date = addDaysToDate(firstDate, index);
    return { date, metrics: nights.find((night) => night.date === date)?.metrics ?? null };
  });
}
