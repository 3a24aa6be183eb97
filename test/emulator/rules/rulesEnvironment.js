import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel, updateDoc } from 'firebase/firestore';
import { getPorts, LOOPBACK_HOST } from '../../../dev/ports';

export const UPDATED_AT = Date.parse('2025-06-10T04:00:00Z');
export const FAMILY_ID = 'family';

/** The roles that are not members of FAMILY_ID. Each role's name is its uid. */
export const OUTSIDERS = ['otherFamily', 'formerMember', 'signedOut'];

const FAMILY_IDS_BY_USER = {
  owner: FAMILY_ID,
  partner: FAMILY_ID,
  otherFamily: 'other-family',
  formerMember: null,
};

setLogLevel('silent');

/** Loads the rules into a project of this test file's own, which has no triggers. */
export function setUpRulesEnvironment() {
  let environment;
  const clients = new Map();

  const seed = (path, data) =>
    environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), path), data),
    );

  function getClient(role) {
    if (!clients.has(role)) {
      const context =
        role === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(role);
      clients.set(role, context.firestore());
    }
    return clients.get(role);
  }

  async function seedFamilies() {
    const family = { code: 'ABC234', hourlyRateJpy: 1000, cacheVersion: 1, updatedAt: UPDATED_AT };
    await seed(`families/${FAMILY_ID}`, { ...family, memberIds: ['owner', 'partner'] });
    await seed('families/other-family', { ...family, memberIds: ['otherFamily'] });
    for (const [uid, familyId] of Object.entries(FAMILY_IDS_BY_USER)) {
      const profile = { displayName: uid, colour: '#c8481f', pushToken: null };
      await seed(`users/${uid}`, { ...profile, familyId, updatedAt: UPDATED_AT });
    }
  }

  beforeAll(async () => {
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: getPorts().firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    await seedFamilies();
  });

  afterAll(() => environment.cleanup());

  const getNewPath = (collection) => `families/${FAMILY_ID}/${collection}/${randomUUID()}`;
  const complete = (fields) => ({
    familyId: FAMILY_ID,
    deleted: false,
    updatedAt: UPDATED_AT,
    syncedAt: serverTimestamp(),
    ...fields,
  });

  return {
    seed,
    seedFamilies,
    getClient,
    getRef: (role, path) => doc(getClient(role), path),

    /** Writes a document past the rules, and returns its path. */
    async seedRecord(collection, fields) {
      const path = getNewPath(collection);
      await seed(path, complete(fields));
      return path;
    },

    create: (role, collection, fields) =>
      setDoc(doc(getClient(role), getNewPath(collection)), complete(fields)),

    replace: (role, path, fields) =>
      setDoc(doc(getClient(role), path), complete({ updatedAt: UPDATED_AT + 1, ...fields })),

    update: (role, path, fields) =>
      updateDoc(doc(getClient(role), path), {
        updatedAt: UPDATED_AT + 1,
        syncedAt: serverTimestamp(),
        ...fields,
      }),
  };
}

/** Resolves to 'allowed' or 'denied', and rejects on any other failure. */
export function getOutcome(request) {
  return request.then(
    () => 'allowed',
    (error) => (error.code === 'permission-denied' ? 'denied' : Promise.reject(error)),
  );
}
