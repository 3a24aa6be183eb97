import fc from 'fast-check';
import { buildSleep } from '../../../test/support/sleepFactories';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { addDaysToDate, addMonthsToDate, toInstant } from '../dates';
import { estimateSleep, predictSleep } from '../sleepPrediction';

const TODAY = '2025-06-10';

const getInstant = (time, daysAgo = 0) => toInstant(`${addDaysToDate(TODAY, -daysAgo)}T${time}`);
const createRunningSleep = (time, daysAgo) => ({ startAt: getInstant(time, daysAgo), endAt: null });

function createSleep(time, minutes, daysAgo) {
  const startAt = getInstant(time, daysAgo);
  return { startAt, endAt: startAt + minutes * MINUTE_MS };
}

/** Repeats `[time, minutes]` sleeps on each of the `dayCount` days before today. */
function repeatDaily(routine, dayCount = 6) {
  return Array.from({ length: dayCount }, (_, index) =>
    routine.map(([time, minutes]) => createSleep(time, minutes, index + 1)),
  ).flat();
}

function createInput(sleeps, time, ageMonths = 4) {
  return { birthDate: addMonthsToDate(TODAY, -ageMonths), sleeps, now: getInstant(time) };
}

const predict = (...args) => predictSleep(createInput(...args));
const getKind = (...args) => estimateSleep(createInput(...args)).kind;

const NAPS = [['09:00', 40], ['12:00', 40], ['15:00', 40]]; // prettier-ignore
const INFANT_ROUTINE = [...NAPS, ['20:00', 600]];
const TODDLER_ROUTINE = [['13:00', 90], ['20:30', 600]]; // prettier-ignore

describe('without usable sleeps', () => {
  test.each([
    ['no sleeps', []],
    ['only a running sleep', [createRunningSleep('12:00')]],
    ['only sleeps older than 7 days', [createSleep('09:00', 60, 7)]],
    ['only an accidental start and stop', [createSleep('09:00', 0.1)]],
    ['only a sleep in the future', [createSleep('18:00', 60)]],
  ])('%s gives null', (_name, sleeps) => {
    expect(predict(sleeps, '13:00')).toBeNull();
  });
});

describe('next sleep', () => {
  // One observed wake window of 100 minutes, and a wake-up at 11:00.
  const sleeps = [createSleep('08:00', 40), createSleep('10:20', 40)];
  const getWindowMinutes = (prediction) =>
    (prediction.nextSleepAt - getInstant('11:00')) / MINUTE_MS;

  test.each([[0, 60], [1, 60], [2, 90], [3, 90], [4, 120], [6, 120], [7, 180], [12, 180], [13, 300], [24, 300]])(
    'at %i months the target of %i minutes is blended equally with the observed window',
    (ageMonths, targetMinutes) => {
      expect(getWindowMinutes(predict(sleeps, '11:10', ageMonths))).toBe((targetMinutes + 100) / 2);
    },
  ); // prettier-ignore

  test.each([[2, 60], [4, 90], [7, 120], [13, 180], [25, 300]])(
    'one day before %i months the target is still %i minutes',
    (ageMonths, targetMinutes) => {
      const input = createInput(sleeps, '11:10', ageMonths);
      const prediction = predictSleep({ ...input, birthDate: addDaysToDate(input.birthDate, 1) });
      expect(getWindowMinutes(prediction)).toBe((targetMinutes + 100) / 2);
    },
  ); // prettier-ignore

  test('the observed window is a median', () => {
    const earlierSleeps = [createSleep('01:00', 60), createSleep('07:00', 30)];
    expect(getWindowMinutes(predict([...earlierSleeps, ...sleeps], '11:10'))).toBe(110);
  });

  test('one sleep gives the target alone', () => {
    expect(estimateSleep(createInput([sleeps[1]], '11:10'))).toMatchObject({
      at: getInstant('13:00'),
      basis: 'age',
    });
  });

  test('an estimate that has passed keeps its time', () => {
    expect(predict(sleeps, '14:00')).toEqual({
      nextSleepAt: getInstant('12:50'),
      nextWakeAt: null,
    });
  });

  test('an estimate from 18:00 is not called a nap', () => {
    expect(getKind([createSleep('15:00', 59)], '16:10')).toBe('nap');
    expect(getKind([createSleep('15:00', 60)], '16:10')).toBe('sleep');
  });

  test.each([
    ['21:59', true],
    ['22:00', false],
    ['04:59', false],
    ['05:00', true],
  ])('a waking at %s has an estimate: %s', (time, hasEstimate) => {
    const endAt = getInstant(time);
    expect(predict([{ startAt: endAt - HOUR_MS, endAt }], time).nextSleepAt !== null).toBe(
      hasEstimate,
    );
  });
});

describe('over 24 months', () => {
  test.each(['20:30', '17:45'])('nights from %s without naps give no nap estimate', (bedtime) => {
    expect(predict(repeatDaily([[bedtime, 690]]), '09:00', 25)).toEqual({
      nextSleepAt: null,
      nextWakeAt: null,
    });
  });

  test('logged naps give the observed window alone', () => {
    const routine = [['13:00', 60], ['20:30', 600]]; // prettier-ignore
    expect(predict(repeatDaily(routine), '09:00', 25).nextSleepAt).toBe(getInstant('13:00'));
  });

  test('a night without naps still has a wake-up estimate', () => {
    const sleeps = [...repeatDaily([['20:30', 600]]), createRunningSleep('20:30')];
    expect(predict(sleeps, '21:00', 40).nextWakeAt).toBe(getInstant('06:30', -1));
  });
});

