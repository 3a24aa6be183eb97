import fc from 'fast-check';
import { HOUR_MS } from '../../constants/time';
import {
  addDaysToDate,
  getAge,
  getDateRange,
  getUtcOffsetMinutes,
  toDateString,
  toInstant,
} from '../dates';

test.each([
  ['2025-01-29', '2025-06-10', { months: 4, days: 12 }],
  ['2025-01-31', '2025-02-27', { months: 0, days: 27 }],
  ['2025-01-31', '2025-02-28', { months: 1, days: 0 }],
  ['2025-01-31', '2025-03-01', { months: 1, days: 1 }],
  ['2024-02-29', '2025-02-28', { months: 12, days: 0 }],
  ['2025-06-11', '2025-06-10', { months: 0, days: 0 }],
])('a child born on %s is on %s %j old', (birthDate, date, expected) => {
  expect(getAge(birthDate, date)).toEqual(expected);
});

test('the age in months never decreases from one day to the next', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.nat(2500), (birthOffset, ageDays) => {
      const birthDate = addDaysToDate('2020-01-01', birthOffset);
      const getMonths = (days) => getAge(birthDate, addDaysToDate(birthDate, days)).months;
      expect([0, 1]).toContain(getMonths(ageDays + 1) - getMonths(ageDays));
    }),
  );
});

test.each([
  ['Europe/Berlin', '2025-10-26', 25],
  ['Europe/Berlin', '2025-03-30', 23],
  ['America/Santiago', '2025-09-07', 23],
])('in %s, %s has %i hours', (timeZone, date, hourCount) => {
  setTimeZone(timeZone);
  const { from, to } = getDateRange(date);
  expect(to - from).toBe(hourCount * HOUR_MS);
});

test.each(['America/Los_Angeles', 'Asia/Tokyo', 'Pacific/Kiritimati'])(
  'a date survives the conversion to an instant in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    expect(toDateString(toInstant('2025-03-01'))).toBe('2025-03-01');
  },
);

test.each([
  ['UTC', '2025-11-02T06:20Z', 0],
  ['America/Chicago', '2025-11-02T06:20Z', -300],
  ['America/Chicago', '2025-11-02T07:20Z', -360],
])('the offset in %s at %s is %i', (timeZone, time, expected) => {
  setTimeZone(timeZone);
  expect(getUtcOffsetMinutes(Date.parse(time))).toBe(expected);
});
