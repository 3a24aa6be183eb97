import { buildCareEvent } from '../../../test/support/factories';
import { getCareTotals, isEventInRange } from '../careTotals';
import { getDateRange, toInstant } from '../dates';

const NOW = Date.parse('2026-01-01T00:00Z');

function buildSleep(start, end) {
  return buildCareEvent({ type: 'sleep', startAt: toInstant(start), endAt: end && toInstant(end) });
}

const getSleepMinutes = (events, date, now = NOW) =>
  getCareTotals(events, getDateRange(date), now).sleepMinutes;

test('a sleep across midnight is split between both days and counted on the first', () => {
  const events = [buildSleep('2025-06-10T21:00', '2025-06-11T05:30')];
  expect(
    ['2025-06-10', '2025-06-11'].map((date) => getCareTotals(events, getDateRange(date), NOW)),
  ).toMatchObject([
    { sleepMinutes: 180, counts: { sleep: 1 } },
    { sleepMinutes: 330, counts: { sleep: 0 } },
  ]);
});

test('a sleep across midnight is listed on both days and no other', () => {
  const sleep = buildSleep('2025-06-10T21:00', '2025-06-11T05:30');
  const dates = ['2025-06-09', '2025-06-10', '2025-06-11', '2025-06-12'];
  expect(dates.map((date) => isEventInRange(sleep, getDateRange(date), NOW))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

test('a night in which Berlin leaves summer time lasts 600 minutes', () => {
  setTimeZone('Europe/Berlin');
  const events = [buildSleep('2025-10-25T21:00', '2025-10-26T06:00')];
  expect(getSleepMinutes(events, '2025-10-25') + getSleepMinutes(events, '2025-10-26')).toBe(600);
});

test('overlapping sleeps are counted once', () => {
  const events = [
    buildSleep('2025-06-10T13:00', '2025-06-10T14:00'),
    buildSleep('2025-06-10T13:05', '2025-06-10T14:10'),
  ];
  expect(getSleepMinutes(events, '2025-06-10')).toBe(70);
});

test('a running sleep counts until now', () => {
  const events = [buildSleep('2025-06-10T13:00', null)];
  expect(getSleepMinutes(events, '2025-06-10', toInstant('2025-06-10T13:45'))).toBe(45);
});

test.each([
  ['running for 14 hours counts', null, '2025-06-10T15:00', 840],
  ['running for over 14 hours does not count', null, '2025-06-10T15:01', 0],
  ['ended after over 14 hours counts', '2025-06-10T16:00', '2025-06-10T17:00', 900],
])('a sleep %s', (_title, end, localNow, expectedMinutes) => {
  const events = [buildSleep('2025-06-10T01:00', end)];
  expect(getSleepMinutes(events, '2025-06-10', toInstant(localNow))).toBe(expectedMinutes);
});

test('a forgotten timer does not absorb the sleeps that were logged during it', () => {
  const events = [
    buildSleep('2025-06-09T20:00', null),
    buildSleep('2025-06-10T10:00', '2025-06-10T10:45'),
  ];
  expect(getSleepMinutes(events, '2025-06-10', toInstant('2025-06-10T13:00'))).toBe(45);
});

test('a running sleep from a clock that is ahead counts no negative time', () => {
  const events = [buildSleep('2025-06-10T13:02', null)];
  expect(getSleepMinutes(events, '2025-06-10', toInstant('2025-06-10T13:00'))).toBe(0);
});

test('a morning event in New York belongs to the same day as its evening', () => {
  setTimeZone('America/New_York');
  const diaper = buildCareEvent({ type: 'diaper', startAt: Date.parse('2025-06-10T09:00-04:00') });
  const now = Date.parse('2025-06-10T21:30-04:00');
  expect(isEventInRange(diaper, getDateRange('2025-06-10'), now)).toBe(true);
});

test('pumped milk is neither a feed nor bottle volume', () => {
  const startAt = toInstant('2025-06-10T09:00');
  const events = ['pumping', 'bottle'].map((type) =>
    buildCareEvent({ type, startAt, amountMl: 80 }),
  );
  expect(getCareTotals(events, getDateRange('2025-06-10'), NOW)).toMatchObject({
    feedCount: 1,
    bottleMl: 80,
  });
});
