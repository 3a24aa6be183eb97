import { addDaysToDate, addMonthsToDate } from './dates';

// A month is a `yyyy-MM` string.

export function toMonth(date) {
  return date.slice(0, 7);
}

export function getFirstDate(month) {
  return `${month}-01`;
}

export function addMonths(month, monthCount) {
  return toMonth(addMonthsToDate(getFirstDate(month), monthCount));
}

export function getLastDate(month) {
  return addDaysToDate(getFirstDate(addMonths(month, 1)), -1);
}

/** Returns the months from `firstMonth` to `lastMonth`, both included. */
export function listMonths({ firstMonth, lastMonth }) {
  const months = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}
