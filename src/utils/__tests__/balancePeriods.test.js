import { HOUR_MS } from '../../constants/time';
import { countBegunDays, getComparisonRange, getPeriodRange } from '../balancePeriods';
import { getDateRange, toInstant } from '../dates';

test.each([
  ['day', 0, '2025-06-10', '2025-06-10', '2025-06-10'],
  ['day', -1, '2025-01-01', '2024-12-31', '2024-12-31'],
  ['week', 0, '2025-06-15', '2025-06-09', '2025-06-15'],
  ['week', -1, '2025-06-16', '2025-06-09', '2025-06-15'],
  ['month', 0, '2025-01-31', '2025-01-01', '2025-01-31'],
  ['month', -1, '2024-03-31', '2024-02-01', '2024-02-29'],
])('the %s at offset %i from %s is %s to %s', (unit, offset, today, firstDate, lastDate) => {
  expect(getPeriodRange({ unit, offset }, toInstant(`${today}T13:00`))).toEqual(
    getDateRange(firstDate, lastDate),
  );
});

test('the day on which daylight saving time ends has 25 hours', () => {
  setTimeZone('Europe/Berlin');
  const { from, to } = getPeriodRange({ unit: 'day', offset: 0 }, toInstant('2025-10-26T12:00'));
  expect(to - from).toBe(25 * HOUR_MS);
});

test.each([
  ['day', '2025-06-10T13:05', '2025-06-09', '2025-06-09T13:05'],
  ['week', '2025-06-10T13:05', '2025-06-02', '2025-06-03T13:05'],
  ['month', '2025-03-31T13:05', '2025-02-01', '2025-02-28T13:05'],
])('the current %s at %s is compared with %s to %s', (unit, now, from, lastInstant) => {
  expect(getComparisonRange({ unit, offset: 0 }, toInstant(now))).toEqual({
    from: toInstant(from),
    to: toInstant(lastInstant) + 1,
  });
});

test('a finished period is compared with the whole period before it', () => {
  expect(getComparisonRange({ unit: 'month', offset: -1 }, toInstant('2025-06-10'))).toEqual(
    getDateRange('2025-04-01', '2025-04-30'),
  );
});

test.each([
  ['2025-01-01', '2025-08-01', 30],
  ['2025-01-01', '2025-06-10T00:00', 10],
  ['2025-06-08T23:00', '2025-06-10T01:00', 3],
  ['2025-07-15', '2025-08-01', 1],
])('June of a family created %s, seen on %s, has %i days', (createdAt, now, dayCount) => {
  const times = { createdAt: toInstant(createdAt), now: toInstant(now) };
  expect(countBegunDays(getDateRange('2025-06-01', '2025-06-30'), times)).toBe(dayCount);
});
