import { buildSleepPlan } from '../../../test/support/sleepFactories';
import { toInstant } from '../dates';
import { getPlanEndDate, listChartSlots, sortPlans, suggestNightTimes } from '../sleepPlans';

const PLAN = buildSleepPlan({ startDate: '2025-06-07' });

test.each([
  ['2025-06-10T17:59', '2025-06-09'],
  ['2025-06-10T18:00', '2025-06-10'],
  ['2025-06-07T10:00', '2025-06-07'],
])('a plan that is ended at %s has the end date %s', (time, endDate) => {
  expect(getPlanEndDate(PLAN, toInstant(time))).toBe(endDate);
});

test('active plans sort first, then newer ones', () => {
  const plans = [
    buildSleepPlan({ id: 'old', startDate: '2025-01-01', active: false }),
    buildSleepPlan({ id: 'new', startDate: '2025-05-01', active: false }),
    buildSleepPlan({ id: 'active', startDate: '2025-03-01' }),
  ];
  expect(sortPlans(plans).map(({ id }) => id)).toEqual(['active', 'new', 'old']);
});

describe('suggestNightTimes', () => {
  const now = toInstant('2025-06-10T13:00');

  test('suggests the latest past night without a record', () => {
    expect(suggestNightTimes(PLAN, [{ date: '2025-06-09' }], now)).toEqual({
      startAt: toInstant('2025-06-08T20:00'),
      endAt: toInstant('2025-06-09T06:00'),
    });
  });

  test('suggests nothing before the first night has passed', () => {
    const plan = buildSleepPlan({ startDate: '2025-06-10' });
    expect(suggestNightTimes(plan, [], now)).toEqual({ startAt: null, endAt: null });
  });
});

test('chart slots keep a gap for a night without records', () => {
  const nights = ['2025-06-07', '2025-06-09'].map((date) => ({ date, metrics: { totalMin: 1 } }));
  expect(listChartSlots(nights, 4).map(({ metrics }) => metrics !== null)).toEqual([
    true,
    false,
    true,
    false,
  ]);
});
