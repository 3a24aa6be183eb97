import { parseISO, set } from 'date-fns';
import { HOUR_MS } from '../constants/time';
import { createCareEventFields } from './careEvents';
import { toDateString, toInstant } from './dates';

/** Returns the instant on `date` that has the clock time of `now`. */
function moveToDate(now, date) {
  if (date === toDateString(now)) {
    return now;
  }
  const time = new Date(now);
  return set(parseISO(date), { hours: time.getHours(), minutes: time.getMinutes() }).getTime();
}

/**
 * Returns the unsaved event that a new record's form opens with, at the current clock time on
 * `date`. A sleep gets an end, because one without an end would run on Home.
 */
export function createCareDraft({ childId, type, now, date = toDateString(now) }) {
  const instant = moveToDate(now, date);
  const times =
    type === 'sleep'
      ? { startAt: Math.max(toInstant(date), instant - HOUR_MS), endAt: instant }
      : { startAt: instant };
  return createCareEventFields({ childId, type, ...times });
}
