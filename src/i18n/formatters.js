import { format } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { addDaysToDate, getAge, isSameYear, toDateString, toInstant } from '../utils/dates';
import i18next from '.';

// These use the current language. A component that calls them needs `useTranslation()`, so that it
// renders again when the language changes.

const DATE_LOCALES = { en: enUS, ja };
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const translate = (key, values) => i18next.t(key, values);

export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

export function joinList(items) {
  return items.join(translate('format.listSeparator'));
}

/** Both languages group thousands with commas. */
export function formatNumber(value) {
  return value.toLocaleString('en-US');
}

export function formatYen(amount) {
  return translate('format.yen', { amount: formatNumber(amount) });
}

export function formatTime(instant) {
  return format(instant, 'H:mm');
}

/** `style` is a key of `format.date` in the locale files. */
export function formatDate(date, style = 'medium') {
  const locale = DATE_LOCALES[i18next.resolvedLanguage];
  return format(toInstant(date), translate(`format.date.${style}`), { locale });
}

/** Adds the year of `date` to `text`, a date or span without one. */
export function addYear(text, date) {
  return translate('format.withYear', { text, year: date.slice(0, 4) });
}

export function formatSpan(start, end) {
  return translate('format.span', { start, end });
}

/** Formats two dates, with a shared year once. A span that ends in the year of `today` has none. */
export function formatDateSpan(firstDate, lastDate, today) {
  const formatDates = (style) =>
    firstDate === lastDate
      ? formatDate(firstDate, style)
      : formatSpan(formatDate(firstDate, style), formatDate(lastDate, style));

  if (today && isSameYear(lastDate, today)) {
    return formatDates('short');
  }
  return isSameYear(firstDate, lastDate)
    ? addYear(formatDates('short'), lastDate)
    : formatDates('medium');
}

/** Returns "Today", "Yesterday", or the date, with its year when that is not the current one. */
export function formatRelativeDate(date, today) {
  if (date === today) {
    return translate('common.today');
  }
  if (date === addDaysToDate(today, -1)) {
    return translate('common.yesterday');
  }
  return formatDate(date, isSameYear(date, today) ? 'short' : 'medium');
}

export function formatDateTime(instant, today) {
  const date = formatRelativeDate(toDateString(instant), today);
  return translate('format.dateTime', { date, time: formatTime(instant) });
}

export function formatDuration(totalMinutes) {
  const rounded = Math.round(totalMinutes);
  const hours = Math.floor(rounded / MINUTES_PER_HOUR);
  const minutes = rounded % MINUTES_PER_HOUR;
  if (hours === 0) {
    return translate('format.minutes', { minutes });
  }
  return translate(minutes === 0 ? 'format.hours' : 'format.hoursMinutes', { hours, minutes });
}

/** Formats the minutes since an event, as in "1 h 10 min ago". */
export function formatElapsed(minutes) {
  if (minutes < 1) {
    return translate('format.justNow');
  }
  if (minutes >= MINUTES_PER_DAY) {
    return translate('format.daysAgo', { count: Math.floor(minutes / MINUTES_PER_DAY) });
  }
  return translate('format.ago', { duration: formatDuration(minutes) });
}

/** Formats seconds as h:mm:ss. */
export function formatStopwatch(totalSeconds) {
  const padNumber = (value) => String(value).padStart(2, '0');
  const minutes = Math.floor(totalSeconds / 60);
  return `${Math.floor(minutes / 60)}:${padNumber(minutes % 60)}:${padNumber(totalSeconds % 60)}`;
}

/** Formats the age on `date`: months and days in the first year, then years and months. */
export function formatAge(birthDate, date) {
  const { months, days } = getAge(birthDate, date);
  const units =
    months < 12
      ? { ageMonths: months, ageDays: days }
      : { ageYears: Math.floor(months / 12), ageMonths: months % 12 };
  const parts = Object.entries(units)
    .filter(([, count]) => count > 0)
    .map(([key, count]) => translate(`format.${key}`, { count }));
  return parts.join(translate('format.ageSeparator')) || translate('format.ageDays', { count: 0 });
}
