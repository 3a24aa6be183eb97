import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { findDateError, findEndError, findInstantError } from '../timeValidation';

const NOW = Date.parse('2025-06-10T04:00Z');

test.each([
  ['2025-06-10', null, null],
  ['2025-06-11', null, 'inFuture'],
  ['2025-06-11', '2025-06-11', null],
  ['0025-06-10', null, 'tooEarly'],
  [null, null, 'choose'],
])('the date %p, saved as %p, gives %p', (date, savedDate, expected) => {
  expect(findDateError(date, { today: '2025-06-10', savedDate })).toBe(expected);
});

test.each([
  [NOW, null, null],
  [NOW + 5 * MINUTE_MS, null, 'inFuture'],
  [NOW + 5 * MINUTE_MS, NOW + 5 * MINUTE_MS, null],
  [0, null, 'tooEarly'],
])('the instant %p, saved as %p, gives %p', (instant, savedInstant, expected) => {
  expect(findInstantError(instant, { now: NOW, savedInstant })).toBe(expected);
});

test.each([
  [-1, 'endBeforeStart'],
  [DAY_MS, null],
  [DAY_MS + 1, 'durationTooLong'],
])('a duration of %i ms gives %p', (durationMs, expected) => {
  expect(findEndError(NOW, NOW + durationMs)).toBe(expected);
});
