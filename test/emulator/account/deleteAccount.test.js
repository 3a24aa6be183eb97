import { adminFirestore } from '../../../dev/seed/admin';
import { writeDocuments } from '../../../dev/seed/writeFamily';
import {
  buildRecordsInEveryCollection,
  findPathsContaining,
  hasAuthAccount,
  readAdminDocument,
  readFamilyTree,
} from '../../support/deletionSupport';
import { closeClients, createClient } from '../../support/emulatorClients';
import { createAccountId } from '../../support/factories';
import { seedTestFamily } from '../../support/seedTestFamily';

afterEach(closeClients);

async function setUpFamily(options) {
  const family = await seedTestFamily({ records: buildRecordsInEveryCollection, ...options });
  return { family, mio: await createClient(family.mioId) };
}

describe('with a partner', () => {
  test('no collection keeps the user’s records, name or points', async () => {
    const { family, mio } = await setUpFamily();
    const displayName = `Mio ${family.code}`;
    await adminFirestore.doc(`users/${mio.uid}`).update({ displayName });
    await adminFirestore.doc(`joinAttempts/${mio.uid}`).set({ failedAt: [Date.now()] });

    expect(await mio.call('deleteAccount')).toMatchObject({ isComplete: true });

    expect(await findPathsContaining(mio.uid, [family.id])).toEqual([]);
    expect(await findPathsContaining(displayName, [family.id])).toEqual([]);
    expect(await hasAuthAccount(mio.uid)).toBe(false);
  });

  test('the family’s and the partner’s documents stay unchanged', async () => {
    const { family, mio } = await setUpFamily();
    const expected = Object.fromEntries(
      Object.entries(await readFamilyTree(family.id)).filter(
        ([, data]) => !Object.values(data).includes(mio.uid),
      ),
    );
    await mio.call('deleteAccount');
    expect(await readFamilyTree(family.id)).toMatchObject(expected);
  });

  test('the family gets a new code and cacheVersion', async () => {
    const { family, mio } = await setUpFamily();
    await mio.call('deleteAccount');

    const document = await readAdminDocument(`families/${family.id}`);
    expect(document).toMatchObject({ memberIds: [family.kenId], cacheVersion: 2 });
    expect(document.code).not.toBe(family.code);
    expect(await readAdminDocument(`familyCodes/${family.code}`)).toBeUndefined();
  });

  test('of two parents who delete at once, the second is refused and keeps the family', async () => {
    const { family, mio } = await setUpFamily();
    const clients = [mio, await createClient(family.kenId)];
    const results = await Promise.allSettled(clients.map((client) => client.call('deleteAccount')));

    const refusedIndex = results.findIndex(({ status }) => status === 'rejected');
    const { uid } = clients[refusedIndex];
    expect(results[refusedIndex].reason.details).toEqual({ reason: 'membersChanged' });
    expect((await readAdminDocument(`families/${family.id}`)).memberIds).toEqual([uid]);
    expect(await hasAuthAccount(uid)).toBe(true);
  });
});

test('the last member’s deletion removes the whole family', async () => {
  const { family, mio } = await setUpFamily({ hasPartner: false });
  await mio.call('deleteAccount', { isLastMember: true });
  expect(await findPathsContaining(family.id, [family.id])).toEqual([]);
  expect(await findPathsContaining(mio.uid, [family.id])).toEqual([]);
});

test('the records in every past family are removed, and each cacheVersion rises', async () => {
  const { family, mio } = await setUpFamily({
    records: ({ mioId }) => ({ memories: [{ createdBy: mioId }] }),
  });
  const second = await seedTestFamily({ hasPartner: false });
  await mio.call('leaveFamily', { familyId: family.id });
  await mio.call('joinFamily', { displayName: 'Mio', code: second.code });
  await writeDocuments(second.id, 'photos', [{ id: 'photo', createdBy: mio.uid, updatedAt: 1 }]);
  await mio.call('leaveFamily', { familyId: second.id });

  expect(await mio.call('deleteAccount')).toEqual({ deletedCount: 2, isComplete: true });

  expect(await findPathsContaining(mio.uid, [family.id, second.id])).toEqual([]);
  for (const { id } of [family, second]) {
    expect((await readAdminDocument(`families/${id}`)).cacheVersion).toBe(2);
  }
});

test('a past family that was deleted meanwhile is not created again', async () => {
  const { family, mio } = await setUpFamily();
  await mio.call('leaveFamily', { familyId: family.id });
  await adminFirestore.recursiveDelete(adminFirestore.doc(`families/${family.id}`));
  await mio.call('deleteAccount');
  expect(await readAdminDocument(`families/${family.id}`)).toBeUndefined();
  expect(await hasAuthAccount(mio.uid)).toBe(false);
});

test('an account that never had a family is deleted', async () => {
  const client = await createClient(createAccountId());
  await client.call('deleteAccount');
  expect(await findPathsContaining(client.uid, [])).toEqual([]);
  expect(await hasAuthAccount(client.uid)).toBe(false);
});

test('a familyId in the request cannot direct the deletion at another family', async () => {
  const [{ mio }, other] = await Promise.all([setUpFamily(), seedTestFamily()]);
  const expected = await readAdminDocument(`families/${other.id}`);
  await mio.call('deleteAccount', { familyId: other.id });
  expect(await readAdminDocument(`families/${other.id}`)).toEqual(expected);
});

describe('the ID token of a deleted account', () => {
  test.each(['createFamily', 'joinFamily'])(
    'is refused by %s, which writes nothing',
    async (name) => {
      const family = await seedTestFamily({ hasPartner: false });
      const client = await createClient(createAccountId());
      await client.call('deleteAccount');

      await expect(
        client.call(name, { displayName: 'Yui', code: family.code }),
      ).rejects.toMatchObject({
        details: { reason: 'accountDeleted' },
      });
      expect(await findPathsContaining(client.uid, [family.id])).toEqual([]);
    },
  );

  test('can repeat deleteAccount, as after a lost response', async () => {
    const { mio } = await setUpFamily();
    await mio.call('deleteAccount');
    expect(await mio.call('deleteAccount')).toEqual({ deletedCount: 0, isComplete: true });
    expect(await readAdminDocument(`users/${mio.uid}`)).toBeUndefined();
  });
});

test('continueDeletion deletes nothing for a user who started no deletion', async () => {
  const { mio } = await setUpFamily();
  expect(await mio.call('continueDeletion')).toEqual({ deletedCount: 0, isComplete: true });
  expect(await hasAuthAccount(mio.uid)).toBe(true);
});

test('deleteAccount denies an isLastMember that is not a boolean', async () => {
  const client = await createClient(createAccountId());
  await expect(client.call('deleteAccount', { isLastMember: 1 })).rejects.toMatchObject({
    code: 'functions/invalid-argument',
  });
});
