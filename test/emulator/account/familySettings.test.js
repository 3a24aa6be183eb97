import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { PARENT_COLOURS } from '../../../functions/src/domain/parentColours';
import { readAdminDocument } from '../../support/deletionSupport';
import { closeClients, createClient } from '../../support/emulatorClients';
import { createAccountId } from '../../support/factories';
import { seedTestFamily } from '../../support/seedTestFamily';
import { waitUntil } from '../../support/waitUntil';

afterEach(closeClients);

describe('rotateFamilyCode', () => {
  async function rotateAs(accountId, familyId) {
    return (await createClient(accountId)).call('rotateFamilyCode', { familyId });
  }

  test('only the new code admits a partner', async () => {
    const family = await seedTestFamily({ hasPartner: false });
    const { code } = await rotateAs(family.mioId, family.id);
    const ken = await createClient(createAccountId());

    await expect(
      ken.call('joinFamily', { displayName: 'Ken', code: family.code }),
    ).rejects.toMatchObject({ details: { reason: 'familyNotFound' } });
    expect(await ken.call('joinFamily', { displayName: 'Ken', code })).toEqual({
      familyId: family.id,
    });
  });

  test('concurrent calls leave one valid code', async () => {
    const family = await seedTestFamily();
    const results = await Promise.all(family.parentIds.map((uid) => rotateAs(uid, family.id)));

    const validCodes = [];
    for (const { code } of [family, ...results]) {
      validCodes.push(...((await readAdminDocument(`familyCodes/${code}`)) ? [code] : []));
    }
    expect(validCodes).toEqual([(await readAdminDocument(`families/${family.id}`)).code]);
  });

  test('denies a member of another family', async () => {
    const [family, other] = await Promise.all([seedTestFamily(), seedTestFamily()]);
    await expect(rotateAs(other.mioId, family.id)).rejects.toMatchObject({
      details: { reason: 'notMember' },
    });
  });

  test('denies a former member', async () => {
    const family = await seedTestFamily();
    await (await createClient(family.mioId)).call('leaveFamily', { familyId: family.id });
    await expect(rotateAs(family.mioId, family.id)).rejects.toMatchObject({
      details: { reason: 'notMember' },
    });
  });

  test.each([null, 7, 'a/b'])('denies the familyId %p', async (familyId) => {
    await expect(rotateAs(createAccountId(), familyId)).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });
});

test('when both parents select the same colour, one of them gets another', async () => {
  const family = await seedTestFamily();
  const colour = PARENT_COLOURS[3].light;
  for (const uid of family.parentIds) {
    const { firestore } = await createClient(uid);
    const fields = { colour, updatedAt: Date.now(), syncedAt: serverTimestamp() };
    await updateDoc(doc(firestore, 'users', uid), fields);
  }

  await waitUntil(async () => {
    const users = await Promise.all(
      family.parentIds.map((uid) => readAdminDocument(`users/${uid}`)),
    );
    expect(users.filter((user) => user.colour === colour)).toHaveLength(1);
  });
});
