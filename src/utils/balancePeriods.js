import { addDays, addMonths, addWeeks, startOfDay, startOfISOWeek, startOfMonth } from 'date-fns';
import { countDaysBetween, toDateString } from './dates';

const CALENDARS = {
  day: { getStart: startOfDay, addUnits: addDays },
  week: { getStart: startOfISOWeek, addUnits: addWeeks },
  month: { getStart: startOfMonth, addUnits: addMonths },
};

export const PERIOD_UNITS = Object.keys(CALENDARS);

/** Returns the range of the day, week or month that is `offset` units after the one of `now`. */
export function getPeriodRange({ unit, offset }, now) {
  const { getStart, addUnits } = CALENDARS[unit];
  const getBoundary = (unitCount) => getStart(addUnits(now, unitCount)).getTime();
  return { from: getBoundary(offset), to: getBoundary(offset + 1) };
}

/** Returns the previous period. For the current one it ends at the same day and time as `now`. */
export function getComparisonRange({ unit, offset }, now) {
  const range = getPeriodRange({ unit, offset: offset - 1 }, now);
  return offset < 0 ? range : { ...range, to: CALENDARS[unit].addUnits(now, -1).getTime() + 1 };
}

/** Counts the days of `range` that have begun since `createdAt`, and at least one. */
export function countBegunDays({ from, to }, { createdAt, now }) {
  const firstDate = toDateString(Math.max(from, createdAt));
  const lastDate = toDateString(Math.min(to - 1, now));
  return Math.max(1, countDaysBetween(firstDate, lastDate) + 1);
}
