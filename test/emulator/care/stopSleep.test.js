import { adminFirestore, readServerDocuments } from '../../../dev/seed/admin';
import { HOUR_MS, MINUTE_MS } from '../../../src/constants/time';
import { closeClients, createClient } from '../../support/emulatorClients';
import { buildCareEvent } from '../../support/factories';
import { seedTestFamily } from '../../support/seedTestFamily';

const START_AT = Date.parse('2025-06-10T13:00:00+09:00');
const END_AT = START_AT + HOUR_MS;

afterEach(closeClients);

async function seedSleep(values) {
  const family = await seedTestFamily({
    records: ({ mioId }) => ({
      careEvents: [
        buildCareEvent({
          id: 'sleep',
          type: 'sleep',
          loggerId: mioId,
          startAt: START_AT,
          ...values,
        }),
      ],
    }),
  });
  return {
    family,
    readSleep: async () => (await readServerDocuments(family.id, 'careEvents'))[0],
    async stopAs(accountId, data) {
      const client = await createClient(accountId);
      return client.call('stopSleep', {
        familyId: family.id,
        eventId: 'sleep',
        endAt: END_AT,
        ...data,
      });
    },
  };
}

test("the partner's stop sets only the end and the settle data", async () => {
  const { family, stopAs, readSleep } = await seedSleep();
  const before = await readSleep();
  const stop = { settleMin: 25, difficulty: 'hard' };

  const result = await stopAs(family.kenId, { ...stop, note: 'Changed', loggerId: family.kenId });

  expect(result).toEqual({ ...before, ...stop, endAt: END_AT, updatedAt: expect.any(Number) });
  expect(await readSleep()).toEqual(result);
});

test('a later stop keeps the earlier end and its settle data', async () => {
  const { family, stopAs, readSleep } = await seedSleep();
  await stopAs(family.mioId, { settleMin: 10, difficulty: 'easy' });
  await stopAs(family.kenId, { endAt: END_AT + 5 * MINUTE_MS });
  expect(await readSleep()).toMatchObject({ endAt: END_AT, settleMin: 10, difficulty: 'easy' });
});

test('a replayed stop writes nothing', async () => {
  const { family, stopAs } = await seedSleep();
  const first = await stopAs(family.kenId);
  expect(await stopAs(family.kenId)).toEqual(first);
});

test('an updatedAt in the future counts as the current time', async () => {
  const { family, stopAs } = await seedSleep();
  const result = await stopAs(family.kenId, { updatedAt: Number.MAX_SAFE_INTEGER });
  expect(result.updatedAt).toBeLessThanOrEqual(Date.now());
});

test('a stop does not revive a deleted sleep', async () => {
  const { family, stopAs, readSleep } = await seedSleep({ deleted: true });
  await stopAs(family.kenId);
  expect(await readSleep()).toMatchObject({ deleted: true, endAt: null });
});

test('refuses an event that is not a sleep', async () => {
  const { family, stopAs } = await seedSleep({ type: 'bath' });
  await expect(stopAs(family.kenId)).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});

test.each([
  [{ settleMin: 241 }, 'invalid-argument'],
  [{ difficulty: 'awful' }, 'invalid-argument'],
  [{ endAt: '14:00' }, 'invalid-argument'],
  [{ updatedAt: '14:00' }, 'invalid-argument'],
  [{ eventId: 'a/b/c' }, 'invalid-argument'],
  [{ eventId: 'unknown' }, 'not-found'],
])('refuses %j as %s', async (data, code) => {
  const { family, stopAs } = await seedSleep();
  await expect(stopAs(family.mioId, data)).rejects.toMatchObject({ code: `functions/${code}` });
});

test("refuses another family's member", async () => {
  const { stopAs } = await seedSleep();
  const otherFamily = await seedTestFamily();
  await expect(stopAs(otherFamily.mioId)).rejects.toMatchObject({
    code: 'functions/permission-denied',
  });
});

test('refuses a former member, even for their own sleep', async () => {
  const { family, stopAs } = await seedSleep();
  await adminFirestore.doc(`families/${family.id}`).update({ memberIds: [family.kenId] });
  await expect(stopAs(family.mioId)).rejects.toMatchObject({ code: 'functions/permission-denied' });
});
