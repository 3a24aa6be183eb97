import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import {
  buildBalance,
  buildChoreLog,
  buildReward,
  buildThankYou,
} from '../../support/balanceFactories';
import { closeClients, createClient } from '../../support/emulatorClients';
import { seedTestFamily } from '../../support/seedTestFamily';

const AT = Date.parse('2025-06-10T12:00+09:00');
let family;
let mio;
let ken;

/** Each builds a document that Mio owns. */
const BUILDERS = {
  choreLogs: (values) => buildChoreLog({ loggerId: mio.uid, at: AT, ...values }),
  thankYous: (values) => buildThankYou({ fromId: mio.uid, toId: ken.uid, at: AT, ...values }),
  rewards: (values) => buildReward({ createdBy: mio.uid, ...values }),
  pointBalances: () => buildBalance(mio.uid, 1000),
  pointEntries: () => ({ userId: mio.uid, delta: 1000, reason: 'record', refId: 'log', at: AT }),
};

beforeAll(async () => {
  family = await seedTestFamily({
    records: ({ mioId }) => ({ pointBalances: [buildBalance(mioId, 0)] }),
  });
  [mio, ken] = await Promise.all(family.parentIds.map((uid) => createClient(uid)));
});

afterAll(closeClients);

const getRef = (client, collection, id) =>
  doc(client.firestore, 'families', family.id, collection, id);

function createDocument(collection, values, id = randomUUID()) {
  const { id: _id, ...fields } = BUILDERS[collection](values);
  const syncFields = { updatedAt: AT, syncedAt: serverTimestamp() };
  const data = { ...fields, familyId: family.id, deleted: false, ...syncFields };
  return setDoc(getRef(mio, collection, id), data);
}

function updateDocument(client, collection, id, fields) {
  const syncFields = { updatedAt: Date.now(), syncedAt: serverTimestamp() };
  return updateDoc(getRef(client, collection, id), { ...fields, ...syncFields });
}

test.each([
  ['choreLogs', 'minutes', [1, 600], [0, 601, 1.5]],
  ['rewards', 'cost', [1], [0, -1, 1.5]],
  ['thankYous', 'note', ['', 'あ'.repeat(200)], ['a'.repeat(201)]],
])('%s accepts only a valid %s', async (collection, field, validValues, invalidValues) => {
  for (const value of validValues) {
    await assertSucceeds(createDocument(collection, { [field]: value }));
  }
  for (const value of invalidValues) {
    await assertFails(createDocument(collection, { [field]: value }));
  }
});

test.each([
  ['choreLogs', { minutes: 30 }],
  ['rewards', { cost: 1 }],
  ['thankYous', { note: 'Changed' }],
])('only the owner can change a document of %s', async (collection, fields) => {
  const id = randomUUID();
  await createDocument(collection, {}, id);
  await assertFails(updateDocument(ken, collection, id, fields));
  await assertSucceeds(updateDocument(mio, collection, id, fields));
});

test.each(['pointEntries', 'pointBalances'])('a member cannot create %s', async (collection) => {
  await assertFails(createDocument(collection));
});

test('a member cannot change their own balance', async () => {
  await assertFails(updateDocument(mio, 'pointBalances', mio.uid, { points: 1000 }));
});
