import fc from 'fast-check';
import { MAX_EVENT_DURATION_MS } from '../limits.js';
import { mergeSleepStop } from '../sleepStop.js';

const RUNNING_SLEEP = { startAt: 1000, endAt: null, settleMin: null, difficulty: null };

const applyStops = (...stops) =>
  stops.reduce((sleep, stop) => ({ ...sleep, ...mergeSleepStop(sleep, stop) }), RUNNING_SLEEP);

const createStopArbitrary = (endAt) =>
  fc.record({
    endAt: fc.constant(endAt),
    settleMin: fc.option(fc.nat(240)),
    difficulty: fc.constantFrom(null, 'easy', 'hard'),
  });

test('the result of two stops does not depend on their order', () => {
  fc.assert(
    fc.property(createStopArbitrary(2000), createStopArbitrary(3000), (earlier, later) => {
      expect(applyStops(later, earlier)).toEqual(applyStops(earlier, later));
    }),
  );
});

test('the earlier stop keeps its end and settle data, and the later one fills a gap', () => {
  const earlier = { endAt: 2000, settleMin: 0, difficulty: null };
  const later = { endAt: 3000, settleMin: 20, difficulty: 'hard' };
  expect(applyStops(earlier, later)).toMatchObject({
    endAt: 2000,
    settleMin: 0,
    difficulty: 'hard',
  });
});

test.each([
  [500, 1000],
  [Number.MAX_SAFE_INTEGER, 1000 + MAX_EVENT_DURATION_MS],
])('an end at %i is clamped to %i', (endAt, expected) => {
  expect(applyStops({ endAt, settleMin: null, difficulty: null }).endAt).toBe(expected);
});
