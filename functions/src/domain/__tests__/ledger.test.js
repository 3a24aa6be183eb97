import fc from 'fast-check';
import { haveAwardsChanged, listMissingEntries } from '../ledger';
import { getLogPoints, sumDeltas } from '../points';

const DAY_AT = Date.parse('2025-06-10T12:00+09:00');
const NIGHT_AT = Date.parse('2025-06-10T23:00+09:00');
const NOW = Date.parse('2025-06-11T09:00+09:00');
const TOMBSTONE = { id: 'log', loggerId: 'mio', at: DAY_AT, deleted: true };

const buildLog = (values) => ({
  id: 'log',
  choreTypeId: 'laundry',
  loggerId: 'mio',
  assigneeId: 'mio',
  at: DAY_AT,
  utcOffsetMinutes: 540,
  ...values,
});

const listAdditions = (log, entries, now = NOW) =>
  listMissingEntries({ collection: 'choreLogs', log, entries, now });

/** Returns the ledger after each version of a log has been reconciled in turn. */
const buildLedger = (versions) =>
  versions.reduce((entries, log) => [...entries, ...listAdditions(log, entries)], []);

test('a night log has a record entry and a separate bonus entry', () => {
  expect(buildLedger([buildLog({ at: NIGHT_AT })])).toMatchObject([
    { id: 'choreLogs-log-0', refId: 'log', reason: 'record', delta: 10, at: NIGHT_AT },
    { id: 'choreLogs-log-1', refId: 'log', reason: 'night_bonus', delta: 5, at: NIGHT_AT },
  ]);
});

test('a deletion appends one reversal that still names the log', () => {
  expect(listAdditions(TOMBSTONE, buildLedger([buildLog({ at: NIGHT_AT })]))).toMatchObject([
    { userId: 'mio', reason: 'reversal', delta: -15, subject: 'chore:laundry', at: NOW },
  ]);
});

test('a move out of the night reverses only the bonus', () => {
  expect(listAdditions(buildLog(), buildLedger([buildLog({ at: NIGHT_AT })]))).toMatchObject([
    { reason: 'reversal', delta: -5, reversedReasons: ['night_bonus'] },
  ]);
});

test('a change of chore type replaces the entry', () => {
  const log = buildLog({ choreTypeId: 'dishes' });
  expect(listAdditions(log, buildLedger([buildLog()]))).toMatchObject([
    { delta: -10, subject: 'chore:laundry' },
    { delta: 10, subject: 'chore:dishes' },
  ]);
});

test("a reversal sorts after its entry when the phone's clock was ahead", () => {
  const [reversal] = listAdditions(TOMBSTONE, buildLedger([buildLog()]), DAY_AT - 90_000);
  expect(reversal.at).toBeGreaterThan(DAY_AT);
});

test('entries of a care event with the same id are not attributed to the chore log', () => {
  const log = { id: 'log', type: 'bath', loggerId: 'mio', startAt: DAY_AT, utcOffsetMinutes: 540 };
  const entries = listMissingEntries({ collection: 'careEvents', log, entries: [], now: NOW });
  expect(listAdditions(buildLog(), entries)).toMatchObject([{ reason: 'record', delta: 10 }]);
});

test("ids stay unique after one user's entries have been removed", () => {
  const entries = buildLedger([buildLog({ assigneeId: 'ken' }), buildLog()]).filter(
    ({ userId }) => userId === 'mio',
  );
  expect(listAdditions(TOMBSTONE, entries)).toMatchObject([{ id: 'choreLogs-log-3' }]);
});

describe('for any sequence of versions', () => {
  const logArbitrary = fc
    .record({
      assigneeId: fc.constantFrom('mio', 'ken'),
      choreTypeId: fc.constantFrom('laundry', 'dishes'),
      at: fc.constantFrom(DAY_AT, DAY_AT + 1, NIGHT_AT),
    })
    .map(buildLog);
  const versionArbitrary = fc.oneof({ arbitrary: logArbitrary, weight: 4 }, fc.constant(TOMBSTONE));
  const checkVersions = (assertion) =>
    fc.assert(fc.property(fc.array(versionArbitrary, { minLength: 1 }), assertion));

  test("each parent's entries add up to the points of the last version", () => {
    checkVersions((versions) => {
      const log = versions.at(-1);
      for (const uid of ['mio', 'ken']) {
        const entries = buildLedger(versions).filter(({ userId }) => userId === uid);
        expect(sumDeltas(entries)).toBe(log.assigneeId === uid ? getLogPoints(log) : 0);
      }
    });
  });

  test('reconciling again appends nothing, in whatever order the entries are read', () => {
    checkVersions((versions) => {
      expect(listAdditions(versions.at(-1), buildLedger(versions).reverse())).toEqual([]);
    });
  });

  test('haveAwardsChanged is true exactly when the next version needs entries', () => {
    checkVersions((versions) => {
      const additions = listAdditions(versions.at(-1), buildLedger(versions.slice(0, -1)));
      expect(haveAwardsChanged(versions.at(-2), versions.at(-1))).toBe(additions.length > 0);
    });
  });
});
