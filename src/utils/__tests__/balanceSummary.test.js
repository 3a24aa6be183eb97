import fc from 'fast-check';
import { buildChoreLog } from '../../../test/support/balanceFactories';
import { buildCareEvent } from '../../../test/support/factories';
import { sumValues } from '../apportion';
import { FORMER_MEMBERS_ID, summarizeBalance } from '../balanceSummary';

const NOON = Date.parse('2025-06-10T12:00+09:00');
const NIGHT = Date.parse('2025-06-10T03:00+09:00');

const buildChore = (loggerId, minutes, values) =>
  buildChoreLog({ loggerId, minutes, at: NOON, ...values });
const buildEvent = (type, values) =>
  buildCareEvent({ type, loggerId: 'mio', startAt: NOON, ...values });

const summarize = ({ careEvents = [], choreLogs = [] }) =>
  summarizeBalance({
    careEvents,
    choreLogs,
    thankYouCount: 0,
    dayCount: 1,
    family: { memberIds: ['mio', 'ken'], hourlyRateJpy: 1000 },
  });

test('a period without records is empty and has no share', () => {
  expect(summarize({})).toMatchObject({ isEmpty: true, shares: [{ percent: 0 }, { percent: 0 }] });
});

test('50 minutes at 1,000 yen are worth 833 yen for each parent', () => {
  const { wages } = summarize({ choreLogs: [buildChore('mio', 50), buildChore('ken', 50)] });
  expect(wages).toMatchObject({ totalYen: 1667, shares: [{ yen: 833 }, { yen: 833 }] });
});

test("a chore's minutes go to its assignee", () => {
  const { shares } = summarize({ choreLogs: [buildChore('mio', 30, { assigneeId: 'ken' })] });
  expect(shares).toMatchObject([{ minutes: 0 }, { uid: 'ken', minutes: 30, percent: 100 }]);
});

test('imported records, notes and sleeps without settle minutes add nothing', () => {
  const careEvents = [
    buildEvent('bath', { importId: 'a' }),
    buildEvent('note'),
    buildEvent('sleep'),
  ];
  expect(summarize({ careEvents })).toMatchObject({ totalMinutes: 0, tasks: [] });
});

test('tasks join breast and bottle feeds, and come longest first', () => {
  const { tasks } = summarize({
    careEvents: [
      buildEvent('sleep', { settleMin: 15 }),
      buildEvent('breast'),
      buildEvent('bottle'),
    ],
    choreLogs: [buildChore('ken', 25)],
  });
  expect(tasks).toMatchObject([
    { careTask: 'feed', totalMinutes: 40 },
    { choreTypeId: 'laundry', shares: [{ minutes: 0 }, { minutes: 25 }] },
    { careTask: 'sleep', totalMinutes: 15 },
  ]);
});

test('night work has only the logs that earn the night bonus', () => {
  const { night } = summarize({
    careEvents: [buildEvent('bottle', { startAt: NIGHT }), buildEvent('bath')],
    choreLogs: [buildChore('ken', 5, { at: NIGHT })],
  });
  expect(night).toMatchObject({ totalMinutes: 25, shares: [{ percent: 80 }, { percent: 20 }] });
});

test('former members have one share, which does not change the sharing part', () => {
  const choreLogs = ['mio', 'ken', 'first', 'second'].map((uid) => buildChore(uid, 30));
  expect(summarize({ choreLogs })).toMatchObject({
    shares: [{ percent: 25 }, { percent: 25 }, { uid: FORMER_MEMBERS_ID, percent: 50 }],
    teamPower: { parts: { care: 12, sharing: 25 } },
  });
});

test('percentages add up to 100', () => {
  const choreArbitrary = fc
    .tuple(fc.constantFrom('mio', 'ken', 'former'), fc.integer({ min: 1, max: 600 }))
    .map(([uid, minutes]) => buildChore(uid, minutes));
  fc.assert(
    fc.property(fc.array(choreArbitrary, { minLength: 1 }), (choreLogs) => {
      const { shares } = summarize({ choreLogs });
      expect(sumValues(shares.map(({ percent }) => percent))).toBe(100);
    }),
  );
});
