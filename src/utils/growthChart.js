import { GROWTH_METRICS } from '../constants/health';
import { getFractionalAgeMonths, listPercentileRows } from './growth';
import { createChartFrame, createMarkers, createSideLabel, toPathData } from './healthChartLayout';

const BANDS = [
  ['p3', 'p97'],
  ['p25', 'p75'],
];
const LABELLED_PERCENTILES = [3, 50, 97];
const MONTHS_PER_YEAR = 12;

/** The first year is labelled in months, and longer ranges in years. */
function listAgeTicks(lastMonth, formatAgeTick) {
  const [unit, step] = lastMonth <= MONTHS_PER_YEAR ? ['months', 3] : ['years', MONTHS_PER_YEAR];
  return Array.from({ length: lastMonth / step + 1 }, (_, index) => {
    const value = index * step;
    const count = unit === 'months' ? value : index;
    return { value, text: value === lastMonth ? formatAgeTick(unit, count) : String(count) };
  });
}

/**
 * Returns the chart (see healthChartLayout) of `measurements` over the percentile bands, from birth
 * to `lastMonth`. `formatAgeTick(unit, count)` gives the last label; `unit` is 'months' or 'years'.
 */
export function layOutGrowthChart({
  child,
  metric,
  measurements,
  lastMonth,
  width,
  height,
  formatAgeTick,
}) {
  const rows = listPercentileRows({ sex: child.sex, metric, lastMonth });
  const samples = measurements
    .filter(({ date }) => date >= child.birthDate)
    .map(({ date, value }) => ({ ageMonths: getFractionalAgeMonths(child.birthDate, date), value }))
    .filter(({ ageMonths }) => ageMonths <= lastMonth);

  const { toPoint, gridPath, axisLabels } = createChartFrame({
    width,
    height,
    xDomain: [0, lastMonth],
    xTicks: listAgeTicks(lastMonth, formatAgeTick),
    yValues: [rows[0].p3, rows.at(-1).p97, ...samples.map(({ value }) => value)],
    yUnit: GROWTH_METRICS[metric].unit,
  });
  const listCurvePoints = (percentile) =>
    rows.map((row) => toPoint(row.ageMonths, row[percentile]));
  const points = samples.map(({ ageMonths, value }) => toPoint(ageMonths, value));

  const bandPaths = BANDS.map(([lower, upper]) => ({
    d: `${toPathData([...listCurvePoints(lower), ...listCurvePoints(upper).reverse()])}Z`,
    fill: 'primary',
    fillOpacity: 0.15,
  }));
  const medianPath = {
    d: toPathData(listCurvePoints('p50')),
    stroke: 'primary',
    strokeWidth: 1,
    strokeDasharray: '4 3',
  };
  const childPath = { d: toPathData(points), stroke: 'breast', strokeWidth: 2 };
  const percentileLabels = LABELLED_PERCENTILES.map((percentile) =>
    createSideLabel(listCurvePoints(`p${percentile}`).at(-1), 'right', percentile),
  );

  return {
    width,
    height,
    paths: [gridPath, ...bandPaths, medianPath, ...(points.length > 1 ? [childPath] : [])],
    markers: createMarkers(points, 'breast'),
    labels: [...axisLabels, ...percentileLabels],
  };
}
