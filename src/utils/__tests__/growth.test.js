import { buildGrowthEntry } from '../../../test/support/healthFactories';
import {
  findWeightTypedInGrams,
  getFractionalAgeMonths,
  getLatestChange,
  listMeasurements,
  listPercentileRows,
} from '../growth';
import { layOutGrowthChart } from '../growthChart';

test.each([
  ['2025-01-01', 0],
  ['2025-02-15', 1.5],
  ['2026-01-01', 12],
])('a child born on 2025-01-01 is on %s %d months old', (date, expectedMonths) => {
  expect(getFractionalAgeMonths('2025-01-01', date)).toBe(expectedMonths);
});

test('a change is counted from the latest earlier day that has the value', () => {
  const entries = [
    buildGrowthEntry('2025-03-01', { weightKg: 6.5, updatedAt: 2 }),
    buildGrowthEntry('2025-03-01', { weightKg: 6.25, updatedAt: 1 }),
    buildGrowthEntry('2025-02-20', { heightCm: 60 }),
    buildGrowthEntry('2025-02-01', { weightKg: 6 }),
  ];
  expect(getLatestChange(listMeasurements(entries, 'weight'))).toEqual({
    difference: 0.5,
    dayCount: 28,
  });
});

test.each([
  [3180, 3.18],
  [35_000, 35],
  [36, null],
  [6.35, null],
  [NaN, null],
  [null, null],
])('the typed weight %s offers %s kg', (value, expectedKg) => {
  expect(findWeightTypedInGrams(value)).toBe(expectedKg);
});

describe('percentiles', () => {
  test.each([
    ['m', 112.9],
    ['f', 112.45],
  ])('the median height of sex %s at 72 months lies between its rows', (sex, expectedCm) => {
    const lastRow = listPercentileRows({ sex, metric: 'height', lastMonth: 72 }).at(-1);
    expect(lastRow).toMatchObject({ ageMonths: 72, p50: expect.closeTo(expectedCm) });
  });

  test('head circumference is not extrapolated beyond the table', () => {
    expect(listPercentileRows({ sex: 'f', metric: 'head', lastMonth: 72 }).at(-1).ageMonths).toBe(
      33,
    );
  });
});

describe('the chart', () => {
  const layOutChart = (measurements, lastMonth = 12) =>
    layOutGrowthChart({
      child: { birthDate: '2019-01-01', sex: 'f' },
      metric: 'weight',
      measurements,
      lastMonth,
      width: 300,
      height: 200,
      formatAgeTick: (unit, count) => `${count} ${unit}`,
    });
  const findLabel = (chart, text, anchor) =>
    chart.labels.find((label) => label.text === text && label.anchor === anchor);

  test('a measurement is plotted at the age on its date', () => {
    const chart = layOutChart([{ date: '2019-07-01', value: 8 }]);
    expect(chart.markers[0].x).toBe(findLabel(chart, '6', 'middle').x);
    expect(chart.paths[0].d).toContain(` ${chart.markers[0].y}H`);
  });

  test('of 71, 72 and 75 months, the first two are plotted and the bands end at 72', () => {
    const dates = ['2024-12-01', '2025-01-01', '2025-04-01'];
    const chart = layOutChart(
      dates.map((date) => ({ date, value: 19 })),
      72,
    );
    const bandXs = [...chart.paths[1].d.matchAll(/[ML]([\d.]+) /g)].map((match) =>
      Number(match[1]),
    );
    expect(chart.markers).toHaveLength(2);
    expect(Math.max(...bandXs)).toBe(findLabel(chart, '6 years', 'middle').x);
  });

  test('values far outside the bands stay inside the chart', () => {
    const { markers } = layOutChart([
      { date: '2019-01-01', value: 1 },
      { date: '2019-02-01', value: 35 },
    ]);
    expect(markers.map(({ y }) => y > 0 && y < 200)).toEqual([true, true]);
  });

  test('a measurement before a corrected birth date is not plotted', () => {
    expect(layOutChart([{ date: '2018-12-31', value: 3 }]).markers).toEqual([]);
  });
});
