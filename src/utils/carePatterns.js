import { startOfWeek } from 'date-fns';
import { CARE_METRICS } from '../constants/careMetrics';
import { getCareTotals, getSleepIntervals, isEventInRange } from './careTotals';
import { addDaysToDate, getDateRange, toDateString, toInstant } from './dates';

export const DAYS_PER_WEEK = 7;
const MINUTES_PER_DAY = 24 * 60;

export function getMonday(date) {
  return toDateString(startOfWeek(toInstant(date), { weekStartsOn: 1 }));
}

/**
 * Returns `{ date, range, events, totals, values }` for `dayCount` days from `firstDate`. `values`
 * maps each key of CARE_METRICS to the day's figure.
 */
export function listCareDays({ events, firstDate, dayCount, now }) {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDaysToDate(firstDate, index);
    const range = getDateRange(date);
    const dayEvents = events.filter((event) => isEventInRange(event, range, now));
    const totals = getCareTotals(dayEvents, range, now);
    const values = Object.fromEntries(
      Object.entries(CARE_METRICS).map(([metric, { getValue }]) => [metric, getValue(totals)]),
    );
    return { date, range, events: dayEvents, totals, values };
  });
}

/**
 * Returns the daily average of `metric`, or null. It leaves out today, which is unfinished, and
 * days without a figure, on which nothing was logged.
 */
export function getDailyAverage(days, metric, today) {
  const values = days
    .filter((day) => day.date < today && day.values[metric] > 0)
    .map((day) => day.values[metric]);
  return values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;
}

export function splitIntoWeeks(days) {
  return Array.from({ length: Math.ceil(days.length / DAYS_PER_WEEK) }, (_, index) =>
    days.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );
}

/** Returns the clock time as a fraction of 24 hours, so a 23- or 25-hour day fits the same axis. */
function getDayFraction(instant, range) {
  const time = new Date(instant);
  return instant >= range.to ? 1 : (time.getHours() * 60 + time.getMinutes()) / MINUTES_PER_DAY;
}

/** Returns a day's sleeps as `{ start, end }` fractions, for a result of `listCareDays`. */
export function listSleepSpans({ events, range }, now) {
  return getSleepIntervals(events, range, now).map(({ startAt, endAt }) => {
    const start = getDayFraction(startAt, range);
    return { start, end: Math.max(start, getDayFraction(endAt, range)) };
  });
}

/** Returns a day's events of `types` as `{ id, type, position }`, where position is a fraction. */
export function listEventMarks({ events, range }, types) {
  return events
    .filter(({ type }) => types.includes(type))
    .map(({ id, type, startAt }) => ({ id, type, position: getDayFraction(startAt, range) }));
}
