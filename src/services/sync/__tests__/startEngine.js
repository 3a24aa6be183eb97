import { randomUUID } from 'node:crypto';
import { createStorageFiles } from '../../../../dev/storageFiles';
import { buildCareEvent, buildTestFamily } from '../../../../test/support/factories';
import { createMemoryServer } from '../../../../test/support/memoryServer';
import { createMemoryStorage } from '../../../../test/support/memoryStorage';
import { DAY_MS } from '../../../constants/time';
import { createFamilyDataStore } from '../../../stores/familyDataStore';
import { createScopedStorage } from '../scopedStorage';
import { createSyncEngine } from '../syncEngine';

export const NOW = Date.parse('2025-06-10T04:00Z');

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export function buildDiaper(daysAgo = 0, values = {}) {
  return buildCareEvent({
    type: 'diaper',
    loggerId: 'mio',
    startAt: NOW - daysAgo * DAY_MS,
    ...values,
  });
}

/** Starts the fake clock, and returns a server that has `careEvents`. */
export function startServer(careEvents = []) {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
  return createMemoryServer(buildTestFamily({ now: NOW, records: { careEvents } }).documents);
}

/** Starts a phone's engine. `restart(options)` starts another one on the same storage. */
export async function startEngine(
  server,
  { storage = createMemoryStorage(), isConnected = true } = {},
) {
  const store = createFamilyDataStore();
  const files = createStorageFiles(storage);
  const engine = createSyncEngine({
    familyId: 'family',
    remote: server.remote,
    storage: createScopedStorage(storage, ''),
    files,
    store,
    createId: randomUUID,
    getNow: () => Date.now(),
  });
  await engine.open();
  engine.setNetworkConnected(isConnected);
  await advanceTime();

  return {
    engine,
    storage,
    files,
    getState: store.getState,
    listLoadedEvents: () =>
      Object.entries(store.getState().partitions).flatMap(([key, records]) =>
        key.startsWith('careEvents/') ? records : [],
      ),
    async restart(options) {
      await advanceTime();
      engine.close();
      return startEngine(server, { storage, ...options });
    },
  };
}
