import { readServerDocuments } from '../../../dev/seed/admin';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { selectRecord } from '../../../src/stores/familyDataSelectors';
import { closeClients } from '../../support/emulatorClients';
import { buildCareEvent } from '../../support/factories';
import { seedTestFamily } from '../../support/seedTestFamily';
import { openSyncClient } from '../../support/syncClient';
import { waitUntil } from '../../support/waitUntil';

const START_AT = Date.now() - 3 * HOUR_MS;
const getInstant = (minutes) => START_AT + minutes * MINUTE_MS;

const openClients = [];

afterEach(async () => {
  openClients.splice(0).forEach(({ engine }) => engine.close());
  await closeClients();
});

/** Returns a phone that has the sleep and is offline. Its actions happen at `actionMinutes`. */
async function openOfflinePhone(family, accountId, actionMinutes) {
  const getNow = () => getInstant(actionMinutes);
  const client = await openSyncClient({ accountId, familyId: family.id, getNow });
  const { engine } = client;
  const getSleep = () => selectRecord(client.getState(), 'careEvents', 'sleep');
  openClients.push(client);

  async function reconnect() {
    engine.setNetworkConnected(true);
    await waitUntil(() => expect(client.isSynced()).toBe(true));
  }

  await reconnect();
  engine.setNetworkConnected(false);
  return {
    reconnect,
    stopSleep: (stop) => engine.stopSleep(getSleep(), stop),
    editSleep: (values) => engine.updateRecord('careEvents', getSleep(), values),
  };
}

/** The partner stops the owner's sleep at 100 minutes, and the owner acts at 105. */
async function setUpConflict() {
  const sleep = { id: 'sleep', type: 'sleep', startAt: START_AT, updatedAt: START_AT };
  const family = await seedTestFamily({
    records: ({ mioId }) => ({ careEvents: [buildCareEvent({ ...sleep, loggerId: mioId })] }),
  });
  const partner = await openOfflinePhone(family, family.kenId, 100);
  const owner = await openOfflinePhone(family, family.mioId, 105);
  partner.stopSleep({ endAt: getInstant(100) });
  await partner.reconnect();
  return { owner, readSleep: async () => (await readServerDocuments(family.id, 'careEvents'))[0] };
}

test("the partner's queued stop does not override the owner's later edit", async () => {
  const { owner, readSleep } = await setUpConflict();
  owner.editSleep({ endAt: getInstant(60) });
  await owner.reconnect();
  expect(await readSleep()).toMatchObject({ endAt: getInstant(60) });
});

test("the owner's queued stop does not override their own later edit", async () => {
  const { owner, readSleep } = await setUpConflict();
  owner.stopSleep({ endAt: getInstant(105), settleMin: 10 });
  owner.editSleep({ endAt: getInstant(60) });
  await owner.reconnect();
  expect(await readSleep()).toMatchObject({ endAt: getInstant(60), settleMin: 10 });
});
