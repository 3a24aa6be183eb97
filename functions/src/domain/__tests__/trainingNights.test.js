import fc from 'fast-check';
import { toInstant } from '../../../../src/utils/dates';
import { buildSleep, buildSleepPlan } from '../../../../test/support/sleepFactories';
import {
  getNightDate,
  getPlanQueryRange,
  isPlanSleep,
  listTrainingNights,
} from '../trainingNights';

const PLAN = buildSleepPlan({ startDate: '2025-06-01' });
const NOW = Date.parse('2025-12-01');

const measureFirstNight = (sleeps, now = NOW) => listTrainingNights(PLAN, sleeps, now)[0].metrics;

describe('getNightDate', () => {
  test.each([
    ['2025-06-01T17:59', null],
    ['2025-06-01T18:00', '2025-06-01'],
    ['2025-06-02T05:59', '2025-06-01'],
    ['2025-06-02T06:00', null],
  ])('a sleep from %s belongs to %s', (start, date) => {
    expect(getNightDate(buildSleep(start))).toBe(date);
  });

  test("uses the event's offset, whatever the reader's time zone", () => {
    setTimeZone('America/Los_Angeles');
    const sleep = buildSleep('2025-06-01T20:00');
    setTimeZone('Asia/Tokyo');
    expect(getNightDate(sleep)).toBe('2025-06-01');
  });
});

describe('isPlanSleep', () => {
  const endedPlan = { ...PLAN, endDate: '2025-06-03', active: false };

  test.each([
    ['2025-06-01T03:00', false],
    ['2025-06-01T20:00', true],
    ['2025-06-04T03:00', true],
    ['2025-06-04T20:00', false],
  ])('a sleep from %s is in a plan of 1 to 3 June: %s', (start, expected) => {
    expect(isPlanSleep(endedPlan, buildSleep(start))).toBe(expected);
  });

  test('a plan covers 90 nights', () => {
    expect(isPlanSleep(PLAN, buildSleep('2025-08-29T20:00'))).toBe(true);
    expect(isPlanSleep(PLAN, buildSleep('2025-08-30T20:00'))).toBe(false);
  });

  test.each([
    ["a sibling's sleep", buildSleep('2025-06-01T20:00', null, { childId: 'sora' })],
    ['a bottle', buildSleep('2025-06-01T20:00', null, { type: 'bottle' })],
    ['a tombstone', { startAt: toInstant('2025-06-01T20:00'), deleted: true }],
  ])('%s is not counted', (_name, event) => {
    expect(isPlanSleep(PLAN, event)).toBe(false);
  });

  test('the query range holds every sleep of the plan at any UTC offset', () => {
    const { from, to } = getPlanQueryRange(endedPlan);
    const startArbitrary = fc.integer({
      min: Date.parse('2025-05-31'),
      max: Date.parse('2025-06-06'),
    });
    fc.assert(
      fc.property(
        startArbitrary,
        fc.integer({ min: -720, max: 840 }),
        (startAt, utcOffsetMinutes) => {
          fc.pre(
            isPlanSleep(endedPlan, { type: 'sleep', childId: 'hana', startAt, utcOffsetMinutes }),
          );
          expect(startAt >= from && startAt < to).toBe(true);
        },
      ),
    );
  });
});

describe('listTrainingNights', () => {
  const sleeps = [
    buildSleep('2025-06-02T03:30', '2025-06-02T06:30', { settleMin: 5 }),
    buildSleep('2025-06-01T20:00', '2025-06-01T23:00', { settleMin: 25 }),
    buildSleep('2025-06-01T23:20', '2025-06-02T03:00'),
  ];

  test("gaps are wakings, and the settle time is the first sleep's", () => {
    expect(measureFirstNight(sleeps)).toEqual({
      totalMin: 580,
      longestMin: 220,
      wakingCount: 2,
      settleMin: 25,
    });
  });

  test('entered wakings add to the gaps, and leave the longest stretch unknown', () => {
    const entered = [sleeps[0], { ...sleeps[1], wakingCount: 2 }];
    expect(measureFirstNight(entered)).toMatchObject({ wakingCount: 3, longestMin: null });
  });

  test('a night that both parents entered counts once', () => {
    const duplicates = [
      buildSleep('2025-06-01T20:00', '2025-06-02T06:00', { wakingCount: 2 }),
      buildSleep('2025-06-01T20:10', '2025-06-02T06:10', { wakingCount: 2, settleMin: 15 }),
    ];
    expect(measureFirstNight(duplicates)).toMatchObject({
      totalMin: 610,
      wakingCount: 2,
      settleMin: 15,
    });
  });

  test('a night is in progress until 06:00', () => {
    expect(measureFirstNight([sleeps[1]], toInstant('2025-06-02T05:59'))).toBeNull();
    expect(measureFirstNight([sleeps[1]], toInstant('2025-06-02T06:00'))).not.toBeNull();
  });

  test('a night is in progress while one of its sleeps is running', () => {
    expect(measureFirstNight([sleeps[1], buildSleep('2025-06-02T03:00')])).toBeNull();
  });

  test('a night across the end of daylight saving time has its elapsed duration', () => {
    setTimeZone('Europe/Berlin');
    const plan = buildSleepPlan({ startDate: '2025-10-25' });
    expect(
      listTrainingNights(plan, [buildSleep('2025-10-25T21:00', '2025-10-26T06:00')], NOW),
    ).toMatchObject([{ date: '2025-10-25', metrics: { totalMin: 600 } }]);
  });
});
