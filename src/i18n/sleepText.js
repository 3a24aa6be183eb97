import { formatDate, formatDuration, formatTime, joinDetails } from './formatters';
import i18next from '.';

/** Formats two dates, and names a shared year once. */
export function formatDateSpan(firstDate, lastDate) {
  if (firstDate.slice(0, 4) !== lastDate.slice(0, 4)) {
    return i18next.t('sleepTraining.span', {
      start: formatDate(firstDate),
      end: formatDate(lastDate),
    });
  }
  return i18next.t('sleepTraining.dateSpan', {
    start: formatDate(firstDate, 'short'),
    end: formatDate(lastDate, 'short'),
    year: firstDate.slice(0, 4),
  });
}

export function formatSleepTimes({ startAt, endAt }) {
  const end = endAt === null ? '' : formatTime(endAt);
  return i18next.t('sleepTraining.span', { start: formatTime(startAt), end }).trim();
}

export function describePlanDates({ startDate, endDate }) {
  return endDate === null
    ? i18next.t('sleepTraining.since', { date: formatDate(startDate) })
    : formatDateSpan(startDate, endDate);
}

export function describeNightMetrics({ wakingCount, settleMin }) {
  return joinDetails([
    wakingCount === 0
      ? i18next.t('sleepTraining.noWakings')
      : i18next.t('care.wakings', { count: wakingCount }),
    settleMin !== null && i18next.t('care.settledIn', { duration: formatDuration(settleMin) }),
  ]);
}
