import { PROJECT_ID } from '../../../dev/ports';
import { getAdminCollection, readServerDocuments } from '../../../dev/seed/admin';
import { generateFamily } from '../../../dev/seed/generateFamily';
import { writeFamily } from '../../../dev/seed/writeFamily';
import { buildChoreLog } from '../../support/balanceFactories';
import { buildCareEvent, createFamilyIdentity } from '../../support/factories';
import { waitUntilPointsEqual } from '../../support/pointAssertions';
import { seedTestFamily } from '../../support/seedTestFamily';
import { openSyncClient } from '../../support/syncClient';
import { waitUntil } from '../../support/waitUntil';

const REPLAY_TIMEOUT_MS = 240_000;
const toTokyoInstant = (time) => Date.parse(`2025-06-10T${time}+09:00`);
const openClients = [];
let triggers;

jest.setTimeout(120_000);

beforeAll(() => {
  // The functions' Admin SDK reads the project id when its module loads.
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  triggers = require('../../../functions/src/points/pointTriggers');
});

afterEach(() => Promise.all(openClients.splice(0).map((client) => client.close())));

/** Seeds a family and opens Mio's sync engine on it, as her phone does. */
async function openFamily() {
  const family = await seedTestFamily();
  const client = await openSyncClient({ accountId: family.mioId, familyId: family.id });
  const { engine, getState } = client;
  openClients.push(client);
  await engine.loadRange('careEvents', { from: toTokyoInstant('00:00'), to: Date.now() });
  engine.setNetworkConnected(true);
  await waitUntil(() => expect(client.isListening()).toBe(true));

  return {
    family,
    engine,
    getState,
    logDiaper: (time, values) =>
      engine.createRecord(
        'careEvents',
        buildCareEvent({
          type: 'diaper',
          loggerId: family.mioId,
          startAt: toTokyoInstant(time),
          ...values,
        }),
      ),
    logChore: (time, values) =>
      engine.createRecord(
        'choreLogs',
        buildChoreLog({ loggerId: family.mioId, at: toTokyoInstant(time), ...values }),
      ),
    waitUntilSent: () => waitUntil(() => expect(getState().operations).toEqual([])),
  };
}

/** Runs the care event trigger in this process, as one delivery of the write `before` to `after`. */
function deliverEvent(family, logId, before, after) {
  const toSnapshot = (log) => ({ exists: log !== undefined, data: () => log });
  return triggers.awardCareEventPoints.run({
    params: { familyId: family.id, logId },
    data: { before: toSnapshot(before), after: toSnapshot(after) },
  });
}

const readEntries = (family) => readServerDocuments(family.id, 'pointEntries');

describe('edits', () => {
  test.each([
    ['21:59', 10, '22:00', 15],
    ['22:00', 15, '21:59', 10],
    ['04:59', 15, '05:00', 10],
    ['05:00', 10, '04:59', 15],
  ])(
    'a log at %s with %i points, moved to %s, has %i',
    async (time, points, newTime, newPoints) => {
      const { family, engine, logDiaper } = await openFamily();
      const event = logDiaper(time);
      await waitUntilPointsEqual(family, [points, 0]);
      engine.updateRecord('careEvents', event, { startAt: toTokyoInstant(newTime) });
      await waitUntilPointsEqual(family, [newPoints, 0]);
    },
  );

  test('a new assignee gets the points of a chore, bonus included', async () => {
    const { family, engine, logChore } = await openFamily();
    const log = logChore('22:30');
    await waitUntilPointsEqual(family, [15, 0]);
    engine.updateRecord('choreLogs', log, { assigneeId: family.kenId });
    await waitUntilPointsEqual(family, [0, 15]);
  });

  test('a deletion writes a reversal that names what the log was', async () => {
    const { family, engine, logDiaper } = await openFamily();
    const event = logDiaper('12:00');
    await waitUntilPointsEqual(family, [10, 0]);
    engine.deleteRecord('careEvents', event);
    await waitUntilPointsEqual(family, [0, 0]);
    expect(await readEntries(family)).toMatchObject([
      { reason: 'record', delta: 10, refId: event.id },
      { reason: 'reversal', delta: -10, refId: event.id, subject: 'care:diaper' },
    ]);
  });

  test("each change of a balance reaches the phone's cache", async () => {
    const { getState, logDiaper } = await openFamily();
    for (const points of [10, 20]) {
      logDiaper('12:00');
      await waitUntil(() =>
        expect(getState().partitions['pointBalances/all']).toMatchObject([{ points }]),
      );
    }
  });
});

