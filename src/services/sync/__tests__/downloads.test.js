import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { BACKFILL_PAGE_SIZE, CURSOR_OVERLAP_MS } from '../../../constants/sync';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../constants/time';
import { advanceTime, buildDiaper, NOW, startEngine, startServer } from './startEngine';

const JUNE_KEY = 'cache/partitions/careEvents/2025-06/0';

const buildDiapers = (count, daysAgo, values) =>
  Array.from({ length: count }, () => buildDiaper(daysAgo, values));
const readAllEvents = (phone) => phone.engine.readRange('careEvents');

test('a new phone is ready with recent records while the backfill is running', async () => {
  const server = startServer([buildDiaper(1), buildDiaper(400)]);
  server.remote.fetchOlderPage = () => new Promise(() => {});
  const phone = await startEngine(server);
  expect(phone.getState().isReady).toBe(true);
  expect(await readAllEvents(phone)).toMatchObject({ records: { length: 1 }, isComplete: false });
});

test('the backfill loses no record among pages that share one time', async () => {
  const count = BACKFILL_PAGE_SIZE * 2 + 1;
  const phone = await startEngine(startServer(buildDiapers(count, 400)));
  expect(await readAllEvents(phone)).toMatchObject({
    records: { length: count },
    isComplete: true,
  });
});

test('a read includes the months that are still being written to storage', async () => {
  const server = startServer([buildDiaper(400)]);
  const storage = createMemoryStorage();
  const { multiSet } = storage;
  storage.multiSet = async (entries) => {
    if (entries.some(([key]) => key.includes('careEvents/2024-05'))) {
      await new Promise((resolve) => setTimeout(resolve, SECOND_MS));
    }
    return multiSet(entries);
  };
  const phone = await startEngine(server, { storage });

  const [result] = await Promise.all([readAllEvents(phone), advanceTime(SECOND_MS)]);

  expect(result).toMatchObject({ records: { length: 1 }, isComplete: true });
});

test('an interrupted backfill resumes after its last stored page', async () => {
  const server = startServer(buildDiapers(BACKFILL_PAGE_SIZE + 1, 400));
  const { fetchOlderPage } = server.remote;
  server.remote.fetchOlderPage = (collection, position, pageSize) =>
    position.id === null ? fetchOlderPage(collection, position, pageSize) : new Promise(() => {});
  const phone = await startEngine(server);

  server.remote.fetchOlderPage = jest.fn(fetchOlderPage);
  const restarted = await phone.restart();

  expect(server.remote.fetchOlderPage).toHaveBeenCalledTimes(1);
  expect((await readAllEvents(restarted)).records).toHaveLength(BACKFILL_PAGE_SIZE + 1);
});

test('start-up loads only recent months, and others on demand', async () => {
  const phone = await (
    await startEngine(startServer([buildDiaper(1), buildDiaper(400)]))
  ).restart();
  expect(phone.listLoadedEvents()).toHaveLength(1);
  await phone.engine.loadRange('careEvents', { from: NOW - 401 * DAY_MS, to: NOW - 399 * DAY_MS });
  expect(phone.listLoadedEvents()).toHaveLength(2);
});

test('a reopened phone receives a write that committed behind its cursor', async () => {
  const server = startServer([buildDiaper(0)]);
  const phone = await startEngine(server);
  phone.engine.setNetworkConnected(false);
  server.put(
    'careEvents',
    { id: 'late', ...buildDiaper(0), updatedAt: NOW },
    NOW - CURSOR_OVERLAP_MS,
  );
  expect((await phone.restart()).listLoadedEvents()).toHaveLength(2);
});

test('the cursor is not stored ahead of documents that failed to be stored', async () => {
  const server = startServer();
  const phone = await startEngine(server);
  const { multiSet } = phone.storage;
  phone.storage.multiSet = (entries) =>
    entries[0][0] === JUNE_KEY ? Promise.reject(new Error('The disk is full.')) : multiSet(entries);
  server.put('careEvents', { id: 'first', ...buildDiaper(0), updatedAt: NOW });
  server.put(
    'careEvents',
    { id: 'second', ...buildDiaper(0), updatedAt: NOW },
    NOW + 10 * MINUTE_MS,
  );
  await advanceTime();
  phone.engine.close();
  phone.storage.multiSet = multiSet;
  expect((await phone.restart()).listLoadedEvents()).toHaveLength(2);
});

