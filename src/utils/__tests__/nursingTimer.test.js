import fc from 'fast-check';
import { MINUTE_MS } from '../../constants/time';
import {
  createNursingTimer,
  getElapsedMs,
  getTimedFields,
  getTimerStatus,
  inferSide,
  pauseTimer,
  toggleTimerSide,
} from '../nursingTimer';

const START_AT = Date.parse('2025-06-10T04:00:00Z');
const startLeftSide = (feed) => toggleTimerSide(createNursingTimer(feed), 'l', START_AT);

test('a clock that moves backward adds no negative time', () => {
  expect(getElapsedMs(startLeftSide(), 'l', START_AT - MINUTE_MS)).toBe(0);
});

test.each([
  [89, 'running', 89],
  [90, 'forgotten', null],
])('after %i minutes a side is %s and saves %s minutes', (minutes, status, leftMin) => {
  const now = START_AT + minutes * MINUTE_MS;
  expect(getTimerStatus(startLeftSide(), now)).toBe(status);
  expect(getTimedFields(pauseTimer(startLeftSide(), now)).leftMin).toBe(leftMin);
});

test('saved minutes stay within the limit of the rules', () => {
  const timer = pauseTimer(startLeftSide({ leftMin: 230 }), START_AT + 60 * MINUTE_MS);
  expect(getTimedFields(timer).leftMin).toBe(240);
});

test('the two sides never add up to more than the time that passed', () => {
  const press = fc.record({ side: fc.constantFrom('l', 'r'), delayMs: fc.nat(120 * MINUTE_MS) });
  fc.assert(
    fc.property(fc.array(press), (presses) => {
      let now = START_AT;
      let timer = createNursingTimer();
      for (const { side, delayMs } of presses) {
        now += delayMs;
        timer = toggleTimerSide(timer, side, now);
      }
      expect(timer.elapsedMs.l + timer.elapsedMs.r).toBeLessThanOrEqual(now - START_AT);
    }),
  );
});

test.each([
  [null, null, null, null],
  [null, 5, 0, 'l'],
  [null, 5, 5, 'both'],
  ['r', 5, 5, 'r'],
])('side %s with %s and %s minutes is saved as %s', (side, leftMin, rightMin, expectedSide) => {
  expect(inferSide({ side, leftMin, rightMin })).toBe(expectedSide);
});