describe('the offline queue', () => {
  test('a log that was undone offline leaves no points', async () => {
    const { family, engine, logDiaper, waitUntilSent } = await openFamily();
    engine.setNetworkConnected(false);
    engine.deleteRecord('careEvents', logDiaper('23:00'));
    engine.setNetworkConnected(true);
    await waitUntilSent();
    // Triggers start in order, so this log's points show that the earlier ones have been delivered.
    logDiaper('12:00');
    await waitUntilPointsEqual(family, [10, 0]);
  });

  test(
    '100 logs that are replayed at once are each counted once',
    async () => {
      const { family, engine, logDiaper, logChore } = await openFamily();
      engine.setNetworkConnected(false);
      for (let index = 0; index < 25; index += 1) {
        logDiaper('12:00');
        logDiaper('23:00');
        logChore('12:00');
        logChore('03:00', { assigneeId: family.kenId });
      }
      engine.setNetworkConnected(true);
      await waitUntilPointsEqual(family, [25 * 35, 25 * 15], REPLAY_TIMEOUT_MS);
    },
    REPLAY_TIMEOUT_MS + 30_000,
  );
});

describe('deliveries', () => {
  test('concurrent duplicates of a delivery write its entries once', async () => {
    const { family, logDiaper, waitUntilSent } = await openFamily();
    const event = logDiaper('23:00');
    await waitUntilSent();
    await Promise.all([1, 2, 3].map(() => deliverEvent(family, event.id, undefined, event)));
    await waitUntilPointsEqual(family, [15, 0]);
    expect(await readEntries(family)).toHaveLength(2);
  });

  test('a create and an edit that are delivered after the deletion change nothing', async () => {
    const { family, engine, logDiaper } = await openFamily();
    const event = logDiaper('12:00');
    await waitUntilPointsEqual(family, [10, 0]);
    engine.deleteRecord('careEvents', event);
    await waitUntilPointsEqual(family, [0, 0]);

    await deliverEvent(family, event.id, event, { ...event, startAt: toTokyoInstant('23:00') });
    await deliverEvent(family, event.id, undefined, event);

    expect(await readEntries(family)).toMatchObject([{ delta: 10 }, { delta: -10 }]);
    await waitUntilPointsEqual(family, [0, 0]);
  });
});

describe('logs that earn nothing', () => {
  /** Writes a care event of Mio and delivers its trigger. */
  async function writeAndDeliver(family, values) {
    const startAt = toTokyoInstant('12:00');
    const event = buildCareEvent({ type: 'bath', loggerId: family.mioId, startAt, ...values });
    await getAdminCollection(family.id, 'careEvents').doc('log').set(event);
    await deliverEvent(family, 'log', undefined, event);
    return event;
  }

  const getProfileRef = (family, collection) =>
    getAdminCollection(family.id, collection).doc(
      collection === 'users' ? family.mioId : family.id,
    );

  async function expectNoPointDocuments(family) {
    expect(await readEntries(family)).toEqual([]);
    expect(await readServerDocuments(family.id, 'pointBalances')).toEqual([]);
  }

  test.each([{ importId: 'import-1' }, { type: 'note' }])('a log with %j', async (values) => {
    const family = await seedTestFamily();
    await writeAndDeliver(family, values);
    await expectNoPointDocuments(family);
  });

  test.each(['users', 'families'])('a log whose %s document is being deleted', async (name) => {
    const family = await seedTestFamily();
    await getProfileRef(family, name).update({ isDeleting: true });
    await writeAndDeliver(family);
    await expectNoPointDocuments(family);
  });

  test.each(['users', 'families'])('a log whose %s document is missing', async (name) => {
    const family = await seedTestFamily();
    await getProfileRef(family, name).delete();
    await writeAndDeliver(family);
    await expectNoPointDocuments(family);
  });

  test('a hard delete, and a delivery after it, leave the points as they are', async () => {
    const family = await seedTestFamily();
    const event = await writeAndDeliver(family);
    await getAdminCollection(family.id, 'careEvents').doc('log').delete();

    await deliverEvent(family, 'log', event, undefined);
    await deliverEvent(family, 'log', undefined, event);

    expect(await readEntries(family)).toMatchObject([{ delta: 10 }]);
    expect(await readServerDocuments(family.id, 'pointBalances')).toMatchObject([{ points: 10 }]);
  });
});

test('the trigger finds nothing to add to the ledger of a generated family', async () => {
  const generated = generateFamily({ ...createFamilyIdentity(), dayCount: 2 });
  const { families, users, pointEntries, pointBalances, careEvents } = generated.documents;
  const sampledEvents = careEvents.slice(0, 6);
  const documents = { families, users, pointEntries, pointBalances, careEvents: sampledEvents };
  await writeFamily({ ...generated, documents });

  for (const event of sampledEvents) {
    await deliverEvent(generated, event.id, undefined, event);
  }

  expect(await readEntries(generated)).toHaveLength(pointEntries.length);
});
