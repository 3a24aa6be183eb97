import { collection, doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';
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

const joinFamily = (client, code) => client.call('joinFamily', { displayName: 'Yui', code });

async function setUpFamily(options) {
  const family = await seedTestFamily(options);
  const [mio, ken] = await Promise.all(family.parentIds.map((uid) => createClient(uid)));
  return {
    family,
    mio,
    ken,
    leave: (client, data) => client.call('leaveFamily', { familyId: family.id, ...data }),
    readFamily: () => readAdminDocument(`families/${family.id}`),
  };
}

describe('with a partner', () => {
  test('the leaver loses access with the ID token that they already hold', async () => {
    const { family, mio, leave } = await setUpFamily();
    await leave(mio);

    const denied = { code: 'permission-denied' };
    const familyRef = doc(mio.firestore, 'families', family.id);
    await expect(getDocFromServer(familyRef)).rejects.toMatchObject(denied);
    await expect(getDocsFromServer(collection(familyRef, 'children'))).rejects.toMatchObject(
      denied,
    );
    await expect(getDocFromServer(doc(mio.firestore, 'users', family.kenId))).rejects.toMatchObject(
      denied,
    );
  });

  test('the profile moves the family to pastFamilyIds', async () => {
    const { family, mio, leave } = await setUpFamily();
    await leave(mio);
    expect(await readAdminDocument(`users/${mio.uid}`)).toMatchObject({
      familyId: null,
      pastFamilyIds: [family.id],
    });
  });

  test('the records stay unchanged, except that rewards pass to the partner', async () => {
    const { family, mio, leave } = await setUpFamily({ records: buildRecordsInEveryCollection });
    const rewardPath = `families/${family.id}/rewards/rewards-0`;
    const { [rewardPath]: previousReward, ...previousRecords } = await readFamilyTree(family.id);
    await leave(mio);

    const { [rewardPath]: reward, ...records } = await readFamilyTree(family.id);
    expect(records).toEqual(previousRecords);
    expect(reward.createdBy).toBe(family.kenId);
    expect(reward.updatedAt).toBeGreaterThan(previousReward.updatedAt);
  });

  test('the previous code stops working, and a new partner joins with the new one', async () => {
    const { family, mio, leave, readFamily } = await setUpFamily();
    await leave(mio);
    await expect(joinFamily(mio, family.code)).rejects.toMatchObject({
      details: { reason: 'familyNotFound' },
    });

    const yui = await createClient(createAccountId());
    await joinFamily(yui, (await readFamily()).code);
    expect((await readFamily()).memberIds).toEqual([family.kenId, yui.uid]);
  });

  test('the leaver can rejoin with the new code', async () => {
    const { family, mio, leave, readFamily } = await setUpFamily();
    await leave(mio);
    await joinFamily(mio, (await readFamily()).code);
    expect(await readAdminDocument(`users/${mio.uid}`)).toMatchObject({
      familyId: family.id,
      pastFamilyIds: [],
    });
  });

  test('a repeated call by the former member changes nothing', async () => {
    const { mio, leave, readFamily } = await setUpFamily();
    await leave(mio);
    const expected = await readFamily();
    await leave(mio, { isLastMember: true });
    expect(await readFamily()).toEqual(expected);
  });

  test('of two parents who leave at once, the second is refused and keeps the family', async () => {
    const { mio, ken, leave, readFamily } = await setUpFamily();
    const results = await Promise.allSettled([leave(mio), leave(ken)]);

    const refusedIndex = results.findIndex(({ status }) => status === 'rejected');
    expect(results[refusedIndex].reason.details).toEqual({ reason: 'membersChanged' });
    expect((await readFamily()).memberIds).toEqual([[mio, ken][refusedIndex].uid]);
  });

  test('a caller who confirmed as the last member is refused', async () => {
    const { mio, leave } = await setUpFamily();
    await expect(leave(mio, { isLastMember: true })).rejects.toMatchObject({
      details: { reason: 'membersChanged' },
    });
  });
});

describe('as the last member', () => {
  test('no collection keeps anything of the family', async () => {
    const { family, mio, ken, leave } = await setUpFamily({
      records: buildRecordsInEveryCollection,
    });
    await leave(ken);
    expect(await findPathsContaining(family.id, [family.id])).not.toEqual([]);

    expect(await leave(mio, { isLastMember: true })).toMatchObject({ isComplete: true });
    expect(await findPathsContaining(family.id, [family.id])).toEqual([]);
  });

  test('the account stays, and can create another family', async () => {
    const { mio, leave } = await setUpFamily({ hasPartner: false });
    await leave(mio, { isLastMember: true });
    const { familyId } = await mio.call('createFamily', { displayName: 'Mio' });

    const user = await readAdminDocument(`users/${mio.uid}`);
    expect(user.familyId).toBe(familyId);
    expect(user).not.toHaveProperty('deletionStartedAt');
    expect(await hasAuthAccount(mio.uid)).toBe(true);
  });
});

describe('denies', () => {
  test('a member of another family', async () => {
    const [{ leave }, other] = await Promise.all([setUpFamily(), setUpFamily()]);
    await expect(leave(other.mio)).rejects.toMatchObject({ details: { reason: 'notMember' } });
  });

  test.each([{ familyId: null }, { familyId: 'a/b' }, { isLastMember: 'yes' }])(
    'the input %p',
    async (data) => {
      const { mio, leave } = await setUpFamily();
      await expect(leave(mio, data)).rejects.toMatchObject({ code: 'functions/invalid-argument' });
    },
  );
});
