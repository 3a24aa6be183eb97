import { collection as getCollection, deleteDoc, getDoc, getDocs } from 'firebase/firestore';
import { FAMILY_COLLECTIONS } from '../../../functions/src/domain/collections';
import { applyOperation } from '../../../src/services/sync/operations';
import {
  FAMILY_ID,
  getOutcome,
  OUTSIDERS,
  setUpRulesEnvironment,
  UPDATED_AT,
} from './rulesEnvironment';
import { VALID_EDITS, VALID_RECORDS } from './validRecords';

const rules = setUpRulesEnvironment();

const ALL_COLLECTIONS = Object.keys(FAMILY_COLLECTIONS);
const WRITABLE_COLLECTIONS = Object.keys(VALID_RECORDS);
const SERVER_COLLECTIONS = ['pointEntries', 'pointBalances', 'analyses', 'imports'];
const ARCHIVED_COLLECTIONS = ['children', 'choreTypes'];

/** Returns `[role, outcome]` rows in which only `allowedRoles` are allowed. */
function listOutcomes(allowedRoles) {
  return ['owner', 'partner', ...OUTSIDERS].map((role) => [
    role,
    allowedRoles.includes(role) ? 'allowed' : 'denied',
  ]);
}

function createTombstone(collection, fields) {
  return applyOperation(fields, { kind: 'delete', collection, updatedAt: UPDATED_AT + 1 });
}

test('every collection is tested as either client-written or server-written', () => {
  expect([...WRITABLE_COLLECTIONS, ...SERVER_COLLECTIONS].sort()).toEqual(
    [...ALL_COLLECTIONS].sort(),
  );
});

describe.each(ALL_COLLECTIONS)('reading %s', (collection) => {
  test.each(listOutcomes(['owner', 'partner']))('a get by %s is %s', async (role, expected) => {
    const path = await rules.seedRecord(collection, {});
    expect(await getOutcome(getDoc(rules.getRef(role, path)))).toBe(expected);
  });

  test.each(listOutcomes(['owner', 'partner']))('a list by %s is %s', async (role, expected) => {
    const reference = getCollection(rules.getClient(role), 'families', FAMILY_ID, collection);
    expect(await getOutcome(getDocs(reference))).toBe(expected);
  });
});

describe.each(WRITABLE_COLLECTIONS)('writing %s', (collection) => {
  const { ownerField } = FAMILY_COLLECTIONS[collection];
  const fields = VALID_RECORDS[collection];
  const edit = VALID_EDITS[collection];
  const writers = ownerField ? ['owner'] : ['owner', 'partner'];
  const deleters = ARCHIVED_COLLECTIONS.includes(collection) ? [] : writers;
  const seedRecord = (changes) => rules.seedRecord(collection, { ...fields, ...changes });

  test.each(listOutcomes(writers))('a create by %s is %s', async (role, expected) => {
    expect(await getOutcome(rules.create(role, collection, fields))).toBe(expected);
  });

  test.each(listOutcomes(edit ? writers : []))('an edit by %s is %s', async (role, expected) => {
    expect(await getOutcome(rules.update(role, await seedRecord(), edit))).toBe(expected);
  });

  test.each(listOutcomes(deleters))('a tombstone by %s is %s', async (role, expected) => {
    const tombstone = createTombstone(collection, fields);
    expect(await getOutcome(rules.replace(role, await seedRecord(), tombstone))).toBe(expected);
  });

  test('a hard delete is denied', async () => {
    expect(await getOutcome(deleteDoc(rules.getRef('owner', await seedRecord())))).toBe('denied');
  });

  test('a tombstone that keeps the content is denied', async () => {
    expect(await getOutcome(rules.update('owner', await seedRecord(), { deleted: true }))).toBe(
      'denied',
    );
  });

  test('reviving a deleted record is denied', async () => {
    const path = await seedRecord({ deleted: true });
    expect(await getOutcome(rules.replace('owner', path, fields))).toBe('denied');
  });

  test('a replayed create is denied', async () => {
    const replay = rules.replace('owner', await seedRecord(), { ...fields, updatedAt: UPDATED_AT });
    expect(await getOutcome(replay)).toBe('denied');
  });

  test.each([
    ['an unknown field', { isPremium: true }],
    ["another family's id", { familyId: 'other-family' }],
    ['a client-set syncedAt', { syncedAt: new Date(UPDATED_AT) }],
  ])('a create with %s is denied', async (_name, changes) => {
    expect(await getOutcome(rules.create('owner', collection, { ...fields, ...changes }))).toBe(
      'denied',
    );
  });

  if (ownerField) {
    test.each(['owner', 'partner'])('a change of the owner by %s is denied', async (role) => {
      const request = rules.update(role, await seedRecord(), { [ownerField]: 'partner' });
      expect(await getOutcome(request)).toBe('denied');
    });

    test("a former member's create in their own name is denied", async () => {
      const ownFields = { ...fields, [ownerField]: 'formerMember' };
      expect(await getOutcome(rules.create('formerMember', collection, ownFields))).toBe('denied');
    });

    test("a former member's deletion of their own record is denied", async () => {
      const ownFields = { ...fields, [ownerField]: 'formerMember' };
      const path = await seedRecord(ownFields);
      const request = rules.replace('formerMember', path, createTombstone(collection, ownFields));
      expect(await getOutcome(request)).toBe('denied');
    });
  }
});

describe.each([...SERVER_COLLECTIONS, 'unknownCollection'])('writing %s', (collection) => {
  const fields = { userId: 'owner', createdBy: 'owner', delta: 10 };

  test.each(listOutcomes([]))('a create by %s is %s', async (role, expected) => {
    expect(await getOutcome(rules.create(role, collection, fields))).toBe(expected);
  });

  test.each(listOutcomes([]))('an edit by %s is %s', async (role, expected) => {
    const path = await rules.seedRecord(collection, fields);
    expect(await getOutcome(rules.update(role, path, { delta: 999 }))).toBe(expected);
  });

  test.each(listOutcomes([]))('a hard delete by %s is %s', async (role, expected) => {
    const path = await rules.seedRecord(collection, fields);
    expect(await getOutcome(deleteDoc(rules.getRef(role, path)))).toBe(expected);
  });
});
