import {
  GROWTH_CHART_MONTHS,
  GROWTH_METRICS,
  SYMPTOMS,
  TEMPERATURE_METRIC,
} from '../constants/health';
import { addMonthsToDate } from '../utils/dates';
import { formatSigned } from './balanceText';
import { formatDate, formatDateSpan, formatTime, joinDetails, joinList } from './formatters';
import i18next from '.';

const translate = (key, values) => i18next.t(key, values);

/** Formats `value` without its unit. It keeps typed digits and drops floating-point noise. */
export function formatMetricNumber(value, { minDecimals, maxDecimals }) {
  const rounded = Number(value.toFixed(maxDecimals));
  const padded = rounded.toFixed(minDecimals);
  return Number(padded) === rounded ? padded : String(rounded);
}

export function formatMetricValue(value, metric) {
  const amount = formatMetricNumber(value, metric);
  return translate('format.quantity', { amount, unit: metric.unit });
}

export function formatTemperature(tempC) {
  return formatMetricValue(tempC, TEMPERATURE_METRIC);
}

/** Formats the result of `getLatestChange`, as in "+0.3 kg in 36 days". */
export function describeGrowthChange({ difference, dayCount }, metric) {
  const change = formatSigned(difference, (value) =>
    formatMetricValue(value, { ...metric, minDecimals: 1 }),
  );
  return translate('health.growth.change', { change, count: dayCount });
}

export function describeGrowthEntry({ weightKg, heightCm, headCm }) {
  const { weight, height, head } = GROWTH_METRICS;
  return joinDetails([
    weightKg && formatMetricValue(weightKg, weight),
    heightCm && formatMetricValue(heightCm, height),
    headCm && translate('health.growth.headValue', { value: formatMetricValue(headCm, head) }),
  ]);
}

/** Returns the source and notes of `charts`, which are `{ metric, measurements, lastMonth }`. */
export function describeGrowthChart({ sex, birthDate }, charts) {
  const hasLongRange = (name) =>
    charts.some(({ metric, lastMonth }) => metric === name && lastMonth > GROWTH_CHART_MONTHS[0]);
  const lastChartDate = addMonthsToDate(birthDate, GROWTH_CHART_MONTHS.at(-1));
  const hasLaterMeasurement = charts.some(
    ({ measurements }) => measurements.at(-1)?.date > lastChartDate,
  );
  return [
    translate(`health.growth.bands.${sex}`),
    hasLongRange('height') && translate('health.growth.heightNote'),
    hasLongRange('head') && translate('health.growth.headNote'),
    hasLaterMeasurement && translate('health.growth.laterNote'),
    translate('health.growth.source'),
  ]
    .filter(Boolean)
    .join(translate('health.sentenceSeparator'));
}

/** Returns the message for a `date` before the child's birth, or null. */
export function findBeforeBirthMessage({ name, birthDate }, date) {
  return date < birthDate
    ? translate('health.beforeBirth', { name, date: formatDate(birthDate) })
    : null;
}

/** The label functions of `layOutGrowthChart` and `layOutTemperatureChart`. */
export const GROWTH_CHART_FORMATTERS = {
  formatAgeTick: (unit, amount) => translate(`health.growth.ageTicks.${unit}`, { amount }),
};
export const TEMPERATURE_CHART_FORMATTERS = {
  formatDay: (date) => formatDate(date, 'short'),
  formatHour: formatTime,
};

export function getSymptomName(symptom) {
  return SYMPTOMS.includes(symptom) ? translate(`health.symptoms.${symptom}`) : symptom;
}

export function formatSymptoms(symptoms) {
  return joinList(symptoms.map(getSymptomName));
}

/** Formats the result of `summarizeIllness` as one line. */
export function describeIllnessSummary({ maxTempC, symptoms }) {
  return joinDetails([
    maxTempC && translate('health.illness.highest', { value: formatTemperature(maxTempC) }),
    formatSymptoms(symptoms),
  ]);
}

export function describeTemperatureChart(firstDate, lastDate) {
  return translate('health.illness.chartLabel', { dates: formatDateSpan(firstDate, lastDate) });
}
