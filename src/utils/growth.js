import { RANGES } from '../../functions/src/domain/limits';
import { GROWTH_CHART_MONTHS, GROWTH_METRICS } from '../constants/health';
import growthCurve from '../data/growthCurve.json';
import { compareDates } from './compareDates';
import { addMonthsToDate, countDaysBetween, getAge } from './dates';

const GRAMS_PER_KG = 1000;

/** Returns the age in months, with the days as a fraction of the current month of life. */
export function getFractionalAgeMonths(birthDate, date) {
  const { months, days } = getAge(birthDate, date);
  const monthLength = countDaysBetween(
    addMonthsToDate(birthDate, months),
    addMonthsToDate(birthDate, months + 1),
  );
  return months + days / monthLength;
}

/** Returns the entries oldest first. Of one day's entries, the last saved comes last. */
export function sortGrowthEntries(entries) {
  return [...entries].sort((a, b) => compareDates(a.date, b.date) || a.updatedAt - b.updatedAt);
}

/** Returns `{ date, value }` for each entry that has a value of `metric`, oldest first. */
export function listMeasurements(entries, metric) {
  const { field } = GROWTH_METRICS[metric];
  return sortGrowthEntries(entries)
    .filter((entry) => entry[field] !== null)
    .map((entry) => ({ date: entry.date, value: entry[field] }));
}

/** Returns `{ difference, dayCount }` from an earlier day's measurement to the latest, or null. */
export function getLatestChange(measurements) {
  const latest = measurements.at(-1);
  const previous = measurements.filter(({ date }) => date < latest.date).at(-1);
  if (!previous) {
    return null;
  }
  return {
    difference: latest.value - previous.value,
    dayCount: countDaysBetween(previous.date, latest.date),
  };
}

/** Returns the last month of the closest chart range that includes `date`. */
export function getChartMonths(birthDate, date) {
  const ageMonths = getFractionalAgeMonths(birthDate, date);
  return GROWTH_CHART_MONTHS.find((months) => ageMonths <= months) ?? GROWTH_CHART_MONTHS.at(-1);
}

function interpolateRows(before, after, ageMonths) {
  const fraction = (ageMonths - before.ageMonths) / (after.ageMonths - before.ageMonths);
  return Object.fromEntries(
    Object.entries(before).map(([name, value]) => [name, value + (after[name] - value) * fraction]),
  );
}

/** Returns the rows `{ ageMonths, p3, …, p97 }` from birth to `lastMonth` or the table's end. */
export function listPercentileRows({ sex, metric, lastMonth }) {
  const rows = growthCurve.rows
    .filter((row) => row.sex === sex && row[metric])
    .map((row) => ({ ageMonths: row.ageMonths, ...row[metric] }));
  const endIndex = rows.findIndex(({ ageMonths }) => ageMonths >= lastMonth);
  if (endIndex === -1) {
    return rows;
  }
  return [
    ...rows.slice(0, endIndex),
    interpolateRows(rows[endIndex - 1], rows[endIndex], lastMonth),
  ];
}

/** Returns the kilograms of a weight that was typed in grams, or null for any other value. */
export function findWeightTypedInGrams(value) {
  const weightKg = Math.round(value) / GRAMS_PER_KG;
  return weightKg >= RANGES.weightKg.min && weightKg <= RANGES.weightKg.max ? weightKg : null;
}
