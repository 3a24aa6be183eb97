import { filterFinishedNights } from './trainingNights.js';

export const MIN_ANALYSIS_NIGHT_COUNT = 5;
const MAX_GROUP_SIZE = 7;

/** `direction` is the sign of an improvement. A change below `minChange` is 'unchanged'. */
const METRICS = [
  { name: 'totalMin', direction: 1, minChange: 15, scale: 1 },
  { name: 'longestMin', direction: 1, minChange: 15, scale: 1 },
  { name: 'wakingCount', direction: -1, minChange: 0.5, scale: 10 },
  { name: 'settleMin', direction: -1, minChange: 5, scale: 1 },
];

/** Returns the mean as a whole number of `1 / scale` units, or null without any value. */
function getScaledMean(nights, { name, scale }) {
  const values = nights.map(({ metrics }) => metrics[name]).filter((value) => value !== null);
  const total = values.reduce((sum, value) => sum + value, 0);
  return values.length > 0 ? Math.round((total * scale) / values.length) : null;
}

function compareMetric(metric, firstNights, lastNights) {
  const { name, direction, minChange, scale } = metric;
  const [before, after] = [firstNights, lastNights].map((nights) => getScaledMean(nights, metric));
  if (before === null || after === null) {
    return { name, trend: 'unknown', before: null, after: null, change: null };
  }
  const change = (after - before) / scale;
  const changedTrend = change * direction > 0 ? 'improved' : 'worsened';
  const trend = Math.abs(change) < minChange ? 'unchanged' : changedTrend;
  return { name, trend, before: before / scale, after: after / scale, change };
}

function getVerdict(comparisons) {
  const trends = ['improved', 'worsened'].filter((trend) =>
    comparisons.some((comparison) => comparison.trend === trend),
  );
  return trends.length > 1 ? 'mixed' : (trends[0] ?? 'unchanged');
}

export function countMissingNights(nights) {
  return Math.max(0, MIN_ANALYSIS_NIGHT_COUNT - filterFinishedNights(nights).length);
}

/**
 * Compares the first and the last finished nights of `listTrainingNights`. Returns a summary that
 * is free of any language, or null with fewer than MIN_ANALYSIS_NIGHT_COUNT finished nights.
 */
export function summarizeNights(nights) {
  if (countMissingNights(nights) > 0) {
    return null;
  }
  const finishedNights = filterFinishedNights(nights);
  const groupSize = Math.min(MAX_GROUP_SIZE, Math.floor(finishedNights.length / 2));
  const comparisons = METRICS.map((metric) =>
    compareMetric(metric, finishedNights.slice(0, groupSize), finishedNights.slice(-groupSize)),
  );
  return {
    nightCount: finishedNights.length,
    groupSize,
    firstDate: finishedNights[0].date,
    lastDate: finishedNights.at(-1).date,
    verdict: getVerdict(comparisons),
    comparisons,
  };
}
