import { addMonthsToDate, getAge } from '../utils/dates';
import { getFirstDate, getLastDate } from '../utils/memoryMonths';
import { formatAge, formatDate } from './formatters';
import i18next from '.';
import { getEarliest } from '../utils/compareDates';

export function formatMonth(month) {
  return formatDate(getFirstDate(month), 'month');
}

export function formatMonthRange({ firstMonth, lastMonth }) {
  const [from, to] = [firstMonth, lastMonth].map(formatMonth);
  return from === to ? from : i18next.t('memoryBook.range', { from, to });
}

/** In Japanese, an age in days would otherwise read as a date. */
function describeAge(birthDate, date) {
  const key = getAge(birthDate, date).months < 12 ? 'memories.infantAge' : 'memories.childAge';
  return i18next.t(key, { age: formatAge(birthDate, date) });
}

/** Formats the child's age on the date of a memory, which can precede the birth. */
export function formatAgeOnDate(birthDate, date) {
  if (date > birthDate) {
    return describeAge(birthDate, date);
  }
  return i18next.t(date === birthDate ? 'memories.dayOfBirth' : 'memories.beforeBirth');
}

/** Formats the age in whole months that the child reached in `month`, as of `today`. */
export function formatAgeInMonth(birthDate, month, today) {
  const date = getEarliest([getLastDate(month), today]);
  if (date < birthDate) {
    return i18next.t('memories.beforeBirth');
  }
  const { months } = getAge(birthDate, date);
  return months === 0
    ? i18next.t('memories.newborn')
    : describeAge(birthDate, addMonthsToDate(birthDate, months));
}
