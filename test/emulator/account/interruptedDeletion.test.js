import { deleteApp, getApp } from 'firebase-admin/app';
import { doc, getDocFromServer } from 'firebase/firestore';
import { PROJECT_ID } from '../../../dev/ports';
import { adminAuth, adminFirestore } from '../../../dev/seed/admin';
import { DELETION_BATCH_SIZE } from '../../../functions/src/domain/deletion';
import { HOUR_MS } from '../../../src/constants/time';
import {
  findPathsContaining,
  hasAuthAccount,
  readAdminDocument,
  runDeletion,
} from '../../support/deletionSupport';
import { closeClients, createClient } from '../../support/emulatorClients';
import { createAccountId } from '../../support/factories';
import { seedTestFamily } from '../../support/seedTestFamily';

jest.setTimeout(180_000);
afterEach(closeClients);

/** Runs one step of a deletion that needs two, and closes the client as a quitting app does. */
async function interruptDeletion(functionName, { hasPartner }) {
  const family = await seedTestFamily({
    hasPartner,
    records: ({ mioId }) => ({
      memories: Array.from({ length: DELETION_BATCH_SIZE + 10 }, () => ({ createdBy: mioId })),
    }),
  });
  const client = await createClient(family.mioId);
  const step = await client.call(functionName, { familyId: family.id, isLastMember: !hasPartner });
  expect(step).toEqual({ deletedCount: DELETION_BATCH_SIZE, isComplete: false });
  await client.close();
  return { family, mio: await createClient(family.mioId) };
}

test('an account deletion finishes when deleteAccount is called again', async () => {
  const { family, mio } = await interruptDeletion('deleteAccount', { hasPartner: true });
  expect(await readAdminDocument(`users/${mio.uid}`)).toMatchObject({ isDeleting: true });

  expect(await runDeletion(mio, 'deleteAccount')).toBe(10);

  expect(await findPathsContaining(mio.uid, [family.id])).toEqual([]);
  expect(await hasAuthAccount(mio.uid)).toBe(false);
  expect((await readAdminDocument(`families/${family.id}`)).cacheVersion).toBe(2);
});

test('a partly deleted family admits nobody, and two phones can finish it at once', async () => {
  const { family, mio } = await interruptDeletion('leaveFamily', { hasPartner: false });
  const yui = await createClient(createAccountId());

  await expect(
    yui.call('joinFamily', { displayName: 'Yui', code: family.code }),
  ).rejects.toMatchObject({ details: { reason: 'familyNotFound' } });
  await expect(getDocFromServer(doc(mio.firestore, 'families', family.id))).rejects.toMatchObject({
    code: 'permission-denied',
  });
  await expect(mio.call('createFamily', { displayName: 'Mio' })).rejects.toMatchObject({
    details: { reason: 'deletionPending' },
  });

  await Promise.all([runDeletion(mio, 'continueDeletion'), runDeletion(mio, 'leaveFamily')]);
  expect(await findPathsContaining(family.id, [family.id])).toEqual([]);
  expect(await hasAuthAccount(mio.uid)).toBe(true);
});

test('deleting the account also finishes the family deletion that leaving began', async () => {
  const { family, mio } = await interruptDeletion('leaveFamily', { hasPartner: false });
  await runDeletion(mio, 'deleteAccount');
  expect(await findPathsContaining(family.id, [family.id])).toEqual([]);
  expect(await findPathsContaining(mio.uid, [])).toEqual([]);
});

test('a deletion interrupted after the Auth account was removed still removes the profile', async () => {
  const client = await createClient(createAccountId());
  await adminFirestore.doc(`users/${client.uid}`).set({ isDeleting: true });
  await adminAuth.deleteUser(client.uid);
  await client.call('continueDeletion');
  expect(await readAdminDocument(`users/${client.uid}`)).toBeUndefined();
});

describe('a deletion that no phone continues', () => {
  // The emulator does not deliver a failed event again, so the handler runs in this process.
  function redeliverEvent(uid) {
    process.env.GCLOUD_PROJECT = PROJECT_ID;
    const { finishAbandonedDeletion } = require('../../../functions/src/account');
    const data = { before: new Map(), after: new Map([['deletionStartedAt', Date.now()]]) };
    return finishAbandonedDeletion.run({ params: { uid }, data });
  }

  afterAll(() => deleteApp(getApp()));

  test('is left to the phone at first', async () => {
    const { mio } = await interruptDeletion('deleteAccount', { hasPartner: false });
    await expect(redeliverEvent(mio.uid)).rejects.toThrow('can still be running');
    expect(await hasAuthAccount(mio.uid)).toBe(true);
  });

  test('is finished by a later delivery of its event', async () => {
    const { family, mio } = await interruptDeletion('deleteAccount', { hasPartner: false });
    await adminFirestore
      .doc(`users/${mio.uid}`)
      .update({ deletionStartedAt: Date.now() - HOUR_MS });
    await redeliverEvent(mio.uid);
    expect(await findPathsContaining(family.id, [family.id])).toEqual([]);
    expect(await hasAuthAccount(mio.uid)).toBe(false);
  });
});
