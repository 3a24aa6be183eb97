import { CARE_METRICS } from '../constants/careMetrics';
import { isSameYear } from '../utils/dates';
import { addYear, formatDate, formatDuration, formatNumber } from './formatters';
import i18next from '.';

const roundToTenth = (value) => Math.round(value * 10) / 10;

const UNIT_FORMATS = {
  minutes: {
    full: formatDuration,
    compact: (value) => formatNumber(roundToTenth(value / 60)),
  },
  millilitres: {
    full: (value) => i18next.t('format.millilitres', { amount: formatNumber(Math.round(value)) }),
    compact: (value) => String(Math.round(value)),
  },
  count: {
    full: (value) => i18next.t('history.countValue', { value: formatNumber(roundToTenth(value)) }),
    compact: (value) => formatNumber(roundToTenth(value)),
  },
};

/** `style` is 'full', or 'compact' for a bar's label: a bare number, with sleep in hours. */
export function formatCareTotal(metric, value, style = 'full') {
  return UNIT_FORMATS[CARE_METRICS[metric].unit][style](value);
}

/** Formats a date with its weekday, marking today, and with the year when that is an earlier one. */
export function formatDayTitle(date, today) {
  const day = formatDate(date, 'weekday');
  if (date === today) {
    return i18next.t('history.todayTitle', { day });
  }
  return isSameYear(date, today) ? day : addYear(day, date);
}
