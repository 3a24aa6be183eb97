import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  differenceInCalendarMonths,
  format,
  parseISO,
  startOfDay,
} from 'date-fns';

// An instant is epoch milliseconds. A date is a `yyyy-MM-dd` string. A range is `{ from, to }` in
// instants, with `to` excluded. Conversions between them use the phone's time zone.

export function toDateString(instant) {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the first instant of a date. */
export function toInstant(date) {
  return parseISO(date).getTime();
}

export function addDaysToDate(date, dayCount) {
  return toDateString(addDays(parseISO(date), dayCount));
}

/** Clamps to the month's last day: 31 January plus one month is 28 or 29 February. */
export function addMonthsToDate(date, monthCount) {
  return toDateString(addMonths(parseISO(date), monthCount));
}

export function isSameYear(firstDate, secondDate) {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** Returns `toDate` minus `fromDate` in days. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Returns the range from the start of `firstDate` to the end of `lastDate`. */
export function getDateRange(firstDate, lastDate = firstDate) {
  return {
    from: toInstant(firstDate),
    to: startOfDay(addDays(parseISO(lastDate), 1)).getTime(),
  };
}

/** Returns the offset east of UTC at `instant`. The subtraction avoids -0, which is no integer. */
export function getUtcOffsetMinutes(instant) {
  return 0 - new Date(instant).getTimezoneOffset();
}

/** Returns whole calendar months and remaining days. A date before the birth gives zeros. */
export function getAge(birthDate, date) {
  if (date < birthDate) {
    return { months: 0, days: 0 };
  }
  const calendarMonths = differenceInCalendarMonths(parseISO(date), parseISO(birthDate));
  const months =
    addMonthsToDate(birthDate, calendarMonths) > date ? calendarMonths - 1 : calendarMonths;
  return { months, days: countDaysBetween(addMonthsToDate(birthDate, months), date) };
}

/** A log's stored offset changes only with its time, so an edit abroad keeps the night bonus. */
export function getEditedUtcOffset(log, savedInstant, instant = savedInstant) {
  return instant === savedInstant ? log.utcOffsetMinutes : getUtcOffsetMinutes(instant);
}
