import { CARE_TYPES } from './careTypes';

const defineMetric = (type, unit, getValue) => {
  const { icon, tone } = CARE_TYPES[type];
  return { icon, tone, unit, getValue };
};

/** The daily figures of History and Patterns. `getValue` reads a result of `getCareTotals`. */
export const CARE_METRICS = {
  sleep: defineMetric('sleep', 'minutes', (totals) => totals.sleepMinutes),
  feeds: defineMetric('breast', 'count', (totals) => totals.feedCount),
  bottle: defineMetric('bottle', 'millilitres', (totals) => totals.bottleMl),
  diapers: defineMetric('diaper', 'count', (totals) => totals.counts.diaper),
  meals: defineMetric('food', 'count', (totals) => totals.counts.food),
};
