import { collection, deleteDoc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { RANGES } from '../../../functions/src/domain/limits';
import { FAMILY_ID, getOutcome, OUTSIDERS, setUpRulesEnvironment } from './rulesEnvironment';

const rules = setUpRulesEnvironment();
const FAMILY_PATH = `families/${FAMILY_ID}`;

beforeEach(() => rules.seedFamilies());

const getDocument = (role, path) => getOutcome(getDoc(rules.getRef(role, path)));
const listDocuments = (role, path, ...constraints) =>
  getOutcome(getDocs(query(collection(rules.getClient(role), path), ...constraints)));
const updateDocument = (role, path, fields) => getOutcome(rules.update(role, path, fields));

describe('users', () => {
  test.each(['owner', 'partner'])('%s can read the profile', async (role) => {
    expect(await getDocument(role, 'users/owner')).toBe('allowed');
  });

  test.each(OUTSIDERS)('%s cannot read the profile', async (role) => {
    expect(await getDocument(role, 'users/owner')).toBe('denied');
  });

  test("a member cannot read a former member's profile", async () => {
    expect(await getDocument('owner', 'users/formerMember')).toBe('denied');
  });

  test('a new user can see that their profile does not exist', async () => {
    expect(await getDocument('newUser', 'users/newUser')).toBe('allowed');
  });

  test("a member can list the family's profiles", async () => {
    expect(await listDocuments('owner', 'users', where('familyId', '==', FAMILY_ID))).toBe(
      'allowed',
    );
  });

  test.each(OUTSIDERS)("%s cannot list the family's profiles", async (role) => {
    expect(await listDocuments(role, 'users', where('familyId', '==', FAMILY_ID))).toBe('denied');
  });

  test('nobody can list all profiles', async () => {
    expect(await listDocuments('owner', 'users')).toBe('denied');
  });

  test('a user can edit their name, colour and push token', async () => {
    const fields = { displayName: 'Mio', colour: '#2563d4', pushToken: 'token' };
    expect(await updateDocument('owner', 'users/owner', fields)).toBe('allowed');
  });

  test.each(['partner', ...OUTSIDERS])('%s cannot edit the profile', async (role) => {
    expect(await updateDocument(role, 'users/owner', { displayName: 'Mio' })).toBe('denied');
  });

  test.each([
    { familyId: 'other-family' },
    { pastFamilyIds: ['other-family'] },
    { authSubject: 'partner' },
    { isDeleting: true },
    { role: 'admin' },
    { displayName: '' },
    { displayName: 'x'.repeat(41) },
    { colour: 'red;' },
  ])('a user cannot write %j', async (fields) => {
    expect(await updateDocument('owner', 'users/owner', fields)).toBe('denied');
  });

  test('a user cannot create their profile', async () => {
    const request = setDoc(rules.getRef('newUser', 'users/newUser'), { familyId: FAMILY_ID });
    expect(await getOutcome(request)).toBe('denied');
  });

  test('a user cannot delete their profile', async () => {
    expect(await getOutcome(deleteDoc(rules.getRef('owner', 'users/owner')))).toBe('denied');
  });
});

describe('families', () => {
  const { min, max } = RANGES.hourlyRateJpy;

  test.each(['owner', 'partner'])('%s can read the family', async (role) => {
    expect(await getDocument(role, FAMILY_PATH)).toBe('allowed');
  });

  test.each(OUTSIDERS)('%s cannot read the family', async (role) => {
    expect(await getDocument(role, FAMILY_PATH)).toBe('denied');
  });

  test('nobody can search families by code', async () => {
    expect(await listDocuments('owner', 'families', where('code', '==', 'ABC234'))).toBe('denied');
  });

  test.each([
    ['owner', min],
    ['partner', max],
  ])('%s can set the hourly rate to %i', async (role, hourlyRateJpy) => {
    expect(await updateDocument(role, FAMILY_PATH, { hourlyRateJpy })).toBe('allowed');
  });

  test.each(OUTSIDERS)('%s cannot set the hourly rate', async (role) => {
    expect(await updateDocument(role, FAMILY_PATH, { hourlyRateJpy: 1200 })).toBe('denied');
  });

  test.each([
    { memberIds: ['owner', 'otherFamily'] },
    { code: 'ZZZ999' },
    { cacheVersion: 2 },
    { isPremium: true },
    { hourlyRateJpy: min - 1 },
    { hourlyRateJpy: max + 1 },
  ])('a member cannot write %j', async (fields) => {
    expect(await updateDocument('owner', FAMILY_PATH, fields)).toBe('denied');
  });

  test('a user cannot create a family', async () => {
    const request = setDoc(rules.getRef('newUser', 'families/new'), { memberIds: ['newUser'] });
    expect(await getOutcome(request)).toBe('denied');
  });

  test('a member cannot delete the family', async () => {
    expect(await getOutcome(deleteDoc(rules.getRef('owner', FAMILY_PATH)))).toBe('denied');
  });
});

describe.each(['familyCodes/ABC234', 'joinAttempts/owner'])('%s', (path) => {
  const roles = ['owner', 'partner', ...OUTSIDERS];

  beforeAll(() => rules.seed(path, { familyId: FAMILY_ID }));

  test.each(roles)('%s cannot read it', async (role) => {
    expect(await getDocument(role, path)).toBe('denied');
  });

  test.each(roles)('%s cannot list its collection', async (role) => {
    expect(await listDocuments(role, path.split('/')[0])).toBe('denied');
  });

  test.each(roles)('%s cannot write it', async (role) => {
    expect(await getOutcome(setDoc(rules.getRef(role, path), {}))).toBe('denied');
  });
});
