import { addMonths, toMonth } from './memoryMonths';
import { getEarliest, getLatest } from './compareDates';

// A month range is `{ firstMonth, lastMonth }`, with both months included.

const RECENT_MONTH_COUNT = 12;

/** Returns the months that a book can cover: from the birth, or an earlier memory, until today. */
export function getBookBounds({ birthDate, memories, today }) {
  const months = [birthDate, today, ...memories.map(({ date }) => date)].map(toMonth);
  return { firstMonth: getEarliest(months), lastMonth: getLatest(months) };
}

/** Returns the latest 12 months of `bounds`. */
export function getRecentRange({ firstMonth, lastMonth }) {
  const yearStart = addMonths(lastMonth, 1 - RECENT_MONTH_COUNT);
  return { firstMonth: getLatest([firstMonth, yearStart]), lastMonth };
}

/** Returns, for each completed year of age, the range from one birthday's month to the next. */
export function listAgeRanges(birthDate, { lastMonth }) {
  const getBirthdayMonth = (age) => addMonths(toMonth(birthDate), age * 12);
  const ranges = [];
  for (let age = 0; getBirthdayMonth(age + 1) <= lastMonth; age += 1) {
    ranges.push({ firstMonth: getBirthdayMonth(age), lastMonth: getBirthdayMonth(age + 1) });
  }
  return ranges;
}

/** Sets `firstMonth` or `lastMonth`, and moves the other one if the range would be reversed. */
export function setRangeEnd(range, name, month) {
  const next = { ...range, [name]: month };
  return next.firstMonth <= next.lastMonth ? next : { firstMonth: month, lastMonth: month };
}

export function isMonthInRange(month, { firstMonth, lastMonth }) {
  return month >= firstMonth && month <= lastMonth;
}
