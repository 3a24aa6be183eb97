import { createServerError } from '../../../../test/support/memoryServer';
import { SECOND_MS } from '../../../constants/time';
import { advanceTime, buildDiaper, startEngine, startServer } from './startEngine';

let server;

beforeEach(() => {
  server = startServer();
});

const logDiaper = (phone, values) =>
  phone.engine.createRecord('careEvents', buildDiaper(0, values));

function failOperations(code, predicate = () => true) {
  server.onOperation = jest.fn((operation) => {
    if (predicate(operation)) {
      throw createServerError(code);
    }
  });
}

test('a write is pending at once, and synced after the acknowledgement', async () => {
  const phone = await startEngine(server);
  logDiaper(phone);
  expect(phone.listLoadedEvents()).toMatchObject([{ syncStatus: 'pending' }]);
  await advanceTime();
  expect(phone.listLoadedEvents()).toEqual(server.list('careEvents'));
});

test('operations that were queued offline survive a restart and replay in order', async () => {
  const phone = await startEngine(server);
  phone.engine.setNetworkConnected(false);
  let event = logDiaper(phone);
  for (let count = 1; count <= 11; count += 1) {
    phone.engine.updateRecord('careEvents', event, { note: `Edit ${count}` });
    [event] = phone.listLoadedEvents();
  }
  await phone.restart();
  expect(server.list('careEvents')).toMatchObject([{ note: 'Edit 11' }]);
});

test('an acknowledged record is in the cache of an offline restart', async () => {
  const phone = await startEngine(server);
  logDiaper(phone);
  const restarted = await phone.restart({ isConnected: false });
  expect(restarted.listLoadedEvents()).toEqual(server.list('careEvents'));
});

test('a transient failure is retried with a backoff of at most 30 s', async () => {
  const phone = await startEngine(server);
  failOperations('unavailable');
  logDiaper(phone);
  await advanceTime(91 * SECOND_MS);
  // The attempts are at 0, 1, 3, 7, 15, 31, 61 and 91 s.
  expect(server.onOperation).toHaveBeenCalledTimes(8);
});

test('a reconnect retries without waiting for the backoff', async () => {
  const phone = await startEngine(server);
  failOperations('unavailable');
  logDiaper(phone);
  await advanceTime(40 * SECOND_MS);
  server.onOperation = () => {};
  phone.engine.setNetworkConnected(false);
  phone.engine.setNetworkConnected(true);
  await advanceTime();
  expect(server.list('careEvents')).toHaveLength(1);
});

test('the end of an outage that only Firestore noticed retries without the backoff', async () => {
  const subscribeToFamily = jest.spyOn(server.remote, 'subscribeToFamily');
  const phone = await startEngine(server);
  const [onFamily] = subscribeToFamily.mock.lastCall;
  onFamily(null);
  failOperations('unavailable');
  logDiaper(phone);
  await advanceTime(40 * SECOND_MS);
  server.onOperation = () => {};
  onFamily(server.list('families')[0]);
  await advanceTime();
  expect(server.list('careEvents')).toHaveLength(1);
});

test('a repeated network event does not reset the connection', async () => {
  const phone = await startEngine(server);
  const resetConnection = jest.spyOn(server.remote, 'resetConnection');
  phone.engine.setNetworkConnected(true);
  expect(resetConnection).not.toHaveBeenCalled();
});

test("a slow clock's edit is newer than the version that it saw", async () => {
  const phone = await startEngine(server);
  const aheadAt = Date.now() + 90 * SECOND_MS;
  server.put('children', { ...server.find('children', 'hana'), name: 'Ahead', updatedAt: aheadAt });
  phone.engine.updateRecord('children', server.find('children', 'hana'), { name: 'Behind' });
  await advanceTime();
  expect(server.find('children', 'hana')).toMatchObject({ name: 'Behind', updatedAt: aheadAt + 1 });
});

test('a new write keeps the identity of the other records', async () => {
  const phone = await startEngine(server);
  phone.engine.setNetworkConnected(false);
  logDiaper(phone);
  const [first] = phone.listLoadedEvents();
  logDiaper(phone);
  expect(phone.listLoadedEvents()[0]).toBe(first);
});

describe('a refused operation', () => {
  let phone;
  let event;

  beforeEach(async () => {
    phone = await startEngine(server);
    failOperations('permission-denied', ({ fields }) => fields?.note === 'Refused');
    event = logDiaper(phone, { note: 'Refused' });
    await advanceTime();
  });

  test('stays in the timeline and is not retried by itself', async () => {
    await advanceTime(60 * SECOND_MS);
    expect(phone.listLoadedEvents()).toMatchObject([{ syncStatus: 'refused' }]);
    expect(server.onOperation).toHaveBeenCalledTimes(1);
  });

  test('does not block other documents', async () => {
    logDiaper(phone);
    await advanceTime();
    expect(server.list('careEvents')).toHaveLength(1);
  });

  test('is sent by a retry', async () => {
    server.onOperation = () => {};
    phone.engine.retryOperation(phone.getState().refusedOperations[0]);
    await advanceTime();
    expect(server.list('careEvents')).toHaveLength(1);
  });

  test('is discarded together with the edits that depend on it', async () => {
    phone.engine.updateRecord('careEvents', event, { diaper: 'wet' });
    await phone.engine.discardOperation(phone.getState().refusedOperations[0]);
    const restarted = await phone.restart({ isConnected: false });
    expect(restarted.getState().operations).toEqual([]);
  });
});

describe('with full storage', () => {
  test('a write is reported, and still reaches the server', async () => {
    const phone = await startEngine(server);
    phone.storage.isFull = true;
    logDiaper(phone);
    await advanceTime();
    expect(phone.getState()).toMatchObject({ hasStorageError: true, operations: [] });
    expect(server.list('careEvents')).toHaveLength(1);
  });

  test('an offline write is stored by itself once there is space', async () => {
    const phone = await startEngine(server, { isConnected: false });
    phone.storage.isFull = true;
    logDiaper(phone);
    await advanceTime();
    phone.storage.isFull = false;
    await advanceTime(30 * SECOND_MS);
    await phone.restart();
    expect(server.list('careEvents')).toHaveLength(1);
  });
});

test('an unreadable queue entry is kept and counted', async () => {
  const phone = await startEngine(server);
  phone.storage.values.set('queue/damaged', '{"id":');
  const restarted = await phone.restart();
  expect(restarted.getState().unreadableOperationCount).toBe(1);
  expect(phone.storage.values.has('queue/damaged')).toBe(true);
});

test('an attachment is read at upload time and then removed', async () => {
  const phone = await startEngine(server, { isConnected: false });
  await phone.files.writeBase64('photo.jpg', 'AAAA');
  phone.engine.createRecord(
    'photos',
    {},
    { attachment: { field: 'jpegBase64', path: 'photo.jpg' } },
  );
  await phone.restart();
  expect(server.list('photos')).toMatchObject([{ jpegBase64: 'AAAA' }]);
  expect(await phone.files.readBase64('photo.jpg')).toBeNull();
});

test('a closed engine writes nothing when an upload finishes', async () => {
  const phone = await startEngine(server);
  server.onOperation = () => new Promise((resolve) => setTimeout(resolve, SECOND_MS));
  logDiaper(phone);
  await advanceTime();
  phone.engine.close();
  phone.storage.values.clear();
  await advanceTime(SECOND_MS);
  expect(phone.storage.values.size).toBe(0);
});