describe('next wake-up', () => {
  const getSleepMinutes = (sleeps, time, ageMonths) =>
    (predict([...sleeps, createRunningSleep(time)], time, ageMonths).nextWakeAt -
      getInstant(time)) /
    MINUTE_MS;

  test('a nap lasts the median of all recent sleeps', () => {
    const sleeps = [
      createSleep('20:00', 600, 1),
      createSleep('08:00', 30),
      createSleep('10:00', 70),
    ];
    expect(predict([...sleeps, createRunningSleep('13:00')], '13:10')).toEqual({
      nextSleepAt: null,
      nextWakeAt: getInstant('14:10'),
    });
  });

  test.each([
    ['18:59', 40],
    ['19:00', 600],
  ])('a sleep from %s lasts %i minutes', (time, minutes) => {
    expect(getSleepMinutes(repeatDaily(INFANT_ROUTINE), time)).toBe(minutes);
  });

  test.each([
    ['06:59', 100],
    ['07:00', 40],
  ])('a morning sleep from %s lasts %i minutes', (time, minutes) => {
    expect(getSleepMinutes(repeatDaily([['06:00', 100], ...NAPS]), time)).toBe(minutes);
  });

  test.each([
    [4, 40],
    [5, 600],
  ])('with %i night sleeps a night lasts %i minutes', (dayCount, minutes) => {
    expect(getSleepMinutes(repeatDaily(INFANT_ROUTINE, dayCount), '20:00')).toBe(minutes);
  });

  test('clock distance wraps around midnight', () => {
    const routine = [['00:10', 300], ['21:00', 120], ...NAPS]; // prettier-ignore
    expect(getSleepMinutes(repeatDaily(routine), '23:50')).toBe(300);
  });

  test('a single daily nap is not estimated from whole nights', () => {
    expect(getSleepMinutes(repeatDaily(TODDLER_ROUTINE), '13:00', 18)).toBe(90);
  });

  test('the first nap among whole nights has no estimate', () => {
    const sleeps = [...repeatDaily([['20:30', 600]]), createRunningSleep('13:00')];
    expect(getKind(sleeps, '13:05', 40)).toBe('firstNap');
  });

  test('a duration is elapsed time across a daylight saving change', () => {
    setTimeZone('Europe/Berlin');
    const sleeps = [
      buildSleep('2025-10-24T21:00', '2025-10-25T07:00'),
      buildSleep('2025-10-25T21:00'),
    ];
    const now = toInstant('2025-10-25T22:00');
    expect(predictSleep({ birthDate: '2025-01-01', sleeps, now }).nextWakeAt).toBe(
      toInstant('2025-10-26T06:00'),
    );
  });
});

describe('faulty records', () => {
  const sleeps = [...repeatDaily(INFANT_ROUTINE), createSleep('09:00', 40)];

  test('duplicates from both parents change nothing', () => {
    expect(predict([...sleeps, ...sleeps], '10:00')).toEqual(predict(sleeps, '10:00'));
  });

  test('two running sleeps count from the earlier start', () => {
    const running = [createRunningSleep('12:05'), createRunningSleep('12:00')];
    expect(predict([...sleeps, ...running], '12:10').nextWakeAt).toBe(getInstant('12:40'));
  });

  test('a start on a clock that is 90 s ahead counts as asleep', () => {
    const running = { startAt: getInstant('12:00') + 90_000, endAt: null };
    expect(getKind([...sleeps, running], '12:00')).toBe('wake');
  });

  test.each([
    ['stopped', createSleep('08:00', 23 * 60, 2)],
    ['running', createRunningSleep('08:00', 2)],
  ])('a forgotten timer that is %s changes nothing', (_name, forgotten) => {
    expect(predict([...sleeps, forgotten], '10:00')).toEqual(predict(sleeps, '10:00'));
  });

  test('a forgotten timer without later sleeps gives no time', () => {
    const records = [createSleep('09:00', 40, 1), createRunningSleep('13:00', 1)];
    expect(predict(records, '10:00')).toEqual({ nextSleepAt: null, nextWakeAt: null });
  });

  test('days without records are not wake windows', () => {
    const records = [
      createSleep('09:00', 60, 5),
      createSleep('09:00', 60, 3),
      createSleep('09:00', 60),
    ];
    expect(predict(records, '10:10').nextSleepAt).toBe(getInstant('12:00'));
  });

  test('a wake-up days ago gives no time', () => {
    expect(getKind([createSleep('09:00', 60, 2)], '10:00')).toBe('stale');
  });

  test('any records in any order give the same time, within 14 hours of now', () => {
    const now = getInstant('12:00');
    const sleepArbitrary = fc
      .tuple(fc.nat(3 * DAY_MS), fc.option(fc.nat(DAY_MS), { freq: 20 }))
      .map(([ageMs, durationMs]) => ({
        startAt: now - ageMs,
        endAt: durationMs === null ? null : Math.min(now, now - ageMs + durationMs),
      }));
    fc.assert(
      fc.property(fc.array(sleepArbitrary, { maxLength: 30 }), fc.nat(72), (records, ageMonths) => {
        const prediction = predict(records, '12:00', ageMonths);
        const instant = prediction?.nextSleepAt ?? prediction?.nextWakeAt ?? now;
        expect(Math.abs(instant - now)).toBeLessThanOrEqual(14 * HOUR_MS);
        expect(predict([...records].reverse(), '12:00', ageMonths)).toEqual(prediction);
      }),
    );
  });
});