test('a record that moves between two months that are not loaded appears once', async () => {
  const server = startServer([buildDiaper(400)]);
  const [mio, ken] = [await startEngine(server), await startEngine(server)];
  const startAt = NOW - 300 * DAY_MS;
  mio.engine.updateRecord('careEvents', server.list('careEvents')[0], { startAt });
  await advanceTime();
  expect((await readAllEvents(await ken.restart({ isConnected: false }))).records).toMatchObject([
    { startAt },
  ]);
});

test('a pending move to another month appears once after an offline restart', async () => {
  const server = startServer([buildDiaper(400)]);
  const phone = await startEngine(server);
  phone.engine.setNetworkConnected(false);
  phone.engine.updateRecord('careEvents', server.list('careEvents')[0], { startAt: NOW });
  const restarted = await phone.restart({ isConnected: false });
  expect((await readAllEvents(restarted)).records).toMatchObject([{ startAt: NOW }]);
});

test('every stored value of a very large month is under 1 MB', async () => {
  const phone = await startEngine(startServer(buildDiapers(1500, 0, { note: 'あ'.repeat(1000) })));
  const byteCounts = [...phone.storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect((await phone.restart({ isConnected: false })).listLoadedEvents()).toHaveLength(1500);
});

describe.each([
  ['damaged', (values) => values.set(JUNE_KEY, '{"revision":')],
  ['missing a chunk', (values) => values.delete(JUNE_KEY.replace(/0$/, '1'))],
])('a partition that is %s', (_name, damage) => {
  async function startDamagedPhone(options) {
    const events = [...buildDiapers(400, 2, { note: 'x'.repeat(1000) }), buildDiaper(0)];
    const phone = await startEngine(startServer(events));
    damage(phone.storage.values);
    return phone.restart(options);
  }

  test('is downloaded again', async () => {
    expect((await startDamagedPhone()).listLoadedEvents()).toHaveLength(401);
  });

  test('is reported as a gap while offline', async () => {
    const phone = await startDamagedPhone({ isConnected: false });
    expect((await readAllEvents(phone)).isComplete).toBe(false);
  });
});

describe('a damaged partition of children', () => {
  async function startDamagedPhone(server, options) {
    const phone = await startEngine(server);
    phone.storage.values.set('cache/partitions/children/all/0', '{"revision":');
    return phone.restart(options);
  }

  test('is not shown as a family without children', async () => {
    const phone = await startDamagedPhone(startServer(), { isConnected: false });
    expect(phone.getState().isReady).toBe(false);
  });

  test('is repaired after a reconnect, although the previous request never settled', async () => {
    const server = startServer();
    const phone = await startDamagedPhone(server, { isConnected: false });
    jest.spyOn(server.remote, 'fetchDocuments').mockReturnValueOnce(new Promise(() => {}));
    for (const isConnected of [true, false, true]) {
      phone.engine.setNetworkConnected(isConnected);
      await advanceTime();
    }
    expect(phone.getState().isReady).toBe(true);
  });
});

test('a new cacheVersion removes hard-deleted records and keeps queued ones', async () => {
  const server = startServer([buildDiaper(1), buildDiaper(400)]);
  const phone = await startEngine(server);
  server.onOperation = () => new Promise(() => {});
  const { id } = phone.engine.createRecord('careEvents', buildDiaper(0));
  server.list('careEvents').forEach((event) => server.remove('careEvents', event.id));
  server.update('families', server.list('families')[0].id, { cacheVersion: 2 });
  await advanceTime();
  expect((await readAllEvents(phone)).records).toMatchObject([{ id }]);
});

test('a failed first download is retried', async () => {
  const server = startServer();
  jest
    .spyOn(server.remote, 'fetchMembers')
    .mockRejectedValueOnce(new Error('The client is offline.'));
  const phone = await startEngine(server);
  expect(phone.getState().isReady).toBe(false);
  await advanceTime(SECOND_MS);
  expect(phone.getState().isReady).toBe(true);
});

test.each([
  [MINUTE_MS, 0],
  [31 * MINUTE_MS, 1],
])('returning to the app after %i ms resubscribes %i times', async (durationMs, expected) => {
  const server = startServer();
  const phone = await startEngine(server);
  const subscribeToFamily = jest.spyOn(server.remote, 'subscribeToFamily');
  await advanceTime(durationMs);
  phone.engine.reconnectIfStale();
  await advanceTime();
  expect(subscribeToFamily).toHaveBeenCalledTimes(expected);
});
