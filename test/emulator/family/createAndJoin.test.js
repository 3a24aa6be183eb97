import { adminFirestore, readServerDocuments } from '../../../dev/seed/admin';
import { MAX_FAILED_JOINS_PER_HOUR } from '../../../functions/src/domain/limits';
import { HOUR_MS } from '../../../src/constants/time';
import { closeClients, createClient } from '../../support/emulatorClients';
import { createAccountId } from '../../support/factories';
import { seedTestFamily } from '../../support/seedTestFamily';

/** It has look-alike characters, so no generated code equals it. */
const UNKNOWN_CODE = 'OO11II';

afterEach(closeClients);

const readDocument = async (path) => (await adminFirestore.doc(path).get()).data();
const createNewUser = () => createClient(createAccountId());
const joinFamily = (client, code) => client.call('joinFamily', { displayName: 'Ken', code });
const refusal = (reason) => ({ details: { reason } });

describe('createFamily', () => {
  test('creates a family with the caller as its only member', async () => {
    const client = await createNewUser();
    const { familyId } = await client.call('createFamily', { displayName: ' Mio ' });

    expect(await readDocument(`families/${familyId}`)).toMatchObject({
      memberIds: [client.uid],
      hourlyRateJpy: 1000,
      code: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
    });
    expect(await readDocument(`users/${client.uid}`)).toMatchObject({
      authSubject: client.uid,
      displayName: 'Mio',
      familyId,
    });
    expect(await readServerDocuments(familyId, 'choreTypes')).toHaveLength(12);
  });

  test('two concurrent calls create one family', async () => {
    const client = await createNewUser();
    const create = () => client.call('createFamily', { displayName: 'Mio' });
    const [first, second] = await Promise.all([create(), create()]);
    expect(second).toEqual(first);
  });

  test.each([undefined, '  ', 'x'.repeat(41), 7])(
    'refuses the displayName %p',
    async (displayName) => {
      const client = await createNewUser();
      await expect(client.call('createFamily', { displayName })).rejects.toMatchObject({
        code: 'functions/invalid-argument',
      });
    },
  );
});

describe('joinFamily', () => {
  test('accepts a code in lowercase with spaces, and gives the partner another colour', async () => {
    const family = await seedTestFamily({ hasPartner: false });
    const client = await createNewUser();
    await joinFamily(client, ` ${family.code.toLowerCase()} `);

    expect((await readDocument(`families/${family.id}`)).memberIds).toEqual([
      family.mioId,
      client.uid,
    ]);
    expect((await readDocument(`users/${client.uid}`)).colour).toBe('#2563d4');
  });

  test('a repeated call by a member succeeds', async () => {
    const family = await seedTestFamily();
    const client = await createClient(family.kenId);
    expect(await joinFamily(client, family.code)).toEqual({ familyId: family.id });
  });

  test('refuses an unknown code', async () => {
    await expect(joinFamily(await createNewUser(), UNKNOWN_CODE)).rejects.toMatchObject(
      refusal('familyNotFound'),
    );
  });

  test('refuses a code that is a path', async () => {
    await expect(joinFamily(await createNewUser(), 'ab/cde')).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });

  test("refuses another family's member", async () => {
    const [family, otherFamily] = [
      await seedTestFamily({ hasPartner: false }),
      await seedTestFamily(),
    ];
    const client = await createClient(otherFamily.mioId);
    await expect(joinFamily(client, family.code)).rejects.toMatchObject(refusal('alreadyInFamily'));
  });

  test('of two concurrent joins, one is told that the family is full', async () => {
    const family = await seedTestFamily({ hasPartner: false });
    const clients = [await createNewUser(), await createNewUser()];
    const results = await Promise.allSettled(
      clients.map((client) => joinFamily(client, family.code)),
    );

    expect(results.flatMap((result) => result.reason ?? [])).toMatchObject([refusal('familyFull')]);
    expect((await readDocument(`families/${family.id}`)).memberIds).toHaveLength(2);
  });

  test('refuses even the right code after 10 failures', async () => {
    const family = await seedTestFamily({ hasPartner: false });
    const client = await createNewUser();
    for (let attempt = 0; attempt < MAX_FAILED_JOINS_PER_HOUR; attempt += 1) {
      await expect(joinFamily(client, UNKNOWN_CODE)).rejects.toMatchObject(
        refusal('familyNotFound'),
      );
    }
    await expect(joinFamily(client, family.code)).rejects.toMatchObject(refusal('tooManyAttempts'));
  });

  test('failures older than an hour do not count', async () => {
    const family = await seedTestFamily({ hasPartner: false });
    const client = await createNewUser();
    const failedAt = Array(MAX_FAILED_JOINS_PER_HOUR).fill(Date.now() - HOUR_MS - 1);
    await adminFirestore.doc(`joinAttempts/${client.uid}`).set({ failedAt });
    expect(await joinFamily(client, family.code)).toEqual({ familyId: family.id });
  });
});
