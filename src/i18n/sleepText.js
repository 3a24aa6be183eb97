import {
  formatDate,
  formatDateSpan,
  formatDuration,
  formatSpan,
  formatTime,
  joinDetails,
} from './formatters';
import i18next from '.';

export function formatSleepTimes({ startAt, endAt }) {
  const end = endAt === null ? '' : formatTime(endAt);
  return formatSpan(formatTime(startAt), end).trim();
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
